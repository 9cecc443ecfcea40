import type { InsightStatus, PeriodDays, Statistics } from '@recado/contracts/crm'
import { insightStatusSchema, statisticsSchema } from '@recado/contracts/crm'
import type { UseQueryResult } from '@tanstack/react-query'
import { useQuery } from '@tanstack/react-query'

import { requestApi } from '@/lib/api-client'

export const INSIGHTS_KEY = ['dashboard', 'insights']

export function useStatisticsQuery(periodDays: PeriodDays): UseQueryResult<Statistics> {
  return useQuery({
    queryKey: ['dashboard', 'statistics', periodDays],
    queryFn: ({ signal }) => requestApi('/api/statistics', { query: { periodDays }, schema: statisticsSchema, signal }),
  })
}

export function useInsightQuery(periodDays: PeriodDays): UseQueryResult<InsightStatus> {
  return useQuery({
    queryKey: [...INSIGHTS_KEY, periodDays],
    queryFn: ({ signal }) => requestApi('/api/insights', { query: { periodDays }, schema: insightStatusSchema, signal }),
  })
}

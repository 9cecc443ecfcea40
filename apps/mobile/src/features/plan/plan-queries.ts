import type { PlanStatus } from '@recado/contracts/billing'
import { planStatusSchema } from '@recado/contracts/billing'
import type { UseQueryResult } from '@tanstack/react-query'
import { useQuery } from '@tanstack/react-query'

import { requestApi } from '@/lib/api-client'

export const PLAN_KEY = ['dashboard', 'plan']

export function usePlanQuery(): UseQueryResult<PlanStatus> {
  return useQuery({ queryKey: PLAN_KEY, queryFn: ({ signal }) => requestApi('/api/plan', { schema: planStatusSchema, signal }) })
}

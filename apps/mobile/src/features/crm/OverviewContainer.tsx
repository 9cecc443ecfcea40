import type { PeriodDays } from '@recado/contracts/crm'
import { useMutation } from '@tanstack/react-query'
import type { ReactNode } from 'react'

import { useRefetchOnFocus } from '@/lib/use-refetch-on-focus'

import { refreshInsight } from './crm-mutations'
import { useInsightQuery, useStatisticsQuery } from './crm-queries'
import { OverviewView } from './OverviewView'

export function OverviewContainer({ periodDays }: { periodDays: PeriodDays }): ReactNode {
  const statisticsQuery = useStatisticsQuery(periodDays)
  const insightQuery = useInsightQuery(periodDays)
  const refreshMutation = useMutation({ mutationFn: refreshInsight })
  useRefetchOnFocus(statisticsQuery)
  useRefetchOnFocus(insightQuery)

  return (
    <OverviewView
      statisticsQuery={statisticsQuery}
      insightQuery={insightQuery}
      isRefreshingInsight={refreshMutation.isPending}
      onRefreshInsight={() => refreshMutation.mutate(periodDays)}
    />
  )
}

import type { PeriodDays } from '@recado/contracts/crm'
import { insightSchema } from '@recado/contracts/crm'

import { requestApi } from '@/lib/api-client'
import { queryClient } from '@/lib/query-client'

import { INSIGHTS_KEY } from './crm-queries'

export async function refreshInsight(periodDays: PeriodDays): Promise<void> {
  await requestApi('/api/insights', { method: 'POST', body: { periodDays }, schema: insightSchema })
  await queryClient.invalidateQueries({ queryKey: INSIGHTS_KEY })
}

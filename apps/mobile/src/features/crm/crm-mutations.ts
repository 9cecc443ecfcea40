import type { PeriodDays } from '@recado/contracts/crm'
import { insightSchema } from '@recado/contracts/crm'

import { requestApi } from '@/lib/api-client'
import { invalidateCache } from '@/lib/cache-invalidation'

import { INSIGHTS_KEY } from './crm-queries'

export async function refreshInsight(periodDays: PeriodDays): Promise<void> {
  await requestApi('/api/insights', { method: 'POST', body: { periodDays }, schema: insightSchema })
  await invalidateCache({ queryKey: INSIGHTS_KEY })
}

import type { PlanCheckout } from '@recado/contracts/billing'
import { planCheckoutSchema, planStatusSchema } from '@recado/contracts/billing'

import { requestApi } from '@/lib/api-client'
import { queryClient } from '@/lib/query-client'

import { PLAN_KEY } from './plan-queries'

export function createPlanCheckout(): Promise<PlanCheckout> {
  return requestApi('/api/plan/checkouts', { method: 'POST', schema: planCheckoutSchema })
}

export async function saveKeptChannel(keptChannelId: string): Promise<void> {
  queryClient.setQueryData(PLAN_KEY, await requestApi('/api/plan', { method: 'PATCH', body: { keptChannelId }, schema: planStatusSchema }))
}

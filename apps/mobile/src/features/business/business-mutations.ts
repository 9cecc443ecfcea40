import type { BusinessSetup, BusinessUpdate, MemberUpdate } from '@recado/contracts/businesses'
import { accountSchema, businessSchema } from '@recado/contracts/businesses'

import { ACCOUNT_KEY } from '@/features/auth/account-queries'
import { requestApi } from '@/lib/api-client'
import { invalidateCache } from '@/lib/cache-invalidation'
import { queryClient } from '@/lib/query-client'

export async function createBusiness(body: BusinessSetup): Promise<void> {
  queryClient.setQueryData(ACCOUNT_KEY, await requestApi('/api/business', { method: 'POST', body, schema: accountSchema }))
}

export async function updateBusiness(body: BusinessUpdate): Promise<void> {
  await requestApi('/api/business', { method: 'PATCH', body, schema: businessSchema })
  await invalidateCache({ queryKey: ACCOUNT_KEY })
}

export async function updateMember(body: MemberUpdate): Promise<void> {
  queryClient.setQueryData(ACCOUNT_KEY, await requestApi('/api/me', { method: 'PATCH', body, schema: accountSchema }))
}

import type { BusinessSetup } from '@recado/contracts/businesses'
import { accountSchema } from '@recado/contracts/businesses'

import { ACCOUNT_KEY } from '@/features/auth/account-queries'
import { requestApi } from '@/lib/api-client'
import { queryClient } from '@/lib/query-client'

export async function createBusiness(body: BusinessSetup): Promise<void> {
  queryClient.setQueryData(ACCOUNT_KEY, await requestApi('/api/business', { method: 'POST', body, schema: accountSchema }))
}

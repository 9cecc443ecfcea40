import { customerSchema } from '@recado/contracts/customers'
import { z } from 'zod'

import { getCustomerKey } from '@/features/customers/customer-queries'
import { requestApi } from '@/lib/api-client'
import { queryClient } from '@/lib/query-client'

export async function mergeCustomers(customerId: string, duplicateId: string): Promise<void> {
  const customer = await requestApi(`/api/customers/${customerId}/merge`, { method: 'POST', body: { duplicateId }, schema: customerSchema })
  queryClient.setQueryData(getCustomerKey(customerId), customer)
  queryClient.removeQueries({ queryKey: getCustomerKey(duplicateId) })
}

export async function eraseCustomer(customerId: string): Promise<void> {
  await requestApi(`/api/customers/${customerId}`, { method: 'DELETE', schema: z.unknown() })
  // An inactive query is not refetched, so it would keep the person's data in the persisted cache.
  queryClient.removeQueries({ type: 'inactive' })
}

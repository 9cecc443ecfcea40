import type { Customer, CustomerInput, CustomerUpdate } from '@recado/contracts/customers'
import { customerSchema } from '@recado/contracts/customers'

import { requestApi } from '@/lib/api-client'
import { queryClient } from '@/lib/query-client'

import { getCustomerKey } from './customer-queries'

function cacheCustomer(customer: Customer): Customer {
  queryClient.setQueryData(getCustomerKey(customer.id), customer)
  return customer
}

export async function createCustomer(body: CustomerInput): Promise<Customer> {
  return cacheCustomer(await requestApi('/api/customers', { method: 'POST', body, schema: customerSchema }))
}

export async function updateCustomer(customerId: string, body: CustomerUpdate): Promise<Customer> {
  return cacheCustomer(await requestApi(`/api/customers/${customerId}`, { method: 'PATCH', body, schema: customerSchema }))
}

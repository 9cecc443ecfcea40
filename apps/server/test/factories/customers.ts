import type { Customer, CustomerInput } from '@recado/contracts/customers'

import type { ApiClient } from '../api-client.ts'
import { requireSuccess } from '../api-client.ts'

export async function createCustomer(member: ApiClient, overrides: Partial<CustomerInput> = {}): Promise<Customer> {
  return requireSuccess(member.post('/api/customers', { displayName: 'Teo Vidal', ...overrides }))
}

export async function getCustomer(member: ApiClient, customer: { id: string }): Promise<Customer> {
  return requireSuccess(member.get(`/api/customers/${customer.id}`))
}

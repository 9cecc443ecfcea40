import type { Customer, CustomerInput, CustomerUpdate } from '@recado/contracts/customers'
import { customerDataSchema, customerInputSchema } from '@recado/contracts/customers'
import { z } from 'zod'

/** `data` is edited as a list, because a label can contain the dots that separate a form path. */
export const customerFormSchema = customerInputSchema.extend({
  data: z
    .array(z.object({ label: customerDataSchema.keyType, value: customerDataSchema.valueType }))
    .transform(entries => Object.fromEntries(entries.filter(entry => entry.value).map(entry => [entry.label, entry.value]))),
})
export type CustomerFormValues = z.input<typeof customerFormSchema>
export type CustomerFormOutput = z.output<typeof customerFormSchema>

export function buildCustomerFormValues(customer: Partial<Customer> = {}): CustomerFormValues {
  return {
    displayName: customer.displayName ?? '',
    phone: customer.phone ?? null,
    email: customer.email ?? null,
    tags: customer.tags ?? [],
    data: Object.entries(customer.data ?? {}).map(([label, value]) => ({ label, value })),
  }
}

/** Only the edited fields, with the tags that were added since `initialCustomer`, so that a concurrent opt-out is not overwritten. */
export function getCustomerChanges(initialCustomer: Customer, input: CustomerInput, currentCustomer = initialCustomer): CustomerUpdate {
  const fieldNames = customerInputSchema.keyof().options
  const changedNames = fieldNames.filter(name => JSON.stringify(input[name]) !== JSON.stringify(initialCustomer[name]))
  const changes: CustomerUpdate = Object.fromEntries(changedNames.map(name => [name, input[name]]))
  const addedTags = currentCustomer.tags.filter(tag => !initialCustomer.tags.includes(tag))
  return changes.tags ? { ...changes, tags: [...new Set([...changes.tags, ...addedTags])] } : changes
}

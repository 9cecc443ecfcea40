import { z } from 'zod'

import type { Customer } from './customers.ts'
import type { TemplateValues } from './template-content.ts'
import { collapseWhitespace, variableKeySchema, variableValueSchema } from './template-content.ts'

export const CUSTOMER_FIELDS = ['firstName', 'name', 'phone', 'email'] as const

/** Followed by a key of `Customer.data`. */
export const DATA_FIELD_PREFIX = 'data.'

const campaignVariableSchema = z.object({
  /** Absent for a fixed text. */
  field: z.union([z.enum(CUSTOMER_FIELDS), z.string().startsWith(DATA_FIELD_PREFIX).max(50)]).nullish(),
  /** The fixed text, or the fallback for a customer whose `field` is empty. */
  text: variableValueSchema,
})

export const campaignVariablesSchema = z.record(variableKeySchema, campaignVariableSchema)
export type CampaignVariables = z.infer<typeof campaignVariablesSchema>

type CustomerFields = Pick<Customer, 'displayName' | 'phone' | 'email' | 'data'>

function readCustomerField({ displayName, phone, email, data }: CustomerFields, field: string): string | undefined {
  const name = collapseWhitespace(displayName)
  const values = new Map(Object.entries({ firstName: name.split(' ')[0], name, phone, email }))
  for (const [key, value] of Object.entries(data)) {
    values.set(DATA_FIELD_PREFIX + key, value)
  }
  return values.get(field)?.trim()
}

/** Without `customer`, every variable takes its fixed text or fallback. */
export function resolveVariables(variables: CampaignVariables, customer?: CustomerFields): TemplateValues {
  return Object.fromEntries(Object.entries(variables).map(([key, { field, text }]) => {
    const customerValue = field && customer && readCustomerField(customer, field)
    return [key, customerValue || text]
  }))
}

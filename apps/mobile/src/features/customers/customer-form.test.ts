import { buildCustomerFormValues, customerFormSchema, getCustomerChanges } from './customer-form'

const customer = { displayName: 'Teo Vidal', phone: null, email: null, tags: ['vip'], data: { 'No. de póliza': 'A-17' } }

describe('getCustomerChanges', () => {
  it('contains only the edited field', () => {
    const input = customerFormSchema.parse({ ...buildCustomerFormValues(customer), email: 'teo@example.test' })

    expect(getCustomerChanges(customer, input)).toEqual({ email: 'teo@example.test' })
  })

  it('keeps an opt-out that arrived while the tags were edited', () => {
    const input = customerFormSchema.parse({ ...buildCustomerFormValues(customer), tags: ['regular'] })

    expect(getCustomerChanges(customer, input, { ...customer, tags: ['vip', 'optout'] })).toEqual({ tags: ['regular', 'optout'] })
  })
})

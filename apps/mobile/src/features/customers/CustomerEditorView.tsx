import { OPT_OUT_TAG } from '@recado/contracts/customer-tags'
import type { Customer, CustomerInput, CustomerUpdate } from '@recado/contracts/customers'
import type { ReactNode } from 'react'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { EditorScreen } from '@/components/form/EditorScreen'
import { FormListField } from '@/components/form/FormListField'
import { useSchemaForm } from '@/components/form/use-schema-form'

import { ContactFields } from './ContactFields'
import { buildCustomerFormValues, customerFormSchema, getCustomerChanges } from './customer-form'
import { CustomerDataFields } from './CustomerDataFields'

interface CustomerEditorViewProps {
  /** Absent for a new customer. */
  customer?: Customer
  onCreate: (input: CustomerInput) => Promise<unknown>
  onUpdate: (update: CustomerUpdate) => Promise<unknown>
}

export function CustomerEditorView({ customer, onCreate, onUpdate }: CustomerEditorViewProps): ReactNode {
  const { t } = useTranslation('customers')
  const [initialCustomer] = useState(customer)
  const form = useSchemaForm(customerFormSchema, buildCustomerFormValues(initialCustomer))
  return (
    <EditorScreen
      title={t(initialCustomer ? 'editCustomer' : 'newCustomer')}
      form={form}
      onSubmit={input => initialCustomer ? onUpdate(getCustomerChanges(initialCustomer, input, customer)) : onCreate(input)}
    >
      <ContactFields control={form.control} />
      <FormListField control={form.control} name="tags" label={t('tags')} hint={t('optOutHint', { tag: OPT_OUT_TAG })} placeholder={t('addTag')} />
      <CustomerDataFields control={form.control} />
    </EditorScreen>
  )
}

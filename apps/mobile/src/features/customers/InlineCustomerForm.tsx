import type { Customer, CustomerInput } from '@recado/contracts/customers'
import { useMutation } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { SubmitButton } from '@/components/form/SubmitButton'
import { useSchemaForm } from '@/components/form/use-schema-form'
import { Button } from '@/components/ui/Button'
import { ScrollContent } from '@/components/ui/ScrollContent'
import { useAndroidBack } from '@/lib/use-android-back'

import { ContactFields } from './ContactFields'
import { buildCustomerFormValues, customerFormSchema } from './customer-form'
import { createCustomer, updateCustomer } from './customer-mutations'

interface InlineCustomerFormProps {
  /** Without an id, the initial values of a new customer. */
  customer: Partial<Customer>
  onSaved: (customer: Customer) => void
  onCancel: () => void
}

export function InlineCustomerForm({ customer, onSaved, onCancel }: InlineCustomerFormProps): ReactNode {
  const { t } = useTranslation(['customers', 'common'])
  const form = useSchemaForm(customerFormSchema, buildCustomerFormValues(customer))
  const saveMutation = useMutation({
    mutationFn: (contact: CustomerInput) => customer.id ? updateCustomer(customer.id, contact) : createCustomer(contact),
    onSuccess: savedCustomer => onSaved(savedCustomer),
  })
  useAndroidBack(onCancel)

  return (
    <ScrollContent>
      <ContactFields control={form.control} />
      <SubmitButton form={form} label={t('saveAndChoose')} onSubmit={({ displayName, phone, email }) => saveMutation.mutateAsync({ displayName, phone, email })} />
      <Button label={t('common:goBack')} variant="secondary" onPress={onCancel} />
    </ScrollContent>
  )
}

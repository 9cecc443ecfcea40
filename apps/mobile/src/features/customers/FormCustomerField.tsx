import type { ReactNode } from 'react'
import { useState } from 'react'
import type { FieldValues } from 'react-hook-form'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import type { FormControlProps } from '@/components/form/form-control'
import { PickerField } from '@/components/ui/PickerField'
import { getCustomerName } from '@/lib/customer-name'

import { useCustomerQuery } from './customer-queries'
import { CustomerPicker } from './CustomerPicker'

/** The value is a customer's id. */
export function FormCustomerField<Input extends FieldValues, Output>({ control, name, isDisabled }: FormControlProps<Input, Output> & { isDisabled?: boolean }): ReactNode {
  const { t } = useTranslation('customers')
  const { field, fieldState } = useController({ control, name })
  const { data: customer } = useCustomerQuery(field.value)
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <PickerField label={t('customer')} valueLabel={customer && getCustomerName(customer)} error={fieldState.error?.message} isDisabled={isDisabled} onPress={() => setIsOpen(true)} />
      <CustomerPicker isOpen={isOpen} onSelect={({ id }) => field.onChange(id)} onClose={() => setIsOpen(false)} />
    </>
  )
}

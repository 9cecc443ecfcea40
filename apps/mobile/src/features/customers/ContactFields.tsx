import type { ReactNode } from 'react'
import type { Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { FormTextField } from '@/components/form/FormTextField'

import type { CustomerFormOutput, CustomerFormValues } from './customer-form'

export interface CustomerFieldsProps {
  control: Control<CustomerFormValues, unknown, CustomerFormOutput>
}

export function ContactFields({ control }: CustomerFieldsProps): ReactNode {
  const { t } = useTranslation('customers')
  return (
    <>
      <FormTextField control={control} name="displayName" label={t('name')} autoCapitalize="words" />
      <FormTextField control={control} name="phone" label={t('phone')} hint={t('phoneHint')} inputMode="tel" />
      <FormTextField control={control} name="email" label={t('email')} inputMode="email" autoCapitalize="none" autoCorrect={false} />
    </>
  )
}

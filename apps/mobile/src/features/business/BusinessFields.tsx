import type { BusinessSetup } from '@recado/contracts/businesses'
import type { ReactNode } from 'react'
import type { UseFormReturn } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { FormSelectField } from '@/components/form/FormSelectField'
import { FormTextField } from '@/components/form/FormTextField'
import { LANGUAGE_OPTIONS, useLocale } from '@/lib/i18n'

import { getCountryDefaults, listCountryOptions, listCurrencyOptions, listTimeZoneOptions } from './region-options'

interface BusinessFieldsProps {
  form: UseFormReturn<BusinessSetup, unknown, BusinessSetup>
  isCurrencyLocked?: boolean
}

export function BusinessFields({ form, isCurrencyLocked }: BusinessFieldsProps): ReactNode {
  const { t } = useTranslation('business')
  const locale = useLocale()
  const { control } = form

  function applyCountryDefaults(country: string): void {
    const { currency, timezone } = getCountryDefaults(country, form.getValues('timezone'))
    if (!isCurrencyLocked) {
      form.setValue('currency', currency, { shouldValidate: true })
    }
    form.setValue('timezone', timezone, { shouldValidate: true })
  }

  return (
    <>
      <FormTextField control={control} name="name" label={t('name')} autoCapitalize="words" />
      <FormSelectField control={control} name="country" label={t('country')} options={listCountryOptions(locale)} onSelect={applyCountryDefaults} />
      <FormSelectField control={control} name="timezone" label={t('timeZone')} options={listTimeZoneOptions(locale)} />
      <FormSelectField control={control} name="currency" label={t('currency')} hint={t('currencyHint')} options={listCurrencyOptions(locale)} isDisabled={isCurrencyLocked} />
      <FormSelectField control={control} name="locale" label={t('language')} hint={t('languageHint')} options={LANGUAGE_OPTIONS} />
    </>
  )
}

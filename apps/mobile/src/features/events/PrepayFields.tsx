import type { Item } from '@recado/contracts/catalog'
import type { PaymentProviderKind } from '@recado/contracts/payment-providers'
import { PAYMENT_PROVIDERS } from '@recado/contracts/payment-providers'
import type { ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { FormAmountField } from '@/components/form/FormAmountField'
import { FormSelectField } from '@/components/form/FormSelectField'
import { SwitchField } from '@/components/ui/SwitchField'
import { useAccount } from '@/lib/account-context'

import type { EventForm } from './event-form'

interface PrepayFieldsProps {
  form: EventForm
  providers: PaymentProviderKind[]
  /** Its price is the default amount. */
  service: Item | undefined
  onProviderChange?: () => void
}

export function PrepayFields({ form, providers, service, onProviderChange }: PrepayFieldsProps): ReactNode {
  const { t } = useTranslation(['agenda', 'payments'])
  const { currency } = useAccount().business
  const { control } = form
  const isPrepaid = useWatch({ control, name: 'prepayAmount' }) !== null
  const hasProvider = providers.length > 0
  const providerOptions = providers.map(provider => ({ value: provider, label: PAYMENT_PROVIDERS[provider].name }))

  function setIsPrepaid(isOn: boolean): void {
    const defaultAmount = service?.currency === currency ? service.price : ''
    form.setValue('prepayAmount', isOn ? defaultAmount : null, { shouldDirty: true })
    form.setValue('provider', providers[0])
    form.clearErrors(['prepayAmount', 'customerId'])
    onProviderChange?.()
  }

  return (
    <>
      <SwitchField label={t('fields.prepay')} hint={t(hasProvider ? 'prepayHint' : 'prepayWithoutProvider')} value={isPrepaid} isDisabled={!hasProvider} onChange={setIsPrepaid} />
      {isPrepaid && <FormAmountField control={control} name="prepayAmount" label={t('payments:amount')} currency={currency} />}
      {isPrepaid && providers.length > 1 && <FormSelectField control={control} name="provider" label={t('payments:provider')} options={providerOptions} onSelect={onProviderChange} />}
    </>
  )
}

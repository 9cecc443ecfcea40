import type { Item } from '@recado/contracts/catalog'
import type { PaymentProviderKind } from '@recado/contracts/payment-providers'
import { PAYMENT_PROVIDERS } from '@recado/contracts/payment-providers'
import type { ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { FormAmountField } from '@/components/form/FormAmountField'
import { FormSelectField } from '@/components/form/FormSelectField'
import { Button } from '@/components/ui/Button'
import { SwitchField } from '@/components/ui/SwitchField'
import { useAccount } from '@/lib/account-context'

import type { EventForm } from './event-form'
import { getDefaultPrepayAmount } from './event-form'

interface PrepayFieldsProps {
  form: EventForm
  providers: PaymentProviderKind[]
  /** Its price is the default amount. */
  service: Item | undefined
  onProviderChange?: () => void
  onOpenProviders?: () => void
}

export function PrepayFields({ form, providers, service, onProviderChange, onOpenProviders }: PrepayFieldsProps): ReactNode {
  const { t } = useTranslation(['agenda', 'payments', 'paymentProviders'])
  const { currency } = useAccount().business
  const { control } = form
  const [type, prepayAmount] = useWatch({ control, name: ['type', 'prepayAmount'] })
  const isPrepaid = prepayAmount !== null
  const providerOptions = providers.map(provider => ({ value: provider, label: PAYMENT_PROVIDERS[provider].name }))

  function setIsPrepaid(isOn: boolean): void {
    form.setValue('prepayAmount', isOn ? getDefaultPrepayAmount(service, currency) : null, { shouldDirty: true })
    form.setValue('provider', providers[0])
    form.clearErrors(['prepayAmount', 'customerId'])
    onProviderChange?.()
  }

  if (providers.length === 0) {
    return (
      <>
        <SwitchField label={t('fields.prepay')} hint={t(onOpenProviders ? 'connectProviderHint' : 'prepayWithoutProvider')} value={isPrepaid} isDisabled onChange={setIsPrepaid} />
        {onOpenProviders && <Button label={t('paymentProviders:title')} variant="secondary" onPress={onOpenProviders} />}
      </>
    )
  }
  return (
    <>
      <SwitchField label={t('fields.prepay')} hint={t(type === 'consultation' ? 'prepayVideoHint' : 'prepayHint')} value={isPrepaid} onChange={setIsPrepaid} />
      {isPrepaid && <FormAmountField control={control} name="prepayAmount" label={t('payments:amount')} currency={currency} />}
      {isPrepaid && providers.length > 1 && <FormSelectField control={control} name="provider" label={t('payments:provider')} options={providerOptions} onSelect={onProviderChange} />}
    </>
  )
}

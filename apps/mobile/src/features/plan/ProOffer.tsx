import type { PlanStatus } from '@recado/contracts/billing'
import { PAYMENT_PROVIDERS } from '@recado/contracts/payment-providers'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/ui/Button'
import { Text } from '@/components/ui/Text'
import { useIsOffline } from '@/lib/connectivity'
import { useMoneyFormatter } from '@/lib/money'

export interface ProOfferProps {
  status: PlanStatus
  isStartingCheckout: boolean
  onBuy: () => void
  onContactOperator: (email: string) => void
}

export function ProOffer({ status: { plan, expiresAt, offer, operatorEmail }, isStartingCheckout, onBuy, onContactOperator }: ProOfferProps): ReactNode {
  const { t } = useTranslation('plan')
  const formatAmount = useMoneyFormatter()
  const isOffline = useIsOffline()
  if (!offer) {
    return (
      <>
        <Text color="textSecondary">{t(plan === 'pro' && !expiresAt ? 'permanentHint' : 'contactHint', { email: operatorEmail })}</Text>
        <Button label={t('contact')} variant="secondary" onPress={() => onContactOperator(operatorEmail)} />
      </>
    )
  }
  const price = formatAmount(offer.amount, offer.currency)
  return (
    <>
      <Button label={t(plan === 'pro' ? 'extend' : 'buy', { price })} isLoading={isStartingCheckout} isDisabled={isOffline} onPress={onBuy} />
      <Text size="secondary" color="textSecondary">{t('paymentHint', { providerName: PAYMENT_PROVIDERS[offer.provider].name })}</Text>
    </>
  )
}

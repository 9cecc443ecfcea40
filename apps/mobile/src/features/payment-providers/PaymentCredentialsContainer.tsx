import type { PaymentProviderKind } from '@recado/contracts/payment-providers'
import { useMutation } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { showSuccess } from '@/lib/feedback'

import { MercadoPagoCredentialsView } from './MercadoPagoCredentialsView'
import { PayPalCredentialsView } from './PayPalCredentialsView'
import { connectPaymentProvider } from './provider-mutations'
import { usePaymentProvidersQuery } from './provider-queries'

export function PaymentCredentialsContainer({ provider }: { provider: PaymentProviderKind }): ReactNode {
  const { t } = useTranslation('paymentProviders')
  const webhookUrl = usePaymentProvidersQuery().data?.find(status => status.provider === provider)?.webhookUrl
  const connectMutation = useMutation({ mutationFn: connectPaymentProvider, onSuccess: () => showSuccess(t('saved')) })
  if (provider === 'paypal') {
    return <PayPalCredentialsView onSubmit={connectMutation.mutateAsync} />
  }
  return <MercadoPagoCredentialsView webhookUrl={webhookUrl} onSubmit={connectMutation.mutateAsync} />
}

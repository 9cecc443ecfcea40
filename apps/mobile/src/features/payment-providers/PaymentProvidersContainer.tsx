import type { PaymentProviderKind } from '@recado/contracts/payment-providers'
import { PAYMENT_PROVIDERS } from '@recado/contracts/payment-providers'
import { useMutation } from '@tanstack/react-query'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useDeviceServices } from '@/device/device-services'
import { useAccount } from '@/lib/account-context'

import { PaymentProvidersView } from './PaymentProvidersView'
import { disconnectPaymentProvider } from './provider-mutations'
import { usePaymentProvidersQuery } from './provider-queries'

export function PaymentProvidersContainer(): ReactNode {
  const { t } = useTranslation('paymentProviders')
  const { requestConfirmation } = useDeviceServices()
  const { currency } = useAccount().business
  const providersQuery = usePaymentProvidersQuery()
  const disconnectMutation = useMutation({ mutationFn: disconnectPaymentProvider })

  async function confirmDisconnection(provider: PaymentProviderKind): Promise<void> {
    const title = t('disconnectTitle', { providerName: PAYMENT_PROVIDERS[provider].name })
    if (await requestConfirmation({ title, message: t('disconnectMessage'), confirmLabel: t('disconnect'), isDestructive: true })) {
      disconnectMutation.mutate(provider)
    }
  }

  return (
    <PaymentProvidersView
      providersQuery={providersQuery}
      currency={currency}
      onConnect={provider => router.push({ pathname: '/payment-credentials', params: { provider } })}
      onDisconnect={confirmDisconnection}
    />
  )
}

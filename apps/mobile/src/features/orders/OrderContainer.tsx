import type { OrderUpdate } from '@recado/contracts/orders'
import type { PaymentProviderKind } from '@recado/contracts/payment-providers'
import { useMutation } from '@tanstack/react-query'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useDeviceServices } from '@/device/device-services'
import { useConnectedProvidersQuery } from '@/features/payment-providers/provider-queries'
import { usePermission } from '@/lib/account-context'
import { useIsOffline } from '@/lib/connectivity'
import { showSuccess } from '@/lib/feedback'

import { requestOrderPayment, updateOrder } from './order-mutations'
import { useOrderQuery } from './order-queries'
import { OrderView } from './OrderView'

export function OrderContainer({ orderId }: { orderId: string }): ReactNode {
  const { t } = useTranslation('orders')
  const { requestConfirmation } = useDeviceServices()
  const orderQuery = useOrderQuery(orderId)
  const providers = useConnectedProvidersQuery().data ?? []
  const canManage = usePermission('orders.manage')
  const isOffline = useIsOffline()
  const updateMutation = useMutation({ mutationFn: (update: OrderUpdate) => updateOrder(orderId, update), onSuccess: () => showSuccess(t('updated')) })
  const paymentMutation = useMutation({ mutationFn: (provider: PaymentProviderKind) => requestOrderPayment(orderId, provider) })

  function openPaymentLink(linkId: string): void {
    router.push(`/payments/${linkId}`)
  }

  async function confirmCancellation(): Promise<void> {
    const message = t(orderQuery.data?.status === 'paid' ? 'cancelPaidMessage' : 'cancelMessage')
    if (await requestConfirmation({ title: t('cancelTitle'), message, confirmLabel: t('cancel'), isDestructive: true })) {
      updateMutation.mutate({ status: 'cancelled' })
    }
  }

  return (
    <OrderView
      orderQuery={orderQuery}
      providers={providers}
      canManage={canManage}
      areActionsDisabled={isOffline || updateMutation.isPending || paymentMutation.isPending}
      onOpenLink={openPaymentLink}
      onRequestPayment={provider => paymentMutation.mutate(provider, { onSuccess: link => openPaymentLink(link.id) })}
      onFulfil={() => updateMutation.mutate({ status: 'fulfilled' })}
      onCancel={confirmCancellation}
    />
  )
}

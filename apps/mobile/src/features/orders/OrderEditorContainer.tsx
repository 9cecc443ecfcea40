import { useMutation } from '@tanstack/react-query'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useConnectedProvidersQuery } from '@/features/payment-providers/provider-queries'
import { useProviderOutage } from '@/features/payments/use-provider-outage'
import type { SaleRecipient } from '@/features/sales/sale-recipient'
import { showSuccess } from '@/lib/feedback'
import { useIdempotencyKey } from '@/lib/use-idempotency-key'

import { createOrder } from './order-mutations'
import { OrderEditorView } from './OrderEditorView'

export function OrderEditorContainer({ customerId, conversationId }: SaleRecipient): ReactNode {
  const { t } = useTranslation('orders')
  const providers = useConnectedProvidersQuery().data ?? []
  const addIdempotencyKey = useIdempotencyKey()
  const createMutation = useMutation({ mutationFn: createOrder, onSuccess: () => showSuccess(t('created')) })
  const outage = useProviderOutage(createMutation)
  return (
    <OrderEditorView
      recipient={{ customerId, conversationId }}
      providers={providers}
      outage={outage}
      onSubmit={input => createMutation.mutateAsync(addIdempotencyKey(input))}
      onSaved={order => conversationId ? router.back() : router.replace(`/orders/${order.id}`)}
    />
  )
}

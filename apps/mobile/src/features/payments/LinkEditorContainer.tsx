import { useMutation } from '@tanstack/react-query'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { PendingEditor } from '@/components/form/PendingEditor'
import { useConnectedProvidersQuery } from '@/features/payment-providers/provider-queries'
import type { SaleRecipient } from '@/features/sales/sale-recipient'
import { usePermission } from '@/lib/account-context'
import { showSuccess } from '@/lib/feedback'
import { useIdempotencyKey } from '@/lib/use-idempotency-key'

import { LinkEditorView } from './LinkEditorView'
import { NoProviderView } from './NoProviderView'
import { createPaymentLink } from './payment-mutations'
import { useProviderOutage } from './use-provider-outage'

export function LinkEditorContainer({ customerId, conversationId }: SaleRecipient): ReactNode {
  const { t } = useTranslation('payments')
  const providersQuery = useConnectedProvidersQuery()
  const canConnect = usePermission('paymentProviders.manage')
  const addIdempotencyKey = useIdempotencyKey()
  const createMutation = useMutation({ mutationFn: createPaymentLink, onSuccess: () => showSuccess(t(conversationId ? 'sent' : 'created')) })
  const outage = useProviderOutage(createMutation)

  if (!providersQuery.data) {
    return <PendingEditor title={t('newLink')} query={providersQuery} />
  }
  if (providersQuery.data.length === 0) {
    return <NoProviderView onOpenProviders={canConnect ? () => router.push('/payment-providers') : undefined} />
  }
  return (
    <LinkEditorView
      recipient={{ customerId, conversationId }}
      providers={providersQuery.data}
      outage={outage}
      onSubmit={input => createMutation.mutateAsync(addIdempotencyKey(input))}
      onSaved={link => conversationId ? router.back() : router.replace(`/payments/${link.id}`)}
    />
  )
}

import { useMutation } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useDeviceServices } from '@/device/device-services'
import { usePermission } from '@/lib/account-context'
import { useIsOffline } from '@/lib/connectivity'
import { showSuccess } from '@/lib/feedback'

import { cancelPaymentLink, dismissPaymentFlag, sendPaymentLink } from './payment-mutations'
import { usePaymentLinkQuery } from './payment-queries'
import { PaymentLinkView } from './PaymentLinkView'

export function PaymentLinkContainer({ linkId }: { linkId: string }): ReactNode {
  const { t } = useTranslation('payments')
  const { requestConfirmation } = useDeviceServices()
  const linkQuery = usePaymentLinkQuery(linkId)
  const canReview = usePermission('transactions.manage')
  const isOffline = useIsOffline()
  const sendMutation = useMutation({ mutationFn: sendPaymentLink, onSuccess: () => showSuccess(t('sent')) })
  const cancelMutation = useMutation({ mutationFn: cancelPaymentLink, onSuccess: () => showSuccess(t('cancelled')) })
  const reviewMutation = useMutation({ mutationFn: dismissPaymentFlag })

  async function confirmCancellation(): Promise<void> {
    if (await requestConfirmation({ title: t('cancelTitle'), message: t('cancelMessage'), confirmLabel: t('cancel'), isDestructive: true })) {
      cancelMutation.mutate(linkId)
    }
  }

  return (
    <PaymentLinkView
      linkQuery={linkQuery}
      areActionsDisabled={isOffline || sendMutation.isPending || cancelMutation.isPending}
      onSend={() => sendMutation.mutate(linkId)}
      onCancel={confirmCancellation}
      onMarkReviewed={canReview && !isOffline ? () => reviewMutation.mutate(linkId) : undefined}
    />
  )
}

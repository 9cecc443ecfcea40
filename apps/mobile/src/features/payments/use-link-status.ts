import type { PaymentLink, PaymentLinkStatus } from '@recado/contracts/payments'
import { useTranslation } from 'react-i18next'

import type { StatusAppearance } from '@/components/common/AmountStatus'
import type { Tone } from '@/theme/tokens'

type DisplayStatus = PaymentLinkStatus | 'processing' | 'refunded'

const STATUS_TONES: Record<DisplayStatus, Tone> = {
  created: 'warning',
  processing: 'warning',
  paid: 'success',
  refunded: 'neutral',
  expired: 'neutral',
  cancelled: 'neutral',
  failed: 'danger',
}

function getDisplayStatus(link: PaymentLink): DisplayStatus {
  if (link.status === 'paid' && link.refundedAmount === link.receivedAmount) {
    return 'refunded'
  }
  return link.isProcessing ? 'processing' : link.status
}

export function useLinkStatus(): (link: PaymentLink) => StatusAppearance {
  const { t } = useTranslation('payments')
  return (link) => {
    const status = getDisplayStatus(link)
    return { label: t(`statuses.${status}`), tone: STATUS_TONES[status] }
  }
}

import type { PaymentLink } from '@recado/contracts/payments'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { SaleRow } from '@/features/sales/SaleRow'
import { useMoneyFormatter } from '@/lib/money'

import { useLinkStatus } from './use-link-status'

export function PaymentLinkRow({ link, onPress }: { link: PaymentLink, onPress: (linkId: string) => void }): ReactNode {
  const { t } = useTranslation('payments')
  const formatAmount = useMoneyFormatter()
  const getStatus = useLinkStatus()
  return (
    <SaleRow
      customer={link.customer}
      description={link.description}
      createdAt={link.createdAt}
      amount={formatAmount(link.amount, link.currency)}
      status={link.flagReason ? { label: t('needsReview'), tone: 'danger' } : getStatus(link)}
      onPress={() => onPress(link.id)}
    />
  )
}

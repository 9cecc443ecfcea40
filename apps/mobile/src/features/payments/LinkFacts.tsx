import { isPositiveAmount } from '@recado/contracts/money'
import { PAYMENT_PROVIDERS } from '@recado/contracts/payment-providers'
import type { PaymentLink } from '@recado/contracts/payments'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ListRow } from '@/components/ui/ListRow'
import { Section } from '@/components/ui/Section'
import { useDateFormatter } from '@/lib/dates'
import { useMoneyFormatter } from '@/lib/money'

export function LinkFacts({ link }: { link: PaymentLink }): ReactNode {
  const { t } = useTranslation('payments')
  const formatAmount = useMoneyFormatter()
  const { formatDate } = useDateFormatter()
  const providerName = PAYMENT_PROVIDERS[link.provider].name
  const hasOtherAmount = isPositiveAmount(link.receivedAmount) && link.receivedAmount !== link.amount
  return (
    <Section footer={link.receivedAmount === link.refundedAmount ? undefined : t('refundHint', { providerName })}>
      <ListRow title={t('provider')} value={providerName} />
      <ListRow title={t('createdAt')} value={formatDate(link.createdAt, 'dateTime')} />
      {link.status === 'created' && <ListRow title={t('expiresAt')} value={formatDate(link.expiresAt, 'dateTime')} />}
      {link.paidAt !== null && <ListRow title={t('paidAt')} value={formatDate(link.paidAt, 'dateTime')} />}
      {hasOtherAmount && <ListRow title={t('receivedAmount')} value={formatAmount(link.receivedAmount, link.currency)} />}
      {isPositiveAmount(link.refundedAmount) && <ListRow title={t('refundedAmount')} value={formatAmount(link.refundedAmount, link.currency)} />}
    </Section>
  )
}

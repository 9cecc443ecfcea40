import type { PaymentLink } from '@recado/contracts/payments'
import Send from 'lucide-react-native/icons/send'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { QueryState } from '@/components/common/QueryContent'
import { QueryContent } from '@/components/common/QueryContent'
import { Screen } from '@/components/common/Screen'
import { StackHeader } from '@/components/common/ScreenHeader'
import { Banner } from '@/components/ui/Banner'
import { Button } from '@/components/ui/Button'
import { ScrollContent } from '@/components/ui/ScrollContent'
import { CustomerSection } from '@/features/sales/CustomerSection'
import { SaleHeading } from '@/features/sales/SaleHeading'
import { useMoneyFormatter } from '@/lib/money'

import { LinkFacts } from './LinkFacts'
import { ShareActions } from './ShareActions'
import { useLinkStatus } from './use-link-status'

interface LinkActions {
  areActionsDisabled: boolean
  onSend: () => void
  onCancel: () => void
  /** Absent when the member cannot dismiss a flag. */
  onMarkReviewed?: () => void
}

function LinkContent({ link, areActionsDisabled, onSend, onCancel, onMarkReviewed }: LinkActions & { link: PaymentLink }): ReactNode {
  const { t } = useTranslation('payments')
  const formatAmount = useMoneyFormatter()
  const getStatus = useLinkStatus()
  const isOpen = link.status === 'created'
  return (
    <ScrollContent>
      <SaleHeading amount={formatAmount(link.amount, link.currency)} description={link.description} status={getStatus(link)} />
      {link.flagReason && <Banner tone="danger" message={t(`flags.${link.flagReason}`)} action={onMarkReviewed && { label: t('markReviewed'), onPress: onMarkReviewed }} />}
      {link.failureReason && <Banner tone={isOpen ? 'warning' : 'danger'} message={isOpen ? t('lastAttemptDeclined') : t(`failureReasons.${link.failureReason}`)} />}
      <CustomerSection customer={link.customer} />
      <LinkFacts link={link} />
      {isOpen && (
        <>
          <ShareActions url={link.shareUrl} />
          <Button label={t('sendInChat')} icon={Send} isDisabled={areActionsDisabled} onPress={onSend} />
          <Button label={t('cancel')} variant="danger" isDisabled={areActionsDisabled} onPress={onCancel} />
        </>
      )}
    </ScrollContent>
  )
}

export function PaymentLinkView({ linkQuery, ...actions }: LinkActions & { linkQuery: QueryState<PaymentLink> }): ReactNode {
  const { t } = useTranslation('payments')
  return (
    <Screen header={<StackHeader title={t('link')} />} isGrouped>
      <QueryContent query={linkQuery}>{link => <LinkContent link={link} {...actions} />}</QueryContent>
    </Screen>
  )
}

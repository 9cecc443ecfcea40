import type { PaymentTransaction } from '@recado/contracts/payments'
import ReceiptText from 'lucide-react-native/icons/receipt-text'
import Share from 'lucide-react-native/icons/share'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { PagedQueryState } from '@/components/common/PagedList'
import { PagedList } from '@/components/common/PagedList'
import { Screen } from '@/components/common/Screen'
import { StackHeader } from '@/components/common/ScreenHeader'
import { IconButton } from '@/components/ui/IconButton'
import { Placeholder } from '@/components/ui/Placeholder'
import { SaleRow } from '@/features/sales/SaleRow'
import { useIsOffline } from '@/lib/connectivity'
import { useMoneyFormatter } from '@/lib/money'
import type { Tone } from '@/theme/tokens'

const KIND_TONES: Record<PaymentTransaction['kind'], Tone> = { payment: 'success', refund: 'neutral', chargeback: 'danger' }

interface TransactionsViewProps {
  transactionsQuery: PagedQueryState<PaymentTransaction>
  isExporting: boolean
  onExport: () => void
  onOpenLink: (linkId: string) => void
  onCreateLink: () => void
}

export function TransactionsView({ transactionsQuery, isExporting, onExport, onOpenLink, onCreateLink }: TransactionsViewProps): ReactNode {
  const { t } = useTranslation(['dashboard', 'payments'])
  const formatAmount = useMoneyFormatter()
  const isOffline = useIsOffline()
  const exportButton = <IconButton icon={Share} label={t('export')} isDisabled={isOffline || isExporting} onPress={onExport} />
  return (
    <Screen header={<StackHeader title={t('transactions')} actions={exportButton} />}>
      <PagedList
        query={transactionsQuery}
        emptyState={<Placeholder icon={ReceiptText} title={t('noTransactions')} description={t('noTransactionsHint')} action={{ label: t('payments:createLink'), onPress: onCreateLink }} />}
        renderItem={({ item }) => (
          <SaleRow
            customer={item.customer}
            description={item.description}
            createdAt={item.createdAt}
            amount={formatAmount(item.amount, item.currency)}
            status={{ label: t(`kinds.${item.kind}`), tone: KIND_TONES[item.kind] }}
            onPress={() => onOpenLink(item.paymentLinkId)}
          />
        )}
      />
    </Screen>
  )
}

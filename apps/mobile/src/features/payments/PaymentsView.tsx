import type { PaymentLink } from '@recado/contracts/payments'
import Link from 'lucide-react-native/icons/link'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { PagedQueryState } from '@/components/common/PagedList'
import { PagedList } from '@/components/common/PagedList'
import { FilterChips } from '@/components/ui/FilterChips'
import { Placeholder } from '@/components/ui/Placeholder'

import type { PaymentFilter } from './payment-cache'
import { PAYMENT_FILTERS } from './payment-cache'
import { PaymentLinkRow } from './PaymentLinkRow'

interface PaymentsViewProps {
  linksQuery: PagedQueryState<PaymentLink>
  filter: PaymentFilter | undefined
  onChangeFilter: (filter: PaymentFilter | undefined) => void
  onOpenLink: (linkId: string) => void
  onCreateLink: () => void
}

export function PaymentsView({ linksQuery, filter, onChangeFilter, onOpenLink, onCreateLink }: PaymentsViewProps): ReactNode {
  const { t } = useTranslation('payments')
  const emptyState = filter
    ? <Placeholder icon={Link} title={t('noMatches')} action={{ label: t('showAll'), variant: 'secondary', onPress: () => onChangeFilter(undefined) }} />
    : <Placeholder icon={Link} title={t('emptyTitle')} description={t('emptyDescription')} action={{ label: t('createLink'), onPress: onCreateLink }} />
  return (
    <>
      <FilterChips
        options={PAYMENT_FILTERS.map(value => ({ value, label: value === 'flagged' ? t('needsReview') : t(`statuses.${value}`) }))}
        value={filter}
        onChange={onChangeFilter}
      />
      <PagedList query={linksQuery} renderItem={({ item }) => <PaymentLinkRow link={item} onPress={onOpenLink} />} emptyState={emptyState} />
    </>
  )
}

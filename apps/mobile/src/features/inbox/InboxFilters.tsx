import { CHANNEL_KINDS } from '@recado/contracts/channels'
import type { ConversationFilters } from '@recado/contracts/conversations'
import { CONVERSATION_STATUSES } from '@recado/contracts/conversations'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Chip, ChipRow } from '@/components/ui/Chip'
import { SelectChip } from '@/components/ui/SelectChip'

import { hasActiveFilter } from './conversation-filters'
import { formatUnreadCount } from './unread-count'

interface InboxFiltersProps {
  filters: ConversationFilters
  categories: string[]
  unreadCount: number
  onChange: (filters: ConversationFilters) => void
}

export function InboxFilters({ filters, categories, unreadCount, onChange }: InboxFiltersProps): ReactNode {
  const { t } = useTranslation(['inbox', 'common'])
  const { search, ...chipFilters } = filters
  return (
    <ChipRow>
      <Chip label={t('common:all')} isSelected={!hasActiveFilter(chipFilters)} onPress={() => onChange({ search })} />
      <Chip
        label={unreadCount > 0 ? `${t('filters.unread')} ${formatUnreadCount(unreadCount)}` : t('filters.unread')}
        isSelected={filters.unread}
        onPress={() => onChange({ ...filters, unread: filters.unread ? undefined : true })}
      />
      <SelectChip
        label={t('filters.channel')}
        options={CHANNEL_KINDS.map(kind => ({ value: kind, label: t(`common:channelKinds.${kind}`) }))}
        value={filters.channel}
        onChange={channel => onChange({ ...filters, channel })}
      />
      <SelectChip
        label={t('filters.category')}
        options={categories.map(category => ({ value: category, label: category }))}
        value={filters.category}
        onChange={category => onChange({ ...filters, category })}
      />
      <SelectChip
        label={t('filters.status')}
        options={CONVERSATION_STATUSES.map(status => ({ value: status, label: t(`statuses.${status}`) }))}
        value={filters.status}
        onChange={status => onChange({ ...filters, status })}
      />
    </ChipRow>
  )
}

import type { Conversation, ConversationFilters, InboxSummary } from '@recado/contracts/conversations'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { PagedQueryState } from '@/components/common/PagedList'
import { PagedList } from '@/components/common/PagedList'
import { Screen } from '@/components/common/Screen'
import { TabHeader } from '@/components/common/ScreenHeader'
import { SearchField } from '@/components/ui/SearchField'

import { ComposeButton } from './ComposeButton'
import { hasActiveFilter } from './conversation-filters'
import { ConversationRow } from './ConversationRow'
import { InboxBanners } from './InboxBanners'
import { InboxEmptyState } from './InboxEmptyState'
import { InboxFilters } from './InboxFilters'

interface InboxViewProps {
  conversationsQuery: PagedQueryState<Conversation>
  summary: InboxSummary | undefined
  categories: string[]
  filters: ConversationFilters
  onChangeFilters: (filters: ConversationFilters) => void
  onOpenChat: (conversationId: string) => void
  /** Absent for members who cannot manage channels. */
  onOpenChannels?: () => void
}

export function InboxView({ conversationsQuery, summary, categories, filters, onChangeFilters, onOpenChat, onOpenChannels }: InboxViewProps): ReactNode {
  const { t } = useTranslation(['inbox', 'common'])
  return (
    <Screen header={<TabHeader title={t('common:tabs.inbox')} actions={<ComposeButton onOpenChat={onOpenChat} />} />}>
      <SearchField placeholder={t('common:searchNameOrPhone')} value={filters.search ?? ''} onChange={search => onChangeFilters({ ...filters, search })} />
      <InboxFilters filters={filters} categories={categories} unreadCount={summary?.unreadConversationCount ?? 0} onChange={onChangeFilters} />
      <PagedList
        query={conversationsQuery}
        renderItem={({ item }) => <ConversationRow conversation={item} onPress={onOpenChat} />}
        ListHeaderComponent={<InboxBanners channels={summary?.channels ?? []} onOpenChannels={onOpenChannels} />}
        emptyState={(
          <InboxEmptyState
            isFiltered={hasActiveFilter(filters)}
            hasChannel={summary?.channels.some(channel => channel.status === 'connected') ?? false}
            onClearFilters={() => onChangeFilters({})}
            onOpenChannels={onOpenChannels}
          />
        )}
      />
    </Screen>
  )
}

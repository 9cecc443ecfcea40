import type { ConversationFilters } from '@recado/contracts/conversations'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useState } from 'react'

import { usePermission } from '@/lib/account-context'
import { useDebouncedValue } from '@/lib/use-debounced-value'

import { useCategoriesQuery, useConversationsQuery, useInboxSummaryQuery } from './inbox-queries'
import { InboxView } from './InboxView'

function openChat(conversationId: string): void {
  router.navigate(`/chat/${conversationId}`)
}

function openChannels(): void {
  router.navigate('/settings/channels', { withAnchor: true })
}

export function InboxContainer(): ReactNode {
  const canManageChannels = usePermission('channels.manage')
  const [filters, setFilters] = useState<ConversationFilters>({})
  const search = useDebouncedValue(filters.search?.trim() || undefined)
  const conversationsQuery = useConversationsQuery({ ...filters, search })
  const summaryQuery = useInboxSummaryQuery()
  const categoriesQuery = useCategoriesQuery()

  return (
    <InboxView
      conversationsQuery={conversationsQuery}
      summary={summaryQuery.data}
      categories={categoriesQuery.data ?? []}
      filters={filters}
      onChangeFilters={setFilters}
      onOpenChat={openChat}
      onOpenChannels={canManageChannels ? openChannels : undefined}
    />
  )
}

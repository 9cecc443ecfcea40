import type { ConversationFilters } from '@recado/contracts/conversations'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useState } from 'react'

import { useOpenChannels } from '@/features/channels/use-open-channels'
import { useDebouncedValue } from '@/lib/use-debounced-value'

import { useCategoriesQuery, useConversationsQuery, useInboxSummaryQuery } from './inbox-queries'
import { InboxView } from './InboxView'

function openChat(conversationId: string): void {
  router.navigate(`/chat/${conversationId}`)
}

export function InboxContainer(): ReactNode {
  const openChannels = useOpenChannels()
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
      onOpenChannels={openChannels}
    />
  )
}

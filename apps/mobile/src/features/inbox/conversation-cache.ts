import type { Conversation, ConversationFilters } from '@recado/contracts/conversations'
import type { QueryKey } from '@tanstack/react-query'
import { partialMatchKey } from '@tanstack/react-query'

import { invalidateCache } from '@/lib/cache-invalidation'
import { patchQueries, patchRow } from '@/lib/cache-patches'
import type { PagedData } from '@/lib/paged-data'
import { listPagedItems, upsertPagedItem } from '@/lib/paged-data'
import { queryClient } from '@/lib/query-client'

import { compareConversations, matchesFilters } from './conversation-filters'

export const INBOX_SUMMARY_KEY = ['inbox-summary']

/** Each list appends its filters to this key. */
export const CONVERSATION_LIST_KEY = ['conversations', 'list']

export function isConversationListKey(queryKey: QueryKey): boolean {
  return partialMatchKey(queryKey, CONVERSATION_LIST_KEY)
}

export function getConversationKey(conversationId: string): QueryKey {
  return ['conversations', 'detail', conversationId]
}

export function findListedConversation(conversationId: string): Conversation | undefined {
  return queryClient
    .getQueriesData<PagedData<Conversation>>({ queryKey: CONVERSATION_LIST_KEY })
    .flatMap(([, data]) => listPagedItems(data))
    .find(conversation => conversation.id === conversationId)
}

/** Writes a conversation from an event or a response into every query that shows it. */
export function applyConversation(conversation: Conversation): void {
  const listedConversation = findListedConversation(conversation.id)
  const hasUnreadStateChanged = !listedConversation || (listedConversation.unreadCount > 0) !== (conversation.unreadCount > 0)
  if (hasUnreadStateChanged) {
    void invalidateCache({ queryKey: INBOX_SUMMARY_KEY })
  }

  patchRow(getConversationKey(conversation.id), conversation)
  patchQueries<PagedData<Conversation>>(CONVERSATION_LIST_KEY, (data, queryKey) => {
    const filters = queryKey.at(-1) as ConversationFilters
    return upsertPagedItem(data, conversation, { isIncluded: matchesFilters(conversation, filters), compareItems: compareConversations })
  })
}

import { categoryPageSchema } from '@recado/contracts/assistant-profile'
import type { Conversation, ConversationFilters, InboxSummary } from '@recado/contracts/conversations'
import { conversationPageSchema, conversationSchema, inboxSummarySchema } from '@recado/contracts/conversations'
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query'
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query'

import { requestApi } from '@/lib/api-client'
import { useIsOffline } from '@/lib/connectivity'
import type { PagedData } from '@/lib/paged-data'
import { CURSOR_PAGINATION } from '@/lib/paged-data'

import { CONVERSATION_LIST_KEY, findListedConversation, getConversationKey, INBOX_SUMMARY_KEY } from './conversation-cache'

export function useConversationsQuery(filters: ConversationFilters): UseInfiniteQueryResult<PagedData<Conversation>> {
  const isOffline = useIsOffline()
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: [...CONVERSATION_LIST_KEY, filters],
    queryFn: ({ pageParam, signal }) => requestApi('/api/conversations', { query: { ...filters, cursor: pageParam }, schema: conversationPageSchema, signal }),
    // Offline, the rows of the previous filter would stay on screen as if they matched this one.
    placeholderData: isOffline ? undefined : keepPreviousData,
  })
}

/** Starts from the Inbox row, so that Chat opens at once and offline. */
export function useConversationQuery(conversationId: string): UseQueryResult<Conversation> {
  return useQuery({
    queryKey: getConversationKey(conversationId),
    queryFn: ({ signal }) => requestApi(`/api/conversations/${conversationId}`, { schema: conversationSchema, signal }),
    initialData: () => findListedConversation(conversationId),
    initialDataUpdatedAt: 0,
  })
}

export function useInboxSummaryQuery(): UseQueryResult<InboxSummary> {
  return useQuery({
    queryKey: INBOX_SUMMARY_KEY,
    queryFn: ({ signal }) => requestApi('/api/inbox-summary', { schema: inboxSummarySchema, signal }),
  })
}

export function useCategoriesQuery(): UseQueryResult<string[]> {
  return useQuery({
    queryKey: ['assistant-profile', 'categories'],
    queryFn: ({ signal }) => requestApi('/api/categories', { schema: categoryPageSchema, signal }),
    select: page => page.items,
  })
}

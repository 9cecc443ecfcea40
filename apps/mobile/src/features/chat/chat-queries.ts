import type { Message } from '@recado/contracts/messages'
import { messagePageSchema } from '@recado/contracts/messages'
import type { UseInfiniteQueryResult } from '@tanstack/react-query'
import { useInfiniteQuery } from '@tanstack/react-query'

import { requestApi } from '@/lib/api-client'
import type { PagedData } from '@/lib/paged-data'
import { CURSOR_PAGINATION } from '@/lib/paged-data'

import { getMessagesKey } from './message-cache'

export function useMessagesQuery(conversationId: string): UseInfiniteQueryResult<PagedData<Message>> {
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: getMessagesKey(conversationId),
    queryFn: ({ pageParam, signal }) => requestApi(`/api/conversations/${conversationId}/messages`, { query: { cursor: pageParam }, schema: messagePageSchema, signal }),
  })
}

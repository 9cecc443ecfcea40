import { MAX_PAGE_SIZE } from '@recado/contracts/common'
import type { ConversationPage } from '@recado/contracts/conversations'
import { conversationPageSchema } from '@recado/contracts/conversations'
import type { InfiniteData } from '@tanstack/react-query'
import { min } from 'date-fns/min'
import { subSeconds } from 'date-fns/subSeconds'

import { requestApi } from '@/lib/api-client'
import { invalidateCache } from '@/lib/cache-invalidation'
import { patchQueries } from '@/lib/cache-patches'
import { queryClient } from '@/lib/query-client'

import { applyConversation, CONVERSATION_LIST_KEY } from './conversation-cache'

// Transactions commit out of order, so a row can become visible after a later server time was reported.
const OVERLAP_SECONDS = 60

type InboxData = InfiniteData<ConversationPage>

/** Waits for lists that are loading, since their responses can predate the socket's connection. */
async function listServerTimes(): Promise<string[]> {
  const queries = queryClient.getQueryCache().findAll({ queryKey: CONVERSATION_LIST_KEY, fetchStatus: 'fetching' })
  await Promise.allSettled(queries.map(query => query.promise))
  return queryClient.getQueriesData<InboxData>({ queryKey: CONVERSATION_LIST_KEY }).flatMap(([, data]) => data?.pages[0]?.serverTime ?? [])
}

/** Applies the changes since the cached lists were loaded. It reloads the lists when one page cannot describe the changes. */
export async function synchronizeInbox(): Promise<void> {
  const serverTimes = await listServerTimes()
  if (serverTimes.length === 0) {
    await invalidateCache({ queryKey: CONVERSATION_LIST_KEY })
    return
  }
  const query = { updatedSince: subSeconds(min(serverTimes), OVERLAP_SECONDS).toISOString(), limit: MAX_PAGE_SIZE }
  const changes = await requestApi('/api/conversations', { query, schema: conversationPageSchema }).catch(() => null)
  if (!changes || changes.nextCursor || changes.deletedIds.length > 0) {
    await invalidateCache({ queryKey: CONVERSATION_LIST_KEY })
    return
  }
  changes.items.forEach(applyConversation)
  patchQueries<InboxData>(CONVERSATION_LIST_KEY, data => ({ ...data, pages: data.pages.map(page => ({ ...page, serverTime: changes.serverTime })) }))
}

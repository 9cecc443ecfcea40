import type { Message } from '@recado/contracts/messages'
import type { QueryKey } from '@tanstack/react-query'

import { patchQueries } from '@/lib/cache-patches'
import type { PagedData } from '@/lib/paged-data'
import { upsertPagedItem } from '@/lib/paged-data'

export function getMessagesKey(conversationId: string): QueryKey {
  return ['messages', conversationId]
}

/** Newest first. */
function compareMessages(first: Message, second: Message): number {
  return Date.parse(second.createdAt) - Date.parse(first.createdAt) || second.sequence - first.sequence
}

export function applyMessage(message: Message): void {
  patchQueries<PagedData<Message>>(
    getMessagesKey(message.conversationId),
    data => upsertPagedItem(data, message, { isIncluded: true, compareItems: compareMessages }),
  )
}

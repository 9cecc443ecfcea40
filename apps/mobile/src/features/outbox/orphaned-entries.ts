import { conversationSchema } from '@recado/contracts/conversations'
import { mergeDetailsSchema } from '@recado/contracts/messages'
import i18next from 'i18next'

import { requestApi } from '@/lib/api-client'
import { ApiError } from '@/lib/api-error'
import { showTip } from '@/lib/feedback'

import { moveConversationEntries, removeConversationEntries, useOutboxStore } from './outbox-store'

/** Moves the entries of a merged conversation to its successor, and discards those of an erased one. Returns false for any other `error`. */
export function resolveOrphanedEntries(conversationId: string, error: unknown): boolean {
  if (error instanceof ApiError && error.code === 'conversation_merged') {
    moveConversationEntries(conversationId, mergeDetailsSchema.parse(error.details).successorId)
    return true
  }
  if (error instanceof ApiError && error.code === 'conversation_erased') {
    removeConversationEntries(conversationId)
    showTip(i18next.t('chat:replyDiscarded'))
    return true
  }
  return false
}

/** A refused entry is not sent again, so no send request would reveal that its conversation was deleted. */
export async function checkRefusedEntries(): Promise<void> {
  const refusedEntries = useOutboxStore.getState().entries.filter(entry => entry.refusal)
  for (const conversationId of new Set(refusedEntries.map(entry => entry.conversationId))) {
    await requestApi(`/api/conversations/${conversationId}`, { schema: conversationSchema }).catch(error => resolveOrphanedEntries(conversationId, error))
  }
}

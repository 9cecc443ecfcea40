import { messageSchema } from '@recado/contracts/messages'
import { onlineManager } from '@tanstack/react-query'

import { applyMessage } from '@/features/chat/message-cache'
import { requestApi } from '@/lib/api-client'
import { ApiError, isTransientError } from '@/lib/api-error'

import type { OutboxEntry } from './outbox-store'
import { removeOutboxEntry, setOutboxRefusal, useOutboxStore } from './outbox-store'

const RETRY_INTERVAL_MS = 3000

/** A 401 is not a refusal: the entry waits for the same member's next sign-in. */
function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && !isTransientError(error) && error.status !== 401
}

/** Returns false when the entry is still queued. The server deduplicates by `clientMessageId`, so a repeat is safe. */
async function sendEntry({ conversationId, clientMessageId, text }: OutboxEntry): Promise<boolean> {
  try {
    applyMessage(await requestApi(`/api/conversations/${conversationId}/messages`, { method: 'POST', body: { clientMessageId, text }, schema: messageSchema }))
    removeOutboxEntry(clientMessageId)
    return true
  }
  catch (error) {
    if (!isRefusal(error)) {
      return false
    }
    setOutboxRefusal(clientMessageId, { code: error.code, message: error.message, details: error.details })
    return true
  }
}

/** Sends queued entries, one at a time per conversation, until the returned function is called. */
export function startOutboxSender(): () => void {
  const busyConversationIds = new Set<string>()
  let isRunning = true

  async function sendInOrder(entry: OutboxEntry): Promise<void> {
    busyConversationIds.add(entry.conversationId)
    const isSettled = await sendEntry(entry)
    busyConversationIds.delete(entry.conversationId)
    if (isSettled) {
      flushOutbox()
    }
  }

  function flushOutbox(): void {
    if (!isRunning || !onlineManager.isOnline()) {
      return
    }
    for (const entry of useOutboxStore.getState().entries) {
      if (!entry.refusal && !busyConversationIds.has(entry.conversationId)) {
        void sendInOrder(entry)
      }
    }
  }

  const retryTimer = setInterval(flushOutbox, RETRY_INTERVAL_MS)
  const unsubscribeFromOutbox = useOutboxStore.subscribe(flushOutbox)
  const unsubscribeFromNetwork = onlineManager.subscribe(flushOutbox)
  flushOutbox()

  return () => {
    isRunning = false
    clearInterval(retryTimer)
    unsubscribeFromOutbox()
    unsubscribeFromNetwork()
  }
}

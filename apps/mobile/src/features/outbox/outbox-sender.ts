import { onlineManager } from '@tanstack/react-query'

import type { OutboxEntry } from './outbox-store'
import { useOutboxStore } from './outbox-store'

const RETRY_INTERVAL_MS = 3000

/** Sends queued entries, one at a time per conversation, until the returned function is called. `sendEntry` gives false for an entry to retry. */
export function startOutboxSender(sendEntry: (entry: OutboxEntry) => Promise<boolean>): () => void {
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

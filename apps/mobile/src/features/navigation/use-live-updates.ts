import { focusManager } from '@tanstack/react-query'
import { useEffect, useEffectEvent } from 'react'

import { applyCampaign } from '@/features/campaigns/campaign-cache'
import { applyMessage } from '@/features/chat/message-cache'
import { applyEvent } from '@/features/events/event-cache'
import { applyConversation, isConversationListKey } from '@/features/inbox/conversation-cache'
import { synchronizeInbox } from '@/features/inbox/synchronize-inbox'
import { useNotifications } from '@/features/notifications/use-notifications'
import { checkRefusedEntries } from '@/features/outbox/orphaned-entries'
import { applyPaymentLink } from '@/features/payments/payment-cache'
import { invalidateCache } from '@/lib/cache-invalidation'
import type { RealtimeHandlers } from '@/lib/realtime-client'
import { connectRealtime } from '@/lib/realtime-client'
import { useSessionStore } from '@/lib/session-store'

const CACHE_HANDLERS: Omit<RealtimeHandlers, 'notification.new'> = {
  'message.new': applyMessage,
  'message.status': applyMessage,
  'conversation.updated': applyConversation,
  'event.updated': applyEvent,
  'payment.updated': applyPaymentLink,
  'campaign.progress': applyCampaign,
  'resource.invalidated': ({ resource }) => void invalidateCache({ queryKey: [resource] }),
}

/** Fetches what changed while no events could arrive. */
function synchronizeCache(): void {
  void synchronizeInbox()
  void checkRefusedEntries()
  void invalidateCache({ predicate: query => !isConversationListKey(query.queryKey) })
}

/** Keeps the query cache current through realtime events, reconnects and returns to the foreground. */
export function useLiveUpdates(): void {
  const token = useSessionStore(state => state.token)
  const showNotification = useEffectEvent(useNotifications())

  useEffect(() => {
    if (token) {
      return connectRealtime({ token, handlers: { ...CACHE_HANDLERS, 'notification.new': showNotification }, onConnect: synchronizeCache })
    }
  }, [token])

  useEffect(() => focusManager.subscribe((isForeground) => {
    if (isForeground) {
      synchronizeCache()
    }
  }), [])
}

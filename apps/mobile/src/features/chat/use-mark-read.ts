import { useMutation } from '@tanstack/react-query'
import { useIsFocused } from 'expo-router'
import { useEffect } from 'react'

import { useIsForeground, useIsOffline } from '@/lib/connectivity'

import { markConversationRead } from './chat-mutations'

/** Clears the unread count while the member can see the chat. A failure only leaves the count as it is. */
export function useMarkRead(conversationId: string, unreadCount: number): void {
  const isFocused = useIsFocused()
  const isForeground = useIsForeground()
  const isOffline = useIsOffline()
  const { mutate: markRead } = useMutation({ mutationFn: markConversationRead, onError: () => {} })
  const canMarkRead = isFocused && isForeground && !isOffline

  useEffect(() => {
    if (canMarkRead && unreadCount > 0) {
      markRead(conversationId)
    }
  }, [canMarkRead, conversationId, unreadCount, markRead])
}

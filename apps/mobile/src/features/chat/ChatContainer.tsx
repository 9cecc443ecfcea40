import type { ConversationUpdate } from '@recado/contracts/conversations'
import { useMutation } from '@tanstack/react-query'
import * as Haptics from 'expo-haptics'
import type { ReactNode } from 'react'
import { useShallow } from 'zustand/react/shallow'

import { useConversationQuery } from '@/features/inbox/inbox-queries'
import { addOutboxEntry, useOutboxStore } from '@/features/outbox/outbox-store'
import { useAccount } from '@/lib/account-context'

import { retryMessage, updateConversation } from './chat-mutations'
import { useMessagesQuery } from './chat-queries'
import { ChatView } from './ChatView'
import { useMarkRead } from './use-mark-read'

export function ChatContainer({ conversationId }: { conversationId: string }): ReactNode {
  const { member } = useAccount()
  const conversationQuery = useConversationQuery(conversationId)
  const messagesQuery = useMessagesQuery(conversationId)
  const outboxEntries = useOutboxStore(useShallow(state => state.entries.filter(entry => entry.conversationId === conversationId)))
  const retryMutation = useMutation({ mutationFn: retryMessage })
  const updateMutation = useMutation({
    mutationFn: (update: ConversationUpdate) => updateConversation(conversationId, update),
    onSuccess: () => void Haptics.selectionAsync(),
  })
  useMarkRead(conversationId, conversationQuery.data?.unreadCount ?? 0)

  function sendText(text: string): void {
    addOutboxEntry({ conversationId, memberId: member.id, text })
    void Haptics.selectionAsync()
  }

  return (
    <ChatView
      conversationQuery={conversationQuery}
      messagesQuery={messagesQuery}
      outboxEntries={outboxEntries}
      isUpdating={updateMutation.isPending}
      onUpdate={updateMutation.mutate}
      onSendText={sendText}
      onRetryMessage={retryMutation.mutate}
    />
  )
}

import type { ConversationUpdate } from '@recado/contracts/conversations'
import { useMutation } from '@tanstack/react-query'
import * as Haptics from 'expo-haptics'
import type { ReactNode } from 'react'
import { useState } from 'react'
import { useShallow } from 'zustand/react/shallow'

import { useOpenChannels } from '@/features/channels/use-open-channels'
import { useCategoriesQuery, useConversationQuery } from '@/features/inbox/inbox-queries'
import { useOutboxStore } from '@/features/outbox/outbox-store'
import type { ComposedMessage } from '@/features/outbox/use-queue-message'
import { useQueueMessage } from '@/features/outbox/use-queue-message'
import { TemplatePicker } from '@/features/templates/TemplatePicker'

import { retryMessage, updateConversation } from './chat-mutations'
import { useMessagesQuery } from './chat-queries'
import { ChatView } from './ChatView'
import { useMarkRead } from './use-mark-read'

export function ChatContainer({ conversationId }: { conversationId: string }): ReactNode {
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const queueMessage = useQueueMessage(conversationId)
  const openChannels = useOpenChannels()
  const categoriesQuery = useCategoriesQuery()
  const conversationQuery = useConversationQuery(conversationId)
  const messagesQuery = useMessagesQuery(conversationId)
  const outboxEntries = useOutboxStore(useShallow(state => state.entries.filter(entry => entry.conversationId === conversationId)))
  const retryMutation = useMutation({ mutationFn: retryMessage })
  const updateMutation = useMutation({
    mutationFn: (update: ConversationUpdate) => updateConversation(conversationId, update),
    onSuccess: () => void Haptics.selectionAsync(),
  })
  const conversation = conversationQuery.data
  useMarkRead(conversationId, conversation?.unreadCount ?? 0)

  async function sendMessage(message: ComposedMessage): Promise<void> {
    await queueMessage(message)
    void Haptics.selectionAsync()
  }

  return (
    <>
      <ChatView
        conversationQuery={conversationQuery}
        messagesQuery={messagesQuery}
        outboxEntries={outboxEntries}
        categories={categoriesQuery.data ?? []}
        isUpdating={updateMutation.isPending}
        onUpdate={updateMutation.mutate}
        onSend={sendMessage}
        onUseTemplate={() => setIsPickerOpen(true)}
        onOpenChannels={openChannels}
        onRetryMessage={retryMutation.mutate}
      />
      {conversation && <TemplatePicker customer={conversation.customer} channelId={conversation.channelId} isOpen={isPickerOpen} onClose={() => setIsPickerOpen(false)} />}
    </>
  )
}

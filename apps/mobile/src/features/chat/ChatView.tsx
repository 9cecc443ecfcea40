import type { Conversation, ConversationUpdate } from '@recado/contracts/conversations'
import type { Message } from '@recado/contracts/messages'
import type { ReactNode } from 'react'
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'

import type { PagedQueryState } from '@/components/common/PagedList'
import type { QueryState } from '@/components/common/QueryContent'
import { QueryContent } from '@/components/common/QueryContent'
import { Screen } from '@/components/common/Screen'
import { StackHeader } from '@/components/common/ScreenHeader'
import { HandoffNotice } from '@/features/assistant/HandoffNotice'
import { CustomerPanel } from '@/features/customers/CustomerPanel'
import type { OutboxEntry } from '@/features/outbox/outbox-store'

import { ChatActions } from './ChatActions'
import { ChatHeader } from './ChatHeader'
import type { ReplyAreaProps } from './composer/ReplyArea'
import { ReplyArea } from './composer/ReplyArea'
import { MessageList } from './MessageList'

const styles = StyleSheet.create({ body: { flex: 1 } })

interface ChatViewProps extends Omit<ReplyAreaProps, 'conversation'> {
  conversationQuery: QueryState<Conversation>
  messagesQuery: PagedQueryState<Message>
  outboxEntries: OutboxEntry[]
  categories: string[]
  isUpdating: boolean
  onUpdate: (update: ConversationUpdate) => void
  onRetryMessage: (message: Message) => void
}

export function ChatView({ conversationQuery, messagesQuery, outboxEntries, categories, isUpdating, onUpdate, onRetryMessage, ...replyProps }: ChatViewProps): ReactNode {
  const [isPanelOpen, setIsPanelOpen] = useState(false)
  const header = conversationQuery.data
    ? <ChatHeader conversation={conversationQuery.data} isUpdating={isUpdating} onChangeMode={mode => onUpdate({ mode })} onOpenCustomer={() => setIsPanelOpen(true)} />
    : <StackHeader />
  return (
    <Screen header={header}>
      <QueryContent query={conversationQuery}>
        {conversation => (
          <KeyboardAvoidingView behavior="padding" style={styles.body}>
            <MessageList query={messagesQuery} outboxEntries={outboxEntries} onRetryMessage={onRetryMessage} />
            <HandoffNotice conversation={conversation} />
            <ChatActions conversation={conversation} categories={categories} onUpdate={onUpdate} onUseTemplate={replyProps.onUseTemplate} onOpenCustomer={() => setIsPanelOpen(true)} />
            <ReplyArea {...replyProps} conversation={conversation} />
            <CustomerPanel customer={conversation.customer} isOpen={isPanelOpen} onClose={() => setIsPanelOpen(false)} />
          </KeyboardAvoidingView>
        )}
      </QueryContent>
    </Screen>
  )
}

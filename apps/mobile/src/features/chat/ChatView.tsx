import type { Conversation, ConversationUpdate } from '@recado/contracts/conversations'
import type { Message } from '@recado/contracts/messages'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'

import type { PagedQueryState } from '@/components/common/PagedList'
import type { QueryState } from '@/components/common/QueryContent'
import { QueryContent } from '@/components/common/QueryContent'
import { Screen } from '@/components/common/Screen'
import { StackHeader } from '@/components/common/ScreenHeader'
import type { OutboxEntry } from '@/features/outbox/outbox-store'

import { ChatHeader } from './ChatHeader'
import { Composer } from './Composer'
import { MessageList } from './MessageList'

const styles = StyleSheet.create({ body: { flex: 1 } })

interface ChatViewProps {
  conversationQuery: QueryState<Conversation>
  messagesQuery: PagedQueryState<Message>
  outboxEntries: OutboxEntry[]
  isUpdating: boolean
  onUpdate: (update: ConversationUpdate) => void
  onSendText: (text: string) => void
  onRetryMessage: (message: Message) => void
}

export function ChatView({ conversationQuery, messagesQuery, outboxEntries, isUpdating, onUpdate, onSendText, onRetryMessage }: ChatViewProps): ReactNode {
  const header = conversationQuery.data
    ? <ChatHeader conversation={conversationQuery.data} isUpdating={isUpdating} onChangeMode={mode => onUpdate({ mode })} />
    : <StackHeader />
  return (
    <Screen header={header}>
      <QueryContent query={conversationQuery}>
        {() => (
          <KeyboardAvoidingView behavior="padding" style={styles.body}>
            <MessageList query={messagesQuery} outboxEntries={outboxEntries} onRetryMessage={onRetryMessage} />
            <Composer onSendText={onSendText} />
          </KeyboardAvoidingView>
        )}
      </QueryContent>
    </Screen>
  )
}

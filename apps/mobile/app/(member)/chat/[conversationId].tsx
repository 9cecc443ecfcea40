import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

import { ChatContainer } from '@/features/chat/ChatContainer'

export default function ChatRoute(): ReactNode {
  const { conversationId } = useLocalSearchParams<{ conversationId: string }>()
  return <ChatContainer key={conversationId} conversationId={conversationId} />
}

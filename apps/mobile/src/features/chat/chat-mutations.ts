import type { ConversationUpdate } from '@recado/contracts/conversations'
import { conversationSchema } from '@recado/contracts/conversations'
import type { Message } from '@recado/contracts/messages'
import { messageSchema } from '@recado/contracts/messages'

import { applyConversation } from '@/features/inbox/conversation-cache'
import { requestApi } from '@/lib/api-client'

import { applyMessage } from './message-cache'

export async function updateConversation(conversationId: string, body: ConversationUpdate): Promise<void> {
  applyConversation(await requestApi(`/api/conversations/${conversationId}`, { method: 'PATCH', body, schema: conversationSchema }))
}

export async function markConversationRead(conversationId: string): Promise<void> {
  applyConversation(await requestApi(`/api/conversations/${conversationId}/read`, { method: 'POST', schema: conversationSchema }))
}

export async function retryMessage({ conversationId, id }: Message): Promise<void> {
  applyMessage(await requestApi(`/api/conversations/${conversationId}/messages/${id}/retry`, { method: 'POST', schema: messageSchema }))
}

import type { Conversation } from '@recado/contracts/conversations'

import type { ServerContext } from '../../infrastructure/context.ts'
import { translateText } from '../../infrastructure/i18n.ts'
import { getBusiness } from '../businesses/businesses.ts'
import { notifyMembers } from '../notifications/notifications.ts'

/** Notifies every member of the conversation's last message. It replaces the conversation's earlier notification. */
export async function notifyAboutMessage(context: ServerContext, conversation: Conversation, occasion: 'message' | 'handoff' = 'message'): Promise<void> {
  const { id, businessId, customer, lastMessage } = conversation
  const { locale } = await getBusiness(context, businessId)
  const name = customer.displayName || customer.phone || translateText(locale, 'conversations:unnamedCustomer')
  await notifyMembers(context, businessId, {
    key: `chat:${id}`,
    topic: 'chat',
    title: occasion === 'handoff' ? translateText(locale, 'conversations:handoffTitle', { name }) : name,
    body: lastMessage?.text || translateText(locale, 'conversations:newMessage'),
    path: `/chat/${id}`,
  })
}

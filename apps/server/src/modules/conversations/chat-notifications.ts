import type { Conversation } from '@recado/contracts/conversations'

import type { ServerContext } from '../../infrastructure/context.ts'
import { translateText } from '../../infrastructure/i18n.ts'
import { getBusiness } from '../businesses/businesses.ts'
import { notifyMembers } from '../notifications/notifications.ts'

/** Notifies every member of the conversation's last message. It replaces the conversation's earlier notification. */
export async function notifyAboutMessage(context: ServerContext, conversation: Conversation, trigger: 'message' | 'handoff' = 'message'): Promise<void> {
  const { id, businessId, customer, lastMessage } = conversation

  // The usual notification has no fixed text, and then needs no query for the locale.
  async function translateFixedText(key: string, values?: Record<string, string>): Promise<string> {
    const { locale } = await getBusiness(context, businessId)
    return translateText(locale, key, values)
  }

  const name = customer.displayName || customer.phone || await translateFixedText('conversations:unnamedCustomer')
  await notifyMembers(context, businessId, {
    key: `chat:${id}`,
    topic: 'chat',
    title: trigger === 'handoff' ? await translateFixedText('conversations:handoffTitle', { name }) : name,
    body: lastMessage?.text || await translateFixedText('conversations:newMessage'),
    path: `/chat/${id}`,
  })
}

import type { ChannelRow } from '@recado/db/schema'
import { conversations, messages } from '@recado/db/schema'
import { and, eq } from 'drizzle-orm'

import type { ServerContext } from '../../infrastructure/context.ts'
import { runInTransaction } from '../../infrastructure/transactions.ts'
import type { ChannelMessage } from '../../integrations/meta/channel-events.ts'
import { resolveCustomerId } from '../customers/resolve-customer.ts'
import { buildLastMessageChanges, chooseMessageTime, insertChannelMessage, upsertConversation } from './channel-messages.ts'

/** Adds a past message to the history. It emits no event, and changes neither the unread count, the mode nor the window. */
export async function importMessage(context: ServerContext, channel: ChannelRow, channelMessage: ChannelMessage): Promise<void> {
  const { externalId, contact, content, sentAt } = channelMessage
  await runInTransaction(context, async (transactionContext) => {
    const { database } = transactionContext
    const createdAt = chooseMessageTime(sentAt, context.clock.now())
    const customerId = await resolveCustomerId(transactionContext, channel.businessId, channel.kind, contact)
    const conversation = await upsertConversation(transactionContext, channel, { customerId, recipientId: contact.recipientId, createdAt })
    if (content.mediaSource) {
      // WhatsApp lists past media as a placeholder first, and sends the file under the same id later.
      await database
        .delete(messages)
        .where(and(eq(messages.externalId, externalId), eq(messages.conversationId, conversation.id), eq(messages.type, 'unsupported')))
    }
    const message = await insertChannelMessage(transactionContext, conversation, channelMessage, { createdAt })
    if (message) {
      await database
        .update(conversations)
        .set({ ...buildLastMessageChanges(conversation, message), isListed: true })
        .where(eq(conversations.id, conversation.id))
    }
  })
}

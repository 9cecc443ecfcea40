import type { ChannelRow } from '@recado/db/schema'
import { conversations } from '@recado/db/schema'
import { and, eq } from 'drizzle-orm'

import type { ServerContext } from '../../infrastructure/context.ts'
import { runInTransaction } from '../../infrastructure/transactions.ts'
import type { ContactChangeEvent } from '../../integrations/meta/channel-events.ts'
import { assignPhone, resolveCustomerId } from '../customers/resolve-customer.ts'
import { saveConversationChanges } from './conversations.ts'

/** Keeps the customer and the conversation of a person who has changed their WhatsApp number. */
export async function recordContactChange(context: ServerContext, channel: ChannelRow, { contact }: ContactChangeEvent): Promise<void> {
  const { businessId } = channel
  await runInTransaction(context, async (transactionContext) => {
    const customerId = await resolveCustomerId(transactionContext, businessId, channel.kind, contact)
    if (contact.phone) {
      await assignPhone(transactionContext, businessId, customerId, { phone: contact.phone, shouldReplace: true })
    }
    const [conversation] = await transactionContext.database
      .select({ id: conversations.id })
      .from(conversations)
      .where(and(eq(conversations.customerId, customerId), eq(conversations.channelId, channel.id)))
    if (conversation) {
      await saveConversationChanges(transactionContext, businessId, conversation.id, { recipientId: contact.recipientId })
    }
  })
}

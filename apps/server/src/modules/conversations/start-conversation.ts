import type { CustomerRow } from '@recado/db/schema'
import { conversations } from '@recado/db/schema'
import { and, eq, sql } from 'drizzle-orm'

import { ApiError } from '../../http/errors.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import { getOnlyRow } from '../../infrastructure/queries.ts'

/** Returns the id of the customer's conversation on a WhatsApp number. A new one is unlisted until a change of it is published. */
export async function ensureConversation(
  transactionContext: ServerContext,
  { id: customerId, businessId, phone }: CustomerRow,
  channelId: string,
): Promise<string> {
  const { database, clock } = transactionContext
  if (!phone) {
    const [conversation] = await database
      .select()
      .from(conversations)
      .where(and(eq(conversations.customerId, customerId), eq(conversations.channelId, channelId)))
    if (!conversation) {
      throw new ApiError('customer_without_phone', `Customer ${customerId} has neither a phone nor a conversation on channel ${channelId}`)
    }
    return conversation.id
  }

  const createdAt = clock.now()
  const rows = await database
    .insert(conversations)
    .values({ businessId, customerId, channelId, recipientId: phone.replace('+', ''), isListed: false, lastMessageAt: createdAt, createdAt })
    .onConflictDoUpdate({
      target: [conversations.customerId, conversations.channelId],
      // The address follows a corrected phone until the customer has written from one.
      set: { recipientId: sql`case when ${conversations.lastInboundAt} is null then excluded.recipient_id else ${conversations.recipientId} end` },
    })
    .returning({ id: conversations.id })
  return getOnlyRow(rows).id
}

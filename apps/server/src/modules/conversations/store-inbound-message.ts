import type { Conversation } from '@recado/contracts/conversations'
import type { ChannelRow, MessageRow } from '@recado/db/schema'
import { conversations, messages } from '@recado/db/schema'
import { min } from 'date-fns/min'
import { eq, sql } from 'drizzle-orm'

import type { ServerContext } from '../../infrastructure/context.ts'
import { definePreparedQuery, getOnlyRow } from '../../infrastructure/queries.ts'
import { emitEvent, getBusinessRoom } from '../../infrastructure/realtime.ts'
import type { InboundMessageEvent } from '../../integrations/meta/channel-events.ts'
import { recordCustomerContact, resolveCustomerId } from '../customers/resolve-customer.ts'
import { publishConversation } from './conversations.ts'
import { buildMessagePreview, serializeMessage } from './messages.ts'

const LIVE_MESSAGE_MAX_AGE_MS = 5000

// The conflict branch locks the existing row.
const getConversationUpsertQuery = definePreparedQuery(database => database
  .insert(conversations)
  .values({
    businessId: sql.placeholder('businessId'),
    customerId: sql.placeholder('customerId'),
    channelId: sql.placeholder('channelId'),
    recipientId: sql.placeholder('recipientId'),
    lastMessageAt: sql.placeholder('createdAt'),
    createdAt: sql.placeholder('createdAt'),
  })
  .onConflictDoUpdate({ target: [conversations.customerId, conversations.channelId], set: { recipientId: sql`excluded.recipient_id` } })
  .returning({ id: conversations.id, lastMessage: conversations.lastMessage, lastMessageAt: conversations.lastMessageAt })
  .prepare('upsert_conversation'))

const getMessageInsertQuery = definePreparedQuery(database => database
  .insert(messages)
  .values({
    businessId: sql.placeholder('businessId'),
    conversationId: sql.placeholder('conversationId'),
    externalId: sql.placeholder('externalId'),
    type: sql.placeholder('type'),
    text: sql.placeholder('text'),
    createdAt: sql.placeholder('createdAt'),
    direction: 'in',
    author: 'customer',
    status: 'delivered',
  })
  .onConflictDoNothing()
  .returning()
  .prepare('insert_inbound_message'))

const getConversationUpdateQuery = definePreparedQuery(database => database
  .update(conversations)
  .set({
    status: 'open',
    unreadCount: sql`${conversations.unreadCount} + 1`,
    lastMessage: sql`${sql.placeholder('lastMessage')}`,
    lastMessageAt: sql`greatest(${conversations.lastMessageAt}, ${sql.placeholder('createdAt')})`,
    lastInboundAt: sql`greatest(${conversations.lastInboundAt}, ${sql.placeholder('sentAt')})`,
    lastInboundSequence: sql`${sql.placeholder('sequence')}`,
    unansweredSince: sql`coalesce(${conversations.unansweredSince}, ${sql.placeholder('receivedAt')})`,
  })
  .where(eq(conversations.id, sql.placeholder('conversationId')))
  .prepare('record_inbound_message'))

/**
 * WhatsApp truncates its timestamps to seconds, which could sort a quick answer before the message
 * that it answers. A live message therefore takes its arrival time, and a late one the provider's.
 */
function chooseMessageTime(sentAt: Date, receivedAt: Date): Date {
  return receivedAt.getTime() - sentAt.getTime() < LIVE_MESSAGE_MAX_AGE_MS ? receivedAt : sentAt
}

/** Returns null for a message that is already stored. */
export async function storeInboundMessage(
  transactionContext: ServerContext,
  channel: ChannelRow,
  event: InboundMessageEvent,
): Promise<{ conversation: Conversation, message: MessageRow } | null> {
  const { database, clock } = transactionContext
  const { businessId } = channel
  const receivedAt = clock.now()
  const sentAt = min([event.sentAt, receivedAt])
  const createdAt = chooseMessageTime(sentAt, receivedAt)

  const customerId = await resolveCustomerId(transactionContext, businessId, channel.kind, event.contact)
  await recordCustomerContact(transactionContext, customerId, sentAt)
  const previousState = getOnlyRow(await getConversationUpsertQuery(database)
    .execute({ businessId, customerId, channelId: channel.id, recipientId: event.contact.recipientId, createdAt }))
  const conversationId = previousState.id

  const [message] = await getMessageInsertQuery(database).execute({ businessId, conversationId, externalId: event.externalId, ...event.content, createdAt })
  if (!message) {
    return null
  }
  const lastMessage = createdAt >= previousState.lastMessageAt ? buildMessagePreview(message) : previousState.lastMessage
  await getConversationUpdateQuery(database).execute({ conversationId, lastMessage, createdAt, sentAt, receivedAt, sequence: message.sequence })

  emitEvent(transactionContext, getBusinessRoom(businessId), 'message.new', serializeMessage(message))
  return { conversation: await publishConversation(transactionContext, businessId, conversationId), message }
}

import type { Conversation } from '@recado/contracts/conversations'
import type { ChannelRow, MessageRow } from '@recado/db/schema'
import { conversations } from '@recado/db/schema'
import { min } from 'date-fns/min'
import { eq, sql } from 'drizzle-orm'

import type { ServerContext } from '../../infrastructure/context.ts'
import { definePreparedQuery, getOnlyRow } from '../../infrastructure/queries.ts'
import { emitEvent, getBusinessRoom } from '../../infrastructure/realtime.ts'
import type { InboundMessageEvent } from '../../integrations/meta/channel-events.ts'
import { recordCustomerContact } from '../customers/record-contact.ts'
import { buildLastMessageChanges, chooseMessageTime, insertChannelMessage, isInterpretable, upsertConversation } from './channel-messages.ts'
import { notifyAboutMessage } from './chat-notifications.ts'
import { serializeConversation } from './conversation-serialization.ts'
import { requestMissingName } from './customer-name.ts'
import { serializeMessage } from './messages.ts'

const getConversationUpdateQuery = definePreparedQuery(database => database
  .update(conversations)
  .set({
    status: 'open',
    isListed: true,
    unreadCount: sql`${conversations.unreadCount} + 1`,
    lastMessage: sql`${sql.placeholder('lastMessage')}`,
    lastMessageAt: sql`${sql.placeholder('lastMessageAt')}`,
    lastInboundAt: sql`greatest(${conversations.lastInboundAt}, ${sql.placeholder('sentAt')})`,
    lastInboundSequence: sql`coalesce(${sql.placeholder('sequence')}, ${conversations.lastInboundSequence})`,
    // With nothing waiting, the earlier messages expected no reply: imported history, an opt-out or a confirmation.
    answeredSequence: sql`case when ${conversations.unansweredSince} is null
      then coalesce(${sql.placeholder('sequence')}::bigint - 1, ${conversations.answeredSequence})
      else ${conversations.answeredSequence} end`,
    unansweredSince: sql`coalesce(${conversations.unansweredSince}, ${sql.placeholder('unansweredSince')})`,
  })
  .where(eq(conversations.id, sql.placeholder('conversationId')))
  .returning()
  .prepare('record_inbound_message'))

/** Returns null for a message that is already stored. */
export async function storeInboundMessage(
  transactionContext: ServerContext,
  channel: ChannelRow,
  event: InboundMessageEvent,
): Promise<{ conversation: Conversation, message: MessageRow } | null> {
  const { id, businessId, kind, status, displayName } = channel
  const { contact, content, expectsReply } = event
  const receivedAt = transactionContext.clock.now()
  const sentAt = min([event.sentAt, receivedAt])
  const createdAt = chooseMessageTime(sentAt, receivedAt)

  const customer = await recordCustomerContact(transactionContext, channel, contact, sentAt)
  const previousState = await upsertConversation(transactionContext, channel, { customerId: customer.id, recipientId: contact.recipientId, createdAt })
  const message = await insertChannelMessage(transactionContext, previousState, event, {
    createdAt,
    needsTranscript: expectsReply && isInterpretable(content.type),
  })
  if (!message) {
    return null
  }

  const newState = getOnlyRow(await getConversationUpdateQuery(transactionContext.database).execute({
    ...buildLastMessageChanges(previousState, message),
    ...expectsReply ? { sequence: message.sequence, unansweredSince: receivedAt } : { sequence: null, unansweredSince: null },
    conversationId: previousState.id,
    sentAt,
  }))
  const conversation = serializeConversation({ conversation: newState, customer, channel: { id, kind, status, displayName } })
  emitEvent(transactionContext, getBusinessRoom(businessId), 'message.new', serializeMessage(message))
  emitEvent(transactionContext, getBusinessRoom(businessId), 'conversation.updated', conversation)

  await requestMissingName(transactionContext, conversation)
  if (conversation.mode === 'human') {
    await notifyAboutMessage(transactionContext, conversation)
  }
  return { conversation, message }
}

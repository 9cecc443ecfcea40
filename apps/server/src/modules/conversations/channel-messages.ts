import type { MessagePreview, MessageType } from '@recado/contracts/messages'
import type { ChannelRow, ConversationRow, MessageRow } from '@recado/db/schema'
import { conversations, messages } from '@recado/db/schema'
import { sql } from 'drizzle-orm'

import type { ServerContext } from '../../infrastructure/context.ts'
import { enqueueJob } from '../../infrastructure/jobs.ts'
import { definePreparedQuery, getOnlyRow } from '../../infrastructure/queries.ts'
import type { ChannelMessage } from '../../integrations/meta/channel-events.ts'
import { buildMessagePreview, findMessageByExternalId } from './messages.ts'
import { DOWNLOAD_QUEUE } from './queues.ts'

const LIVE_MESSAGE_MAX_AGE_MS = 5000

type LockedConversation = Pick<ConversationRow, 'id' | 'businessId' | 'lastMessage' | 'lastMessageAt' | 'lastInboundSequence'>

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
  .onConflictDoUpdate({
    target: [conversations.customerId, conversations.channelId],
    set: {
      // A late or imported message can carry an address that the customer no longer has.
      recipientId: sql`case when excluded.created_at < ${conversations.lastInboundAt} then ${conversations.recipientId} else excluded.recipient_id end`,
      // No app sees the address, and an update that changes no indexed column writes no index entry.
      updatedAt: sql`${conversations.updatedAt}`,
    },
  })
  .returning({
    id: conversations.id,
    businessId: conversations.businessId,
    lastMessage: conversations.lastMessage,
    lastMessageAt: conversations.lastMessageAt,
    lastInboundSequence: conversations.lastInboundSequence,
  })
  .prepare('upsert_conversation'))

const getMessageInsertQuery = definePreparedQuery(database => database
  .insert(messages)
  .values({
    businessId: sql.placeholder('businessId'),
    conversationId: sql.placeholder('conversationId'),
    externalId: sql.placeholder('externalId'),
    direction: sql.placeholder('direction'),
    author: sql.placeholder('author'),
    status: sql.placeholder('status'),
    type: sql.placeholder('type'),
    text: sql.placeholder('text'),
    replyPayload: sql.placeholder('replyPayload'),
    details: sql.placeholder('details'),
    mediaStatus: sql.placeholder('mediaStatus'),
    transcriptStatus: sql.placeholder('transcriptStatus'),
    createdAt: sql.placeholder('createdAt'),
    // The jsonb encoder of a bare placeholder would store null as the JSON value null.
    mediaSource: sql`${sql.placeholder('mediaSource')}`,
    quotedMessage: sql`${sql.placeholder('quotedMessage')}`,
  })
  .onConflictDoNothing()
  .returning()
  .prepare('insert_channel_message'))

export function isInterpretable(type: MessageType): boolean {
  return type === 'audio' || type === 'image'
}

/**
 * WhatsApp truncates its timestamps to seconds, which could sort a quick answer before the message
 * that it answers. A live message therefore takes its arrival time, and a late one the provider's.
 */
export function chooseMessageTime(sentAt: Date, receivedAt: Date): Date {
  return receivedAt.getTime() - sentAt.getTime() < LIVE_MESSAGE_MAX_AGE_MS ? receivedAt : sentAt
}

/** Creates the customer's conversation on the channel, or locks the existing one. */
export async function upsertConversation(
  transactionContext: ServerContext,
  channel: ChannelRow,
  values: Pick<ConversationRow, 'customerId' | 'recipientId' | 'createdAt'>,
): Promise<LockedConversation> {
  return getOnlyRow(await getConversationUpsertQuery(transactionContext.database).execute({ ...values, businessId: channel.businessId, channelId: channel.id }))
}

/** Inserts a message from a webhook and queues the download of its file. Returns null for one that is already stored. */
export async function insertChannelMessage(
  transactionContext: ServerContext,
  { id: conversationId, businessId }: LockedConversation,
  { externalId, direction, content }: ChannelMessage,
  { createdAt, needsTranscript = false }: { createdAt: Date, needsTranscript?: boolean },
): Promise<MessageRow | null> {
  const quotedMessage = content.quotedExternalId && await findMessageByExternalId(transactionContext, businessId, content.quotedExternalId)
  const [message] = await getMessageInsertQuery(transactionContext.database).execute({
    businessId,
    conversationId,
    externalId,
    direction,
    ...direction === 'in' ? { author: 'customer', status: 'delivered' } : { author: 'agent', status: 'sent' },
    type: content.type,
    text: content.text,
    replyPayload: content.replyPayload ?? null,
    details: content.details ?? {},
    quotedMessage: quotedMessage ? buildMessagePreview(quotedMessage) : null,
    mediaSource: content.mediaSource ?? null,
    mediaStatus: content.mediaSource ? 'pending' : null,
    transcriptStatus: needsTranscript ? 'pending' : null,
    createdAt,
  })
  if (message?.mediaSource) {
    await enqueueJob(transactionContext, DOWNLOAD_QUEUE, { businessId, conversationId, messageId: message.id })
  }
  return message ?? null
}

/** A message that arrives late leaves a newer one as the conversation's last. */
export function buildLastMessageChanges(conversation: LockedConversation, message: MessageRow): { lastMessage: MessagePreview | null, lastMessageAt: Date } {
  const { lastMessage, lastMessageAt } = conversation
  return message.createdAt < lastMessageAt ? { lastMessage, lastMessageAt } : { lastMessage: buildMessagePreview(message), lastMessageAt: message.createdAt }
}

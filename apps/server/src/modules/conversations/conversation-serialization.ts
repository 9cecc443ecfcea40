import type { ChannelSummary } from '@recado/contracts/channels'
import type { Conversation } from '@recado/contracts/conversations'
import type { ConversationRow } from '@recado/db/schema'
import { channels, conversations, customers } from '@recado/db/schema'
import { eq } from 'drizzle-orm'

import type { Database } from '../../infrastructure/database.ts'
import { CHANNEL_SUMMARY_COLUMNS } from '../channels/channels.ts'
import type { CustomerWithIdentities } from '../customers/customer-serialization.ts'
import { CUSTOMER_COLUMNS, serializeCustomer } from '../customers/customer-serialization.ts'

export interface ConversationDetails {
  conversation: ConversationRow
  customer: CustomerWithIdentities
  channel: ChannelSummary
}

/** Starts a query whose rows are `ConversationDetails`. */
export function selectConversationDetails(database: Database) {
  return database
    .select({ conversation: conversations, customer: CUSTOMER_COLUMNS, channel: CHANNEL_SUMMARY_COLUMNS })
    .from(conversations)
    .innerJoin(customers, eq(customers.id, conversations.customerId))
    .innerJoin(channels, eq(channels.id, conversations.channelId))
}

export function serializeConversation({ conversation, customer, channel }: ConversationDetails): Conversation {
  return {
    id: conversation.id,
    businessId: conversation.businessId,
    customerId: conversation.customerId,
    channelId: conversation.channelId,
    customer: serializeCustomer(customer),
    channel,
    status: conversation.status,
    mode: conversation.mode,
    category: conversation.category,
    unreadCount: conversation.unreadCount,
    lastMessage: conversation.lastMessage,
    lastMessageAt: conversation.lastMessageAt.toISOString(),
    lastInboundAt: conversation.lastInboundAt?.toISOString() ?? null,
    unansweredSince: conversation.unansweredSince?.toISOString() ?? null,
    handoffReason: conversation.handoffReason,
    flagReason: conversation.flagReason,
    updatedAt: conversation.updatedAt.toISOString(),
    rowVersion: conversation.rowVersion,
  }
}

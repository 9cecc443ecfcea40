import type { ChannelKind } from '@recado/contracts/channels'
import type { ConversationPage, ConversationQuery, InboxSummary } from '@recado/contracts/conversations'
import { MAX_UNREAD_BADGE_COUNT } from '@recado/contracts/conversations'
import { conversations, deletedConversations } from '@recado/db/schema'
import type { SQL } from 'drizzle-orm'
import { and, eq, gte, inArray, sql } from 'drizzle-orm'

import type { Keyset } from '../../http/pagination.ts'
import { buildCursorCondition, buildPage, buildSortOrder } from '../../http/pagination.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import { listChannelSummaries } from '../channels/channels.ts'
import { buildCustomerSearchCondition } from '../customers/customer-search.ts'
import type { ConversationDetails } from './conversation-serialization.ts'
import { selectConversationDetails, serializeConversation } from './conversation-serialization.ts'

const INBOX_KEYSET: Keyset<ConversationDetails> = {
  columns: [conversations.lastMessageAt, conversations.id],
  direction: 'desc',
  getValues: ({ conversation }) => [conversation.lastMessageAt, conversation.id],
}

// A literal, so that the planner can use the partial index.
const UNREAD_CONDITION = sql`${conversations.unreadCount} > 0`

function buildFilterCondition(businessId: string, query: ConversationQuery): SQL | undefined {
  return and(
    eq(conversations.businessId, businessId),
    query.search || query.customerId ? undefined : eq(conversations.isListed, true),
    query.search ? buildCustomerSearchCondition(businessId, query.search) : undefined,
    query.category ? eq(conversations.category, query.category) : undefined,
    query.status ? eq(conversations.status, query.status) : undefined,
    query.unread ? UNREAD_CONDITION : undefined,
    query.customerId ? eq(conversations.customerId, query.customerId) : undefined,
    query.updatedSince ? gte(conversations.updatedAt, new Date(query.updatedSince)) : undefined,
  )
}

/** A condition on the joined channel's kind could not use the index on the channel id. */
async function buildChannelCondition(context: ServerContext, businessId: string, kind: ChannelKind): Promise<SQL> {
  const channels = await listChannelSummaries(context, businessId)
  return inArray(conversations.channelId, channels.filter(channel => channel.kind === kind).map(channel => channel.id))
}

async function listDeletedIds(context: ServerContext, businessId: string, deletedSince: Date): Promise<string[]> {
  const rows = await context.database
    .select({ id: deletedConversations.id })
    .from(deletedConversations)
    .where(and(eq(deletedConversations.businessId, businessId), gte(deletedConversations.deletedAt, deletedSince)))
  return rows.map(row => row.id)
}

export async function listConversations(context: ServerContext, businessId: string, query: ConversationQuery): Promise<ConversationPage> {
  // PostgreSQL writes `updatedAt` from the wall clock, so the injected clock does not apply here.
  const serverTime = new Date().toISOString()
  const channelCondition = query.channel && await buildChannelCondition(context, businessId, query.channel)
  const rows = await selectConversationDetails(context.database)
    .where(and(buildFilterCondition(businessId, query), channelCondition, buildCursorCondition(INBOX_KEYSET, query.cursor)))
    .orderBy(...buildSortOrder(INBOX_KEYSET))
    .limit(query.limit + 1)
  const deletedIds = query.updatedSince ? await listDeletedIds(context, businessId, new Date(query.updatedSince)) : []
  return { ...buildPage(INBOX_KEYSET, rows, query.limit, serializeConversation), serverTime, deletedIds }
}

export async function getInboxSummary(context: ServerContext, businessId: string): Promise<InboxSummary> {
  const unreadConversations = context.database
    .select({ id: conversations.id })
    .from(conversations)
    .where(and(eq(conversations.businessId, businessId), UNREAD_CONDITION))
    .limit(MAX_UNREAD_BADGE_COUNT)
    .as('unread_conversations')
  return {
    unreadConversationCount: await context.database.$count(unreadConversations),
    channels: await listChannelSummaries(context, businessId),
  }
}

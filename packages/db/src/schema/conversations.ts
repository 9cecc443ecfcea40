import { CONVERSATION_MODES, CONVERSATION_STATUSES, FLAG_REASONS, HANDOFF_REASONS } from '@recado/contracts/conversations'
import type { MessagePreview } from '@recado/contracts/messages'
import { sql } from 'drizzle-orm'
import { bigint, boolean, index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core'

import { createBusinessIdColumn } from './businesses.ts'
import { channels } from './channels.ts'
import { createIdColumn, createTimestampColumn, createVersionColumns } from './columns.ts'
import { customers } from './customers.ts'

export const conversations = pgTable('conversations', {
  id: createIdColumn(),
  businessId: createBusinessIdColumn(),
  customerId: uuid().notNull().references(() => customers.id, { onDelete: 'cascade' }),
  channelId: uuid().notNull().references(() => channels.id, { onDelete: 'cascade' }),
  /** The provider's address of the customer, exactly as the latest webhook gave it. */
  recipientId: text().notNull(),
  status: text({ enum: CONVERSATION_STATUSES }).notNull().default('open'),
  mode: text({ enum: CONVERSATION_MODES }).notNull().default('ai'),
  category: text(),
  /** False while it holds campaign messages only. The Inbox then shows it only in a search. */
  isListed: boolean().notNull().default(true),
  unreadCount: integer().notNull().default(0),
  lastMessage: jsonb().$type<MessagePreview>(),
  lastMessageAt: createTimestampColumn().notNull(),
  lastInboundAt: createTimestampColumn(),
  unansweredSince: createTimestampColumn(),
  /** `sequence` of the newest inbound message. */
  lastInboundSequence: bigint({ mode: 'number' }).notNull().default(0),
  /** `sequence` of the newest inbound message that has a reply. */
  answeredSequence: bigint({ mode: 'number' }).notNull().default(0),
  handoffReason: text({ enum: HANDOFF_REASONS }),
  flagReason: text({ enum: FLAG_REASONS }),
  createdAt: createTimestampColumn().notNull(),
  ...createVersionColumns('conversations'),
}, table => [
  uniqueIndex('conversations_customer_channel').on(table.customerId, table.channelId),
  index('conversations_inbox').on(table.businessId, table.isListed, table.lastMessageAt, table.id),
  // A search includes unlisted conversations.
  index('conversations_search_order').on(table.businessId, table.lastMessageAt, table.id),
  index('conversations_status').on(table.businessId, table.status, table.lastMessageAt, table.id).where(sql`${table.isListed}`),
  index('conversations_category').on(table.businessId, table.category, table.lastMessageAt, table.id).where(sql`${table.category} is not null`),
  index('conversations_channel').on(table.channelId, table.lastMessageAt, table.id).where(sql`${table.isListed}`),
  index('conversations_unread').on(table.businessId, table.lastMessageAt, table.id).where(sql`${table.unreadCount} > 0`),
  index('conversations_updated').on(table.businessId, table.updatedAt),
])
export type ConversationRow = typeof conversations.$inferSelect

/** Tombstones that let an app which was offline remove deleted conversations from its cache. */
export const deletedConversations = pgTable('deleted_conversations', {
  id: uuid().primaryKey(),
  businessId: createBusinessIdColumn(),
  /** The conversation that took over its messages in a customer merge. Null after an erasure. */
  successorId: uuid(),
  deletedAt: createTimestampColumn().notNull().defaultNow(),
}, table => [index('deleted_conversations_business').on(table.businessId, table.deletedAt)])

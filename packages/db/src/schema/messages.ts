import type { Media } from '@recado/contracts/media'
import type { MessageCard, MessageDetails } from '@recado/contracts/message-content'
import { PROCESSING_STATUSES } from '@recado/contracts/message-content'
import type { MessagePreview } from '@recado/contracts/messages'
import { DELIVERY_ERROR_CODES, MESSAGE_AUTHORS, MESSAGE_DIRECTIONS, MESSAGE_STATUSES, MESSAGE_TYPES } from '@recado/contracts/messages'
import type { Source } from '@recado/contracts/sources'
import type { FilledTemplate } from '@recado/contracts/template-content'
import { sql } from 'drizzle-orm'
import { bigint, boolean, index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core'

import { createBusinessIdColumn } from './businesses.ts'
import { createIdColumn, createTimestampColumn, createVersionColumns } from './columns.ts'
import { conversations } from './conversations.ts'

export const messages = pgTable('messages', {
  id: createIdColumn(),
  sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
  businessId: createBusinessIdColumn(),
  conversationId: uuid().notNull().references(() => conversations.id, { onDelete: 'cascade' }),
  direction: text({ enum: MESSAGE_DIRECTIONS }).notNull(),
  author: text({ enum: MESSAGE_AUTHORS }).notNull(),
  authorName: text(),
  /** Not a foreign key: the history outlives a removed member. */
  memberId: uuid(),
  type: text({ enum: MESSAGE_TYPES }).notNull(),
  text: text(),
  mediaKey: uuid(),
  /** A copy of the file's properties, which never change. */
  media: jsonb().$type<Media>(),
  mediaStatus: text({ enum: PROCESSING_STATUSES }),
  /** The provider's id or URL of a file that came in a webhook. */
  mediaSource: jsonb().$type<{ reference: string, fileName: string | null }>(),
  transcript: text(),
  transcriptStatus: text({ enum: PROCESSING_STATUSES }),
  replyPayload: text(),
  details: jsonb().$type<MessageDetails>().notNull().default({}),
  quotedMessage: jsonb().$type<MessagePreview>(),
  reaction: text(),
  reactedAt: createTimestampColumn(),
  editedAt: createTimestampColumn(),
  cards: jsonb().$type<MessageCard[]>().notNull().default([]),
  sources: jsonb().$type<Source[]>().notNull().default([]),
  template: jsonb().$type<FilledTemplate>(),
  /** The campaign whose rate-limited job sends this message. */
  campaignId: uuid(),
  /** Suppresses realtime events, for a campaign message in a conversation that the Inbox does not list. */
  isSilent: boolean().notNull().default(false),
  externalId: text(),
  clientMessageId: text(),
  status: text({ enum: MESSAGE_STATUSES }).notNull(),
  errorCode: text({ enum: DELIVERY_ERROR_CODES }),
  /** Committed before the provider request. On a pending message it means that the outcome is unknown. */
  sendAttemptedAt: createTimestampColumn(),
  sendAttemptCount: integer().notNull().default(0),
  /** Whether the provider's echo of this outbound message has arrived. */
  isEchoed: boolean().notNull().default(false),
  isBillable: boolean().notNull().default(false),
  createdAt: createTimestampColumn().notNull(),
  ...createVersionColumns('messages'),
}, table => [
  uniqueIndex('messages_external_id').on(table.externalId, table.conversationId),
  uniqueIndex('messages_client_message_id').on(table.conversationId, table.clientMessageId).where(sql`${table.clientMessageId} is not null`),
  index('messages_history').on(table.conversationId, table.createdAt, table.sequence),
  index('messages_business').on(table.businessId, table.createdAt),
  index('messages_campaign').on(table.campaignId, table.status).where(sql`${table.campaignId} is not null`),
  index('messages_media').on(table.mediaKey).where(sql`${table.mediaKey} is not null`),
  index('messages_pending').on(table.conversationId, table.sequence).where(sql`${table.status} = 'pending'`),
])
export type MessageRow = typeof messages.$inferSelect

/** Statuses that arrived before the send response that names their message. */
export const unmatchedStatuses = pgTable('unmatched_statuses', {
  id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
  businessId: createBusinessIdColumn(),
  externalId: text().notNull(),
  status: text({ enum: MESSAGE_STATUSES }).notNull(),
  errorCode: text({ enum: DELIVERY_ERROR_CODES }),
  isBillable: boolean().notNull(),
  createdAt: createTimestampColumn().notNull(),
}, table => [index('unmatched_statuses_external_id').on(table.businessId, table.externalId)])

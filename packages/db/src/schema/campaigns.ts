import type { CampaignVariables } from '@recado/contracts/campaign-variables'
import type { Audience } from '@recado/contracts/campaigns'
import { CAMPAIGN_STATUSES, RECIPIENT_ERRORS, RECIPIENT_STATUSES, STOP_REASONS } from '@recado/contracts/campaigns'
import type { MessageType } from '@recado/contracts/messages'
import type { TemplateContent } from '@recado/contracts/template-content'
import { sql } from 'drizzle-orm'
import { bigint, boolean, index, integer, jsonb, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core'

import { createBusinessIdColumn } from './businesses.ts'
import { channels } from './channels.ts'
import { createIdColumn, createTimestampColumn, createVersionColumns } from './columns.ts'
import { customers } from './customers.ts'
import { messages } from './messages.ts'
import { templates } from './templates.ts'

export const campaigns = pgTable('campaigns', {
  id: createIdColumn(),
  businessId: createBusinessIdColumn(),
  channelId: uuid().notNull().references(() => channels.id, { onDelete: 'cascade' }),
  templateId: uuid().references(() => templates.id, { onDelete: 'set null' }),
  name: text().notNull(),
  content: jsonb().$type<TemplateContent>().notNull(),
  mediaKey: uuid(),
  /** The header file at Meta, uploaded once for all recipients. */
  attachment: jsonb().$type<{ type: MessageType, externalId: string, fileName: string, mime: string }>(),
  variables: jsonb().$type<CampaignVariables>().notNull(),
  audience: jsonb().$type<Audience>().notNull(),
  scheduledAt: createTimestampColumn(),
  status: text({ enum: CAMPAIGN_STATUSES }).notNull(),
  stopReason: text({ enum: STOP_REASONS }),
  /** True while a job that emits `campaign.progress` is waiting. */
  isProgressQueued: boolean().notNull().default(false),
  idempotencyKey: text(),
  createdAt: createTimestampColumn().notNull(),
  ...createVersionColumns('campaigns'),
}, table => [
  uniqueIndex('campaigns_idempotency_key').on(table.businessId, table.idempotencyKey),
  index('campaigns_history').on(table.businessId, table.createdAt, table.id),
  index('campaigns_status').on(table.status, table.channelId),
])
export type CampaignRow = typeof campaigns.$inferSelect

export const campaignRecipients = pgTable('campaign_recipients', {
  businessId: createBusinessIdColumn(),
  campaignId: uuid().notNull().references(() => campaigns.id, { onDelete: 'cascade' }),
  customerId: uuid().notNull().references(() => customers.id, { onDelete: 'cascade' }),
  /** The order of sending and listing. */
  position: integer().notNull(),
  /** Once it is set, the message's status and error code replace `status` and `error`. */
  messageId: uuid().references(() => messages.id, { onDelete: 'cascade' }),
  status: text({ enum: RECIPIENT_STATUSES }).notNull().default('queued'),
  error: text({ enum: RECIPIENT_ERRORS }),
}, table => [
  primaryKey({ name: 'campaign_recipients_key', columns: [table.campaignId, table.position] }),
  uniqueIndex('campaign_recipients_customer').on(table.customerId, table.campaignId),
  index('campaign_recipients_message').on(table.messageId).where(sql`${table.messageId} is not null`),
  index('campaign_recipients_unsent').on(table.campaignId, table.status, table.position).where(sql`${table.messageId} is null`),
])

/** The start times of a number's latest campaign requests, which carry its rate limit from one job to the next. */
export const campaignSendLogs = pgTable('campaign_send_logs', {
  channelId: uuid().primaryKey().references(() => channels.id, { onDelete: 'cascade' }),
  businessId: createBusinessIdColumn(),
  requestTimesMs: bigint({ mode: 'number' }).array().notNull(),
})

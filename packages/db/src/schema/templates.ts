import type { TemplateContent } from '@recado/contracts/template-content'
import { TEMPLATE_APPROVALS, TEMPLATE_CATEGORIES } from '@recado/contracts/templates'
import { boolean, index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core'

import { createBusinessIdColumn } from './businesses.ts'
import { channels } from './channels.ts'
import { createIdColumn, createTimestampColumn } from './columns.ts'

/** A copy of the templates at Meta, with one row for each number of a WhatsApp Business account. */
export const templates = pgTable('templates', {
  id: createIdColumn(),
  businessId: createBusinessIdColumn(),
  channelId: uuid().notNull().references(() => channels.id, { onDelete: 'cascade' }),
  externalId: text().notNull(),
  name: text().notNull(),
  language: text().notNull(),
  category: text({ enum: TEMPLATE_CATEGORIES }).notNull(),
  content: jsonb().$type<TemplateContent>().notNull(),
  mediaKey: uuid(),
  isSupported: boolean().notNull(),
  approval: text({ enum: TEMPLATE_APPROVALS }).notNull(),
  rejectionReason: text(),
  reviewNote: text(),
  updatedAt: createTimestampColumn().notNull(),
}, table => [
  uniqueIndex('templates_channel_name').on(table.channelId, table.name, table.language),
  index('templates_business_name').on(table.businessId, table.name, table.id),
])
export type TemplateRow = typeof templates.$inferSelect

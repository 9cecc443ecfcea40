import { ASSISTANT_TONES } from '@recado/contracts/assistant-profile'
import { boolean, date, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core'

import { createBusinessIdColumn } from './businesses.ts'
import { conversations } from './conversations.ts'

/** A business has no row until its owner saves the profile. */
export const assistantProfiles = pgTable('assistant_profiles', {
  businessId: createBusinessIdColumn().primaryKey(),
  name: text().notNull(),
  tone: text({ enum: ASSISTANT_TONES }).notNull(),
  guidelines: text().notNull(),
  handoffKeywords: text().array().notNull(),
  collectFields: text().array().notNull(),
  categories: text().array().notNull(),
  canBook: boolean().notNull().default(true),
  canTakeOrders: boolean().notNull().default(true),
})

/** The Simulator's use on the latest day that it was used, in the business's time zone. */
export const simulatorUsage = pgTable('simulator_usage', {
  businessId: createBusinessIdColumn().primaryKey(),
  usageDate: date().notNull(),
  replyCount: integer().notNull(),
})

/** The bookings and orders that a tool has created or changed, until a message tells the customer. */
export const unreportedRecords = pgTable('unreported_records', {
  businessId: createBusinessIdColumn(),
  conversationId: uuid().notNull().references(() => conversations.id, { onDelete: 'cascade' }),
  kind: text({ enum: ['event', 'order'] }).notNull(),
  recordId: uuid().notNull(),
}, table => [
  primaryKey({ name: 'unreported_records_pkey', columns: [table.conversationId, table.recordId] }),
])

import { integer, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core'

import { createBusinessIdColumn } from './businesses.ts'
import { createIdColumn, createTimestampColumn } from './columns.ts'

/** The latest insight for each period length. */
export const insights = pgTable('insights', {
  id: createIdColumn(),
  businessId: createBusinessIdColumn(),
  text: text().notNull(),
  generatedAt: createTimestampColumn().notNull(),
  periodDays: integer().notNull(),
}, table => [uniqueIndex('insights_period').on(table.businessId, table.periodDays)])
export type InsightRow = typeof insights.$inferSelect

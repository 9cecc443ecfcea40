import { index, pgTable, uuid } from 'drizzle-orm/pg-core'

import { createBusinessIdColumn } from './businesses.ts'
import { createIdColumn, createTimestampColumn } from './columns.ts'
import { conversations } from './conversations.ts'

/** One row per handoff or flag. The conversation itself keeps only its current state. */
export const escalations = pgTable('escalations', {
  id: createIdColumn(),
  businessId: createBusinessIdColumn(),
  conversationId: uuid().notNull().references(() => conversations.id, { onDelete: 'cascade' }),
  createdAt: createTimestampColumn().notNull(),
}, table => [
  index('escalations_business').on(table.businessId, table.createdAt),
  index('escalations_conversation').on(table.conversationId),
])

import { pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core'

import { createBusinessIdColumn } from './businesses.ts'
import { createIdColumn, createTimestampColumn } from './columns.ts'

/** Accepting or revoking an invitation deletes its row. */
export const invitations = pgTable('invitations', {
  id: createIdColumn(),
  businessId: createBusinessIdColumn(),
  email: text().notNull(),
  codeHash: text().notNull(),
  expiresAt: createTimestampColumn().notNull(),
}, table => [uniqueIndex('invitations_email').on(table.email, table.businessId)])
export type InvitationRow = typeof invitations.$inferSelect

import { pgTable, text } from 'drizzle-orm/pg-core'

import { createBusinessIdColumn } from './businesses.ts'

/** Holds the owner's address, whose member row is already deleted, until the confirmation is sent. */
export const deletionConfirmations = pgTable('deletion_confirmations', {
  businessId: createBusinessIdColumn().primaryKey(),
  email: text().notNull(),
})

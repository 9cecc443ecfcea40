import { LOCALES } from '@recado/contracts/businesses'
import { ROLES } from '@recado/contracts/permissions'
import { PLANS } from '@recado/contracts/plans'
import { boolean, date, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core'

import { authUsers } from './auth.ts'
import { createIdColumn, createTimestampColumn } from './columns.ts'

export const businesses = pgTable('businesses', {
  id: createIdColumn(),
  name: text().notNull(),
  timezone: text().notNull(),
  currency: text().notNull(),
  country: text().notNull(),
  locale: text({ enum: LOCALES }).notNull(),
  plan: text({ enum: PLANS }).notNull().default('free'),
  /** Null on Free, and on Pro without an end. */
  planExpiresAt: createTimestampColumn(),
  /** When the owners were warned about the current `planExpiresAt`. */
  planWarnedAt: createTimestampColumn(),
  /** The owner's choice of the channel that stays connected on Free. */
  keptChannelId: uuid(),
  aiRepliesUsed: integer().notNull().default(0),
  periodStart: date().notNull(),
  /** The day of the month on which periods start. Null in the first period, when `periodStart` gives it. */
  periodAnchorDay: integer(),
  isCurrencyLocked: boolean().notNull().default(false),
  deletionRequestedAt: createTimestampColumn(),
  createdAt: createTimestampColumn().notNull(),
})
export type BusinessRow = typeof businesses.$inferSelect

/** Every tenant table has this column, so deleting a business deletes all of its rows. */
export function createBusinessIdColumn() {
  return uuid().notNull().references(() => businesses.id, { onDelete: 'cascade' })
}

export const members = pgTable('members', {
  id: createIdColumn(),
  businessId: createBusinessIdColumn(),
  authSubject: text().notNull().unique('members_auth_subject').references(() => authUsers.id, { onDelete: 'cascade' }),
  email: text().notNull(),
  name: text().notNull(),
  role: text({ enum: ROLES }).notNull(),
  createdAt: createTimestampColumn().notNull(),
}, table => [index('members_business').on(table.businessId)])
export type MemberRow = typeof members.$inferSelect

import { CHANNEL_KINDS, CHANNEL_STATUSES } from '@recado/contracts/channels'
import { sql } from 'drizzle-orm'
import { integer, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core'

import { createBusinessIdColumn } from './businesses.ts'
import { createIdColumn, createTimestampColumn } from './columns.ts'

export const channels = pgTable('channels', {
  id: createIdColumn(),
  businessId: createBusinessIdColumn(),
  kind: text({ enum: CHANNEL_KINDS }).notNull(),
  externalAccountId: text().notNull(),
  businessAccountId: text(),
  displayName: text().notNull(),
  handle: text(),
  status: text({ enum: CHANNEL_STATUSES }).notNull(),
  /** Ciphertext of the access token; null while disconnected. */
  tokenRef: text(),
  /** Id of the Meta app that issued the token. */
  appId: text().notNull(),
  /** Ciphertext of the secret of the business's own Meta app; null under the operator's app. */
  appSecretRef: text(),
  verifyToken: text(),
  /** The app-scoped id of the person who granted the token through Meta's login. */
  metaUserId: text(),
  /** How many customers Meta lets a WhatsApp number reach with templates in 24 hours; null when unlimited or unknown. */
  dailyRecipientLimit: integer(),
  createdAt: createTimestampColumn().notNull(),
}, table => [
  uniqueIndex('channels_business_account').on(table.businessId, table.kind, table.externalAccountId),
  uniqueIndex('channels_active_account').on(table.kind, table.externalAccountId).where(sql`${table.status} <> 'disconnected'`),
])
export type ChannelRow = typeof channels.$inferSelect

/** The accounts that one login at Meta granted, kept until the owner has chosen one. */
export const channelLogins = pgTable('channel_logins', {
  id: createIdColumn(),
  businessId: createBusinessIdColumn(),
  /** Ciphertext of the accounts with their access tokens. */
  accountsRef: text().notNull(),
  expiresAt: createTimestampColumn().notNull(),
})

import { boolean, index, pgTable, text } from 'drizzle-orm/pg-core'

import { createTimestampColumn } from './columns.ts'

// better-auth defines the columns of these four tables.

const commonColumns = {
  id: text().primaryKey(),
  createdAt: createTimestampColumn().notNull(),
  updatedAt: createTimestampColumn().notNull(),
}

export const authUsers = pgTable('auth_users', {
  ...commonColumns,
  name: text().notNull(),
  email: text().notNull().unique(),
  emailVerified: boolean().notNull().default(false),
  image: text(),
})

export const authSessions = pgTable('auth_sessions', {
  ...commonColumns,
  userId: text().notNull().references(() => authUsers.id, { onDelete: 'cascade' }),
  token: text().notNull().unique(),
  expiresAt: createTimestampColumn().notNull(),
  ipAddress: text(),
  userAgent: text(),
}, table => [index('auth_sessions_user').on(table.userId)])

export const authAccounts = pgTable('auth_accounts', {
  ...commonColumns,
  userId: text().notNull().references(() => authUsers.id, { onDelete: 'cascade' }),
  accountId: text().notNull(),
  providerId: text().notNull(),
  accessToken: text(),
  refreshToken: text(),
  idToken: text(),
  accessTokenExpiresAt: createTimestampColumn(),
  refreshTokenExpiresAt: createTimestampColumn(),
  scope: text(),
  password: text(),
}, table => [index('auth_accounts_user').on(table.userId)])

export const authVerifications = pgTable('auth_verifications', {
  ...commonColumns,
  identifier: text().notNull(),
  value: text().notNull(),
  expiresAt: createTimestampColumn().notNull(),
}, table => [index('auth_verifications_identifier').on(table.identifier)])

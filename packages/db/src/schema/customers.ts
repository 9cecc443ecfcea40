import { CHANNEL_KINDS } from '@recado/contracts/channels'
import { sql } from 'drizzle-orm'
import { index, jsonb, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core'

import { createBusinessIdColumn } from './businesses.ts'
import { createIdColumn, createMoneyColumn, createTimestampColumn, createVersionColumns } from './columns.ts'

export const customers = pgTable('customers', {
  id: createIdColumn(),
  businessId: createBusinessIdColumn(),
  displayName: text().notNull(),
  phone: text(),
  /** Equal for all written forms of one phone number. */
  phoneKey: text(),
  email: text(),
  tags: text().array().notNull().default([]),
  data: jsonb().$type<Record<string, string>>().notNull().default({}),
  totalPaid: createMoneyColumn().notNull().default('0'),
  lastContactAt: createTimestampColumn(),
  /** An erased customer is an anonymous row that only past sales refer to. */
  erasedAt: createTimestampColumn(),
  searchText: text().notNull().generatedAlwaysAs(sql`normalize_search_text(display_name) || ' ' || coalesce(phone, '') || ' ' || coalesce(phone_key, '')`),
  createdAt: createTimestampColumn().notNull(),
  ...createVersionColumns('customers'),
}, table => [
  uniqueIndex('customers_phone_key').on(table.businessId, table.phoneKey),
  index('customers_name').on(table.businessId, table.searchText, table.id).where(sql`${table.erasedAt} is null`),
  index('customers_tags').using('gin', table.businessId, table.tags),
  index('customers_search').using('gin', table.businessId, table.searchText.op('gin_trgm_ops')),
])
export type CustomerRow = typeof customers.$inferSelect

export const customerIdentities = pgTable('customer_identities', {
  businessId: createBusinessIdColumn(),
  channelKind: text({ enum: CHANNEL_KINDS }).notNull(),
  externalId: text().notNull(),
  customerId: uuid().notNull().references(() => customers.id, { onDelete: 'cascade' }),
}, table => [
  // Every lookup has `externalId`, which is the most selective column.
  primaryKey({ name: 'customer_identities_key', columns: [table.externalId, table.businessId, table.channelKind] }),
  index('customer_identities_customer').on(table.customerId),
])

/** The opt-outs of phone numbers that no customer has any more. */
export const retainedOptOuts = pgTable('retained_opt_outs', {
  businessId: createBusinessIdColumn(),
  phoneHash: text().notNull(),
}, table => [primaryKey({ name: 'retained_opt_outs_key', columns: [table.businessId, table.phoneHash] })])

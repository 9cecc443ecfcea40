import { PAYMENT_PROVIDER_KINDS } from '@recado/contracts/payment-providers'
import { PAYMENT_FAILURE_REASONS, PAYMENT_FLAG_REASONS, PAYMENT_LINK_STATUSES, TRANSACTION_KINDS } from '@recado/contracts/payments'
import { sql } from 'drizzle-orm'
import { boolean, check, index, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core'

import { createBusinessIdColumn } from './businesses.ts'
import { createIdColumn, createMoneyColumn, createTimestampColumn, createVersionColumns } from './columns.ts'
import { customers } from './customers.ts'

export const paymentAccounts = pgTable('payment_accounts', {
  businessId: createBusinessIdColumn(),
  provider: text({ enum: PAYMENT_PROVIDER_KINDS }).notNull(),
  /** Ciphertext of the credentials as JSON. */
  credentialsRef: text().notNull(),
  /** PayPal's webhook id or Mercado Pago's collector id. */
  recipientId: text().notNull(),
  isSandbox: boolean().notNull(),
  hasSignatureError: boolean().notNull().default(false),
}, table => [primaryKey({ name: 'payment_accounts_key', columns: [table.businessId, table.provider] })])
export type PaymentAccountRow = typeof paymentAccounts.$inferSelect

export const paymentLinks = pgTable('payment_links', {
  id: createIdColumn(),
  businessId: createBusinessIdColumn(),
  customerId: uuid().notNull().references(() => customers.id, { onDelete: 'cascade' }),
  provider: text({ enum: PAYMENT_PROVIDER_KINDS }).notNull(),
  amount: createMoneyColumn().notNull(),
  receivedAmount: createMoneyColumn().notNull().default('0'),
  refundedAmount: createMoneyColumn().notNull().default('0'),
  currency: text().notNull(),
  description: text().notNull(),
  /** The last segment of the share URL. */
  token: text().notNull().unique('payment_links_token'),
  externalId: text(),
  url: text(),
  /** Every checkout that was created for the link, since a customer can still pay a replaced one. */
  checkoutIds: text().array().notNull().default([]),
  /** Until when customers are sent to `url`; null when the next visit needs a new checkout. */
  checkoutExpiresAt: createTimestampColumn(),
  /** The provider's id of the attempt that is being captured or reviewed. It blocks further attempts. */
  processingId: text(),
  status: text({ enum: PAYMENT_LINK_STATUSES }).notNull(),
  failureReason: text({ enum: PAYMENT_FAILURE_REASONS }),
  flagReason: text({ enum: PAYMENT_FLAG_REASONS }),
  idempotencyKey: text(),
  expiresAt: createTimestampColumn().notNull(),
  paidAt: createTimestampColumn(),
  createdAt: createTimestampColumn().notNull(),
  ...createVersionColumns('payment_links'),
}, table => [
  check('payment_links_positive_amount', sql`${table.amount} > 0`),
  uniqueIndex('payment_links_idempotency_key').on(table.businessId, table.idempotencyKey),
  index('payment_links_list').on(table.businessId, table.createdAt, table.id),
  index('payment_links_status').on(table.businessId, table.status, table.createdAt, table.id),
  index('payment_links_flagged').on(table.businessId, table.createdAt, table.id).where(sql`${table.flagReason} is not null`),
  index('payment_links_customer').on(table.customerId, table.createdAt, table.id),
  index('payment_links_expiry').on(table.expiresAt).where(sql`${table.status} = 'created'`),
])
export type PaymentLinkRow = typeof paymentLinks.$inferSelect

/** Append-only. A customer's `totalPaid` is the sum of the transactions of their links. */
export const paymentTransactions = pgTable('payment_transactions', {
  id: createIdColumn(),
  businessId: createBusinessIdColumn(),
  paymentLinkId: uuid().notNull().references(() => paymentLinks.id, { onDelete: 'cascade' }),
  kind: text({ enum: TRANSACTION_KINDS }).notNull(),
  /** In the link's currency; negative for a refund or chargeback. */
  amount: createMoneyColumn().notNull(),
  /** The provider's id of the payment that was made or reversed. */
  externalId: text().notNull(),
  /** Distinguishes the reversals of one payment; empty for the payment itself. */
  reversalId: text().notNull().default(''),
  createdAt: createTimestampColumn().notNull(),
}, table => [
  uniqueIndex('payment_transactions_external_id').on(table.paymentLinkId, table.externalId, table.reversalId),
  index('payment_transactions_list').on(table.businessId, table.createdAt, table.id),
])
export type PaymentTransactionRow = typeof paymentTransactions.$inferSelect

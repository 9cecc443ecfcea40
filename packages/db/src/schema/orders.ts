import type { OrderLine } from '@recado/contracts/orders'
import { ORDER_STATUSES } from '@recado/contracts/orders'
import { index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core'

import { createBusinessIdColumn } from './businesses.ts'
import { createIdColumn, createMoneyColumn, createTimestampColumn } from './columns.ts'
import { customers } from './customers.ts'
import { paymentLinks } from './payments.ts'

export const orders = pgTable('orders', {
  id: createIdColumn(),
  businessId: createBusinessIdColumn(),
  number: integer().notNull(),
  customerId: uuid().notNull().references(() => customers.id, { onDelete: 'cascade' }),
  lines: jsonb().$type<OrderLine[]>().notNull(),
  /** The units that a cancellation returns. It omits items whose stock was not counted. */
  takenStock: jsonb().$type<Pick<OrderLine, 'itemId' | 'qty'>[]>().notNull(),
  total: createMoneyColumn().notNull(),
  currency: text().notNull(),
  status: text({ enum: ORDER_STATUSES }).notNull(),
  paymentLinkId: uuid().references(() => paymentLinks.id, { onDelete: 'set null' }),
  idempotencyKey: text(),
  createdAt: createTimestampColumn().notNull(),
}, table => [
  uniqueIndex('orders_number').on(table.businessId, table.number),
  uniqueIndex('orders_idempotency_key').on(table.businessId, table.idempotencyKey),
  uniqueIndex('orders_payment_link').on(table.paymentLinkId),
  index('orders_status').on(table.businessId, table.status, table.number),
  index('orders_customer').on(table.customerId, table.number),
])
export type OrderRow = typeof orders.$inferSelect

import { index, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core'

import { createBusinessIdColumn } from './businesses.ts'
import { createIdColumn, createMoneyColumn, createTimestampColumn } from './columns.ts'

/** A checkout for one month of Pro on the operator's payment account. */
export const planPurchases = pgTable('plan_purchases', {
  id: createIdColumn(),
  businessId: createBusinessIdColumn(),
  checkoutId: text().notNull(),
  amount: createMoneyColumn().notNull(),
  currency: text().notNull(),
  /** Amounts by the provider's id, so that a repeated notification changes nothing. */
  payments: jsonb().$type<Record<string, string>>().notNull().default({}),
  reversals: jsonb().$type<Record<string, string>>().notNull().default({}),
  /** The months that this purchase has added to the plan. */
  monthCount: integer().notNull().default(0),
  createdAt: createTimestampColumn().notNull(),
}, table => [index('plan_purchases_business').on(table.businessId, table.createdAt)])
export type PlanPurchaseRow = typeof planPurchases.$inferSelect

import type { Page } from '@recado/contracts/common'
import type { Order, OrderQuery } from '@recado/contracts/orders'
import type { Payer } from '@recado/contracts/payments'
import type { OrderRow } from '@recado/db/schema'
import { customers, orders } from '@recado/db/schema'
import type { SQL } from 'drizzle-orm'
import { and, eq, getTableColumns } from 'drizzle-orm'

import type { Keyset } from '../../http/pagination.ts'
import { buildCursorCondition, buildPage, buildSortOrder } from '../../http/pagination.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import { requireRow } from '../../infrastructure/queries.ts'
import { CUSTOMER_SUMMARY_COLUMNS } from '../customers/customer-serialization.ts'
import { lockCustomer } from '../customers/customers.ts'

export interface OrderDetails extends OrderRow {
  customer: Payer
}

const NUMBER_KEYSET: Keyset<OrderDetails> = { columns: [orders.number], direction: 'desc', getValues: order => [order.number] }

export function serializeOrder({ takenStock, idempotencyKey, createdAt, ...order }: OrderDetails): Order {
  return { ...order, createdAt: createdAt.toISOString() }
}

/** Newest first. */
export async function selectOrders(context: ServerContext, businessId: string, condition: SQL | undefined, limit = 1): Promise<OrderDetails[]> {
  return context.database
    .select({ ...getTableColumns(orders), customer: CUSTOMER_SUMMARY_COLUMNS })
    .from(orders)
    .innerJoin(customers, eq(customers.id, orders.customerId))
    .where(and(eq(orders.businessId, businessId), condition))
    .orderBy(...buildSortOrder(NUMBER_KEYSET))
    .limit(limit)
}

async function getOrderDetails(context: ServerContext, businessId: string, orderId: string): Promise<OrderDetails> {
  return requireRow(await selectOrders(context, businessId, eq(orders.id, orderId)), 'Order', orderId)
}

/** Locks the order's payer and returns the order as it is under that lock. */
export async function lockOrder(transactionContext: ServerContext, businessId: string, orderId: string): Promise<OrderDetails> {
  const { customerId } = await getOrderDetails(transactionContext, businessId, orderId)
  await lockCustomer(transactionContext, businessId, customerId)
  return getOrderDetails(transactionContext, businessId, orderId)
}

export async function getOrder(context: ServerContext, businessId: string, orderId: string): Promise<Order> {
  return serializeOrder(await getOrderDetails(context, businessId, orderId))
}

export async function listOrders(context: ServerContext, businessId: string, query: OrderQuery): Promise<Page<Order>> {
  const condition = and(
    query.status ? eq(orders.status, query.status) : undefined,
    query.customerId ? eq(orders.customerId, query.customerId) : undefined,
    buildCursorCondition(NUMBER_KEYSET, query.cursor),
  )
  return buildPage(NUMBER_KEYSET, await selectOrders(context, businessId, condition, query.limit + 1), query.limit, serializeOrder)
}

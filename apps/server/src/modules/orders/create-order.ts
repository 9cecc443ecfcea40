import { randomUUID } from 'node:crypto'

import type { Order, OrderInput } from '@recado/contracts/orders'
import { summarizeOrderLines } from '@recado/contracts/orders'
import { orders } from '@recado/db/schema'
import { eq, sql } from 'drizzle-orm'

import type { ServerContext } from '../../infrastructure/context.ts'
import { getOnlyRow } from '../../infrastructure/queries.ts'
import { getBusinessRoom, invalidateResource } from '../../infrastructure/realtime.ts'
import { acquireAdvisoryLock, runInTransaction } from '../../infrastructure/transactions.ts'
import { lockCurrency } from '../businesses/lock-currency.ts'
import { takeStock } from '../catalog/stock.ts'
import { lockActiveCustomer } from '../customers/customers.ts'
import { createPaymentLink } from '../payments/create-link.ts'
import { getOrder, selectOrders, serializeOrder } from './orders.ts'
import type { OrderQuote } from './quote-order.ts'
import { quoteOrder } from './quote-order.ts'

export type NewOrder = Omit<OrderInput, 'conversationId'>

/** Runs in the transaction that stores the order, with the payer locked. If it throws, nothing is stored. */
export type AttachOrder = (transactionContext: ServerContext, order: Order) => Promise<unknown>

interface OrderDraft extends OrderQuote {
  businessId: string
  customerId: string
  idempotencyKey: string
  paymentLinkId?: string
}

async function storeOrder(context: ServerContext, draft: OrderDraft, attachOrder?: AttachOrder): Promise<void> {
  const { businessId } = draft
  await runInTransaction(context, async (transactionContext) => {
    await lockActiveCustomer(transactionContext, businessId, draft.customerId)
    const [concurrentOrder] = await selectOrders(transactionContext, businessId, eq(orders.idempotencyKey, draft.idempotencyKey))
    if (concurrentOrder) {
      return
    }
    const takenStock = await takeStock(transactionContext, businessId, draft.lines)
    await acquireAdvisoryLock(transactionContext, `order-number:${businessId}`)
    const { id } = getOnlyRow(await transactionContext.database.insert(orders).values({
      ...draft,
      takenStock,
      number: sql`(select coalesce(max(${orders.number}), 0) + 1 from ${orders} where ${orders.businessId} = ${businessId})`,
      status: draft.paymentLinkId ? 'awaiting_payment' : 'new',
      createdAt: context.clock.now(),
    }).returning({ id: orders.id }))
    invalidateResource(transactionContext, getBusinessRoom(businessId), 'orders')
    await attachOrder?.(transactionContext, await getOrder(transactionContext, businessId, id))
    await lockCurrency(transactionContext, businessId, draft.currency)
  })
}

/**
 * Stores the order, its stock and its payment link together or not at all. With `provider` it makes a network
 * call, so call it outside transactions. A repeated `idempotencyKey` returns the first order.
 */
export async function createOrder(context: ServerContext, businessId: string, newOrder: NewOrder, attachOrder?: AttachOrder): Promise<Order> {
  const { customerId, provider, idempotencyKey = randomUUID() } = newOrder
  const keyCondition = eq(orders.idempotencyKey, idempotencyKey)
  const [existingOrder] = await selectOrders(context, businessId, keyCondition)
  if (existingOrder) {
    return serializeOrder(existingOrder)
  }

  const draft = { ...await quoteOrder(context, businessId, newOrder.lines), businessId, customerId, idempotencyKey }
  if (provider) {
    const newLink = { customerId, provider, amount: draft.total, description: summarizeOrderLines(draft.lines), idempotencyKey: `order:${idempotencyKey}` }
    await createPaymentLink(
      context,
      businessId,
      newLink,
      (transactionContext, link) => storeOrder(transactionContext, { ...draft, paymentLinkId: link.id }, attachOrder),
    )
  }
  else {
    await storeOrder(context, draft, attachOrder)
  }
  return serializeOrder(getOnlyRow(await selectOrders(context, businessId, keyCondition)))
}

import { isPositiveAmount } from '@recado/contracts/money'
import type { Order, OrderLinesInput } from '@recado/contracts/orders'
import { orderLinesInputSchema, summarizeOrderLines } from '@recado/contracts/orders'
import { orders } from '@recado/db/schema'
import { eq } from 'drizzle-orm'
import { z } from 'zod'

import { ApiError } from '../../../http/errors.ts'
import type { ServerContext } from '../../../infrastructure/context.ts'
import { translateText } from '../../../infrastructure/i18n.ts'
import type { ResponderTool } from '../../../integrations/ai/responder.ts'
import { getItem } from '../../catalog/items.ts'
import { createOrder } from '../../orders/create-order.ts'
import { selectOrders, serializeOrder } from '../../orders/orders.ts'
import type { OrderQuote } from '../../orders/quote-order.ts'
import { describeQuote, quoteOrder } from '../../orders/quote-order.ts'
import { getPaymentAccount } from '../../payments/payment-accounts.ts'
import { listUnpaidOrders } from '../customer-records.ts'
import { addItemSource, addOrderSource, loadLinkSource } from '../record-sources.ts'
import type { ReplySession } from '../reply-session.ts'
import { addSource } from '../reply-session.ts'
import { defineTool, recordAction, SIMULATED_RESULT } from './define-tool.ts'
import { assertUnpaidLimit, finishRecordChange, getTurnIdempotencyKey, requireAgreement } from './write-guards.ts'

const orderToolSchema = z.object({ lines: orderLinesInputSchema })

function isOrderingEnabled({ profile, missingRequirements }: ReplySession): boolean {
  return profile.canTakeOrders && missingRequirements.orders.length === 0
}

/** A service with a duration is refused, since an order would sell it without a time. */
async function quoteProducts(context: ServerContext, session: ReplySession, lines: OrderLinesInput): Promise<OrderQuote> {
  const quote = await quoteOrder(context, session.business.id, lines)
  for (const { itemId } of quote.lines) {
    const item = await getItem(context, session.business.id, itemId)
    if (item.durationMin !== null) {
      throw new ApiError('item_not_orderable', `Item ${itemId} is a service that must be booked`)
    }
    addItemSource(session, item)
  }
  return quote
}

function hasSameLines(order: Order, lines: OrderLinesInput): boolean {
  return order.lines.length === lines.length && order.lines.every(({ itemId, qty }) => lines.some(line => line.itemId === itemId && line.qty === qty))
}

/** The order that this turn has already created, or else an unpaid order with the same lines. */
async function findExistingOrder(context: ServerContext, session: ReplySession, lines: OrderLinesInput): Promise<Order | undefined> {
  const [turnOrder] = session.details ? await selectOrders(context, session.business.id, eq(orders.idempotencyKey, getTurnIdempotencyKey(session.details))) : []
  const unpaidOrders = await listUnpaidOrders(context, session)
  return turnOrder ? serializeOrder(turnOrder) : unpaidOrders.find(order => order.status === 'awaiting_payment' && hasSameLines(order, lines))
}

async function describeOrder(context: ServerContext, session: ReplySession, order: Order): Promise<object> {
  return { order: addOrderSource(session, order), paymentLink: await loadLinkSource(context, session, order.paymentLinkId) }
}

async function orderProducts(context: ServerContext, session: ReplySession, lines: OrderLinesInput): Promise<object> {
  const { business, details } = session
  const existingOrder = await findExistingOrder(context, session, lines)
  if (existingOrder) {
    const note = 'This order already exists, and no other was created. One reply creates at most one order.'
    return { ...await describeOrder(context, session, existingOrder), note }
  }

  const quote = await quoteProducts(context, session, lines)
  await assertUnpaidLimit(context, session, { additionalCount: 1 })
  const summary = `${describeQuote(business, quote)}\n${translateText(business.locale, 'assistant:summaries.order')}`
  requireAgreement(session, { amount: quote.total, itemNames: quote.lines.map(line => line.name) }, summary)

  if (!details) {
    recordAction(session, { type: 'createOrder', description: summarizeOrderLines(quote.lines), total: quote.total })
    return SIMULATED_RESULT
  }
  const account = isPositiveAmount(quote.total) ? await getPaymentAccount(context, business.id) : null
  const newOrder = { lines, provider: account?.provider, customerId: details.customer.id, idempotencyKey: getTurnIdempotencyKey(details) }
  const order = await createOrder(context, business.id, newOrder, async (transactionContext, { id }) => {
    await assertUnpaidLimit(transactionContext, session, { additionalCount: 0 })
    await finishRecordChange(transactionContext, details, { kind: 'order', id })
  })
  return describeOrder(context, session, order)
}

export function createCalculateOrderTotalTool(context: ServerContext, session: ReplySession): ResponderTool | null {
  if (!isOrderingEnabled(session)) {
    return null
  }
  return defineTool(context, session, {
    name: 'calculateOrderTotal',
    description: 'Check the stock and get the total of a possible order. It reserves nothing.',
    inputSchema: orderToolSchema,
    async execute({ lines }) {
      const text = describeQuote(session.business, await quoteProducts(context, session, lines))
      return { quote: addSource(session, { kind: 'sales', title: translateText(session.business.locale, 'assistant:facts.orderTotal'), text }) }
    },
  })
}

export function createOrderTool(context: ServerContext, session: ReplySession): ResponderTool | null {
  if (!isOrderingEnabled(session)) {
    return null
  }
  return defineTool(context, session, {
    name: 'createOrder',
    description: 'Create an order and its payment link, after the customer has agreed to its items and total.',
    inputSchema: orderToolSchema,
    execute: ({ lines }) => orderProducts(context, session, lines),
  })
}

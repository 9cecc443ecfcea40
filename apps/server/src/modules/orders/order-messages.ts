import type { Order, OrderInput } from '@recado/contracts/orders'
import { summarizeOrderLines } from '@recado/contracts/orders'
import type { MemberRow } from '@recado/db/schema'

import type { ServerContext } from '../../infrastructure/context.ts'
import { translateText } from '../../infrastructure/i18n.ts'
import { getBusiness } from '../businesses/businesses.ts'
import { formatPrice } from '../businesses/format-price.ts'
import { sendToPayer } from '../payments/payers.ts'
import { getPaymentLink } from '../payments/payment-links.ts'
import type { AutomaticTemplate } from '../templates/automatic-templates.ts'
import { createOrder } from './create-order.ts'
import { describeQuote } from './quote-order.ts'

/** The lines, the total and the address of the payment link, in the business's language. */
export async function buildOrderSummary(context: ServerContext, order: Order): Promise<{ text: string, template: AutomaticTemplate }> {
  const business = await getBusiness(context, order.businessId)
  const heading = translateText(business.locale, 'orders:heading', { number: order.number })
  const text = `${heading}\n${describeQuote(business, order)}`
  const amount = formatPrice(business, order.total, order.currency)
  if (!order.paymentLinkId) {
    return { text, template: { kind: 'order', values: { description: summarizeOrderLines(order.lines), amount } } }
  }
  const { shareUrl: url } = await getPaymentLink(context, business.id, order.paymentLinkId)
  return {
    text: `${text}\n${translateText(business.locale, 'orders:payHere', { url })}`,
    template: { kind: 'paymentLink', values: { description: heading, amount, url } },
  }
}

/** With `conversationId`, the order and its summary message are stored together or not at all. */
export async function createMemberOrder(context: ServerContext, member: MemberRow, { conversationId, ...newOrder }: OrderInput): Promise<Order> {
  return createOrder(context, member.businessId, newOrder, async (transactionContext, order) => {
    if (conversationId) {
      const summary = await buildOrderSummary(transactionContext, order)
      await sendToPayer(transactionContext, member, { ...summary, customerId: order.customerId, conversationId, cards: [{ kind: 'order', id: order.id }] })
    }
  })
}

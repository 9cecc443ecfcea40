import { formatMoney, getMoneyLocale, multiplyAmount } from '@recado/contracts/money'
import type { Order, OrderInput } from '@recado/contracts/orders'
import { summarizeOrderLines } from '@recado/contracts/orders'
import type { MemberRow } from '@recado/db/schema'

import type { ServerContext } from '../../infrastructure/context.ts'
import { translateText } from '../../infrastructure/i18n.ts'
import { getBusiness } from '../businesses/businesses.ts'
import { sendToPayer } from '../payments/payers.ts'
import { getPaymentLink } from '../payments/payment-links.ts'
import { createOrder } from './create-order.ts'

/** The lines, the total and the address of the payment link, in the business's language. */
async function buildOrderSummary(context: ServerContext, order: Order): Promise<string> {
  const business = await getBusiness(context, order.businessId)
  const formatAmount = (amount: string): string => formatMoney(amount, order.currency, getMoneyLocale(business))
  const textLines = [
    translateText(business.locale, 'orders:heading', { number: order.number }),
    ...order.lines.map(line => `${summarizeOrderLines([line])}: ${formatAmount(multiplyAmount(line.unitPrice, line.qty))}`),
    translateText(business.locale, 'orders:total', { amount: formatAmount(order.total) }),
  ]
  if (order.paymentLinkId) {
    const { shareUrl } = await getPaymentLink(context, business.id, order.paymentLinkId)
    textLines.push(translateText(business.locale, 'orders:payHere', { url: shareUrl }))
  }
  return textLines.join('\n')
}

/** With `conversationId`, the order and its summary message are stored together or not at all. */
export async function createMemberOrder(context: ServerContext, member: MemberRow, { conversationId, ...newOrder }: OrderInput): Promise<Order> {
  return createOrder(context, member.businessId, newOrder, async (transactionContext, order) => {
    if (conversationId) {
      const text = await buildOrderSummary(transactionContext, order)
      await sendToPayer(transactionContext, member, { customerId: order.customerId, conversationId, text, cards: [{ kind: 'order', id: order.id }] })
    }
  })
}

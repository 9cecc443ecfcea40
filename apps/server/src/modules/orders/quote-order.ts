import { MAX_AMOUNT, priceSchema } from '@recado/contracts/money'
import type { Order, OrderLine, OrderLinesInput } from '@recado/contracts/orders'
import { calculateOrderTotal, summarizeOrderLines } from '@recado/contracts/orders'
import type { BusinessRow } from '@recado/db/schema'

import { ApiError } from '../../http/errors.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import { translateText } from '../../infrastructure/i18n.ts'
import { getBusiness } from '../businesses/businesses.ts'
import { formatPrice } from '../businesses/format-price.ts'
import { getItem } from '../catalog/items.ts'
import { assertInStock } from '../catalog/stock.ts'

export type OrderQuote = Pick<Order, 'lines' | 'total' | 'currency'>

function sumQtyByItemId(requestedLines: OrderLinesInput): Map<string, number> {
  const qtyByItemId = new Map<string, number>()
  for (const line of requestedLines) {
    // A UUID is valid in either letter case.
    const itemId = line.itemId.toLowerCase()
    qtyByItemId.set(itemId, (qtyByItemId.get(itemId) ?? 0) + line.qty)
  }
  return qtyByItemId
}

/** Prices the lines from the catalog, with one line per item, and checks that they can be ordered now. It writes nothing. */
export async function quoteOrder(context: ServerContext, businessId: string, requestedLines: OrderLinesInput): Promise<OrderQuote> {
  const { currency } = await getBusiness(context, businessId)
  const lines: OrderLine[] = []
  for (const [itemId, qty] of sumQtyByItemId(requestedLines)) {
    const item = await getItem(context, businessId, itemId)
    if (!item.active || item.currency !== currency) {
      throw new ApiError('item_not_orderable', `Item ${itemId} is inactive or not priced in ${currency}`, { itemName: item.name, currency })
    }
    assertInStock(item, qty)
    lines.push({ itemId, name: item.name, qty, unitPrice: item.price })
  }

  const total = calculateOrderTotal(lines)
  if (!priceSchema.safeParse(total).success) {
    throw new ApiError('amount_out_of_range', `total ${total} exceeds the limit of ${MAX_AMOUNT}`)
  }
  return { lines, total, currency }
}

/** One text line for each order line and one for the total, in the business's language. */
export function describeQuote(business: BusinessRow, { lines, total, currency }: OrderQuote): string {
  return [
    ...lines.map(line => `${summarizeOrderLines([line])}: ${formatPrice(business, calculateOrderTotal([line]), currency)}`),
    translateText(business.locale, 'orders:total', { amount: formatPrice(business, total, currency) }),
  ].join('\n')
}

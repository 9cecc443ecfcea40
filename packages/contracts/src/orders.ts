import { z } from 'zod'

import { createPageSchema, idSchema, pageQuerySchema, timestampSchema } from './common.ts'
import { customerSummarySchema } from './customers.ts'
import { multiplyAmount, sumAmounts } from './money.ts'
import { paymentProviderKindSchema } from './payment-providers.ts'
import { idempotencyKeySchema } from './payments.ts'

export const ORDER_ERROR_STATUSES = {
  item_not_orderable: 409,
  order_status_conflict: 409,
} as const

export const MAX_ORDER_LINE_COUNT = 30
export const MAX_ORDER_QTY = 9999

export const ORDER_STATUSES = ['new', 'awaiting_payment', 'paid', 'fulfilled', 'cancelled'] as const
export type OrderStatus = typeof ORDER_STATUSES[number]

/** A payment that arrives after its link closed moves a new or cancelled order to paid. */
const ORDER_TRANSITIONS: Record<OrderStatus, OrderStatus[]> = {
  new: ['awaiting_payment', 'paid', 'fulfilled', 'cancelled'],
  awaiting_payment: ['new', 'paid', 'cancelled'],
  paid: ['fulfilled', 'cancelled'],
  fulfilled: [],
  cancelled: ['paid'],
}

export function canChangeOrderStatus(currentStatus: OrderStatus, nextStatus: OrderStatus): boolean {
  return ORDER_TRANSITIONS[currentStatus].includes(nextStatus)
}

/** `name` and `unitPrice` are the item's values at the time of the order. */
const orderLineSchema = z.object({ itemId: idSchema, name: z.string(), qty: z.int(), unitPrice: z.string() })
export type OrderLine = z.infer<typeof orderLineSchema>

export function calculateOrderTotal(lines: Pick<OrderLine, 'qty' | 'unitPrice'>[]): string {
  return sumAmounts(lines.map(line => multiplyAmount(line.unitPrice, line.qty)))
}

export function summarizeOrderLines(lines: OrderLine[]): string {
  return lines.map(line => `${line.qty} × ${line.name}`).join(', ')
}

export const orderSchema = z.object({
  id: idSchema,
  businessId: idSchema,
  /** Counts from 1 within a business. */
  number: z.int(),
  customerId: idSchema,
  customer: customerSummarySchema,
  lines: z.array(orderLineSchema),
  total: z.string(),
  currency: z.string(),
  status: z.enum(ORDER_STATUSES),
  paymentLinkId: idSchema.nullable(),
  createdAt: timestampSchema,
})
export type Order = z.infer<typeof orderSchema>

export const orderPageSchema = createPageSchema(orderSchema)

export const orderQuerySchema = pageQuerySchema.extend({
  status: z.enum(ORDER_STATUSES).optional(),
  customerId: idSchema.optional(),
})
export type OrderQuery = z.infer<typeof orderQuerySchema>

export const orderLinesInputSchema = z.array(z.object({ itemId: idSchema, qty: z.int().min(1).max(MAX_ORDER_QTY) }))
  .max(MAX_ORDER_LINE_COUNT)
  .refine(lines => lines.length > 0, { params: { messageKey: 'orderEmpty' } })
export type OrderLinesInput = z.infer<typeof orderLinesInputSchema>

export const orderInputSchema = z.object({
  customerId: idSchema,
  lines: orderLinesInputSchema,
  /** When set, the order is created together with a payment link of this provider. */
  provider: paymentProviderKindSchema.optional(),
  /** A conversation of the customer, in which the order's summary is sent. */
  conversationId: idSchema.optional(),
  idempotencyKey: idempotencyKeySchema.optional(),
})
export type OrderInput = z.infer<typeof orderInputSchema>

/** The other statuses follow the order's payment link. */
export const orderUpdateSchema = z.object({ status: z.enum(['fulfilled', 'cancelled']) })
export type OrderUpdate = z.infer<typeof orderUpdateSchema>

export const orderPaymentInputSchema = orderInputSchema.pick({ provider: true, idempotencyKey: true })
export type OrderPaymentInput = z.infer<typeof orderPaymentInputSchema>

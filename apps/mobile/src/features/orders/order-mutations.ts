import type { Order, OrderInput, OrderUpdate } from '@recado/contracts/orders'
import { orderSchema } from '@recado/contracts/orders'
import type { PaymentProviderKind } from '@recado/contracts/payment-providers'
import type { PaymentLink } from '@recado/contracts/payments'
import { paymentLinkSchema } from '@recado/contracts/payments'

import { requestApi } from '@/lib/api-client'
import { invalidateCache } from '@/lib/cache-invalidation'

import { ORDERS_KEY } from './order-queries'

export async function createOrder(body: OrderInput): Promise<Order> {
  const order = await requestApi('/api/orders', { method: 'POST', body, schema: orderSchema })
  await invalidateCache({ queryKey: ORDERS_KEY })
  return order
}

export async function updateOrder(orderId: string, body: OrderUpdate): Promise<void> {
  await requestApi(`/api/orders/${orderId}`, { method: 'PATCH', body, schema: orderSchema })
  await invalidateCache({ queryKey: ORDERS_KEY })
}

/** The server refuses a second link for an order, so a repeated request needs no idempotency key. */
export async function requestOrderPayment(orderId: string, provider: PaymentProviderKind): Promise<PaymentLink> {
  const link = await requestApi(`/api/orders/${orderId}/payment-link`, { method: 'POST', body: { provider }, schema: paymentLinkSchema })
  await invalidateCache({ queryKey: ORDERS_KEY })
  return link
}

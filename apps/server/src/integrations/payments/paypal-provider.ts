import { randomUUID } from 'node:crypto'

import { addMinutes } from 'date-fns/addMinutes'
import { z } from 'zod'

import type { CaptureResult, Checkout, CheckoutRequest, CheckoutStatus, PaymentProvider } from './payment-provider.ts'
import { PaymentRefusedError, PaymentUnavailableError } from './payment-provider.ts'
import type { SendPayPalRequest } from './paypal-client.ts'
import { getPayPalIssue, requirePayPalBody } from './paypal-client.ts'
import { listPayPalPayments, PAYPAL_EVENT_TYPES, readPayPalNotification } from './paypal-notifications.ts'

// An order lasts 3 h on older accounts, and the payer needs time to finish.
const ORDER_LIFETIME_MINUTES = 150

const ALREADY_CAPTURED_ISSUES = ['ORDER_ALREADY_CAPTURED', 'ORDER_COMPLETION_IN_PROGRESS', 'DUPLICATE_INVOICE_ID']
const DECLINED_ISSUES = ['INSTRUMENT_DECLINED', 'ORDER_NOT_APPROVED', 'PAYER_ACTION_REQUIRED', 'ORDER_EXPIRED']

const CHECKOUT_STATUS_BY_ORDER_STATUS: Record<string, CheckoutStatus> = { APPROVED: 'approved', COMPLETED: 'approved', VOIDED: 'closed' }

const webhookSchema = z.object({ id: z.string(), url: z.string() })
const webhookListSchema = z.object({ webhooks: z.array(webhookSchema).default([]) })
const orderStatusSchema = z.object({ status: z.string() })
const createdOrderSchema = z.object({ id: z.string(), links: z.array(z.object({ rel: z.string(), href: z.url() })) })
const deniedOrderSchema = z.object({
  purchase_units: z.tuple([z.object({ payments: z.object({ captures: z.tuple([z.object({ status: z.enum(['DECLINED', 'FAILED']) })]) }) })]),
})

async function registerWebhook(sendRequest: SendPayPalRequest, url: string): Promise<string> {
  const { webhooks } = requirePayPalBody(await sendRequest('/v1/notifications/webhooks'), webhookListSchema)
  const existingWebhook = webhooks.find(webhook => webhook.url === url)
  if (existingWebhook) {
    return existingWebhook.id
  }
  const body = { url, event_types: PAYPAL_EVENT_TYPES.map(name => ({ name })) }
  return requirePayPalBody(await sendRequest('/v1/notifications/webhooks', { method: 'POST', body }), webhookSchema, 'webhook').id
}

async function createOrder(sendRequest: SendPayPalRequest, request: CheckoutRequest): Promise<Checkout> {
  const response = await sendRequest('/v2/checkout/orders', {
    method: 'POST',
    headers: { 'PayPal-Request-Id': randomUUID() },
    body: {
      intent: 'CAPTURE',
      purchase_units: [{
        custom_id: request.reference,
        // PayPal refuses a second capture with the same invoice_id.
        invoice_id: request.reference,
        description: request.description,
        // A currency without a minor unit is refused even with a zero fraction.
        amount: { currency_code: request.currency, value: request.amount.replace(/\.0+$/, '') },
      }],
      payment_source: {
        paypal: {
          experience_context: {
            brand_name: request.merchantName,
            user_action: 'PAY_NOW',
            shipping_preference: 'NO_SHIPPING',
            payment_method_preference: 'IMMEDIATE_PAYMENT_REQUIRED',
            return_url: request.returnUrl,
            cancel_url: request.cancelUrl,
          },
        },
      },
    },
  })
  const order = requirePayPalBody(response, createdOrderSchema)
  const approvalLink = order.links.find(link => link.rel === 'payer-action' || link.rel === 'approve')
  if (!approvalLink) {
    throw new PaymentUnavailableError(`PayPal order ${order.id} has no approval link`)
  }
  return { id: order.id, url: approvalLink.href, expiresAt: addMinutes(request.createdAt, ORDER_LIFETIME_MINUTES) }
}

async function getOrderStatus(sendRequest: SendPayPalRequest, orderId: string): Promise<CheckoutStatus> {
  const response = await sendRequest(`/v2/checkout/orders/${orderId}`)
  if (!response.isSuccess) {
    return 'closed'
  }
  return CHECKOUT_STATUS_BY_ORDER_STATUS[requirePayPalBody(response, orderStatusSchema).status] ?? 'open'
}

async function captureOrder(sendRequest: SendPayPalRequest, orderId: string): Promise<CaptureResult> {
  const response = await sendRequest(`/v2/checkout/orders/${orderId}/capture`, {
    method: 'POST',
    headers: { 'PayPal-Request-Id': `capture-${orderId}`, 'Prefer': 'return=representation' },
    body: {},
  })
  const issue = getPayPalIssue(response)
  if (ALREADY_CAPTURED_ISSUES.includes(issue)) {
    return 'accepted'
  }
  if (response.status === 404 || DECLINED_ISSUES.includes(issue)) {
    return 'declined'
  }
  // An order is COMPLETED even when its capture was denied.
  if (deniedOrderSchema.safeParse(requirePayPalBody(response, z.unknown())).success) {
    throw new PaymentRefusedError('declined', `PayPal denied the capture of order ${orderId}`)
  }
  return 'accepted'
}

export function createPayPalProvider(sendRequest: SendPayPalRequest): PaymentProvider {
  return {
    connectAccount: (_currency, webhookUrl) => registerWebhook(sendRequest, webhookUrl),
    createCheckout: request => createOrder(sendRequest, request),
    getCheckoutStatus: orderId => getOrderStatus(sendRequest, orderId),
    captureCheckout: orderId => captureOrder(sendRequest, orderId),
    // PayPal cannot cancel an order. One that is never captured moves no money.
    closeCheckout: async () => {},
    listPayments: query => listPayPalPayments(sendRequest, query),
    readNotification: (request, webhookId) => readPayPalNotification(sendRequest, request, webhookId),
  }
}

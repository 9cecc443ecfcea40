import { z } from 'zod'

import type { PaidEvent, PaymentEvent, PaymentQuery, ReversalEvent } from './payment-provider.ts'
import { NotificationSignatureError } from './payment-provider.ts'
import type { SendPayPalRequest } from './paypal-client.ts'
import { requirePayPalBody } from './paypal-client.ts'

const EVENT_KIND_BY_TYPE = new Map<string, PaymentEvent['kind']>([
  ['CHECKOUT.ORDER.APPROVED', 'approved'],
  ['PAYMENT.CAPTURE.COMPLETED', 'paid'],
  ['PAYMENT.CAPTURE.PENDING', 'pending'],
  ['PAYMENT.CAPTURE.DENIED', 'failed'],
  ['PAYMENT.CAPTURE.DECLINED', 'failed'],
  ['PAYMENT.CAPTURE.REFUNDED', 'refund'],
  ['PAYMENT.CAPTURE.REVERSED', 'chargeback'],
])
export const PAYPAL_EVENT_TYPES = [...EVENT_KIND_BY_TYPE.keys()]

const verificationSchema = z.object({ verification_status: z.literal('SUCCESS') })
const notificationSchema = z.object({ event_type: z.string(), resource: z.unknown() })

// A sale that the merchant made elsewhere has no custom_id.
const referenceSchema = z.string().default('')
const linksSchema = z.array(z.object({ rel: z.string(), href: z.string() })).default([])
const moneySchema = z.object({ currency_code: z.string(), value: z.string() })

const orderSchema = z.object({ id: z.string(), purchase_units: z.array(z.object({ custom_id: referenceSchema })) })
const refundSchema = z.object({ id: z.string(), amount: moneySchema, links: linksSchema })
const captureSchema = z.object({
  id: z.string(),
  custom_id: referenceSchema,
  amount: moneySchema,
  supplementary_data: z.object({ related_ids: z.object({ order_id: z.string() }).partial() }).partial().optional(),
  links: linksSchema,
})

const orderCapturesSchema = z.object({
  purchase_units: z.tuple([z.object({
    payments: z.object({ captures: z.array(captureSchema.extend({ status: z.string() })).optional() }).optional(),
  })]),
})

function parseNotification(rawBody: string): z.infer<typeof notificationSchema> {
  try {
    return notificationSchema.parse(JSON.parse(rawBody))
  }
  catch {
    throw new NotificationSignatureError('The request body is not a PayPal event')
  }
}

/** `rawBody` must be valid JSON. It is inserted unchanged, because the signature covers its exact bytes. */
async function verifySignature(sendRequest: SendPayPalRequest, headers: Headers, rawBody: string, webhookId: string): Promise<void> {
  const fields = {
    auth_algo: headers.get('PayPal-Auth-Algo'),
    cert_url: headers.get('PayPal-Cert-Url'),
    transmission_id: headers.get('PayPal-Transmission-Id'),
    transmission_sig: headers.get('PayPal-Transmission-Sig'),
    transmission_time: headers.get('PayPal-Transmission-Time'),
    webhook_id: webhookId,
  }
  if (Object.values(fields).includes(null)) {
    throw new NotificationSignatureError('The request lacks a PayPal signature header')
  }
  const body = `${JSON.stringify(fields).slice(0, -1)},"webhook_event":${rawBody}}`
  const response = await sendRequest('/v1/notifications/verify-webhook-signature', { method: 'POST', body })
  if (!verificationSchema.safeParse(response.body).success) {
    throw new NotificationSignatureError('PayPal did not confirm the signature of the event')
  }
}

function getParentId(links: z.infer<typeof linksSchema>): string {
  return links.find(link => link.rel === 'up')?.href.split('/').at(-1) ?? ''
}

function buildPaidEvent(capture: z.infer<typeof captureSchema>): PaidEvent & { checkoutId: string } {
  return {
    kind: 'paid',
    reference: capture.custom_id,
    checkoutId: capture.supplementary_data?.related_ids?.order_id ?? getParentId(capture.links),
    paymentId: capture.id,
    amount: capture.amount.value,
    currency: capture.amount.currency_code,
  }
}

/** A refund names only its capture, so the capture is fetched for the reference and the order id. */
async function readReversal(sendRequest: SendPayPalRequest, kind: ReversalEvent['kind'], resource: unknown): Promise<PaymentEvent[]> {
  const refund = refundSchema.parse(resource)
  const response = await sendRequest(`/v2/payments/captures/${getParentId(refund.links)}`)
  if (response.status === 404) {
    return []
  }
  const payment = buildPaidEvent(requirePayPalBody(response, captureSchema))
  // A reversal can state its amount as a negative number.
  return [payment, { ...payment, kind, reversalId: refund.id, amount: refund.amount.value.replace('-', ''), isCumulative: false }]
}

export async function readPayPalNotification(sendRequest: SendPayPalRequest, request: Request, webhookId: string): Promise<PaymentEvent[]> {
  const rawBody = await request.text()
  const { event_type: eventType, resource } = parseNotification(rawBody)
  await verifySignature(sendRequest, request.headers, rawBody, webhookId)

  const kind = EVENT_KIND_BY_TYPE.get(eventType)
  switch (kind) {
    case 'approved': {
      const order = orderSchema.parse(resource)
      return order.purchase_units.map(unit => ({ kind, reference: unit.custom_id, checkoutId: order.id, attemptId: order.id }))
    }
    case 'paid':
      return [buildPaidEvent(captureSchema.parse(resource))]
    case 'pending':
    case 'failed': {
      const { reference, checkoutId } = buildPaidEvent(captureSchema.parse(resource))
      return [{ kind, reference, checkoutId, attemptId: checkoutId }]
    }
    case 'refund':
    case 'chargeback':
      return readReversal(sendRequest, kind, resource)
    default:
      return []
  }
}

/** Omits a capture with refunds, because the notification of a refund reports both. */
export async function listPayPalPayments(sendRequest: SendPayPalRequest, { reference, checkoutIds }: PaymentQuery): Promise<PaymentEvent[]> {
  const events: PaymentEvent[] = []
  for (const checkoutId of checkoutIds) {
    const response = await sendRequest(`/v2/checkout/orders/${checkoutId}`)
    // PayPal deletes an order that expires without a capture.
    if (response.status === 404) {
      continue
    }
    const capture = requirePayPalBody(response, orderCapturesSchema).purchase_units[0].payments?.captures?.[0]
    if (capture?.status === 'COMPLETED') {
      events.push({ ...buildPaidEvent(capture), reference, checkoutId })
    }
    if (capture?.status === 'PENDING') {
      events.push({ kind: 'pending', reference, checkoutId, attemptId: checkoutId })
    }
  }
  return events
}

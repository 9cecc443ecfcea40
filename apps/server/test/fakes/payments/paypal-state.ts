import { createHmac, randomBytes, randomUUID } from 'node:crypto'
import { crc32 } from 'node:zlib'

import type { AttemptOutcome, FakeCheckout, FakeNotification, NotificationOutbox, PaymentOverrides } from './fake-provider.ts'

export interface PayPalAccount {
  clientId: string
  clientSecret: string
  accessToken: string
  webhooks: { id: string, url: string }[]
}

export interface PayPalOrder extends FakeCheckout {
  account: PayPalAccount
  /** Set when the payer approves. It decides the result of the capture. */
  approval?: PaymentOverrides & { outcome: AttemptOutcome }
  capture?: { id: string, requestId?: string, status: string }
}

export interface PayPalState {
  url: string
  accounts: PayPalAccount[]
  orders: PayPalOrder[]
  outbox: NotificationOutbox
}

export function generatePayPalId(): string {
  return randomBytes(8).toString('hex').toUpperCase()
}

/** PayPal signs the same message with RSA. Only this fake verifies the signature, so an HMAC serves. */
export function signTransmission(transmissionId: string, transmissionTime: string, webhookId: string, rawBody: string): string {
  return createHmac('sha256', 'fake-paypal').update([transmissionId, transmissionTime, webhookId, crc32(rawBody)].join('|')).digest('hex')
}

function buildNotification(webhook: { id: string, url: string }, eventType: string, resource: object): FakeNotification {
  const transmissionId = randomUUID()
  const transmissionTime = new Date().toISOString()
  // The indentation makes verification fail for a receiver that serializes the event again.
  const body = JSON.stringify({ id: `WH-${generatePayPalId()}`, event_version: '1.0', create_time: transmissionTime, event_type: eventType, resource }, null, 1)
  const headers = {
    'PayPal-Auth-Algo': 'SHA256withRSA',
    'PayPal-Cert-Url': 'https://paypal.test/v1/notifications/certs/CERT-1',
    'PayPal-Transmission-Id': transmissionId,
    'PayPal-Transmission-Sig': signTransmission(transmissionId, transmissionTime, webhook.id, body),
    'PayPal-Transmission-Time': transmissionTime,
  }
  return { url: webhook.url, headers, body }
}

export function sendEvent(state: PayPalState, order: PayPalOrder, eventType: string, resource: object): void {
  for (const webhook of order.account.webhooks) {
    state.outbox.sendNotification(buildNotification(webhook, eventType, resource))
  }
}

export function serializeCapture(order: PayPalOrder): object {
  return {
    id: order.capture?.id,
    status: order.capture?.status,
    custom_id: order.reference,
    amount: { currency_code: order.approval?.currency ?? order.currency, value: order.approval?.amount ?? order.amount },
    supplementary_data: { related_ids: { order_id: order.id } },
  }
}

export function serializeOrder(order: PayPalOrder): object {
  const uncapturedStatus = order.approval ? 'APPROVED' : 'PAYER_ACTION_REQUIRED'
  return {
    id: order.id,
    status: order.capture ? 'COMPLETED' : uncapturedStatus,
    purchase_units: [{ custom_id: order.reference, payments: order.capture && { captures: [serializeCapture(order)] } }],
  }
}

const CAPTURE_RESULTS = {
  paid: { status: 'COMPLETED', eventType: 'PAYMENT.CAPTURE.COMPLETED' },
  pending: { status: 'PENDING', eventType: 'PAYMENT.CAPTURE.PENDING' },
  failed: { status: 'DECLINED', eventType: 'PAYMENT.CAPTURE.DENIED' },
}

export function saveCapture(state: PayPalState, order: PayPalOrder, outcome: keyof typeof CAPTURE_RESULTS, requestId?: string): void {
  const { status, eventType } = CAPTURE_RESULTS[outcome]
  order.capture = { id: generatePayPalId(), requestId, ...order.capture, status }
  sendEvent(state, order, eventType, serializeCapture(order))
}

import { createHmac } from 'node:crypto'

import { isPositiveAmount } from '@recado/contracts/money'
import { z } from 'zod'

import { isSameSecret } from '../../infrastructure/tokens.ts'
import type { SendMercadoPagoRequest } from './mercadopago-client.ts'
import { requireMercadoPagoBody } from './mercadopago-client.ts'
import type { AttemptEvent, PaidEvent, PaymentEvent, PaymentQuery, ReversalEvent } from './payment-provider.ts'
import { NotificationSignatureError } from './payment-provider.ts'

const decimalSchema = z.number().transform(amount => amount.toFixed(2))

const paymentSchema = z.object({
  id: z.coerce.string(),
  status: z.string(),
  status_detail: z.string().nullish(),
  external_reference: z.string().nullish(),
  transaction_amount: decimalSchema,
  transaction_amount_refunded: decimalSchema.nullish(),
  currency_id: z.string(),
  collector_id: z.coerce.string().nullish(),
})
type Payment = z.infer<typeof paymentSchema>

const searchSchema = z.object({ results: z.array(paymentSchema) })

/** Any other cancellation, such as `by_payer`, lets the payer try again. */
const EVENT_KIND_BY_CANCELLATION: Record<string, AttemptEvent['kind']> = { expired: 'expired', by_collector: 'failed' }

function verifySignature(headers: Headers, paymentId: string, webhookSecret: string): void {
  const signature = Object.fromEntries((headers.get('X-Signature') ?? '').split(',').map(part => part.trim().split('=')))
  const manifest = Object.entries({ 'id': paymentId, 'request-id': headers.get('X-Request-Id'), 'ts': signature.ts })
    .filter(([, value]) => value)
    .map(([name, value]) => `${name}:${value};`)
    .join('')
  if (!isSameSecret(signature.v1 ?? '', createHmac('sha256', webhookSecret).update(manifest).digest('hex'))) {
    throw new NotificationSignatureError('x-signature does not match the webhook secret')
  }
}

function buildReversalEvent(payment: PaidEvent, kind: ReversalEvent['kind'], totalAmount: string): ReversalEvent {
  return { ...payment, kind, reversalId: `${kind}:${totalAmount}`, amount: totalAmount, isCumulative: true }
}

function buildEvents(payment: Payment): PaymentEvent[] {
  const subject = { reference: payment.external_reference ?? '', checkoutId: null }
  const attempt = { ...subject, attemptId: payment.id }
  const paidEvent: PaidEvent = { ...subject, kind: 'paid', paymentId: payment.id, amount: payment.transaction_amount, currency: payment.currency_id }
  const refundedAmount = payment.transaction_amount_refunded ?? '0'

  switch (payment.status) {
    case 'approved':
    case 'in_mediation':
      return isPositiveAmount(refundedAmount) ? [paidEvent, buildReversalEvent(paidEvent, 'refund', refundedAmount)] : [paidEvent]
    case 'refunded':
      return [paidEvent, buildReversalEvent(paidEvent, 'refund', paidEvent.amount)]
    case 'charged_back':
      // `reimbursed` means that the merchant keeps the money.
      return payment.status_detail === 'reimbursed' ? [paidEvent] : [paidEvent, buildReversalEvent(paidEvent, 'chargeback', paidEvent.amount)]
    case 'in_process':
    case 'authorized':
      return [{ ...attempt, kind: 'pending' }]
    case 'rejected':
      return [{ ...attempt, kind: 'declined' }]
    case 'cancelled':
      return [{ ...attempt, kind: EVENT_KIND_BY_CANCELLATION[payment.status_detail ?? ''] ?? 'declined' }]
    default:
      // `pending` is a transfer that the payer has not made yet. It must not block another payment method.
      return []
  }
}

/** A notification states no outcome and its body is not signed, so the payment is fetched with the merchant's token. */
export async function readMercadoPagoNotification(
  sendRequest: SendMercadoPagoRequest,
  request: Request,
  { collectorId, webhookSecret }: { collectorId: string, webhookSecret?: string },
): Promise<PaymentEvent[]> {
  const { searchParams } = new URL(request.url)
  const paymentId = searchParams.get('data.id') ?? ''
  if (searchParams.get('type') !== 'payment' || !/^\d{1,20}$/.test(paymentId)) {
    return []
  }
  if (webhookSecret) {
    verifySignature(request.headers, paymentId, webhookSecret)
  }

  const response = await sendRequest(`/v1/payments/${paymentId}`)
  if (response.status === 403 || response.status === 404) {
    return []
  }
  const payment = requireMercadoPagoBody(response, paymentSchema)
  // The token can also read the payments that the merchant made as a buyer.
  return payment.collector_id === collectorId ? buildEvents(payment) : []
}

export async function listMercadoPagoPayments(sendRequest: SendMercadoPagoRequest, { reference, recipientId }: PaymentQuery): Promise<PaymentEvent[]> {
  const response = await sendRequest(`/v1/payments/search?external_reference=${reference}&sort=date_created&criteria=desc`)
  const payments = requireMercadoPagoBody(response, searchSchema).results.filter(payment => payment.collector_id === recipientId)
  return payments.toReversed().flatMap(buildEvents).filter(event => 'paymentId' in event || event.kind === 'pending')
}

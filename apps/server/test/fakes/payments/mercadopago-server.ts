import { createHmac, randomInt, randomUUID } from 'node:crypto'

import type { MercadoPagoCredentials } from '@recado/contracts/payment-providers'
import Big from 'big.js'

import { startFakeHttpServer } from '../http-server.ts'
import { createCheckoutPage } from './checkout-page.ts'
import type { AttemptOutcome, FakeNotification, FakePaymentProvider } from './fake-provider.ts'
import { createNotificationOutbox, recordRequests, requireCheckout } from './fake-provider.ts'
import type { MercadoPagoPayment, MercadoPagoState, Preference } from './mercadopago-routes.ts'
import { createMercadoPagoRoutes } from './mercadopago-routes.ts'

const STATUS_BY_OUTCOME: Record<AttemptOutcome, Pick<MercadoPagoPayment, 'status' | 'status_detail'>> = {
  paid: { status: 'approved', status_detail: 'accredited' },
  declined: { status: 'rejected', status_detail: 'cc_rejected_insufficient_amount' },
  pending: { status: 'in_process', status_detail: 'pending_review_manual' },
  failed: { status: 'cancelled', status_detail: 'by_collector' },
  expired: { status: 'cancelled', status_detail: 'expired' },
}

function generateId(): number {
  return randomInt(1e10, 1e11)
}

function buildNotification({ account, notificationUrl }: Preference, paymentId: number): FakeNotification {
  const requestId = randomUUID()
  const timestamp = Date.now()
  const digest = createHmac('sha256', account.webhookSecret).update(`id:${paymentId};request-id:${requestId};ts:${timestamp};`).digest('hex')
  return {
    url: `${notificationUrl}&data.id=${paymentId}&type=payment`,
    headers: { 'X-Request-Id': requestId, 'X-Signature': `ts=${timestamp},v1=${digest}` },
    body: JSON.stringify({ id: generateId(), type: 'payment', action: 'payment.updated', user_id: account.id, data: { id: String(paymentId) } }),
  }
}

function buildRefundChanges(payment: MercadoPagoPayment, amount: string | undefined): Partial<MercadoPagoPayment> {
  const refundedAmount = amount ? Big(amount).plus(payment.transaction_amount_refunded).toNumber() : payment.transaction_amount
  const status = refundedAmount < payment.transaction_amount ? { status_detail: 'partially_refunded' } : { status: 'refunded', status_detail: 'refunded' }
  return { ...status, transaction_amount_refunded: refundedAmount }
}

export function buildMercadoPagoCredentials(accountName: string): Required<MercadoPagoCredentials> {
  return { provider: 'mercadopago', accessToken: `${accountName}_access_token`, webhookSecret: `${accountName}_webhook_secret` }
}

export async function startFakeMercadoPagoServer(): Promise<FakePaymentProvider> {
  const server = await startFakeHttpServer()
  const outbox = createNotificationOutbox()
  const state: MercadoPagoState = { url: server.url, accounts: [], preferences: [] }

  function updateLatestPayment(preferenceId: string, buildChanges: (payment: MercadoPagoPayment) => Partial<MercadoPagoPayment>): void {
    const preference = requireCheckout(state.preferences, preferenceId)
    const payment = preference.payments.at(-1)
    if (!payment) {
      throw new Error(`Preference ${preferenceId} has no payment`)
    }
    Object.assign(payment, buildChanges(payment))
    outbox.sendNotification(buildNotification(preference, payment.id))
  }

  const provider: FakePaymentProvider = {
    ...server,
    ...outbox,
    checkouts: state.preferences,
    requests: recordRequests(server),
    addAccount(accountName, currency) {
      const credentials = buildMercadoPagoCredentials(accountName)
      state.accounts.push({ ...credentials, id: generateId(), currency })
      return credentials
    },
    payCheckout(preferenceId, outcome, overrides) {
      const preference = requireCheckout(state.preferences, preferenceId)
      const id = generateId()
      preference.payments.push({
        ...STATUS_BY_OUTCOME[outcome],
        id,
        external_reference: preference.reference,
        transaction_amount: Number(overrides?.amount ?? preference.amount),
        transaction_amount_refunded: 0,
        currency_id: overrides?.currency ?? preference.currency,
        collector_id: preference.account.id,
      })
      outbox.sendNotification(buildNotification(preference, id))
    },
    settlePayment: (preferenceId, outcome) => updateLatestPayment(preferenceId, () => STATUS_BY_OUTCOME[outcome]),
    reversePayment(preferenceId, kind, amount) {
      updateLatestPayment(preferenceId, payment => kind === 'refund'
        ? buildRefundChanges(payment, amount)
        : { status: 'charged_back', status_detail: 'settled' })
    },
    resetState() {
      server.resetState()
      outbox.takeNotifications()
    },
  }
  server.app.route('/', createCheckoutPage('Mercado Pago', provider))
  server.app.route('/', createMercadoPagoRoutes(state))
  return provider
}

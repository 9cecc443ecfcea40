import type { PayPalCredentials } from '@recado/contracts/payment-providers'

import { startFakeHttpServer } from '../http-server.ts'
import { createCheckoutPage } from './checkout-page.ts'
import type { FakePaymentProvider } from './fake-provider.ts'
import { createNotificationOutbox, recordRequests, requireCheckout } from './fake-provider.ts'
import { createPayPalRoutes } from './paypal-routes.ts'
import type { PayPalState } from './paypal-state.ts'
import { generatePayPalId, saveCapture, sendEvent, serializeOrder } from './paypal-state.ts'

const REVERSAL_EVENT_TYPES = { refund: 'PAYMENT.CAPTURE.REFUNDED', chargeback: 'PAYMENT.CAPTURE.REVERSED' }

export function buildPayPalCredentials(accountName: string): PayPalCredentials {
  return { provider: 'paypal', environment: 'live', clientId: `${accountName}_client_id`, clientSecret: `${accountName}_client_secret` }
}

export async function startFakePayPalServer(): Promise<FakePaymentProvider> {
  const server = await startFakeHttpServer()
  const outbox = createNotificationOutbox()
  const state: PayPalState = { url: server.url, accounts: [], orders: [], outbox }

  const provider: FakePaymentProvider = {
    ...server,
    ...outbox,
    checkouts: state.orders,
    requests: recordRequests(server),
    addAccount(accountName) {
      const credentials = buildPayPalCredentials(accountName)
      state.accounts.push({ ...credentials, accessToken: generatePayPalId(), webhooks: [] })
      return credentials
    },
    payCheckout(orderId, outcome, overrides) {
      const order = requireCheckout(state.orders, orderId)
      // PayPal sends no event for an order that expires.
      if (outcome === 'expired') {
        order.isExpired = true
        return
      }
      order.approval = { ...overrides, outcome }
      sendEvent(state, order, 'CHECKOUT.ORDER.APPROVED', serializeOrder(order))
    },
    settlePayment: (orderId, outcome) => saveCapture(state, requireCheckout(state.orders, orderId), outcome),
    reversePayment(orderId, kind, amount) {
      const order = requireCheckout(state.orders, orderId)
      sendEvent(state, order, REVERSAL_EVENT_TYPES[kind], {
        id: generatePayPalId(),
        status: 'COMPLETED',
        amount: { currency_code: order.currency, value: amount ?? order.amount },
        links: [{ rel: 'up', method: 'GET', href: `${server.url}/v2/payments/captures/${order.capture?.id}` }],
      })
    },
    resetState() {
      server.resetState()
      outbox.takeNotifications()
    },
  }
  server.app.route('/', createCheckoutPage('PayPal', provider))
  server.app.route('/', createPayPalRoutes(state))
  return provider
}

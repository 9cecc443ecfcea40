import type { PaymentCredentials } from '@recado/contracts/payment-providers'

import type { JsonBody } from '../../api-client.ts'
import type { FakeHttpServer } from '../http-server.ts'

/** How an attempt to pay ends. After `declined` the payer can try again; `pending` awaits `settlePayment`. */
export const ATTEMPT_OUTCOMES = ['paid', 'declined', 'pending', 'failed', 'expired'] as const
export type AttemptOutcome = typeof ATTEMPT_OUTCOMES[number]

/** Makes the provider report another amount or currency than the checkout asked for. */
export interface PaymentOverrides {
  amount?: string
  currency?: string
}

export interface FakeCheckout {
  id: string
  reference: string
  description: string
  amount: string
  currency: string
  returnUrl: string
  cancelUrl: string
  isExpired: boolean
}

export interface FakeNotification {
  url: string
  headers: Record<string, string>
  body: string
}

export interface NotificationOutbox {
  sendNotification: (notification: FakeNotification) => void
  /** Removes and returns the waiting notifications, so that a test decides when and how often each arrives. */
  takeNotifications: () => FakeNotification[]
  /** From now on posts each notification to its URL at once, as the real provider does. */
  startDelivery: () => void
}

export interface RecordedRequest {
  method: string
  path: string
  body: JsonBody
}

export interface FakePaymentProvider extends FakeHttpServer, NotificationOutbox {
  checkouts: FakeCheckout[]
  /** The API requests that had a JSON body, oldest first. */
  requests: RecordedRequest[]
  /** Adds a merchant account and returns its credentials, which are derived from `accountName`. */
  addAccount: (accountName: string, currency: string) => PaymentCredentials
  /** Acts as the payer on the provider's page. */
  payCheckout: (checkoutId: string, outcome: AttemptOutcome, overrides?: PaymentOverrides) => void
  /** These act on the latest payment of the checkout. */
  settlePayment: (checkoutId: string, outcome: 'paid' | 'failed') => void
  reversePayment: (checkoutId: string, kind: 'refund' | 'chargeback', amount?: string) => void
}

export function postNotification({ url, headers, body }: FakeNotification): Promise<Response> {
  return fetch(url, { method: 'POST', headers: { ...headers, 'Content-Type': 'application/json' }, body })
}

export function createNotificationOutbox(): NotificationOutbox {
  const notifications: FakeNotification[] = []
  let isDelivering = false
  return {
    sendNotification(notification) {
      if (isDelivering) {
        postNotification(notification).catch(console.error)
      }
      else {
        notifications.push(notification)
      }
    },
    takeNotifications: () => notifications.splice(0),
    startDelivery() {
      isDelivering = true
    },
  }
}

export function recordRequests({ app }: FakeHttpServer): RecordedRequest[] {
  const requests: RecordedRequest[] = []
  app.use(async (c, next) => {
    if (c.req.method !== 'GET' && c.req.header('Content-Type') === 'application/json') {
      requests.push({ method: c.req.method, path: c.req.path, body: await c.req.json() })
    }
    await next()
  })
  return requests
}

export function requireCheckout<Checkout extends FakeCheckout>(checkouts: Checkout[], checkoutId: string): Checkout {
  const checkout = checkouts.find(({ id }) => id === checkoutId)
  if (!checkout) {
    throw new Error(`The fake provider has no checkout ${checkoutId}`)
  }
  return checkout
}

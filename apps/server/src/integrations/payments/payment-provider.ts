import type { PaymentFailureReason } from '@recado/contracts/payments'

export interface CheckoutRequest {
  /** The caller's id of what is being paid, at most 64 characters of `[A-Za-z0-9_-]`. Events repeat it. */
  reference: string
  amount: string
  currency: string
  description: string
  merchantName: string
  createdAt: Date
  expiresAt: Date
  returnUrl: string
  cancelUrl: string
  webhookUrl: string
}

/** A PayPal order or a Mercado Pago preference. */
export interface Checkout {
  id: string
  url: string
  /** Until when a payer can be sent to `url`. It can precede the requested `expiresAt`. */
  expiresAt: Date
}

/** `approved` awaits `captureCheckout`; `closed` is expired or unknown to this account. */
export type CheckoutStatus = 'open' | 'approved' | 'closed'

/** `accepted` moves the outcome to a notification. After `declined` the payer can try again with a new checkout. */
export type CaptureResult = 'accepted' | 'declined'

interface EventSubject {
  reference: string
  /** When set, the event counts only if the caller created this checkout: a payer can create a PayPal order with any reference. */
  checkoutId: string | null
}

/** A step of one attempt to pay that moves no money. After `declined` the payer can try again. */
export interface AttemptEvent extends EventSubject {
  kind: 'approved' | 'pending' | 'declined' | 'failed' | 'expired'
  attemptId: string
}

export interface PaidEvent extends EventSubject {
  kind: 'paid'
  paymentId: string
  amount: string
  currency: string
}

/** Always follows the `PaidEvent` of its payment in the same notification, so notifications can arrive in any order. */
export interface ReversalEvent extends EventSubject {
  kind: 'refund' | 'chargeback'
  paymentId: string
  reversalId: string
  amount: string
  /** Whether `amount` includes the earlier reversals of the payment. */
  isCumulative: boolean
}

export type PaymentEvent = AttemptEvent | PaidEvent | ReversalEvent

export interface PaymentQuery {
  reference: string
  /** Every checkout that was created for `reference`. */
  checkoutIds: string[]
  recipientId: string
}

/** The API of one merchant account. A method throws one of the errors below. */
export interface PaymentProvider {
  /** Verifies the credentials for `currency` and subscribes `webhookUrl`. Returns the `recipientId` for `readNotification`. */
  connectAccount: (currency: string, webhookUrl: string) => Promise<string>
  createCheckout: (request: CheckoutRequest) => Promise<Checkout>
  getCheckoutStatus: (checkoutId: string) => Promise<CheckoutStatus>
  /** Idempotent. */
  captureCheckout: (checkoutId: string) => Promise<CaptureResult>
  /** Stops the checkout from taking further payments. */
  closeCheckout: (checkoutId: string, closedAt: Date) => Promise<void>
  /** Fetches the payments that have moved money or are under review, as the events that their notifications give. */
  listPayments: (query: PaymentQuery) => Promise<PaymentEvent[]>
  /** Verifies a webhook request. The same event can be returned for any number of requests. */
  readNotification: (request: Request, recipientId: string) => Promise<PaymentEvent[]>
}

/** The provider refused the request, and would refuse it again. */
export class PaymentRefusedError extends Error {
  readonly reason: PaymentFailureReason

  constructor(reason: PaymentFailureReason, message: string) {
    super(message)
    this.name = 'PaymentRefusedError'
    this.reason = reason
  }
}

/** The provider gave no usable response, and the request can be repeated. */
export class PaymentUnavailableError extends Error {
  override name = 'PaymentUnavailableError'
}

export class NotificationSignatureError extends Error {
  override name = 'NotificationSignatureError'
}

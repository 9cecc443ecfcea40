import { z } from 'zod'

import { createPageSchema, idSchema, pageQuerySchema, timestampSchema } from './common.ts'
import { customerSummarySchema } from './customers.ts'
import { amountSchema } from './money.ts'
import { paymentProviderKindSchema } from './payment-providers.ts'

export const PAYMENT_ERROR_STATUSES = {
  payer_without_conversation: 409,
  payment_link_closed: 409,
  payment_provider_in_use: 409,
  payment_provider_not_connected: 409,
  amount_not_whole: 422,
  amount_out_of_range: 422,
  currency_not_supported: 422,
  payment_refused: 422,
} as const

export const MAX_PAYMENT_DESCRIPTION_LENGTH = 120

export const PAYMENT_LINK_STATUSES = ['created', 'paid', 'expired', 'failed', 'cancelled'] as const
export type PaymentLinkStatus = typeof PAYMENT_LINK_STATUSES[number]

/** Why a provider refused a request or a payment. */
export const PAYMENT_FAILURE_REASONS = ['credentials', 'account', 'currency', 'amount', 'webhook', 'declined', 'other'] as const
export type PaymentFailureReason = typeof PAYMENT_FAILURE_REASONS[number]

/** Why a payment needs the owner's review. */
export const PAYMENT_FLAG_REASONS = [
  'late_payment',
  'duplicate_payment',
  'amount_mismatch',
  'currency_mismatch',
  'out_of_stock',
  'needs_new_time',
  'chargeback',
] as const
export type PaymentFlagReason = typeof PAYMENT_FLAG_REASONS[number]

export const TRANSACTION_KINDS = ['payment', 'refund', 'chargeback'] as const

export type Payer = z.infer<typeof customerSummarySchema>

/** A repeated value returns what the first request created. */
export const idempotencyKeySchema = z.string().min(1).max(200)

export const paymentLinkSchema = z.object({
  id: idSchema,
  businessId: idSchema,
  customerId: idSchema,
  customer: customerSummarySchema,
  provider: paymentProviderKindSchema,
  amount: z.string(),
  /** The sum of the link's payments, and of its refunds and chargebacks. */
  receivedAmount: z.string(),
  refundedAmount: z.string(),
  currency: z.string(),
  description: z.string(),
  /** The provider's latest order or preference, and its approval URL. Null when the provider refused to create one. */
  externalId: z.string().nullable(),
  url: z.string().nullable(),
  /** The address for customers, which works until `expiresAt`. */
  shareUrl: z.string(),
  status: z.enum(PAYMENT_LINK_STATUSES),
  /** On an open link, the outcome of the latest attempt. */
  failureReason: z.enum(PAYMENT_FAILURE_REASONS).nullable(),
  flagReason: z.enum(PAYMENT_FLAG_REASONS).nullable(),
  isProcessing: z.boolean(),
  expiresAt: timestampSchema,
  paidAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
  rowVersion: z.int(),
})
export type PaymentLink = z.infer<typeof paymentLinkSchema>

export const paymentLinkPageSchema = createPageSchema(paymentLinkSchema)

export const paymentLinkQuerySchema = pageQuerySchema.extend({
  status: z.enum(PAYMENT_LINK_STATUSES).optional(),
  flagged: z.stringbool().optional(),
  customerId: idSchema.optional(),
})
export type PaymentLinkQuery = z.infer<typeof paymentLinkQuerySchema>

export const paymentLinkInputSchema = z.object({
  customerId: idSchema,
  amount: amountSchema,
  /** When set, it must be the business currency. */
  currency: z.string().length(3).optional(),
  description: z.string().trim().min(1).max(MAX_PAYMENT_DESCRIPTION_LENGTH),
  /** Defaults to the first connected provider. */
  provider: paymentProviderKindSchema.optional(),
  /** A conversation of the customer, in which the link is sent. */
  conversationId: idSchema.optional(),
  idempotencyKey: idempotencyKeySchema.optional(),
})
export type PaymentLinkInput = z.infer<typeof paymentLinkInputSchema>

export const paymentTransactionSchema = z.object({
  id: idSchema,
  paymentLinkId: idSchema,
  customer: customerSummarySchema,
  provider: paymentProviderKindSchema,
  description: z.string(),
  kind: z.enum(TRANSACTION_KINDS),
  /** Negative for a refund or chargeback. */
  amount: z.string(),
  currency: z.string(),
  /** The provider's id of the payment. */
  externalId: z.string(),
  createdAt: timestampSchema,
})
export type PaymentTransaction = z.infer<typeof paymentTransactionSchema>

export const transactionPageSchema = createPageSchema(paymentTransactionSchema)

export const transactionQuerySchema = pageQuerySchema.extend({
  customerId: idSchema.optional(),
  paymentLinkId: idSchema.optional(),
})
export type TransactionQuery = z.infer<typeof transactionQuerySchema>

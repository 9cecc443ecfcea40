import { z } from 'zod'

import { channelSummarySchema } from './channels.ts'
import { idSchema, timestampSchema } from './common.ts'
import { paymentProviderKindSchema } from './payment-providers.ts'
import { PLANS } from './plans.ts'

export const BILLING_ERROR_STATUSES = {
  plan_not_for_sale: 409,
} as const

/** Owners are warned this many days before Pro ends. */
export const PLAN_WARNING_DAYS = 3

const quotaSchema = z.object({ used: z.int(), limit: z.int() })
export type Quota = z.infer<typeof quotaSchema>

export const usageSchema = z.object({
  aiReplies: quotaSchema,
  channels: quotaSchema,
  knowledgeBytes: quotaSchema,
  /** WhatsApp messages of the current period that Meta reported as billable. */
  billableMessageCount: z.int(),
  periodStartsAt: timestampSchema,
  periodEndsAt: timestampSchema,
})
export type Usage = z.infer<typeof usageSchema>

const planPriceSchema = z.object({ amount: z.string(), currency: z.string() })

export const planStatusSchema = z.object({
  plan: z.enum(PLANS),
  /** Null on Free, and on a Pro plan that the operator set without an end. */
  expiresAt: timestampSchema.nullable(),
  /** The price of one month of Pro. Null when this business cannot buy one. */
  offer: planPriceSchema.extend({ provider: paymentProviderKindSchema }).nullable(),
  operatorEmail: z.string(),
  activeChannels: z.array(channelSummarySchema),
  /** The channel that stays connected on Free. */
  keptChannelId: idSchema.nullable(),
  /** The latest paid purchases, newest first. */
  purchases: z.array(planPriceSchema.extend({ id: idSchema, createdAt: timestampSchema })),
})
export type PlanStatus = z.infer<typeof planStatusSchema>

export const planUpdateSchema = z.object({ keptChannelId: idSchema })

export const planCheckoutSchema = z.object({ url: z.string() })
export type PlanCheckout = z.infer<typeof planCheckoutSchema>

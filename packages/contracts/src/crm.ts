import { z } from 'zod'

import { idSchema, timestampSchema } from './common.ts'

export const CRM_ERROR_STATUSES = {
  insufficient_data: 409,
  same_customer: 422,
} as const

export const PERIOD_DAY_COUNTS = [7, 30] as const
export type PeriodDays = typeof PERIOD_DAY_COUNTS[number]

/** With fewer conversations in the period, no insight is generated. */
export const MIN_INSIGHT_CONVERSATION_COUNT = 5

export const periodSchema = z.object({ periodDays: z.coerce.number().pipe(z.literal(PERIOD_DAY_COUNTS)).default(7) })

const metricsSchema = z.object({
  /** Conversations in which the customer wrote. */
  conversationCount: z.int(),
  /** Those of them with an assistant reply and no handoff, flag or agent message. */
  aiResolvedCount: z.int(),
  bookingCount: z.int(),
  /** Payments less refunds and chargebacks. */
  revenue: z.string(),
})
export type Metrics = z.infer<typeof metricsSchema>

export const statisticsSchema = z.object({
  periodDays: z.int(),
  current: metricsSchema,
  previous: metricsSchema,
  /** Oldest first, ending today. A conversation counts on each day on which its customer wrote. */
  days: z.array(metricsSchema.extend({ date: z.iso.date() })),
})
export type Statistics = z.infer<typeof statisticsSchema>

export const insightSchema = z.object({
  id: idSchema,
  businessId: idSchema,
  /** Markdown. */
  text: z.string(),
  generatedAt: timestampSchema,
  periodDays: z.int(),
})
export type Insight = z.infer<typeof insightSchema>

export const insightStatusSchema = z.object({ insight: insightSchema.nullable(), hasEnoughData: z.boolean() })
export type InsightStatus = z.infer<typeof insightStatusSchema>

export const customerMergeSchema = z.object({ duplicateId: idSchema })

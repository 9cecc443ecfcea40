import { z } from 'zod'

import { campaignVariablesSchema } from './campaign-variables.ts'
import { createPageSchema, idSchema, pageQuerySchema, timestampInputSchema, timestampSchema } from './common.ts'
import { customerSummarySchema, tagSchema } from './customers.ts'
import { DELIVERY_ERROR_CODES } from './messages.ts'
import { templateContentSchema } from './template-content.ts'

export const CAMPAIGN_ERROR_STATUSES = {
  campaign_not_cancellable: 409,
  campaign_not_draft: 409,
  campaign_not_resumable: 409,
  campaign_message_not_retryable: 409,
  campaign_without_recipients: 422,
  campaign_time_in_past: 422,
} as const

export const MAX_CAMPAIGN_NAME_LENGTH = 80

/** A `draft` has no recipients yet. A `failed` campaign has a `stopReason` and can be resumed. */
export const CAMPAIGN_STATUSES = ['draft', 'scheduled', 'sending', 'done', 'failed', 'cancelled'] as const
export type CampaignStatus = typeof CAMPAIGN_STATUSES[number]

export const CANCELLABLE_STATUSES: CampaignStatus[] = ['scheduled', 'sending', 'failed']

/** Delivery errors that would recur for every recipient. Resuming sends the messages that failed with one again. */
export const STOPPING_ERROR_CODES = [
  'template_paused',
  'billing_error',
  'messaging_limit',
  'account_restricted',
  'channel_unauthorized',
  'channel_not_connected',
  'provider_unavailable',
  'rate_limited',
] as const

export const STOP_REASONS = [...STOPPING_ERROR_CODES, 'template_unavailable', 'media_rejected'] as const
export type StopReason = typeof STOP_REASONS[number]

export const RECIPIENT_STATUSES = ['queued', 'sent', 'delivered', 'read', 'failed', 'cancelled'] as const
export type RecipientStatus = typeof RECIPIENT_STATUSES[number]

export const EXCLUSION_REASONS = ['opted_out', 'no_phone'] as const
export type ExclusionReason = typeof EXCLUSION_REASONS[number]

export const RECIPIENT_ERRORS = [...DELIVERY_ERROR_CODES, 'no_phone'] as const

/** Customers with any of the tags or a conversation in any of the categories. Two empty lists select every customer. */
const audienceSchema = z.strictObject({
  tags: z.array(tagSchema).max(50).default([]),
  categories: z.array(z.string().min(1).max(100)).max(50).default([]),
})
export type Audience = z.infer<typeof audienceSchema>

export const campaignInputSchema = z.object({
  /** Defaults to the template's name. */
  name: z.string().trim().max(MAX_CAMPAIGN_NAME_LENGTH).optional(),
  templateId: idSchema,
  mediaKey: idSchema.nullish(),
  variables: campaignVariablesSchema.default({}),
  audience: audienceSchema,
  /** Absent to send now. */
  scheduledAt: timestampInputSchema.nullish(),
  /** True to save the campaign without starting or scheduling it. */
  isDraft: z.boolean().optional(),
  idempotencyKey: z.string().min(1).max(64).optional(),
})
export type CampaignFields = z.input<typeof campaignInputSchema>
export type CampaignInput = z.infer<typeof campaignInputSchema>

export const campaignSchema = z.object({
  id: idSchema,
  businessId: idSchema,
  name: z.string(),
  /** Null after the template was deleted. */
  templateId: idSchema.nullable(),
  /** The template as it was when the campaign was created. */
  content: templateContentSchema,
  mediaKey: idSchema.nullable(),
  variables: campaignVariablesSchema,
  audience: audienceSchema,
  scheduledAt: timestampSchema.nullable(),
  status: z.enum(CAMPAIGN_STATUSES),
  stopReason: z.enum(STOP_REASONS).nullable(),
  recipientCount: z.int(),
  /** `sent` includes the delivered messages, and `delivered` includes the read ones. */
  counts: z.record(z.enum(RECIPIENT_STATUSES), z.int()),
  createdAt: timestampSchema,
  rowVersion: z.int(),
})
export type Campaign = z.infer<typeof campaignSchema>

export const campaignPageSchema = createPageSchema(campaignSchema)

export const campaignPreviewSchema = z.object({
  recipientCount: z.int(),
  /** The message as the first recipient receives it. */
  content: templateContentSchema,
  /** `customers` holds the first few of `count`. */
  exclusions: z.array(z.object({ reason: z.enum(EXCLUSION_REASONS), count: z.int(), customers: z.array(customerSummarySchema) })),
  /** What is left of Meta's daily recipient limit; null when there is none or it is unknown. */
  remainingDailyCount: z.int().nullable(),
})
export type CampaignPreview = z.infer<typeof campaignPreviewSchema>

const recipientSchema = z.object({
  id: idSchema,
  campaignId: idSchema,
  customerId: idSchema,
  customer: customerSummarySchema,
  conversationId: idSchema.nullable(),
  messageExternalId: z.string().nullable(),
  status: z.enum(RECIPIENT_STATUSES),
  error: z.enum(RECIPIENT_ERRORS).nullable(),
})
export type CampaignRecipient = z.infer<typeof recipientSchema>

export const recipientPageSchema = createPageSchema(recipientSchema)

export const recipientQuerySchema = pageQuerySchema.extend({ status: z.enum(RECIPIENT_STATUSES).optional() })
export type RecipientQuery = z.infer<typeof recipientQuerySchema>

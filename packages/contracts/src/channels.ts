import { z } from 'zod'

import { createPageSchema, idSchema, timestampSchema } from './common.ts'

export const CHANNEL_ERROR_STATUSES = {
  invalid_signature: 401,
  channel_limit_reached: 409,
  channel_in_use: 409,
  channel_not_connected: 409,
  invalid_channel_credentials: 422,
} as const

export const CHANNEL_KINDS = ['whatsapp', 'instagram', 'messenger'] as const
export type ChannelKind = typeof CHANNEL_KINDS[number]

export const CHANNEL_STATUSES = ['connected', 'error', 'disconnected'] as const
export type ChannelStatus = typeof CHANNEL_STATUSES[number]

export const channelSummarySchema = z.object({
  id: idSchema,
  kind: z.enum(CHANNEL_KINDS),
  status: z.enum(CHANNEL_STATUSES),
  displayName: z.string(),
})
export type ChannelSummary = z.infer<typeof channelSummarySchema>

export const channelSchema = channelSummarySchema.extend({
  businessId: idSchema,
  externalAccountId: z.string(),
  /** The phone number or username that customers see. */
  handle: z.string().nullable(),
  /** Callback settings for the business's own Meta app; null under the operator's app. */
  webhook: z.object({ url: z.string(), verifyToken: z.string() }).nullable(),
  createdAt: timestampSchema,
})
export type Channel = z.infer<typeof channelSchema>

export const channelPageSchema = createPageSchema(channelSchema)

const graphIdSchema = z.string().trim().min(1).max(64).regex(/^\d+$/)

export const channelCredentialsSchema = z.object({
  kind: z.literal('whatsapp'),
  /** The WhatsApp phone number id. */
  externalAccountId: graphIdSchema,
  /** The WhatsApp Business Account id. */
  businessAccountId: graphIdSchema,
  accessToken: z.string().trim().min(1).max(2048).regex(/^[\x21-\x7E]+$/),
  /** Secret of the business's own Meta app. Empty or absent for a token of the operator's app. */
  appSecret: z.string().trim().max(256).regex(/^[\x21-\x7E]*$/).optional(),
})
export type ChannelCredentials = z.infer<typeof channelCredentialsSchema>

import { z } from 'zod'

import { createPageSchema, idSchema, timestampSchema } from './common.ts'

export const CHANNEL_ERROR_STATUSES = {
  invalid_signature: 401,
  channel_limit_reached: 409,
  channel_in_use: 409,
  channel_not_connected: 409,
  channel_login_unavailable: 409,
  invalid_channel_credentials: 422,
  channel_login_failed: 422,
  no_account_granted: 422,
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
  businessAccountId: z.string().nullable(),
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
  kind: z.enum(CHANNEL_KINDS),
  /** The id of the WhatsApp phone number, the Facebook Page or the Instagram account. */
  externalAccountId: graphIdSchema,
  /** The WhatsApp Business Account id. */
  businessAccountId: graphIdSchema.optional(),
  accessToken: z.string().trim().min(1).max(2048).regex(/^[\x21-\x7E]+$/),
  /** Secret of the business's own Meta app. Empty or absent for a token of the operator's app. */
  appSecret: z.string().trim().max(256).regex(/^[\x21-\x7E]*$/).optional(),
}).refine(({ kind, businessAccountId }) => kind !== 'whatsapp' || businessAccountId !== undefined, {
  path: ['businessAccountId'],
  error: 'is required for WhatsApp',
})
export type ChannelCredentials = z.infer<typeof channelCredentialsSchema>

/** The browser returns here from Meta's login, with `code` and `state` in the query. */
export const CHANNEL_LOGIN_RETURN_URL = 'recado://settings/channels'

export const loginUrlQuerySchema = z.object({ kind: z.enum(CHANNEL_KINDS), state: z.string().min(16).max(64) })
export type LoginUrlQuery = z.infer<typeof loginUrlQuerySchema>

export const loginUrlSchema = z.object({ url: z.string() })

export const channelLoginInputSchema = z.object({ kind: z.enum(CHANNEL_KINDS), code: z.string().min(1).max(2048) })
export type ChannelLoginInput = z.infer<typeof channelLoginInputSchema>

const loginAccountSchema = channelSchema.pick({ externalAccountId: true, displayName: true, handle: true })
export type LoginAccount = z.infer<typeof loginAccountSchema>

export const channelLoginSchema = z.object({ id: idSchema, accounts: z.array(loginAccountSchema) })
export type ChannelLogin = z.infer<typeof channelLoginSchema>

export const accountChoiceSchema = z.object({ externalAccountId: graphIdSchema })

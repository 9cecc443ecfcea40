import { z } from 'zod'

import { createPageSchema, idSchema, timestampSchema } from './common.ts'
import { mediaSchema } from './media.ts'
import { messageCardSchema, messageDetailsSchema, PROCESSING_STATUSES } from './message-content.ts'
import { sourceSchema } from './sources.ts'

export const MESSAGE_ERROR_STATUSES = {
  conversation_merged: 404,
  conversation_erased: 404,
  window_closed: 409,
  message_not_failed: 409,
  text_too_long: 422,
} as const

/** The `details` of a `conversation_merged` error. */
export const mergeDetailsSchema = z.object({ successorId: idSchema })

export const MAX_MESSAGE_TEXT_LENGTH = 4096

export const MESSAGE_DIRECTIONS = ['in', 'out'] as const

export const MESSAGE_AUTHORS = ['customer', 'assistant', 'agent', 'system'] as const
export type MessageAuthor = typeof MESSAGE_AUTHORS[number]

export const MESSAGE_TYPES = [
  'text',
  'image',
  'audio',
  'video',
  'document',
  'sticker',
  'location',
  'contact',
  'cart',
  'reaction',
  'deleted',
  'unsupported',
] as const
export type MessageType = typeof MESSAGE_TYPES[number]

export const MESSAGE_STATUSES = ['pending', 'sent', 'delivered', 'read', 'failed'] as const
export type MessageStatus = typeof MESSAGE_STATUSES[number]

/** Why a message was not delivered. `unconfirmed` means that the outcome of the send is unknown. */
export const DELIVERY_ERROR_CODES = [
  'window_closed',
  'undeliverable',
  'recipient_not_allowed',
  'channel_unauthorized',
  'channel_not_connected',
  'account_restricted',
  'billing_error',
  'messaging_limit',
  'marketing_limit',
  'opted_out',
  'media_rejected',
  'template_rejected',
  'template_paused',
  'campaign_cancelled',
  'rate_limited',
  'provider_unavailable',
  'unconfirmed',
  'rejected',
] as const
export type DeliveryErrorCode = typeof DELIVERY_ERROR_CODES[number]

const messageSummarySchema = z.object({
  id: idSchema,
  author: z.enum(MESSAGE_AUTHORS),
  /** Name of the member or assistant at the time of writing. */
  authorName: z.string().nullable(),
  memberId: idSchema.nullable(),
  type: z.enum(MESSAGE_TYPES),
  text: z.string().nullable(),
})

/** A shortened copy of a message, for an Inbox row or a quotation. */
export const messagePreviewSchema = messageSummarySchema.extend({ durationMs: z.number().optional() })
export type MessagePreview = z.infer<typeof messagePreviewSchema>

export const messageSchema = messageSummarySchema.extend({
  conversationId: idSchema,
  direction: z.enum(MESSAGE_DIRECTIONS),
  /** Id of the stored file. Null until `mediaStatus` is ready. */
  mediaKey: idSchema.nullable(),
  media: mediaSchema.nullable(),
  mediaStatus: z.enum(PROCESSING_STATUSES).nullable(),
  /** The words of a customer's audio, or the description of their image. */
  transcript: z.string().nullable(),
  transcriptStatus: z.enum(PROCESSING_STATUSES).nullable(),
  /** Id or payload of the button or list row that the customer chose; `text` has its title. */
  replyPayload: z.string().nullable(),
  details: messageDetailsSchema,
  quotedMessage: messagePreviewSchema.nullable(),
  /** The emoji with which the customer reacted to this message. */
  reaction: z.string().nullable(),
  editedAt: timestampSchema.nullable(),
  cards: z.array(messageCardSchema),
  sources: z.array(sourceSchema),
  externalId: z.string().nullable(),
  clientMessageId: z.string().nullable(),
  status: z.enum(MESSAGE_STATUSES),
  errorCode: z.enum(DELIVERY_ERROR_CODES).nullable(),
  createdAt: timestampSchema,
  /** Insertion order; it orders messages with equal `createdAt`. */
  sequence: z.int(),
  rowVersion: z.int(),
})
export type Message = z.infer<typeof messageSchema>

export const messagePageSchema = createPageSchema(messageSchema)

export const messageParamsSchema = z.object({ id: idSchema, messageId: idSchema })

export const messageInputSchema = z.object({
  /** Idempotency key: a repeated value returns the existing message. */
  clientMessageId: z.string().min(1).max(64).optional(),
  text: z.string().trim().max(MAX_MESSAGE_TEXT_LENGTH).optional(),
  /** Id of a file from `POST /api/media`; `text` is then its caption. */
  mediaKey: idSchema.optional(),
}).refine(input => Boolean(input.text || input.mediaKey), 'text or mediaKey is required')
export type MessageInput = z.infer<typeof messageInputSchema>

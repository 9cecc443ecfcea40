import { z } from 'zod'

import { CHANNEL_KINDS, channelSummarySchema } from './channels.ts'
import { createPageSchema, idSchema, pageQuerySchema, searchSchema, timestampInputSchema, timestampSchema } from './common.ts'
import { customerSchema } from './customers.ts'
import { messagePreviewSchema } from './messages.ts'

export const CONVERSATION_STATUSES = ['open', 'pending', 'closed'] as const

export const CONVERSATION_MODES = ['ai', 'human'] as const
export type ConversationMode = typeof CONVERSATION_MODES[number]

export const HANDOFF_REASONS = ['takeover', 'keyword', 'requested', 'quota', 'assistant_error', 'unverified_reply', 'reply_loop'] as const
export type HandoffReason = typeof HANDOFF_REASONS[number]

export const FLAG_REASONS = ['unreadable_media', 'assistant_error', 'unverified_reply', 'reply_loop'] as const
export type FlagReason = typeof FLAG_REASONS[number]

/** The unread badge stops counting here, which keeps its query independent of the inbox size. */
export const MAX_UNREAD_BADGE_COUNT = 100

export const categoryNameSchema = z.string().trim().min(1).max(40)

export const conversationSchema = z.object({
  id: idSchema,
  businessId: idSchema,
  customerId: idSchema,
  channelId: idSchema,
  customer: customerSchema,
  channel: channelSummarySchema,
  status: z.enum(CONVERSATION_STATUSES),
  mode: z.enum(CONVERSATION_MODES),
  category: z.string().nullable(),
  unreadCount: z.int(),
  lastMessage: messagePreviewSchema.nullable(),
  lastMessageAt: timestampSchema,
  lastInboundAt: timestampSchema.nullable(),
  /** Time of the first customer message that has no reply yet. */
  unansweredSince: timestampSchema.nullable(),
  handoffReason: z.enum(HANDOFF_REASONS).nullable(),
  flagReason: z.enum(FLAG_REASONS).nullable(),
  updatedAt: timestampSchema,
  rowVersion: z.int(),
})
export type Conversation = z.infer<typeof conversationSchema>

const conversationFiltersSchema = z.object({
  search: searchSchema.optional(),
  channel: z.enum(CHANNEL_KINDS).optional(),
  category: categoryNameSchema.optional(),
  status: z.enum(CONVERSATION_STATUSES).optional(),
  unread: z.stringbool().optional(),
  customerId: idSchema.optional(),
})
export type ConversationFilters = z.infer<typeof conversationFiltersSchema>

export const conversationQuerySchema = pageQuerySchema.extend({
  ...conversationFiltersSchema.shape,
  updatedSince: timestampInputSchema.optional(),
})
export type ConversationQuery = z.infer<typeof conversationQuerySchema>

export const conversationPageSchema = createPageSchema(conversationSchema).extend({
  /** Basis for the next request's `updatedSince`. */
  serverTime: timestampSchema,
  /** Conversations deleted since `updatedSince`; empty without that parameter. */
  deletedIds: z.array(idSchema),
})
export type ConversationPage = z.infer<typeof conversationPageSchema>

export const conversationUpdateSchema = z.object({
  mode: z.enum(CONVERSATION_MODES).optional(),
  status: z.enum(CONVERSATION_STATUSES).optional(),
  category: categoryNameSchema.nullable().optional(),
})
export type ConversationUpdate = z.infer<typeof conversationUpdateSchema>

export const inboxSummarySchema = z.object({
  unreadConversationCount: z.int(),
  channels: z.array(channelSummarySchema),
})
export type InboxSummary = z.infer<typeof inboxSummarySchema>

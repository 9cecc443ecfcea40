import { z } from 'zod'

import { idSchema, timestampSchema } from './common.ts'
import { FLAG_REASONS, HANDOFF_REASONS } from './conversations.ts'
import { MAX_MESSAGE_TEXT_LENGTH } from './messages.ts'
import { sourceSchema } from './sources.ts'

export const SIMULATOR_ERROR_STATUSES = {
  simulator_limit_reached: 429,
} as const

/** The assistant reads this many of a conversation's newest messages. */
export const MAX_HISTORY_MESSAGE_COUNT = 30

const simulatorMessageSchema = z.object({
  author: z.enum(['customer', 'assistant']),
  text: z.string().trim().max(MAX_MESSAGE_TEXT_LENGTH).optional(),
  /** An uploaded voice note or image. */
  mediaId: idSchema.optional(),
  /** The `transcript` that an earlier response gave for `mediaId`. */
  transcript: z.string().max(MAX_MESSAGE_TEXT_LENGTH).optional(),
}).refine(message => message.text || message.mediaId, 'text or mediaId is required')
export type SimulatorMessage = z.infer<typeof simulatorMessageSchema>

export const simulatorRequestSchema = z.object({
  /** Oldest first. */
  messages: z.array(simulatorMessageSchema)
    .max(MAX_HISTORY_MESSAGE_COUNT)
    .refine(messages => messages.at(-1)?.author === 'customer', 'The last message must have author customer'),
})

/** Something that the assistant does besides replying. */
const assistantActionSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('saveCustomerField'), field: z.string(), value: z.string() }),
  z.object({ type: z.literal('setCategory'), category: z.string() }),
  z.object({ type: z.literal('sendItemImage'), itemName: z.string(), imageKey: idSchema }),
  z.object({ type: z.literal('createBooking'), title: z.string(), startAt: timestampSchema, prepayAmount: z.string().nullable() }),
  z.object({ type: z.literal('createOrder'), description: z.string(), total: z.string() }),
  z.object({ type: z.literal('handoff'), reason: z.enum(HANDOFF_REASONS).exclude(['takeover', 'quota', 'reply_loop']) }),
  z.object({ type: z.literal('flag'), reason: z.enum(FLAG_REASONS) }),
])
export type AssistantAction = z.infer<typeof assistantActionSchema>

export const simulatorReplySchema = z.object({
  /** Null when the assistant hands off, which sends nothing. */
  text: z.string().nullable(),
  sources: z.array(sourceSchema),
  actions: z.array(assistantActionSchema),
  /** The transcript or description of the last message's attachment. */
  transcript: z.string().nullable(),
})
export type SimulatorReply = z.infer<typeof simulatorReplySchema>

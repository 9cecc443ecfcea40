import { z } from 'zod'

import { idSchema } from './common.ts'
import { paymentProviderKindSchema } from './payment-providers.ts'
import { templateContentSchema } from './template-content.ts'

/** The state of background work on a message: its download, or its transcript. */
export const PROCESSING_STATUSES = ['pending', 'ready', 'failed'] as const

/** A reference to a row whose live status Chat shows inside the message. */
export const messageCardSchema = z.object({ kind: z.enum(['paymentLink', 'order', 'event']), id: idSchema })
export type MessageCard = z.infer<typeof messageCardSchema>

const locationSchema = z.object({ latitude: z.number(), longitude: z.number() })

const contactCardSchema = z.object({ name: z.string(), phones: z.array(z.string()), emails: z.array(z.string()) })

const cartLineSchema = z.object({ productId: z.string(), quantity: z.number(), unitPrice: z.string(), currency: z.string() })

/** A tap arrives as a message whose `replyPayload` is `payload`. */
const replyButtonSchema = z.object({ payload: z.string(), title: z.string() })
export type ReplyButton = z.infer<typeof replyButtonSchema>

/** With `isBookingConfirmed`, the automatic message before the receipt is the booking's confirmation. */
const receiptSchema = z.object({ provider: paymentProviderKindSchema, isBookingConfirmed: z.boolean() })
export type Receipt = z.infer<typeof receiptSchema>

/** Structured content. For a location, contact cards, a cart and a template, the message's `text` describes it in plain text. */
export const messageDetailsSchema = z.object({
  location: locationSchema.optional(),
  contacts: z.array(contactCardSchema).optional(),
  cartLines: z.array(cartLineSchema).optional(),
  /** A template with its values filled in. */
  template: templateContentSchema.optional(),
  buttons: z.array(replyButtonSchema).optional(),
  receipt: receiptSchema.optional(),
  campaignName: z.string().optional(),
  /** What the message came from, when the customer did not simply write it. */
  origin: z.enum(['forwarded', 'story_reply', 'story_mention', 'ad']).optional(),
  /** Address of the story or ad. Meta forbids storing a story's media. */
  originUrl: z.string().optional(),
})
export type MessageDetails = z.infer<typeof messageDetailsSchema>

import type { MessageDetails } from '@recado/contracts/message-content'
import type { MessageType } from '@recado/contracts/messages'
import { z } from 'zod'

import type { MessageContent } from './channel-events.ts'
import { UNSUPPORTED_CONTENT } from './channel-events.ts'
import {
  createBatchSchema,
  externalIdSchema,
  joinLines,
  optionalExternalIdSchema,
  optionalTextSchema,
  optionalUrlSchema,
  storableTextSchema,
} from './webhook-schemas.ts'

function createMediaSchema(type: MessageType): z.ZodType<MessageContent> {
  return z
    .object({ id: externalIdSchema, caption: optionalTextSchema, filename: optionalTextSchema })
    .transform(media => ({ type, text: media.caption, mediaSource: { reference: media.id, fileName: media.filename } }))
}

const textSchema = z.object({ body: storableTextSchema }).transform(({ body }): MessageContent => ({ type: 'text', text: body }))

const locationSchema = z
  .object({ latitude: z.coerce.number(), longitude: z.coerce.number(), name: optionalTextSchema, address: optionalTextSchema })
  .transform(({ latitude, longitude, name, address }): MessageContent => ({
    type: 'location',
    text: joinLines([name, address]) ?? `${latitude}, ${longitude}`,
    details: { location: { latitude, longitude } },
  }))

const contactCardSchema = z
  .object({
    name: z.object({ formatted_name: optionalTextSchema }).nullish(),
    phones: createBatchSchema(z.object({ phone: storableTextSchema })),
    emails: createBatchSchema(z.object({ email: storableTextSchema })),
  })
  .transform(card => ({ name: card.name?.formatted_name ?? '', phones: card.phones.map(({ phone }) => phone), emails: card.emails.map(({ email }) => email) }))

const contactsSchema = z.array(contactCardSchema).min(1).transform((contacts): MessageContent => ({
  type: 'contact',
  text: joinLines(contacts.flatMap(({ name, phones, emails }) => [name, ...phones, ...emails])),
  details: { contacts },
}))

const cartLineSchema = z
  .object({ product_retailer_id: storableTextSchema, quantity: z.coerce.number(), item_price: z.coerce.number(), currency: storableTextSchema })
  .transform(line => ({ productId: line.product_retailer_id, quantity: line.quantity, unitPrice: String(line.item_price), currency: line.currency }))

const orderSchema = z
  .object({ text: optionalTextSchema, product_items: createBatchSchema(cartLineSchema) })
  .transform(({ text, product_items: cartLines }): MessageContent => ({
    type: 'cart',
    text: joinLines([...cartLines.map(line => `${line.quantity} × ${line.productId} (${line.unitPrice} ${line.currency})`), text]),
    details: { cartLines },
  }))

const buttonSchema = z
  .object({ text: storableTextSchema, payload: optionalTextSchema })
  .transform(({ text, payload }): MessageContent => ({ type: 'text', text, replyPayload: payload }))

const choiceSchema = z
  .object({ id: optionalTextSchema, title: storableTextSchema })
  .transform(({ id, title }): MessageContent => ({ type: 'text', text: title, replyPayload: id }))

const formReplySchema = z
  .object({ body: optionalTextSchema, response_json: storableTextSchema })
  .transform(({ body, response_json }): MessageContent => ({ type: 'text', text: joinLines([body, response_json]), replyPayload: response_json }))

const interactiveSchema = z
  .object({ button_reply: choiceSchema.optional(), list_reply: choiceSchema.optional(), nfm_reply: formReplySchema.optional() })
  .transform(reply => reply.button_reply ?? reply.list_reply ?? reply.nfm_reply ?? UNSUPPORTED_CONTENT)

const CONTENT_SCHEMAS = new Map<string, z.ZodType<MessageContent>>([
  ['text', textSchema],
  ['image', createMediaSchema('image')],
  ['audio', createMediaSchema('audio')],
  ['video', createMediaSchema('video')],
  ['document', createMediaSchema('document')],
  ['sticker', createMediaSchema('sticker')],
  ['location', locationSchema],
  ['contacts', contactsSchema],
  ['order', orderSchema],
  ['button', buttonSchema],
  ['interactive', interactiveSchema],
])

/** Loose, because the content lies under the key that `type` names. */
export const contentFieldsSchema = z.looseObject({
  type: z.string().catch('unsupported'),
  context: z
    .object({ id: optionalExternalIdSchema, forwarded: z.boolean().optional(), frequently_forwarded: z.boolean().optional() })
    .optional()
    .catch(undefined),
  referral: z.object({ source_url: optionalUrlSchema }).optional().catch(undefined),
})
type ContentFields = z.infer<typeof contentFieldsSchema>

function getOriginDetails({ context, referral }: ContentFields): MessageDetails {
  if (referral) {
    return { origin: 'ad', originUrl: referral.source_url }
  }
  return context?.forwarded || context?.frequently_forwarded ? { origin: 'forwarded' } : {}
}

export function convertWhatsAppContent(message: ContentFields): MessageContent {
  const content = CONTENT_SCHEMAS.get(message.type)?.safeParse(message[message.type]).data ?? UNSUPPORTED_CONTENT
  return { ...content, quotedExternalId: message.context?.id, details: { ...content.details, ...getOriginDetails(message) } }
}

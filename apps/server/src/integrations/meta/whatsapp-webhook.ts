import { z } from 'zod'

import type { ChannelAddress, ChannelEvent, InboundContent, InboundMessageEvent, StatusEvent } from './channel-events.ts'
import { createBatchSchema, externalIdSchema, optionalExternalIdSchema, optionalTextSchema, storableTextSchema } from './webhook-schemas.ts'
import { classifyWhatsAppError } from './whatsapp-errors.ts'

const UNKNOWN_ERROR_CODE = -1

const contactSchema = z.object({
  wa_id: optionalExternalIdSchema,
  user_id: optionalExternalIdSchema,
  profile: z.object({ name: optionalTextSchema, username: optionalTextSchema }).nullish(),
})
type Contact = z.infer<typeof contactSchema>

const messageSchema = z.object({
  id: externalIdSchema,
  from: optionalExternalIdSchema,
  from_user_id: optionalExternalIdSchema,
  timestamp: z.coerce.number().positive().transform(seconds => new Date(seconds * 1000)).pipe(z.date()),
  text: z.object({ body: storableTextSchema }).optional().catch(undefined),
})
type WhatsAppMessage = z.infer<typeof messageSchema>

const statusSchema = z.object({
  id: externalIdSchema,
  status: z.enum(['sent', 'delivered', 'read', 'played', 'failed']),
  biz_opaque_callback_data: optionalTextSchema,
  errors: createBatchSchema(z.object({ code: z.coerce.number() })),
  pricing: z.object({ type: optionalTextSchema }).optional().catch(undefined),
})

const changeSchema = z.object({
  field: z.literal('messages'),
  value: z.object({
    metadata: z.object({ phone_number_id: externalIdSchema }),
    contacts: createBatchSchema(contactSchema),
    messages: createBatchSchema(messageSchema),
    statuses: createBatchSchema(statusSchema),
  }),
})

const webhookSchema = z.object({
  object: z.literal('whatsapp_business_account'),
  entry: createBatchSchema(z.object({ changes: createBatchSchema(changeSchema) })),
})

function convertContent(message: WhatsAppMessage): InboundContent {
  return message.text ? { type: 'text', text: message.text.body } : { type: 'unsupported', text: null }
}

function convertMessage(address: ChannelAddress, message: WhatsAppMessage, contacts: Contact[]): InboundMessageEvent[] {
  const recipientId = message.from ?? message.from_user_id
  if (!recipientId) {
    return []
  }
  const contact = contacts.find(({ wa_id, user_id }) => wa_id === recipientId || user_id === recipientId)
  return [{
    ...address,
    type: 'message',
    externalId: message.id,
    sentAt: message.timestamp,
    content: convertContent(message),
    contact: {
      recipientId,
      externalIds: [message.from_user_id, message.from].filter(id => id !== null),
      phone: message.from && `+${message.from}`,
      displayName: contact?.profile?.name ?? contact?.profile?.username ?? null,
    },
  }]
}

function convertStatus(address: ChannelAddress, status: z.infer<typeof statusSchema>): StatusEvent {
  return {
    ...address,
    type: 'status',
    externalId: status.id,
    correlationId: status.biz_opaque_callback_data,
    status: status.status === 'played' ? 'read' : status.status,
    errorCode: status.status === 'failed' ? classifyWhatsAppError(status.errors[0]?.code ?? UNKNOWN_ERROR_CODE).errorCode : null,
    isBillable: status.pricing?.type === 'regular',
  }
}

export function parseWhatsAppWebhook(payload: unknown): ChannelEvent[] {
  const entries = webhookSchema.safeParse(payload).data?.entry ?? []
  return entries.flatMap(entry => entry.changes).flatMap(({ value }) => {
    const address: ChannelAddress = { channelKind: 'whatsapp', externalAccountId: value.metadata.phone_number_id }
    const messages = value.messages.toSorted((first, second) => first.timestamp.getTime() - second.timestamp.getTime())
    return [
      ...messages.flatMap(message => convertMessage(address, message, value.contacts)),
      ...value.statuses.map(status => convertStatus(address, status)),
    ]
  })
}

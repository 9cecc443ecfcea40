import type { ChannelKind } from '@recado/contracts/channels'
import { z } from 'zod'

import type { ChannelAddress, ChannelEvent, ChannelMessage, StatusEvent } from './channel-events.ts'
import { DELETED_CONTENT, PART_SEPARATOR } from './channel-events.ts'
import { contentFieldsSchema, convertMessengerContents } from './messenger-content.ts'
import { createBatchSchema, externalIdSchema, optionalExternalIdSchema, optionalTextSchema } from './webhook-schemas.ts'

// Instagram omits the emoji of a double tap.
const DEFAULT_REACTION = '❤️'

const timeSchema = z.coerce.number().positive().transform(milliseconds => new Date(milliseconds)).pipe(z.date())

const messageSchema = contentFieldsSchema.extend({
  mid: externalIdSchema,
  is_echo: z.boolean().optional(),
  is_deleted: z.boolean().optional(),
  app_id: z.union([z.string(), z.number()]).nullish(),
  metadata: optionalTextSchema,
})

const itemSchema = z.object({
  sender: z.object({ id: externalIdSchema }),
  recipient: z.object({ id: externalIdSchema }),
  timestamp: timeSchema.optional(),
  message: messageSchema.optional(),
  message_edit: z.object({ mid: externalIdSchema, text: optionalTextSchema }).optional(),
  postback: z.object({ mid: externalIdSchema, title: optionalTextSchema, payload: optionalTextSchema }).optional(),
  reaction: z.object({ mid: externalIdSchema, action: z.enum(['react', 'unreact']), emoji: optionalTextSchema }).optional(),
  delivery: z.object({ watermark: timeSchema.optional(), mids: createBatchSchema(externalIdSchema) }).optional(),
  read: z.object({ watermark: timeSchema.optional(), mid: optionalExternalIdSchema }).optional(),
})
type MessagingItem = z.infer<typeof itemSchema>

const entriesSchema = createBatchSchema(z.object({ id: externalIdSchema, messaging: createBatchSchema(itemSchema), standby: createBatchSchema(itemSchema) }))

type MessageEnvelope = Omit<ChannelMessage, 'externalId' | 'content'>

function buildStatusEvent(address: ChannelAddress, externalId: string, status: StatusEvent['status']): StatusEvent {
  return { ...address, type: 'status', externalId, status, correlationId: null, errorCode: null, isBillable: false }
}

function convertReceipts(address: ChannelAddress, { sender, timestamp, delivery, read }: MessagingItem): ChannelEvent[] {
  const events: ChannelEvent[] = delivery?.mids.map(mid => buildStatusEvent(address, mid, 'delivered')) ?? []
  if (read?.mid) {
    events.push(buildStatusEvent(address, read.mid, 'read'))
  }
  // Instagram names only the newest message that was read, so the time of its notice covers the earlier ones.
  const watermark = read ? read.watermark ?? timestamp : delivery?.watermark
  if (watermark) {
    events.push({ ...address, type: 'watermark', recipientId: sender.id, status: read ? 'read' : 'delivered', watermark })
  }
  return events
}

function convertMessage(envelope: MessageEnvelope, message: z.infer<typeof messageSchema>, expectsReply: boolean): ChannelEvent[] {
  if (message.is_deleted) {
    return [{ ...envelope, type: 'revision', externalId: message.mid, content: DELETED_CONTENT }]
  }
  return convertMessengerContents(message).map((content, index) => {
    const part = { ...envelope, content, externalId: index === 0 ? message.mid : `${message.mid}${PART_SEPARATOR}${index}` }
    return envelope.direction === 'out'
      ? { ...part, type: 'echo', appId: message.app_id?.toString() ?? null, correlationId: message.metadata }
      : { ...part, type: 'message', expectsReply }
  })
}

function convertItem(address: ChannelAddress, item: MessagingItem, { expectsReply }: { expectsReply: boolean }): ChannelEvent[] {
  const { timestamp, message, message_edit: edit, postback, reaction } = item
  if (!timestamp || item.delivery || item.read) {
    return convertReceipts(address, item)
  }
  const isFromBusiness = message?.is_echo || item.sender.id === address.externalAccountId
  const recipientId = isFromBusiness ? item.recipient.id : item.sender.id
  const envelope: MessageEnvelope = {
    ...address,
    direction: isFromBusiness ? 'out' : 'in',
    sentAt: timestamp,
    contact: { recipientId, externalIds: [recipientId], phone: null, displayName: null },
  }
  if (edit?.text) {
    return [{ ...envelope, type: 'revision', externalId: edit.mid, content: { type: 'text', text: edit.text } }]
  }
  if (postback) {
    const content = { type: 'text', text: postback.title, replyPayload: postback.payload } as const
    return [{ ...envelope, type: 'message', expectsReply, externalId: postback.mid, content }]
  }
  if (reaction && !isFromBusiness) {
    const text = reaction.action === 'react' ? reaction.emoji ?? DEFAULT_REACTION : null
    return [{ ...envelope, type: 'reaction', externalId: `reaction:${reaction.mid}`, targetExternalId: reaction.mid, content: { type: 'reaction', text } }]
  }
  return message ? convertMessage(envelope, message, expectsReply) : []
}

/** Messenger and Instagram share the webhook format of the Messenger Platform. */
export function parseMessengerEntries(channelKind: ChannelKind, entries: unknown): ChannelEvent[] {
  return entriesSchema.parse(entries).flatMap((entry) => {
    const address = { channelKind, externalAccountId: entry.id }
    return [
      ...entry.messaging.flatMap(item => convertItem(address, item, { expectsReply: true })),
      ...entry.standby.flatMap(item => convertItem(address, item, { expectsReply: false })),
    ]
  })
}

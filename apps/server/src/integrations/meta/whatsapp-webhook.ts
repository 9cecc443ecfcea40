import { z } from 'zod'

import type { AccountEvent, ChannelAddress, ChannelEvent, StatusEvent, WebhookEvent } from './channel-events.ts'
import { convertTemplateChange, templateChangeSchema } from './template-webhook.ts'
import { createBatchSchema, externalIdSchema, optionalExternalIdSchema, optionalTextSchema } from './webhook-schemas.ts'
import { classifyWhatsAppError } from './whatsapp-errors.ts'
import { buildContact, convertWhatsAppMessage, messageSchema, profileSchema, userIdsSchema } from './whatsapp-messages.ts'

const UNKNOWN_ERROR_CODE = -1

const statusSchema = z.object({
  id: externalIdSchema,
  status: z.enum(['sent', 'delivered', 'read', 'played', 'failed']),
  biz_opaque_callback_data: optionalTextSchema,
  errors: createBatchSchema(z.object({ code: z.coerce.number() })),
  pricing: z.object({ type: optionalTextSchema }).optional().catch(undefined),
})

const threadSchema = z.object({ id: optionalExternalIdSchema, context: userIdsSchema.nullish(), messages: createBatchSchema(messageSchema) })

const messageChangeSchema = z.object({
  field: z.enum(['messages', 'smb_message_echoes', 'history']),
  value: z.object({
    metadata: z.object({ phone_number_id: externalIdSchema }),
    contacts: createBatchSchema(profileSchema),
    messages: createBatchSchema(messageSchema),
    message_echoes: createBatchSchema(messageSchema),
    statuses: createBatchSchema(statusSchema),
    history: createBatchSchema(z.object({ threads: createBatchSchema(threadSchema) })),
  }),
})

const accessChangeSchema = z.object({
  field: z.literal('account_update'),
  value: z.object({
    event: z.enum(['PARTNER_REMOVED', 'PARTNER_APP_UNINSTALLED', 'ACCOUNT_DELETED', 'ACCOUNT_OFFBOARDED', 'ACCOUNT_RECONNECTED']),
    waba_info: z.object({ waba_id: optionalExternalIdSchema }).nullish(),
  }),
})

const preferenceChangeSchema = z.object({
  field: z.literal('user_preferences'),
  value: messageChangeSchema.shape.value.pick({ metadata: true, contacts: true }).extend({
    user_preferences: createBatchSchema(userIdsSchema.extend({ category: z.literal('marketing_messages'), value: z.literal('stop') })),
  }),
})

const changeSchema = z.discriminatedUnion('field', [messageChangeSchema, accessChangeSchema, preferenceChangeSchema, templateChangeSchema])

const entriesSchema = createBatchSchema(z.object({ id: optionalExternalIdSchema, changes: createBatchSchema(changeSchema) }))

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

function convertThread(address: ChannelAddress, thread: z.infer<typeof threadSchema>): ChannelEvent[] {
  const customerIds = { wa_id: thread.context?.wa_id ?? thread.id, user_id: thread.context?.user_id ?? null }
  return thread.messages.flatMap((message) => {
    const isFromCustomer = message.from === null || message.from === customerIds.wa_id
    return convertWhatsAppMessage(message, { address, customerIds, direction: isFromCustomer ? 'in' : 'out', profiles: [], isHistory: true })
  })
}

function convertMessageChange({ field, value }: z.infer<typeof messageChangeSchema>): ChannelEvent[] {
  const address: ChannelAddress = { channelKind: 'whatsapp', externalAccountId: value.metadata.phone_number_id }
  // The media of past messages arrives under `messages` and `message_echoes`, in the shape of live traffic.
  const envelope = { address, profiles: value.contacts, isHistory: field === 'history' }
  const messages = value.messages.toSorted((first, second) => first.timestamp.getTime() - second.timestamp.getTime())
  const historyEvents = value.history.flatMap(chunk => chunk.threads).flatMap(thread => convertThread(address, thread))
  const inboundEvents = messages.flatMap((message) => {
    const customerIds = { wa_id: message.from, user_id: message.from_user_id }
    return convertWhatsAppMessage(message, { ...envelope, direction: 'in', customerIds })
  })
  const echoEvents = value.message_echoes.flatMap((echo) => {
    const customerIds = { wa_id: echo.to, user_id: echo.to_user_id }
    return convertWhatsAppMessage(echo, { ...envelope, direction: 'out', customerIds })
  })
  return [
    ...historyEvents,
    ...inboundEvents,
    ...echoEvents,
    ...value.statuses.map(status => convertStatus(address, status)),
  ]
}

function convertAccessChange(entryId: string | null, { value }: z.infer<typeof accessChangeSchema>): AccountEvent[] {
  const businessAccountId = value.waba_info?.waba_id ?? entryId
  const type = value.event === 'ACCOUNT_RECONNECTED' ? 'access-restored' : 'access-revoked'
  return businessAccountId ? [{ type, businessAccountId }] : []
}

function convertPreferenceChange({ value }: z.infer<typeof preferenceChangeSchema>): ChannelEvent[] {
  return value.user_preferences
    .flatMap(userIds => buildContact(userIds, value.contacts) ?? [])
    .map(contact => ({ type: 'opt-out', channelKind: 'whatsapp', externalAccountId: value.metadata.phone_number_id, contact }))
}

function convertChange(entryId: string | null, change: z.infer<typeof changeSchema>): WebhookEvent[] {
  switch (change.field) {
    case 'account_update':
      return convertAccessChange(entryId, change)
    case 'user_preferences':
      return convertPreferenceChange(change)
    case 'message_template_status_update':
    case 'template_category_update':
      return entryId ? [convertTemplateChange(entryId, change)] : []
    default:
      return convertMessageChange(change)
  }
}

export function parseWhatsAppEntries(entries: unknown): WebhookEvent[] {
  return entriesSchema.parse(entries).flatMap(entry => entry.changes.flatMap(change => convertChange(entry.id, change)))
}

import { z } from 'zod'

import type { ChannelAddress, ChannelContact, ChannelEvent, ChannelMessage } from './channel-events.ts'
import { DELETED_CONTENT } from './channel-events.ts'
import { externalIdSchema, optionalExternalIdSchema, optionalTextSchema } from './webhook-schemas.ts'
import { contentFieldsSchema, convertWhatsAppContent } from './whatsapp-content.ts'

/** A user with a username can lack `wa_id`, which is the phone number. */
export const userIdsSchema = z.object({ wa_id: optionalExternalIdSchema, user_id: optionalExternalIdSchema })
type UserIds = z.infer<typeof userIdsSchema>

export const profileSchema = userIdsSchema.extend({ profile: z.object({ name: optionalTextSchema, username: optionalTextSchema }).nullish() })
type Profile = z.infer<typeof profileSchema>

export const messageSchema = contentFieldsSchema.extend({
  id: externalIdSchema,
  from: optionalExternalIdSchema,
  from_user_id: optionalExternalIdSchema,
  to: optionalExternalIdSchema,
  to_user_id: optionalExternalIdSchema,
  timestamp: z.coerce.number().positive().transform(seconds => new Date(seconds * 1000)).pipe(z.date()),
  reaction: z.object({ message_id: externalIdSchema, emoji: optionalTextSchema }).optional().catch(undefined),
  edit: z.object({ original_message_id: externalIdSchema, message: contentFieldsSchema }).optional().catch(undefined),
  revoke: z.object({ original_message_id: externalIdSchema }).optional().catch(undefined),
  system: userIdsSchema.extend({ previous_user_id: optionalExternalIdSchema }).optional().catch(undefined),
})
type WhatsAppMessage = z.infer<typeof messageSchema>

/** What the webhook around a message says about it. */
export interface MessageEnvelope {
  address: ChannelAddress
  direction: ChannelMessage['direction']
  customerIds: UserIds
  profiles: Profile[]
  isHistory: boolean
}

export function buildContact({ wa_id, user_id }: UserIds, profiles: Profile[]): ChannelContact | null {
  const recipientId = wa_id ?? user_id
  if (!recipientId) {
    return null
  }
  const profileEntry = profiles.find(candidate => candidate.wa_id === recipientId || candidate.user_id === (user_id ?? recipientId))
  return {
    recipientId,
    externalIds: [...new Set([user_id ?? profileEntry?.user_id ?? recipientId, recipientId])],
    phone: wa_id && `+${wa_id}`,
    displayName: profileEntry?.profile?.name ?? profileEntry?.profile?.username ?? null,
  }
}

function convertLiveMessage(message: WhatsAppMessage, channelMessage: ChannelMessage): ChannelEvent {
  const { reaction, edit, revoke, system } = message
  if (reaction && channelMessage.direction === 'in') {
    return { ...channelMessage, type: 'reaction', targetExternalId: reaction.message_id }
  }
  if (edit) {
    return { ...channelMessage, type: 'revision', externalId: edit.original_message_id, content: convertWhatsAppContent(edit.message) }
  }
  if (revoke) {
    return { ...channelMessage, type: 'revision', externalId: revoke.original_message_id, content: DELETED_CONTENT }
  }
  const newContact = system && buildContact(system, [])
  if (newContact) {
    const externalIds = [system.previous_user_id, ...channelMessage.contact.externalIds, ...newContact.externalIds].filter(id => id !== null)
    return { ...channelMessage, type: 'contact-change', contact: { ...newContact, externalIds: [...new Set(externalIds)] } }
  }
  if (channelMessage.direction === 'out') {
    return { ...channelMessage, type: 'echo', appId: null, correlationId: null }
  }
  return { ...channelMessage, type: 'message', expectsReply: !system && !message.group_id }
}

export function convertWhatsAppMessage(message: WhatsAppMessage, { address, direction, customerIds, profiles, isHistory }: MessageEnvelope): ChannelEvent[] {
  const { reaction, system } = message
  const contact = buildContact(customerIds, profiles) ?? (system && buildContact(system, []))
  if (!contact) {
    return []
  }
  const channelMessage: ChannelMessage = {
    ...address,
    externalId: message.id,
    direction,
    sentAt: message.timestamp,
    contact,
    content: reaction ? { type: 'reaction', text: reaction.emoji, quotedExternalId: reaction.message_id } : convertWhatsAppContent(message),
  }
  return [isHistory ? { ...channelMessage, type: 'history' } : convertLiveMessage(message, channelMessage)]
}

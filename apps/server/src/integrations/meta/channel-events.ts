import type { ChannelKind } from '@recado/contracts/channels'
import type { MessageDetails } from '@recado/contracts/message-content'
import type { DeliveryErrorCode, MessageStatus, MessageType } from '@recado/contracts/messages'
import type { Template } from '@recado/contracts/templates'

export interface ChannelContact {
  /** The address for replies. */
  recipientId: string
  /** Every id that the provider gave for this person, most stable first. */
  externalIds: string[]
  /** International form with a leading plus sign. */
  phone: string | null
  displayName: string | null
}

export interface MessageContent {
  type: MessageType
  text: string | null
  mediaSource?: { reference: string, fileName: string | null }
  replyPayload?: string | null
  quotedExternalId?: string | null
  details?: MessageDetails
}

export const UNSUPPORTED_CONTENT: MessageContent = { type: 'unsupported', text: null }
export const DELETED_CONTENT: MessageContent = { type: 'deleted', text: null }

/** A provider message with several attachments becomes several messages. Each after the first appends this and its index to the id. */
export const PART_SEPARATOR = '#'

export interface ChannelAddress {
  channelKind: ChannelKind
  externalAccountId: string
}

/** A message that exists at the provider. `contact` is the customer in both directions. */
export interface ChannelMessage extends ChannelAddress {
  externalId: string
  direction: 'in' | 'out'
  sentAt: Date
  contact: ChannelContact
  content: MessageContent
}

export interface InboundMessageEvent extends ChannelMessage {
  type: 'message'
  /** False when the assistant must not answer, such as while another app controls the thread. */
  expectsReply: boolean
}

/** A message that the business sent, with Recado or with another app. */
export interface EchoEvent extends ChannelMessage {
  type: 'echo'
  /** The Meta app that sent it, when the provider says so. */
  appId: string | null
  correlationId: string | null
}

/** A message from before the channel was connected. */
export interface HistoryEvent extends ChannelMessage {
  type: 'history'
}

/** New content, or `DELETED_CONTENT`, for the message `externalId`. */
export interface RevisionEvent extends ChannelMessage {
  type: 'revision'
}

/** `content.text` is the emoji, or null when the reaction was removed. */
export interface ReactionEvent extends ChannelMessage {
  type: 'reaction'
  targetExternalId: string
}

/** The customer has a new number or user id. `contact.externalIds` lists the previous ids first. */
export interface ContactChangeEvent extends ChannelAddress {
  type: 'contact-change'
  contact: ChannelContact
}

/** The customer has stopped marketing messages in WhatsApp's own settings. */
export interface OptOutEvent extends ChannelAddress {
  type: 'opt-out'
  contact: ChannelContact
}

export interface StatusEvent extends ChannelAddress {
  type: 'status'
  externalId: string
  correlationId: string | null
  status: MessageStatus
  errorCode: DeliveryErrorCode | null
  isBillable: boolean
}

/** One status for every message that was sent to the customer up to `watermark`. */
export interface WatermarkEvent extends ChannelAddress {
  type: 'watermark'
  recipientId: string
  status: 'delivered' | 'read'
  watermark: Date
}

export type ChannelEvent
  = | InboundMessageEvent
    | EchoEvent
    | HistoryEvent
    | RevisionEvent
    | ReactionEvent
    | ContactChangeEvent
    | OptOutEvent
    | StatusEvent
    | WatermarkEvent

interface AccessEvent {
  type: 'access-revoked' | 'access-restored'
  businessAccountId: string
}

export interface TemplateEvent {
  type: 'template-change'
  businessAccountId: string
  externalId: string
  /** Null for any other change, such as a deletion or a new category. */
  review: Pick<Template, 'approval' | 'rejectionReason' | 'reviewNote'> | null
}

/** Concerns every number of a WhatsApp Business account. */
export type AccountEvent = AccessEvent | TemplateEvent

export type WebhookEvent = ChannelEvent | AccountEvent

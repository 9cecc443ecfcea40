import type { ChannelKind } from '@recado/contracts/channels'
import type { DeliveryErrorCode, MessageStatus, MessageType } from '@recado/contracts/messages'

export interface ChannelContact {
  /** The address for replies. */
  recipientId: string
  /** Every id that the provider gave for this person, most stable first. */
  externalIds: string[]
  /** International form with a leading plus sign. */
  phone: string | null
  displayName: string | null
}

export interface InboundContent {
  type: MessageType
  text: string | null
}

export interface ChannelAddress {
  channelKind: ChannelKind
  externalAccountId: string
}

export interface InboundMessageEvent extends ChannelAddress {
  type: 'message'
  externalId: string
  sentAt: Date
  contact: ChannelContact
  content: InboundContent
}

export interface StatusEvent extends ChannelAddress {
  type: 'status'
  externalId: string
  correlationId: string | null
  status: MessageStatus
  errorCode: DeliveryErrorCode | null
  isBillable: boolean
}

export type ChannelEvent = InboundMessageEvent | StatusEvent

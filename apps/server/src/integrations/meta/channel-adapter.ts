import type { ReplyButton } from '@recado/contracts/message-content'
import type { DeliveryErrorCode, MessageType } from '@recado/contracts/messages'
import type { FilledTemplate } from '@recado/contracts/template-content'

/** Decrypted credentials of one connected account. */
export interface ChannelAccess {
  externalAccountId: string
  businessAccountId: string | null
  accessToken: string
  appSecret: string
}

export interface AccountProfile {
  /** Id of the Meta app that issued the token. */
  appId: string
  displayName: string
  handle: string | null
}

export interface OutboundFile {
  type: MessageType
  file: File
}

export interface UploadedAttachment {
  type: MessageType
  /** The result of `uploadFile`. */
  externalId: string
  fileName: string
  mime: string
}

export interface OutboundMessage {
  recipientId: string
  /** Returned in status and echo webhooks, which resolves a send whose response was lost. */
  correlationId: string
  text: string | null
  attachment?: UploadedAttachment
  buttons?: ReplyButton[]
  /** WhatsApp only. It replaces `text`, and `attachment` is its header. */
  template?: FilledTemplate | null
}

export interface DeliveryFailure {
  errorCode: DeliveryErrorCode
  isRetryable: boolean
}

export type SendResult
  = | { outcome: 'accepted', externalId: string }
    | { outcome: 'rejected' } & DeliveryFailure
    /** The provider may have sent the message, so the request must not be repeated. */
    | { outcome: 'unknown' }

/** A method that returns no `SendResult` throws `GraphError` on refusal and `GraphUnavailableError` on an outage. */
export interface ChannelAdapter {
  /** Verifies the credentials and subscribes the app to the account's webhooks. */
  connectAccount: (access: ChannelAccess) => Promise<AccountProfile>
  sendMessage: (access: ChannelAccess, message: OutboundMessage) => Promise<SendResult>
  /** The customer sees nothing of an upload, so repeating it is safe. */
  uploadFile: (access: ChannelAccess, file: OutboundFile) => Promise<SendResult>
  /** `reference` is the media id or URL that a webhook gave. */
  downloadFile: (access: ChannelAccess, reference: string) => Promise<Buffer>
  /** Absent for a channel whose webhooks carry the name. */
  fetchContactName?: (access: ChannelAccess, recipientId: string) => Promise<string | null>
}

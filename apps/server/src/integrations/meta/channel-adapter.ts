import type { DeliveryErrorCode } from '@recado/contracts/messages'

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

export interface OutboundMessage {
  recipientId: string
  /** Returned in status webhooks, which resolves a send whose response was lost. */
  correlationId: string
  text: string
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

export interface ChannelAdapter {
  /** Verifies the credentials and subscribes the app to the account's webhooks. Throws `GraphError` on refusal. */
  connectAccount: (access: ChannelAccess) => Promise<AccountProfile>
  sendMessage: (access: ChannelAccess, message: OutboundMessage) => Promise<SendResult>
}

import { isWindowOpen } from '@recado/contracts/messaging-window'
import type { FilledTemplate } from '@recado/contracts/template-content'

import { ApiError } from '../../http/errors.ts'
import type { ConversationDetails } from './conversation-serialization.ts'

export type SendRestriction = 'channel_not_connected' | 'window_closed'

/** Why `template`, or without it a free-form message, cannot be sent now. Null when it can. */
export function getSendRestriction({ conversation, channel }: ConversationDetails, now: Date, template?: FilledTemplate | null): SendRestriction | null {
  if (channel.status !== 'connected') {
    return 'channel_not_connected'
  }
  return template || isWindowOpen(conversation.lastInboundAt, now) ? null : 'window_closed'
}

export function assertCanSend(details: ConversationDetails, now: Date, template?: FilledTemplate | null): void {
  const restriction = getSendRestriction(details, now, template)
  if (restriction) {
    const { conversation, channel } = details
    throw new ApiError(
      restriction,
      `Conversation ${conversation.id} has channel status ${channel.status} and lastInboundAt ${conversation.lastInboundAt?.toISOString() ?? null}`,
    )
  }
}

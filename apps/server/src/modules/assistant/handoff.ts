import type { HandoffReason } from '@recado/contracts/conversations'
import { FLAG_REASONS } from '@recado/contracts/conversations'

import type { ServerContext } from '../../infrastructure/context.ts'
import { handOffConversation } from '../conversations/update-conversation.ts'

/** Hands off, and also flags the conversation when `handoffReason` is a fault. */
export async function handOffToMembers(context: ServerContext, businessId: string, conversationId: string, handoffReason: HandoffReason): Promise<void> {
  const flagReason = FLAG_REASONS.find(reason => reason === handoffReason)
  await handOffConversation(context, businessId, conversationId, { handoffReason, flagReason })
}

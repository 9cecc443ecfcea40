import type { BusinessRow, ConversationRow } from '@recado/db/schema'

import type { ServerContext } from '../../infrastructure/context.ts'
import { runInTransaction } from '../../infrastructure/transactions.ts'
import type { ChatTurn } from '../../integrations/ai/responder.ts'
import { getBusiness } from '../businesses/businesses.ts'
import { consumeReplyQuota, hasReplyQuota } from '../businesses/quota.ts'
import type { ConversationDetails } from '../conversations/conversation-serialization.ts'
import { getConversationDetails, lockConversation } from '../conversations/conversations.ts'
import { listMessages } from '../conversations/messages.ts'
import type { ConversationJob } from '../conversations/queues.ts'
import type { NewOutboundMessage } from '../conversations/store-outbound-message.ts'
import { getSendRestriction, storeOutboundMessage } from '../conversations/store-outbound-message.ts'
import { handOffConversation } from '../conversations/update-conversation.ts'
import type { Reply } from './draft-reply.ts'
import { draftReply } from './draft-reply.ts'
import { getAssistantProfile } from './profile.ts'

const HISTORY_MESSAGE_COUNT = 30

function isReplyDue(details: ConversationDetails, now: Date): boolean {
  const { mode, lastInboundSequence, answeredSequence } = details.conversation
  return mode === 'ai' && lastInboundSequence > answeredSequence && getSendRestriction(details, now) === null
}

async function listTurns(context: ServerContext, { businessId, conversationId }: ConversationJob): Promise<ChatTurn[]> {
  const { items } = await listMessages(context, businessId, conversationId, { limit: HISTORY_MESSAGE_COUNT })
  return items
    .filter(message => message.status !== 'failed')
    .map((message): ChatTurn => ({ role: message.direction === 'in' ? 'user' : 'assistant', text: message.text ?? `(${message.type} message)` }))
    .toReversed()
}

/** `draftedState` is the conversation as it was when the draft began. */
async function commitReply(context: ServerContext, business: BusinessRow, draftedState: ConversationRow, message: NewOutboundMessage): Promise<void> {
  await runInTransaction(context, async (transactionContext) => {
    const details = await lockConversation(transactionContext, business.id, draftedState.id)
    // A newer message has queued a job of its own, which answers everything at once.
    const hasNewerInput = details.conversation.lastInboundSequence !== draftedState.lastInboundSequence
    if (hasNewerInput || !isReplyDue(details, context.clock.now())) {
      return
    }
    if (await consumeReplyQuota(transactionContext, business)) {
      await storeOutboundMessage(transactionContext, business.id, draftedState.id, message)
    }
    else {
      await handOffConversation(transactionContext, business.id, draftedState.id, { handoffReason: 'quota' })
    }
  })
}

export async function replyToConversation(context: ServerContext, job: ConversationJob): Promise<void> {
  const { businessId, conversationId } = job
  const details = await getConversationDetails(context, businessId, conversationId)
  if (!isReplyDue(details, context.clock.now())) {
    return
  }
  const business = await getBusiness(context, businessId)
  if (!hasReplyQuota(business)) {
    await handOffConversation(context, businessId, conversationId, { handoffReason: 'quota' })
    return
  }

  const profile = await getAssistantProfile(context, businessId)
  const turns = await listTurns(context, job)
  let reply: Reply
  try {
    reply = await draftReply(context, business, profile, turns)
  }
  catch (error) {
    context.logger.warn({ error, conversationId }, 'Drafting a reply failed')
    await handOffConversation(context, businessId, conversationId, { handoffReason: 'assistant_error', flagReason: 'assistant_error' })
    return
  }
  await commitReply(context, business, details.conversation, { ...reply, author: 'assistant', authorName: profile.name })
}

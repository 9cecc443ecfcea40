import type { Message } from '@recado/contracts/messages'
import { MAX_HISTORY_MESSAGE_COUNT } from '@recado/contracts/simulator'
import type { ConversationRow } from '@recado/db/schema'

import type { ServerContext } from '../../infrastructure/context.ts'
import { runInTransaction } from '../../infrastructure/transactions.ts'
import { getBusiness } from '../businesses/businesses.ts'
import { hasReplyQuota, ReplyQuotaError } from '../businesses/quota.ts'
import type { ConversationDetails } from '../conversations/conversation-serialization.ts'
import { getConversationDetails, lockConversation } from '../conversations/conversations.ts'
import { listMessages } from '../conversations/messages.ts'
import type { ConversationJob } from '../conversations/queues.ts'
import { getSendRestriction } from '../conversations/send-restriction.ts'
import type { Dialogue } from './dialogue.ts'
import { draftReply } from './draft-reply.ts'
import { handOffToMembers } from './handoff.ts'
import { getAssistantProfile } from './profile.ts'
import { hasReachedReplyLimit } from './reply-limits.ts'
import { storeReply } from './store-reply.ts'
import { hasUnreportedRecords, sendUnreportedRecords } from './unreported-records.ts'

function isReplyDue(details: ConversationDetails, now: Date): boolean {
  const { mode, lastInboundSequence, answeredSequence } = details.conversation
  return mode === 'ai' && lastInboundSequence > answeredSequence && getSendRestriction(details, now) === null
}

async function loadDialogue(context: ServerContext, { id, businessId, answeredSequence }: ConversationRow): Promise<Dialogue<Message>> {
  const { items } = await listMessages(context, businessId, id, { limit: MAX_HISTORY_MESSAGE_COUNT })
  const messages = items.filter(message => message.status !== 'failed').toReversed()
  const unansweredMessages = messages.filter(message => message.direction === 'in' && message.sequence > answeredSequence)
  return { earlierMessages: messages.filter(message => !unansweredMessages.includes(message)), unansweredMessages }
}

async function answerMessages(context: ServerContext, { businessId, conversationId }: ConversationJob): Promise<void> {
  const details = await getConversationDetails(context, businessId, conversationId)
  if (!isReplyDue(details, context.clock.now())) {
    return
  }
  const business = await getBusiness(context, businessId)
  if (!hasReplyQuota(business)) {
    return handOffToMembers(context, businessId, conversationId, 'quota')
  }
  if (await hasReachedReplyLimit(context, conversationId)) {
    return handOffToMembers(context, businessId, conversationId, 'reply_loop')
  }
  const dialogue = await loadDialogue(context, details.conversation)
  // Saving the transcript queues this job again.
  if (dialogue.unansweredMessages.some(message => message.transcriptStatus === 'pending')) {
    return
  }

  const subject = { business, profile: await getAssistantProfile(context, businessId), details }
  const { outcome } = await draftReply(context, subject, dialogue)
  if (outcome.type === 'handoff') {
    return handOffToMembers(context, businessId, conversationId, outcome.reason)
  }
  await runInTransaction(context, async (transactionContext) => {
    const currentDetails = await lockConversation(transactionContext, businessId, conversationId)
    // A newer message has queued a job of its own, which answers everything at once.
    const hasNewerInput = currentDetails.conversation.lastInboundSequence !== details.conversation.lastInboundSequence
    if (!hasNewerInput && isReplyDue(currentDetails, context.clock.now())) {
      await storeReply(transactionContext, subject, dialogue.unansweredMessages, outcome)
    }
  }).catch((error: unknown) => {
    if (!(error instanceof ReplyQuotaError)) {
      throw error
    }
    return handOffToMembers(context, businessId, conversationId, 'quota')
  })
}

/** However the reply ends, the customer learns of each booking or order that a tool stored, and gets its payment link. */
export async function replyToConversation(context: ServerContext, job: ConversationJob): Promise<void> {
  try {
    await answerMessages(context, job)
  }
  catch (error) {
    await sendUnreportedRecords(context, job)
    throw error
  }
  if (await hasUnreportedRecords(context, job)) {
    const details = await getConversationDetails(context, job.businessId, job.conversationId)
    // While a reply is still due, the job of the newer message reports them.
    if (!isReplyDue(details, context.clock.now())) {
      await sendUnreportedRecords(context, job)
    }
  }
}

/** Runs after the reply job's last attempt has failed. */
export async function abandonReply(context: ServerContext, job: ConversationJob): Promise<void> {
  await handOffToMembers(context, job.businessId, job.conversationId, 'assistant_error')
  await sendUnreportedRecords(context, job)
}

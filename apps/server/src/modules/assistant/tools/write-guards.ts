import { ApiError } from '../../../http/errors.ts'
import type { ServerContext } from '../../../infrastructure/context.ts'
import type { ConversationDetails } from '../../conversations/conversation-serialization.ts'
import { lockConversation } from '../../conversations/conversations.ts'
import type { Terms } from '../agreement.ts'
import { containsTerms } from '../agreement.ts'
import { countUnpaidRecords } from '../customer-records.ts'
import type { ReplySession } from '../reply-session.ts'
import type { RecordCard } from '../unreported-records.ts'
import { addUnreportedRecord } from '../unreported-records.ts'
import { assertAiMode } from './define-tool.ts'

const MAX_UNPAID_COUNT = 2

/** `answeredSequence` is constant while messages await a reply, so retried jobs and regenerated or discarded drafts share the key. */
export function getTurnIdempotencyKey({ conversation }: ConversationDetails): string {
  return `assistant:${conversation.id}:${conversation.answeredSequence}`
}

/** Throws unless the customer is answering a message that states `terms`. The reply is then `summary`, which does state them. */
export function requireAgreement(session: ReplySession, terms: Terms, summary: string): void {
  const { proposalText, business } = session
  if (!proposalText.includes(summary) && !containsTerms(proposalText, terms, business)) {
    session.pendingSummary = summary
    throw new ApiError(
      'forbidden',
      'Nothing was done, because the customer has not seen a summary. They will receive one now. Repeat the call after they agree',
    )
  }
  session.pendingSummary = null
}

/** `additionalCount` is 1 before the new record is stored, and 0 in its transaction, where the customer's lock makes the count exact. */
export async function assertUnpaidLimit(context: ServerContext, session: ReplySession, { additionalCount }: { additionalCount: number }): Promise<void> {
  if (await countUnpaidRecords(context, session) + additionalCount > MAX_UNPAID_COUNT) {
    throw new ApiError('forbidden', `The customer has reached the limit of ${MAX_UNPAID_COUNT} unpaid bookings or orders, and must first pay or cancel one`)
  }
}

/** The last step of the transaction that changes a booking or order. A takeover or a newer customer message rolls the change back. */
export async function finishRecordChange(transactionContext: ServerContext, { conversation }: ConversationDetails, card: RecordCard): Promise<void> {
  const currentDetails = await lockConversation(transactionContext, conversation.businessId, conversation.id)
  assertAiMode(currentDetails)
  if (currentDetails.conversation.lastInboundSequence !== conversation.lastInboundSequence) {
    throw new ApiError('forbidden', 'Nothing was done, because the customer has sent a newer message')
  }
  await addUnreportedRecord(transactionContext, conversation, card)
}

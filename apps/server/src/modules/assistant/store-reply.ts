import type { Message } from '@recado/contracts/messages'

import type { ServerContext } from '../../infrastructure/context.ts'
import { consumeReplyQuota } from '../businesses/quota.ts'
import type { ConversationDetails } from '../conversations/conversation-serialization.ts'
import { saveConversationChanges } from '../conversations/conversations.ts'
import { storeOutboundMessage } from '../conversations/store-outbound-message.ts'
import { recordUnansweredQuestion } from '../knowledge/unanswered-questions.ts'
import { getCustomerText } from './dialogue.ts'
import type { FallbackReply, ModelReply } from './draft-reply.ts'
import { reportQuotaUsage } from './quota.ts'
import { appendCardDetails } from './reply-links.ts'
import type { ReplySubject } from './reply-session.ts'
import { takeUnreportedRecords } from './unreported-records.ts'

/** A greeting has no source either, so a text counts only if it has a question mark or the model said that it does not know. */
async function recordQuestionWithoutSource(context: ServerContext, businessId: string, messages: Message[], reply: ModelReply): Promise<void> {
  const text = messages.map(getCustomerText).join(' ').trim()
  const lastMessage = messages.at(-1)
  const isUnanswered = reply.isAnswerUnknown || (reply.sources.length === 0 && text.includes('?'))
  if (lastMessage && text && isUnanswered) {
    await recordUnansweredQuestion(context, businessId, { messageId: lastMessage.id, text })
  }
}

/** Stores the reply to `messages` with its side effects. The caller holds the conversation's lock, and handles `ReplyQuotaError`. */
export async function storeReply(
  transactionContext: ServerContext,
  { business, profile, details: { conversation } }: ReplySubject & { details: ConversationDetails },
  messages: Message[],
  reply: ModelReply | FallbackReply,
): Promise<void> {
  const newMessage = { author: 'assistant', authorName: profile.name, text: reply.text } as const
  if (reply.type === 'fallback') {
    await storeOutboundMessage(transactionContext, business.id, conversation.id, newMessage)
    if (reply.flagReason) {
      await saveConversationChanges(transactionContext, business.id, conversation.id, { flagReason: reply.flagReason })
    }
    return
  }
  for (const { itemName, imageKey } of reply.images) {
    await storeOutboundMessage(transactionContext, business.id, conversation.id, { ...newMessage, text: itemName, mediaKey: imageKey })
  }
  const recordCards = await takeUnreportedRecords(transactionContext, { businessId: business.id, conversationId: conversation.id })
  const cards = recordCards.length > 0 ? recordCards : reply.cards
  const text = await appendCardDetails(transactionContext, business, reply.text, cards)
  await storeOutboundMessage(transactionContext, business.id, conversation.id, { ...newMessage, text, cards, sources: reply.sources })
  // This locks the business until commit. Doing it after the messages lets its conversations store theirs concurrently.
  const updatedBusiness = await consumeReplyQuota(transactionContext, business)
  await reportQuotaUsage(transactionContext, updatedBusiness)
  await recordQuestionWithoutSource(transactionContext, business.id, messages, reply)
}

import type { Conversation } from '@recado/contracts/conversations'
import type { ConversationRow } from '@recado/db/schema'
import { conversations, escalations, messages } from '@recado/db/schema'
import { and, eq, inArray, or, sql } from 'drizzle-orm'

import type { ServerContext } from '../../infrastructure/context.ts'
import { enqueueJob } from '../../infrastructure/jobs.ts'
import type { CustomerMerge } from '../customers/queues.ts'
import type { ConversationChanges } from './conversations.ts'
import { getConversation } from './conversations.ts'
import { deleteConversations, lockCustomerConversations } from './delete-conversations.ts'
import { DELIVERY_QUEUE, DOWNLOAD_QUEUE, INTERPRETATION_QUEUE, REPLY_QUEUE } from './queues.ts'

async function moveMessages({ database }: ServerContext, target: ConversationRow, source: ConversationRow): Promise<void> {
  const sourceCondition = eq(messages.conversationId, source.id)
  const targetCondition = eq(messages.conversationId, target.id)
  const targetExternalIds = database.select({ id: messages.externalId }).from(messages).where(targetCondition)
  const targetClientIds = database.select({ id: messages.clientMessageId }).from(messages).where(targetCondition)

  // Both ids are unique per conversation. An equal `externalId` is one message whose webhook was delivered twice.
  await database.delete(messages).where(and(sourceCondition, inArray(messages.externalId, targetExternalIds)))
  await database.update(messages).set({ clientMessageId: null }).where(and(sourceCondition, inArray(messages.clientMessageId, targetClientIds)))
  await database.update(messages).set({ conversationId: target.id }).where(sourceCondition)
  await database.update(escalations).set({ conversationId: target.id }).where(eq(escalations.conversationId, source.id))
}

function mergeConversationState(target: ConversationRow, source: ConversationRow): ConversationChanges {
  const { lastMessage, lastMessageAt } = source.lastMessageAt > target.lastMessageAt ? source : target
  // The messaging window belongs to the address from which the customer last wrote.
  const inboundOrder = Number(source.lastInboundAt) - Number(target.lastInboundAt) || source.lastInboundSequence - target.lastInboundSequence
  const { recipientId, lastInboundAt } = inboundOrder > 0 ? source : target
  const { mode, handoffReason } = target.mode === 'human' ? target : source
  const waitingSequences = [target, source].filter(row => row.unansweredSince).map(row => row.answeredSequence)
  return {
    lastMessage,
    lastMessageAt,
    recipientId,
    lastInboundAt,
    mode,
    handoffReason,
    status: target.status === 'closed' ? source.status : target.status,
    isListed: target.isListed || source.isListed,
    category: target.category ?? source.category,
    flagReason: target.flagReason ?? source.flagReason,
    unreadCount: target.unreadCount + source.unreadCount,
    unansweredSince: sql`least(${conversations.unansweredSince}, ${source.unansweredSince})`,
    lastInboundSequence: Math.max(target.lastInboundSequence, source.lastInboundSequence),
    answeredSequence: waitingSequences.length > 0 ? Math.min(...waitingSequences) : Math.max(target.answeredSequence, source.answeredSequence),
  }
}

/** The jobs of the moved messages name the conversation that is being deleted, so they are enqueued again. */
async function enqueuePendingWork(context: ServerContext, { id: conversationId, businessId, mode, unansweredSince }: Conversation): Promise<void> {
  const job = { businessId, conversationId }
  const unprocessedMessages = await context.database
    .select({ id: messages.id, mediaStatus: messages.mediaStatus })
    .from(messages)
    .where(and(eq(messages.conversationId, conversationId), or(eq(messages.mediaStatus, 'pending'), eq(messages.transcriptStatus, 'pending'))))
  for (const { id, mediaStatus } of unprocessedMessages) {
    await enqueueJob(context, mediaStatus === 'pending' ? DOWNLOAD_QUEUE : INTERPRETATION_QUEUE, { ...job, messageId: id })
  }
  await enqueueJob(context, DELIVERY_QUEUE, job)
  if (mode === 'ai' && unansweredSince) {
    await enqueueJob(context, REPLY_QUEUE, job)
  }
}

/** Moves the duplicate's conversations to the customer. Two conversations on one channel become one. */
export async function mergeCustomerConversations(transactionContext: ServerContext, { businessId, customerId, duplicateId }: CustomerMerge): Promise<void> {
  const targets = await lockCustomerConversations(transactionContext, businessId, customerId)
  for (const source of await lockCustomerConversations(transactionContext, businessId, duplicateId)) {
    const target = targets.find(({ channelId }) => channelId === source.channelId)
    if (target) {
      await moveMessages(transactionContext, target, source)
      await deleteConversations(transactionContext, businessId, [source.id], target.id)
      await transactionContext.database.update(conversations).set(mergeConversationState(target, source)).where(eq(conversations.id, target.id))
      await enqueuePendingWork(transactionContext, await getConversation(transactionContext, businessId, target.id))
    }
  }
  // This also advances `updatedAt` of the customer's own conversations, which embed the changed customer.
  await transactionContext.database.update(conversations).set({ customerId }).where(inArray(conversations.customerId, [customerId, duplicateId]))
}

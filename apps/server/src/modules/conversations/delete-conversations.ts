import type { ConversationRow } from '@recado/db/schema'
import { conversations, deletedConversations, messages, templates } from '@recado/db/schema'
import { and, eq, inArray, isNotNull, notInArray } from 'drizzle-orm'

import { ApiError, hasErrorCode } from '../../http/errors.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import { deleteJobs } from '../../infrastructure/delete-jobs.ts'
import { deleteMedia } from '../media/media.ts'
import { DELIVERY_QUEUE, DOWNLOAD_QUEUE, INTERPRETATION_QUEUE, PROFILE_QUEUE, REPLY_QUEUE } from './queues.ts'

const CONVERSATION_QUEUES = [DELIVERY_QUEUE, DOWNLOAD_QUEUE, INTERPRETATION_QUEUE, PROFILE_QUEUE, REPLY_QUEUE]

export async function lockCustomerConversations(transactionContext: ServerContext, businessId: string, customerId: string): Promise<ConversationRow[]> {
  return transactionContext.database
    .select()
    .from(conversations)
    .where(and(eq(conversations.businessId, businessId), eq(conversations.customerId, customerId)))
    .for('update')
}

/** Deletes conversations with their messages and jobs, and leaves tombstones for the apps. */
export async function deleteConversations(
  transactionContext: ServerContext,
  businessId: string,
  conversationIds: string[],
  successorId?: string,
): Promise<void> {
  for (const conversationId of conversationIds) {
    await transactionContext.database.delete(conversations).where(and(eq(conversations.businessId, businessId), eq(conversations.id, conversationId)))
    await transactionContext.database.insert(deletedConversations).values({ id: conversationId, businessId, successorId })
    await deleteJobs(transactionContext, CONVERSATION_QUEUES, { conversationId })
  }
}

/** Replaces `not_found` for a deleted conversation with the cause, which tells an app what to do with its queued replies. */
export async function rethrowDeletionError(context: ServerContext, businessId: string, conversationId: string, error: unknown): Promise<never> {
  if (!hasErrorCode(error, 'not_found')) {
    throw error
  }
  const [tombstone] = await context.database
    .select()
    .from(deletedConversations)
    .where(and(eq(deletedConversations.businessId, businessId), eq(deletedConversations.id, conversationId)))
  if (tombstone?.successorId) {
    throw new ApiError('conversation_merged', `Conversation ${conversationId} was merged into ${tombstone.successorId}`, { successorId: tombstone.successorId })
  }
  throw tombstone ? new ApiError('conversation_erased', `Conversation ${conversationId} was erased with its customer`) : error
}

/** The files that people exchanged in these conversations and in no other. Files of templates and automatic messages belong to the business. */
async function listExclusiveMediaIds({ database }: ServerContext, businessId: string, conversationIds: string[]): Promise<string[]> {
  const exchangedMedia = database
    .select({ mediaKey: messages.mediaKey })
    .from(messages)
    .where(and(inArray(messages.conversationId, conversationIds), inArray(messages.author, ['customer', 'agent'])))
  const sharedMedia = database
    .select({ mediaKey: messages.mediaKey })
    .from(messages)
    .where(and(eq(messages.businessId, businessId), isNotNull(messages.mediaKey), notInArray(messages.conversationId, conversationIds)))
  const templateMedia = database.select({ mediaKey: templates.mediaKey }).from(templates).where(eq(templates.businessId, businessId))
  const rows = await exchangedMedia.except(sharedMedia).except(templateMedia)
  return rows.flatMap(row => row.mediaKey ?? [])
}

/** Returns the ids of the deleted conversations. */
export async function eraseCustomerConversations(transactionContext: ServerContext, businessId: string, customerId: string): Promise<string[]> {
  const rows = await lockCustomerConversations(transactionContext, businessId, customerId)
  const conversationIds = rows.map(row => row.id)
  for (const mediaId of await listExclusiveMediaIds(transactionContext, businessId, conversationIds)) {
    await deleteMedia(transactionContext, businessId, mediaId)
  }
  await deleteConversations(transactionContext, businessId, conversationIds)
  return conversationIds
}

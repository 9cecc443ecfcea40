import type { Conversation } from '@recado/contracts/conversations'
import { conversations } from '@recado/db/schema'
import { and, eq, sql } from 'drizzle-orm'
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core'

import type { ServerContext } from '../../infrastructure/context.ts'
import { definePreparedQuery, requireRow } from '../../infrastructure/queries.ts'
import { emitEvent, getBusinessRoom } from '../../infrastructure/realtime.ts'
import type { ConversationDetails } from './conversation-serialization.ts'
import { selectConversationDetails, serializeConversation } from './conversation-serialization.ts'
import { recordEscalation } from './escalations.ts'

export type ConversationChanges = PgUpdateSetSource<typeof conversations>

const ID_CONDITION = and(eq(conversations.businessId, sql.placeholder('businessId')), eq(conversations.id, sql.placeholder('conversationId')))

const getDetailsQuery = definePreparedQuery(database => selectConversationDetails(database).where(ID_CONDITION).prepare('get_conversation'))

const getLockQuery = definePreparedQuery(database => selectConversationDetails(database)
  .where(ID_CONDITION)
  .for('no key update', { of: conversations })
  .prepare('lock_conversation'))

export async function getConversationDetails(context: ServerContext, businessId: string, conversationId: string): Promise<ConversationDetails> {
  return requireRow(await getDetailsQuery(context.database).execute({ businessId, conversationId }), 'Conversation', conversationId)
}

/** Every write of a message holds this lock, so `sequence` follows commit order within a conversation. */
export async function lockConversation(transactionContext: ServerContext, businessId: string, conversationId: string): Promise<ConversationDetails> {
  return requireRow(await getLockQuery(transactionContext.database).execute({ businessId, conversationId }), 'Conversation', conversationId)
}

export async function getConversation(context: ServerContext, businessId: string, conversationId: string): Promise<Conversation> {
  return serializeConversation(await getConversationDetails(context, businessId, conversationId))
}

async function publishConversation(context: ServerContext, businessId: string, conversationId: string): Promise<Conversation> {
  const conversation = await getConversation(context, businessId, conversationId)
  emitEvent(context, getBusinessRoom(businessId), 'conversation.updated', conversation)
  return conversation
}

export async function saveConversationChanges(
  context: ServerContext,
  businessId: string,
  conversationId: string,
  changes: ConversationChanges,
): Promise<Conversation> {
  // The apps add every published conversation to their Inbox.
  await context.database
    .update(conversations)
    .set({ ...changes, isListed: true })
    .where(and(eq(conversations.businessId, businessId), eq(conversations.id, conversationId)))
  await recordEscalation(context, businessId, conversationId, changes)
  return publishConversation(context, businessId, conversationId)
}

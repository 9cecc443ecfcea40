import type { Page, PageQuery } from '@recado/contracts/common'
import type { Message, MessagePreview } from '@recado/contracts/messages'
import type { MessageRow } from '@recado/db/schema'
import { messages } from '@recado/db/schema'
import type { SQL } from 'drizzle-orm'
import { and, eq } from 'drizzle-orm'
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core'

import type { Keyset } from '../../http/pagination.ts'
import { buildCursorCondition, buildPage, buildSortOrder } from '../../http/pagination.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import { requireRow } from '../../infrastructure/queries.ts'
import { emitEvent, getBusinessRoom } from '../../infrastructure/realtime.ts'
import { getConversationDetails } from './conversations.ts'

export type MessageChanges = PgUpdateSetSource<typeof messages>

/** Makes a failed message unsent again. */
export const RETRY_CHANGES: MessageChanges = { status: 'pending', errorCode: null, externalId: null, sendAttemptedAt: null, sendAttemptCount: 0 }

const PREVIEW_TEXT_LENGTH = 160

const HISTORY_KEYSET: Keyset<MessageRow> = {
  columns: [messages.createdAt, messages.sequence],
  direction: 'desc',
  getValues: message => [message.createdAt, message.sequence],
}

export function serializeMessage(row: MessageRow): Message {
  return {
    id: row.id,
    conversationId: row.conversationId,
    direction: row.direction,
    author: row.author,
    authorName: row.authorName,
    memberId: row.memberId,
    type: row.type,
    text: row.text,
    mediaKey: row.mediaKey,
    media: row.media,
    mediaStatus: row.mediaStatus,
    transcript: row.transcript,
    transcriptStatus: row.transcriptStatus,
    replyPayload: row.replyPayload,
    details: row.details,
    quotedMessage: row.quotedMessage,
    reaction: row.reaction,
    editedAt: row.editedAt?.toISOString() ?? null,
    cards: row.cards,
    sources: row.sources,
    externalId: row.externalId,
    clientMessageId: row.clientMessageId,
    status: row.status,
    errorCode: row.errorCode,
    createdAt: row.createdAt.toISOString(),
    sequence: row.sequence,
    rowVersion: row.rowVersion,
  }
}

export function buildMessagePreview({ id, author, authorName, memberId, type, text, media }: MessageRow): MessagePreview {
  // Slicing can split a surrogate pair, which jsonb refuses.
  const shortText = text?.slice(0, PREVIEW_TEXT_LENGTH).toWellFormed() ?? null
  return { id, author, authorName, memberId, type, text: shortText, durationMs: media?.durationMs ?? undefined }
}

/** Newest first. */
export async function listMessages(context: ServerContext, businessId: string, conversationId: string, query: PageQuery): Promise<Page<Message>> {
  const { conversation } = await getConversationDetails(context, businessId, conversationId)
  const rows = await context.database
    .select()
    .from(messages)
    .where(and(eq(messages.conversationId, conversation.id), buildCursorCondition(HISTORY_KEYSET, query.cursor)))
    .orderBy(...buildSortOrder(HISTORY_KEYSET))
    .limit(query.limit + 1)
  return buildPage(HISTORY_KEYSET, rows, query.limit, serializeMessage)
}

export async function findMessageByExternalId(context: ServerContext, businessId: string, externalId: string): Promise<MessageRow | undefined> {
  const [message] = await context.database.select().from(messages).where(and(eq(messages.externalId, externalId), eq(messages.businessId, businessId)))
  return message
}

/** Updates the matching messages and emits each new state. */
export async function updateMessages(context: ServerContext, condition: SQL | undefined, changes: MessageChanges): Promise<MessageRow[]> {
  const rows = await context.database.update(messages).set(changes).where(condition).returning()
  for (const message of rows.filter(({ isSilent }) => !isSilent)) {
    emitEvent(context, getBusinessRoom(message.businessId), 'message.status', serializeMessage(message))
  }
  return rows
}

export async function saveMessageChanges(context: ServerContext, messageId: string, changes: MessageChanges): Promise<MessageRow> {
  return requireRow(await updateMessages(context, eq(messages.id, messageId), changes), 'Message', messageId)
}

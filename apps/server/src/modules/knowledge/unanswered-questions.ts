import type { Page, PageQuery } from '@recado/contracts/common'
import type { UnansweredQuestion } from '@recado/contracts/knowledge'
import { MAX_NOTE_TITLE_LENGTH } from '@recado/contracts/knowledge'
import { listWords } from '@recado/contracts/text'
import type { UnansweredQuestionRow } from '@recado/db/schema'
import { unansweredQuestions } from '@recado/db/schema'
import { and, eq, sql } from 'drizzle-orm'

import type { Keyset } from '../../http/pagination.ts'
import { buildCursorCondition, buildPage, buildSortOrder } from '../../http/pagination.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import { requireRow } from '../../infrastructure/queries.ts'
import { getOwnerRoom, invalidateResource } from '../../infrastructure/realtime.ts'

const QUESTION_KEYSET: Keyset<UnansweredQuestionRow> = {
  columns: [unansweredQuestions.lastAskedAt, unansweredQuestions.id],
  direction: 'desc',
  getValues: question => [question.lastAskedAt, question.id],
}

function serializeQuestion({ id, text, askedCount, lastAskedAt }: UnansweredQuestionRow): UnansweredQuestion {
  return { id, text, askedCount, lastAskedAt: lastAskedAt.toISOString() }
}

function normalizeQuestion(text: string): string {
  return listWords(text).join(' ')
}

/** Questions that differ only in case, accents and punctuation share one row. */
export async function recordUnansweredQuestion(context: ServerContext, businessId: string, question: { messageId: string, text: string }): Promise<void> {
  // The question becomes the title of the note that answers it.
  const text = question.text.slice(0, MAX_NOTE_TITLE_LENGTH).toWellFormed()
  const lastAskedAt = context.clock.now()
  await context.database
    .insert(unansweredQuestions)
    .values({ businessId, messageId: question.messageId, text, normalizedText: normalizeQuestion(text), lastAskedAt })
    .onConflictDoUpdate({
      target: [unansweredQuestions.businessId, unansweredQuestions.normalizedText],
      set: { askedCount: sql`${unansweredQuestions.askedCount} + 1`, lastAskedAt },
    })
  invalidateResource(context, getOwnerRoom(businessId), 'knowledge')
}

export async function countUnansweredQuestions(context: ServerContext, businessId: string): Promise<number> {
  return context.database.$count(unansweredQuestions, eq(unansweredQuestions.businessId, businessId))
}

export async function listUnansweredQuestions(context: ServerContext, businessId: string, query: PageQuery): Promise<Page<UnansweredQuestion>> {
  const rows = await context.database
    .select()
    .from(unansweredQuestions)
    .where(and(eq(unansweredQuestions.businessId, businessId), buildCursorCondition(QUESTION_KEYSET, query.cursor)))
    .orderBy(...buildSortOrder(QUESTION_KEYSET))
    .limit(query.limit + 1)
  return buildPage(QUESTION_KEYSET, rows, query.limit, serializeQuestion)
}

export async function deleteQuestion(context: ServerContext, businessId: string, questionId: string): Promise<void> {
  const rows = await context.database
    .delete(unansweredQuestions)
    .where(and(eq(unansweredQuestions.businessId, businessId), eq(unansweredQuestions.id, questionId)))
    .returning()
  requireRow(rows, 'Unanswered question', questionId)
  invalidateResource(context, getOwnerRoom(businessId), 'knowledge')
}

/** Deletes the question that a new note was written for, and the one that its title repeats. */
export async function resolveQuestions(context: ServerContext, businessId: string, noteTitle: string, questionId?: string): Promise<void> {
  if (questionId) {
    await deleteQuestion(context, businessId, questionId)
  }
  await context.database
    .delete(unansweredQuestions)
    .where(and(eq(unansweredQuestions.businessId, businessId), eq(unansweredQuestions.normalizedText, normalizeQuestion(noteTitle))))
}

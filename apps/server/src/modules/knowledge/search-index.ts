import type { Locale } from '@recado/contracts/businesses'
import type { BusinessRow } from '@recado/db/schema'
import { knowledgeChunks, knowledgeDocuments } from '@recado/db/schema'
import type { SQL } from 'drizzle-orm'
import { and, eq, sql } from 'drizzle-orm'

import type { ServerContext } from '../../infrastructure/context.ts'
import { getOwnerRoom, invalidateResource } from '../../infrastructure/realtime.ts'
import { splitIntoChunks } from './split-text.ts'

const MAX_CHUNK_LENGTH = 1200
// Longer tokens are hashes and encoded data, which nobody searches for.
const MAX_WORD_LENGTH = 60

const TEXT_SEARCH_CONFIGS: Record<Locale, string> = { 'en': 'english', 'es': 'spanish', 'pt-BR': 'portuguese' }

export interface KnowledgeDocument {
  /** The id of the file or note. */
  id: string
  kind: 'file' | 'note'
  title: string
  text: string
}

/** A subquery of the distinct `word`s in `text`, unaccented, each with its `lexeme` and `frequency`. Stop words are left out. */
export function selectWords(text: SQL, locale: Locale): SQL {
  return sql`(
    select token.lexeme as word, stem.lexeme, cardinality(token.positions) as frequency
    from unnest(to_tsvector('simple', translate(normalize_search_text(${text}), '/_-<>', '     '))) as token,
      unnest(to_tsvector(${TEXT_SEARCH_CONFIGS[locale]}::regconfig, token.lexeme)) as stem
    where length(token.lexeme) <= ${MAX_WORD_LENGTH}
  )`
}

export async function removeDocument(context: ServerContext, businessId: string, documentId: string): Promise<void> {
  await context.database.delete(knowledgeDocuments).where(and(eq(knowledgeDocuments.businessId, businessId), eq(knowledgeDocuments.id, documentId)))
  invalidateResource(context, getOwnerRoom(businessId), 'onboarding')
}

/** Adds a document to retrieval, or replaces it. `text` must not be blank. */
export async function indexDocument(
  transactionContext: ServerContext,
  { id: businessId, locale }: Pick<BusinessRow, 'id' | 'locale'>,
  { id: documentId, kind, title, text }: KnowledgeDocument,
): Promise<void> {
  const { database } = transactionContext
  const chunks = splitIntoChunks(text, MAX_CHUNK_LENGTH).map(chunk => ({ businessId, documentId, text: chunk, characterCount: title.length + chunk.length }))
  const characterCount = chunks.reduce((total, chunk) => total + chunk.characterCount, 0)
  // PostgreSQL would parse "prices.pdf" as one host name.
  const titleWords = title.replaceAll('.', ' ')

  await removeDocument(transactionContext, businessId, documentId)
  await database.insert(knowledgeDocuments).values({ id: documentId, businessId, kind, title, characterCount, chunkCount: chunks.length })
  await database.insert(knowledgeChunks).values(chunks)
  await database.execute(sql`
    with chunk_words as (
      select chunk.id as chunk_id, words.*
      from knowledge_chunks as chunk, lateral ${selectWords(sql`${titleWords} || ' ' || chunk.text`, locale)} as words
      where chunk.document_id = ${documentId}
    ), inserted_postings as (
      insert into knowledge_postings (business_id, lexeme, chunk_id, frequency)
      select ${businessId}, lexeme, chunk_id, sum(frequency) from chunk_words group by lexeme, chunk_id
    )
    insert into knowledge_words (business_id, document_id, word, lexeme)
    select ${businessId}, ${documentId}, word, min(lexeme) from chunk_words where word !~ '[0-9]' group by word
  `)
}

import type { BusinessRow } from '@recado/db/schema'
import { knowledgeChunks, knowledgeDocuments } from '@recado/db/schema'
import { eq, sql, sum } from 'drizzle-orm'

import type { ServerContext } from '../../infrastructure/context.ts'
import { getOnlyRow } from '../../infrastructure/queries.ts'
import type { KnowledgeDocument } from './search-index.ts'
import { selectWords } from './search-index.ts'

const SEARCH_RESULT_COUNT = 5
const MAX_QUERY_LENGTH = 1000
const CORRECTION_COUNT = 3
const BM25_K1 = 1.2
const BM25_B = 0.75

/** One chunk of a file or note. */
export type Passage = Omit<KnowledgeDocument, 'id'> & { documentId: string }

export async function countKnowledgeCharacters(context: ServerContext, businessId: string): Promise<number> {
  const rows = await context.database
    .select({ characterCount: sum(knowledgeDocuments.characterCount) })
    .from(knowledgeDocuments)
    .where(eq(knowledgeDocuments.businessId, businessId))
  return Number(getOnlyRow(rows).characterCount)
}

export async function listAllPassages(context: ServerContext, businessId: string): Promise<Passage[]> {
  return context.database
    .select({ documentId: knowledgeDocuments.id, kind: knowledgeDocuments.kind, title: knowledgeDocuments.title, text: knowledgeChunks.text })
    .from(knowledgeChunks)
    .innerJoin(knowledgeDocuments, eq(knowledgeDocuments.id, knowledgeChunks.documentId))
    .where(eq(knowledgeChunks.businessId, businessId))
    .orderBy(knowledgeChunks.id)
}

/**
 * The best passages for `query`, ranked by BM25 over stemmed words. A query word that occurs
 * nowhere is replaced by the most similar words that do, weighted by their trigram similarity.
 */
export async function searchPassages(context: ServerContext, business: Pick<BusinessRow, 'id' | 'locale'>, query: string): Promise<Passage[]> {
  const { rows } = await context.database.execute<Passage>(sql`
    with query_words as materialized (
      select word, lexeme, exists (select from knowledge_postings where business_id = ${business.id} and lexeme = words.lexeme) as is_known
      from ${selectWords(sql`${query.slice(0, MAX_QUERY_LENGTH)}`, business.locale)} as words
    ), candidate_terms as (
      select lexeme, 1 as weight from query_words where is_known
      union all
      select correction.* from query_words, lateral (
        select lexeme, max(similarity(word, query_words.word)) as weight
        from knowledge_words
        where business_id = ${business.id} and word % query_words.word
        group by lexeme order by weight desc, lexeme limit ${CORRECTION_COUNT}
      ) as correction
      where not is_known
    ), terms as (
      select lexeme, max(weight) as weight from candidate_terms group by lexeme
    ), matches as (
      select weight, posting.* from terms, lateral (
        select chunk_id, frequency, count(*) over () as match_count
        from knowledge_postings where business_id = ${business.id} and lexeme = terms.lexeme
      ) as posting
    ), corpus as materialized (
      select sum(chunk_count)::float as chunk_count, sum(character_count)::float / sum(chunk_count) as average_length,
        ${BM25_K1}::float as k1, ${BM25_B}::float as b
      from knowledge_documents where business_id = ${business.id}
    ), best_chunks as (
      select chunk_id, sum(
        weight * ln(1 + (chunk_count - match_count + 0.5) / (match_count + 0.5))
        * frequency / (frequency + k1 * (1 - b + b * chunk.character_count / average_length))
      ) as score
      from matches join knowledge_chunks as chunk on chunk.id = chunk_id, corpus
      group by chunk_id order by score desc, chunk_id desc limit ${SEARCH_RESULT_COUNT}
    )
    select document.id as "documentId", document.kind, document.title, chunk.text
    from best_chunks
    join knowledge_chunks as chunk on chunk.id = chunk_id
    join knowledge_documents as document on document.id = chunk.document_id
    order by score desc, chunk_id desc
  `)
  return rows
}

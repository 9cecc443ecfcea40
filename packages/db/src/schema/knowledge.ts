import { EXTRACTION_ERROR_CODES, KNOWLEDGE_FILE_STATUSES } from '@recado/contracts/knowledge'
import { sql } from 'drizzle-orm'
import { bigint, index, integer, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core'

import { createBusinessIdColumn } from './businesses.ts'
import { createIdColumn, createTimestampColumn } from './columns.ts'
import { messages } from './messages.ts'

export const knowledgeFiles = pgTable('knowledge_files', {
  id: createIdColumn(),
  businessId: createBusinessIdColumn(),
  fileName: text().notNull(),
  mime: text().notNull(),
  sizeBytes: integer().notNull(),
  storageKey: text().notNull(),
  status: text({ enum: KNOWLEDGE_FILE_STATUSES }).notNull(),
  errorCode: text({ enum: EXTRACTION_ERROR_CODES }),
  createdAt: createTimestampColumn().notNull(),
}, table => [
  index('knowledge_files_business').on(table.businessId, table.createdAt, table.id),
  index('knowledge_files_processing').on(table.createdAt).where(sql`${table.status} = 'processing'`),
])
export type KnowledgeFileRow = typeof knowledgeFiles.$inferSelect

export const knowledgeNotes = pgTable('knowledge_notes', {
  id: createIdColumn(),
  businessId: createBusinessIdColumn(),
  title: text().notNull(),
  text: text().notNull(),
  createdAt: createTimestampColumn().notNull(),
}, table => [index('knowledge_notes_business').on(table.businessId, table.createdAt, table.id)])
export type KnowledgeNoteRow = typeof knowledgeNotes.$inferSelect

/** The search index's entry for a ready file or a note, whose id it shares. */
export const knowledgeDocuments = pgTable('knowledge_documents', {
  id: uuid().primaryKey(),
  businessId: createBusinessIdColumn(),
  kind: text({ enum: ['file', 'note'] }).notNull(),
  title: text().notNull(),
  characterCount: integer().notNull(),
  chunkCount: integer().notNull(),
}, table => [index('knowledge_documents_business').on(table.businessId)])

export const knowledgeChunks = pgTable('knowledge_chunks', {
  id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
  businessId: createBusinessIdColumn(),
  documentId: uuid().notNull().references(() => knowledgeDocuments.id, { onDelete: 'cascade' }),
  text: text().notNull(),
  characterCount: integer().notNull(),
}, table => [index('knowledge_chunks_document').on(table.documentId), index('knowledge_chunks_business').on(table.businessId)])

/** The inverted index. A GIN index on a tsvector lacks the frequencies that BM25 needs. */
export const knowledgePostings = pgTable('knowledge_postings', {
  businessId: createBusinessIdColumn(),
  lexeme: text().notNull(),
  chunkId: bigint({ mode: 'number' }).notNull().references(() => knowledgeChunks.id, { onDelete: 'cascade' }),
  frequency: integer().notNull(),
}, table => [
  primaryKey({ name: 'knowledge_postings_key', columns: [table.businessId, table.lexeme, table.chunkId] }),
  index('knowledge_postings_chunk').on(table.chunkId),
])

/** The vocabulary against which a misspelled query word is corrected. */
export const knowledgeWords = pgTable('knowledge_words', {
  businessId: createBusinessIdColumn(),
  documentId: uuid().notNull().references(() => knowledgeDocuments.id, { onDelete: 'cascade' }),
  word: text().notNull(),
  lexeme: text().notNull(),
}, table => [
  primaryKey({ name: 'knowledge_words_key', columns: [table.documentId, table.word] }),
  index('knowledge_words_similarity').using('gin', table.businessId, table.word.op('gin_trgm_ops')).with({ fastupdate: 'off' }),
])

export const unansweredQuestions = pgTable('unanswered_questions', {
  id: createIdColumn(),
  businessId: createBusinessIdColumn(),
  /** Erasing a customer deletes their messages, and with them this copy of the text. */
  messageId: uuid().notNull().references(() => messages.id, { onDelete: 'cascade' }),
  text: text().notNull(),
  normalizedText: text().notNull(),
  askedCount: integer().notNull().default(1),
  lastAskedAt: createTimestampColumn().notNull(),
}, table => [
  uniqueIndex('unanswered_questions_text').on(table.businessId, table.normalizedText),
  index('unanswered_questions_recent').on(table.businessId, table.lastAskedAt, table.id),
  index('unanswered_questions_message').on(table.messageId),
])
export type UnansweredQuestionRow = typeof unansweredQuestions.$inferSelect

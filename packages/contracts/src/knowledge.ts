import { z } from 'zod'

import { createPageSchema, idSchema, timestampSchema } from './common.ts'
import { MEGABYTE } from './media.ts'

export const KNOWLEDGE_ERROR_STATUSES = {
  knowledge_storage_full: 413,
} as const

export const MAX_KNOWLEDGE_FILE_BYTES = 20 * MEGABYTE
export const MAX_KNOWLEDGE_TOTAL_BYTES = 200 * MEGABYTE
export const MAX_NOTE_TITLE_LENGTH = 300
const MAX_NOTE_TEXT_LENGTH = 4000

export const KNOWLEDGE_MIME_TYPES = {
  pdf: 'application/pdf',
  docx: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  txt: 'text/plain',
  jpg: 'image/jpeg',
  png: 'image/png',
} as const

/** Only the app shows `uploading`: the server creates the row once the whole file has arrived. */
export const KNOWLEDGE_FILE_STATUSES = ['uploading', 'processing', 'ready', 'failed'] as const

export const EXTRACTION_ERROR_CODES = [
  'encrypted',
  'corrupt',
  'no_text',
  'wrong_encoding',
  'garbled_text',
  'too_much_text',
  'too_many_scans',
  'too_complex',
  'recognition_failed',
  'processing_failed',
] as const
export type ExtractionErrorCode = typeof EXTRACTION_ERROR_CODES[number]

export const knowledgeFileSchema = z.object({
  id: idSchema,
  businessId: idSchema,
  fileName: z.string(),
  mime: z.string(),
  sizeBytes: z.int(),
  storageKey: z.string(),
  status: z.enum(KNOWLEDGE_FILE_STATUSES),
  /** Why the file failed and what to do about it, in the language of the request. */
  error: z.string().nullable(),
  createdAt: timestampSchema,
})
export type KnowledgeFile = z.infer<typeof knowledgeFileSchema>
export const knowledgeFilePageSchema = createPageSchema(knowledgeFileSchema)

export const knowledgeNoteInputSchema = z.object({
  /** A topic, or the question that `text` answers. */
  title: z.string().trim().min(1).max(MAX_NOTE_TITLE_LENGTH),
  text: z.string().trim().min(1).max(MAX_NOTE_TEXT_LENGTH),
  /** The unanswered question that this note resolves. */
  questionId: idSchema.optional(),
})
export type KnowledgeNoteInput = z.infer<typeof knowledgeNoteInputSchema>

export const knowledgeNoteSchema = z.object({ id: idSchema, title: z.string(), text: z.string(), createdAt: timestampSchema })
export type KnowledgeNote = z.infer<typeof knowledgeNoteSchema>
export const knowledgeNotePageSchema = createPageSchema(knowledgeNoteSchema)

export const unansweredQuestionSchema = z.object({ id: idSchema, text: z.string(), askedCount: z.int(), lastAskedAt: timestampSchema })
export type UnansweredQuestion = z.infer<typeof unansweredQuestionSchema>
export const unansweredQuestionPageSchema = createPageSchema(unansweredQuestionSchema)

export const knowledgeSummarySchema = z.object({ usedBytes: z.int(), unansweredQuestionCount: z.int() })
export type KnowledgeSummary = z.infer<typeof knowledgeSummarySchema>

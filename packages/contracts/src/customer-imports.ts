import { z } from 'zod'

import { MEGABYTE } from './media.ts'

export const IMPORT_ERROR_STATUSES = {
  import_too_many_rows: 413,
  import_unpacked_too_large: 413,
  import_header_missing: 422,
  import_multiple_sheets: 422,
  import_not_utf8: 422,
  import_unclosed_quote: 422,
} as const

export const MAX_IMPORT_BYTES = 10 * MEGABYTE
export const MAX_IMPORT_ROW_COUNT = 50_000

export const IMPORT_ROW_STATUSES = ['new', 'matched', 'rejected'] as const
export type ImportRowStatus = typeof IMPORT_ROW_STATUSES[number]

const importRowSchema = z.object({
  /** The row of a spreadsheet or the position of a contact card, counted from 1. */
  rowNumber: z.int(),
  status: z.enum(IMPORT_ROW_STATUSES),
  displayName: z.string(),
  /** The phone or email that identifies the row, or the value that was rejected. */
  contact: z.string(),
  reason: z.enum(['missing_contact', 'invalid_phone', 'scientific_notation', 'invalid_email', 'text_too_long']).nullable(),
})
export type ImportRow = z.infer<typeof importRowSchema>

export const importResultSchema = z.object({
  counts: z.record(z.enum(IMPORT_ROW_STATUSES), z.int()),
  /** The first 200 rows of each status. */
  rows: z.array(importRowSchema),
  ignoredColumns: z.array(z.string()),
})
export type ImportResult = z.infer<typeof importResultSchema>

export const importQuerySchema = z.object({ dryRun: z.stringbool().default(false) })

import { MEDIA_KINDS } from '@recado/contracts/media'
import { boolean, index, integer, pgTable, text } from 'drizzle-orm/pg-core'

import { createBusinessIdColumn } from './businesses.ts'
import { createIdColumn, createTimestampColumn } from './columns.ts'

export const mediaFiles = pgTable('media_files', {
  id: createIdColumn(),
  businessId: createBusinessIdColumn(),
  kind: text({ enum: MEDIA_KINDS }).notNull(),
  /** Detected from the bytes, never taken from the sender. */
  mime: text().notNull(),
  fileName: text(),
  sizeBytes: integer().notNull(),
  width: integer(),
  height: integer(),
  durationMs: integer(),
  hasPlaybackCopy: boolean().notNull().default(false),
  createdAt: createTimestampColumn().notNull(),
}, table => [index('media_files_business').on(table.businessId)])
export type MediaRow = typeof mediaFiles.$inferSelect

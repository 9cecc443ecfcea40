import { ASSISTANT_TONES } from '@recado/contracts/assistant-profile'
import { pgTable, text } from 'drizzle-orm/pg-core'

import { createBusinessIdColumn } from './businesses.ts'

/** A business has no row until its owner saves the profile. */
export const assistantProfiles = pgTable('assistant_profiles', {
  businessId: createBusinessIdColumn().primaryKey(),
  name: text().notNull(),
  tone: text({ enum: ASSISTANT_TONES }).notNull(),
  guidelines: text().notNull(),
  handoffKeywords: text().array().notNull(),
  collectFields: text().array().notNull(),
  categories: text().array().notNull(),
})

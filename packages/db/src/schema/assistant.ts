import { ASSISTANT_TONES } from '@recado/contracts/assistant-profile'
import { date, integer, pgTable, text } from 'drizzle-orm/pg-core'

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

/** The Simulator's use on the latest day that it was used, in the business's time zone. */
export const simulatorUsage = pgTable('simulator_usage', {
  businessId: createBusinessIdColumn().primaryKey(),
  usageDate: date().notNull(),
  replyCount: integer().notNull(),
})

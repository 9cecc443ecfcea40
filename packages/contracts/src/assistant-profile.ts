import { z } from 'zod'

import { createPageSchema } from './common.ts'
import { categoryNameSchema } from './conversations.ts'

export const ASSISTANT_TONES = ['formal', 'friendly', 'neutral'] as const
export const MAX_GUIDELINES_LENGTH = 4000
export const MAX_CATEGORY_COUNT = 20

export const assistantProfileSchema = z.object({
  name: z.string().trim().min(1).max(40),
  tone: z.enum(ASSISTANT_TONES),
  guidelines: z.string().trim().max(MAX_GUIDELINES_LENGTH),
  handoffKeywords: z.array(z.string().trim().min(1).max(40)).max(50),
  /** `name`, `email` and `phone` are the customer's own fields; any other entry is the label of a custom field. */
  collectFields: z.array(z.string().trim().min(1).max(40)).max(20),
  categories: z.array(categoryNameSchema).max(MAX_CATEGORY_COUNT),
})
export type AssistantProfile = z.infer<typeof assistantProfileSchema>

export const categoryPageSchema = createPageSchema(z.string())

import { z } from 'zod'

import { createPageSchema, idSchema } from './common.ts'
import { categoryNameSchema } from './conversations.ts'

export const ASSISTANT_TONES = ['formal', 'friendly', 'neutral'] as const
export const MAX_GUIDELINES_LENGTH = 4000
export const MAX_CATEGORY_COUNT = 20
const MAX_HANDOFF_KEYWORD_COUNT = 50
export const MAX_COLLECT_FIELD_COUNT = 20
const MAX_LIST_ENTRY_LENGTH = 40
export const STANDARD_COLLECT_FIELDS = ['name', 'email', 'phone'] as const

export function isStandardCollectField(field: string): field is typeof STANDARD_COLLECT_FIELDS[number] {
  return new Set<string>(STANDARD_COLLECT_FIELDS).has(field)
}

const listEntrySchema = z.string().trim().min(1).max(MAX_LIST_ENTRY_LENGTH)

export const assistantProfileSchema = z.object({
  name: z.string().trim().min(1).max(40),
  tone: z.enum(ASSISTANT_TONES),
  guidelines: z.string().trim().max(MAX_GUIDELINES_LENGTH),
  handoffKeywords: z.array(listEntrySchema).max(MAX_HANDOFF_KEYWORD_COUNT),
  /** `name`, `email` and `phone` are the customer's own fields; any other entry is the label of a custom field. */
  collectFields: z.array(listEntrySchema).max(MAX_COLLECT_FIELD_COUNT),
  categories: z.array(categoryNameSchema).max(MAX_CATEGORY_COUNT),
  canBook: z.boolean(),
  canTakeOrders: z.boolean(),
})
export type AssistantProfile = z.infer<typeof assistantProfileSchema>

export const assistantProfileResponseSchema = assistantProfileSchema.extend({ businessId: idSchema })

/** An omitted switch keeps its value. */
export const assistantProfileInputSchema = assistantProfileSchema.partial({ canBook: true, canTakeOrders: true })
export type AssistantProfileInput = z.infer<typeof assistantProfileInputSchema>

const requirementSchema = z.enum(['hours', 'service', 'product', 'paymentProvider', 'videoLink'])
export type AssistantRequirement = z.infer<typeof requirementSchema>

export const missingRequirementsSchema = z.object({ booking: z.array(requirementSchema), orders: z.array(requirementSchema) })
export type MissingRequirements = z.infer<typeof missingRequirementsSchema>

export const categoryPageSchema = createPageSchema(z.string())

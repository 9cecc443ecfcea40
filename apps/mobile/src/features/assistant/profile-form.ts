import type { AssistantProfile } from '@recado/contracts/assistant-profile'
import { assistantProfileSchema, isStandardCollectField, MAX_COLLECT_FIELD_COUNT, STANDARD_COLLECT_FIELDS } from '@recado/contracts/assistant-profile'
import { z } from 'zod'

/** The form edits `collectFields` as a switch for each standard field and a list of custom ones. */
export const profileFormSchema = assistantProfileSchema
  .omit({ collectFields: true })
  .extend({
    standardFields: z.record(z.string(), z.boolean()),
    customFields: assistantProfileSchema.shape.collectFields.max(MAX_COLLECT_FIELD_COUNT - STANDARD_COLLECT_FIELDS.length),
  })
  .transform(({ standardFields, customFields, ...profile }): AssistantProfile => ({
    ...profile,
    collectFields: [...STANDARD_COLLECT_FIELDS.filter(field => standardFields[field]), ...customFields],
  }))

export function buildProfileFormValues({ collectFields, ...profile }: AssistantProfile): z.input<typeof profileFormSchema> {
  return {
    ...profile,
    standardFields: Object.fromEntries(STANDARD_COLLECT_FIELDS.map(field => [field, collectFields.includes(field)])),
    customFields: collectFields.filter(field => !isStandardCollectField(field)),
  }
}

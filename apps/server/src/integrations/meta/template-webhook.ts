import { z } from 'zod'

import type { TemplateEvent } from './channel-events.ts'
import { APPROVAL_BY_STATUS, rejectionReasonSchema } from './template-schemas.ts'
import { externalIdSchema, joinLines, optionalTextSchema } from './webhook-schemas.ts'

export const templateChangeSchema = z.object({
  field: z.enum(['message_template_status_update', 'template_category_update']),
  value: z.object({
    message_template_id: z.coerce.string().pipe(externalIdSchema),
    event: z.string().default(''),
    reason: rejectionReasonSchema,
    rejection_info: z.object({ reason: optionalTextSchema, recommendation: optionalTextSchema }).nullish(),
    other_info: z.object({ description: optionalTextSchema }).nullish(),
  }),
})

export function convertTemplateChange(businessAccountId: string, { value }: z.infer<typeof templateChangeSchema>): TemplateEvent {
  const approval = APPROVAL_BY_STATUS.get(value.event)
  const reviewNote = joinLines([value.rejection_info?.reason, value.rejection_info?.recommendation, value.other_info?.description])
  return {
    type: 'template-change',
    businessAccountId,
    externalId: value.message_template_id,
    review: approval ? { approval, rejectionReason: value.reason, reviewNote } : null,
  }
}

import type { GraphTemplate } from './graph-state.ts'
import { postWebhook } from './webhook-delivery.ts'

/** The fields of a `message_template_status_update` webhook. */
export interface TemplateReview {
  event: string
  reason?: string
  rejection_info?: { reason: string, recommendation: string }
}

/** Changes a template's status on the fake Graph server and posts the webhook for it. */
export async function postTemplateReview(server: { url: string }, template: GraphTemplate, review: TemplateReview): Promise<void> {
  template.status = review.event
  template.rejected_reason = review.reason
  const value = {
    message_template_id: Number(template.id),
    message_template_name: template.name,
    message_template_language: template.language,
    reason: 'NONE',
    ...review,
  }
  const entry = { id: template.businessAccountId, changes: [{ field: 'message_template_status_update', value }] }
  await postWebhook(server, { object: 'whatsapp_business_account', entry: [entry] })
}

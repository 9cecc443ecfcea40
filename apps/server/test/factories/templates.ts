import type { Template, TemplateFields } from '@recado/contracts/templates'

import type { ApiClient } from '../api-client.ts'
import { requireSuccess } from '../api-client.ts'
import type { TemplateReview } from '../fakes/meta/template-reviews.ts'
import { postTemplateReview } from '../fakes/meta/template-reviews.ts'
import { listAccountTemplates } from '../fakes/meta/template-routes.ts'
import type { TestServer } from '../test-server.ts'
import type { ConnectedBusiness } from './channels.ts'

type TemplateOwner = Pick<ConnectedBusiness, 'owner' | 'channel'>

export const TEMPLATE_FIELDS: TemplateFields = { name: 'follow_up', language: 'en', body: 'Hi {{1}}, we have news for you.', examples: { body_1: 'Ana' } }

export async function listTemplates(member: ApiClient, queryString = ''): Promise<Template[]> {
  const { items } = await requireSuccess(member.get(`/api/templates?${queryString}`))
  return items
}

export async function reviewTemplate(server: TestServer, { channel }: TemplateOwner, name: string, review: TemplateReview): Promise<void> {
  for (const template of listAccountTemplates(server.meta.state, channel).filter(candidate => candidate.name === name)) {
    await postTemplateReview(server, template, review)
  }
}

export async function createApprovedTemplate(server: TestServer, templateOwner: TemplateOwner, overrides: Partial<TemplateFields> = {}): Promise<Template> {
  const { id, name } = await requireSuccess(templateOwner.owner.post('/api/templates', { ...TEMPLATE_FIELDS, ...overrides }))
  await reviewTemplate(server, templateOwner, name, { event: 'APPROVED' })
  return requireSuccess(templateOwner.owner.get(`/api/templates/${id}`))
}

/** Lets reminders, booking updates, payment links and receipts reach a customer whose window is closed. */
export async function approveAutomaticTemplates(server: TestServer, templateOwner: TemplateOwner): Promise<void> {
  await requireSuccess(templateOwner.owner.post('/api/templates/sync'))
  const templates = await listTemplates(templateOwner.owner)
  for (const { name } of templates.filter(template => template.isAutomatic)) {
    await reviewTemplate(server, templateOwner, name, { event: 'APPROVED' })
  }
}

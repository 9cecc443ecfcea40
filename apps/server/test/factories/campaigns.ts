import type { Campaign, CampaignFields, CampaignRecipient } from '@recado/contracts/campaigns'
import type { Template, TemplateFields } from '@recado/contracts/templates'

import type { ApiClient } from '../api-client.ts'
import { requireSuccess } from '../api-client.ts'
import { postWebhook } from '../fakes/meta/webhook-delivery.ts'
import { buildStatusWebhook } from '../fakes/meta/whatsapp-webhooks.ts'
import type { TestServer } from '../test-server.ts'
import type { ConnectedBusiness, TestChannel } from './channels.ts'
import { createConnectedBusiness } from './channels.ts'
import { createCustomer } from './customers.ts'
import { createApprovedTemplate } from './templates.ts'

interface CampaignBusiness extends ConnectedBusiness {
  template: Template
}

/** A business with the approved template "Hi {{1}}, we have news for you." and three customers who have the tag `vip`. */
export async function createCampaignBusiness(server: TestServer, templateOverrides?: Partial<TemplateFields>): Promise<CampaignBusiness> {
  const fixture = await createConnectedBusiness(server)
  await createCustomer(fixture.owner, { displayName: 'Ana Ruiz', phone: '+525555550101', tags: ['vip'] })
  await createCustomer(fixture.owner, { displayName: 'Beto Lara', phone: '+525555550102', tags: ['vip'] })
  await createCustomer(fixture.owner, { displayName: 'Ximena', phone: '+525555550103', tags: ['vip'] })
  return { ...fixture, template: await createApprovedTemplate(server, fixture, templateOverrides) }
}

export function buildCampaignFields(template: { id: string }, overrides: Partial<CampaignFields> = {}): CampaignFields {
  return { templateId: template.id, variables: { body_1: { field: 'firstName', text: 'there' } }, audience: { tags: ['vip'] }, ...overrides }
}

export async function createCampaign(owner: ApiClient, template: { id: string }, overrides?: Partial<CampaignFields>): Promise<Campaign> {
  return requireSuccess(owner.post('/api/campaigns', buildCampaignFields(template, overrides)))
}

export async function getCampaign(owner: ApiClient, campaign: { id: string }): Promise<Campaign> {
  return requireSuccess(owner.get(`/api/campaigns/${campaign.id}`))
}

export async function listRecipients(owner: ApiClient, campaign: { id: string }, queryString = ''): Promise<CampaignRecipient[]> {
  const { items } = await requireSuccess(owner.get(`/api/campaigns/${campaign.id}/recipients?${queryString}`))
  return items
}

/** Posts a status of the latest message that the fake Graph server accepted for `recipientId`. */
export async function receiveStatus(server: TestServer, channel: TestChannel, recipientId: string, status: string, graphCode?: number): Promise<void> {
  const message = server.meta.listSentMessages(channel).findLast(candidate => candidate.recipientId === recipientId)
  if (!message) {
    throw new Error(`No message was sent to recipientId ${recipientId}`)
  }
  await postWebhook(server, buildStatusWebhook({ channel, id: message.id, status, graphCode, correlationId: message.body.biz_opaque_callback_data }))
}

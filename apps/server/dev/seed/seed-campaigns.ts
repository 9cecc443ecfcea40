import { formatCalendarDate } from '@recado/contracts/calendar'
import type { Campaign } from '@recado/contracts/campaigns'
import type { TemplateFields } from '@recado/contracts/templates'
import { resolveInstant } from '@recado/contracts/wall-clock'
import { addDays } from 'date-fns/addDays'

import { CAMPAIGN_SEND_QUEUE } from '../../src/modules/campaigns/queues.ts'
import { requireSuccess } from '../../test/api-client.ts'
import { createCampaign, receiveStatus } from '../../test/factories/campaigns.ts'
import { createCustomer } from '../../test/factories/customers.ts'
import { uploadMedia } from '../../test/factories/media.ts'
import { approveAutomaticTemplates, createApprovedTemplate, reviewTemplate } from '../../test/factories/templates.ts'
import type { TestServer } from '../../test/test-server.ts'
import { drawSamplePhoto } from './sample-photo.ts'
import type { DemoBusiness } from './seed-demo-business.ts'

const UNDELIVERABLE_CODE = 131026
const BILLING_ERROR_CODE = 131042

const TAGS_BY_CUSTOMER_NAME = {
  'Adriana Peña': ['newsletter', 'workshop'],
  'Bernardo Gil': ['newsletter'],
  'Elena Castañeda': ['newsletter', 'workshop'],
  'Gustavo Ibarra': ['newsletter'],
  'Jimena Robles': ['newsletter', 'workshop'],
  'Noé Carranza': ['newsletter', 'optout'],
  'Renata Olvera': ['newsletter'],
}

const FOLLOW_UP_FIELDS: Partial<TemplateFields> = {
  body: 'Hi {{1}}, how is your meal plan going? Reply here if you would like to book a follow-up.',
  buttons: [{ type: 'quick_reply', text: 'Book a follow-up' }],
}

const OFFER_FIELDS: Partial<TemplateFields> = {
  name: 'monthly_offer',
  headerType: 'image',
  body: 'Hi {{name}}! This month every consultation comes with {{gift}}. Shall we save you a spot?',
  footer: 'Reply STOP to unsubscribe',
  buttons: [{ type: 'quick_reply', text: 'Save me a spot' }, { type: 'quick_reply', text: 'Stop promotions' }],
  examples: { body_name: 'Ana', body_gift: 'a free shaker' },
}

/** 10:00 on the day that lies `dayOffset` days from today. */
function getStartTime(dayOffset: number, timeZone: string): Date {
  return resolveInstant(formatCalendarDate(addDays(new Date(), dayOffset), timeZone), 10 * 60, timeZone)
}

/** The last recipient fails with `graphCode`, and the others receive the message. */
async function deliverCampaign(server: TestServer, { whatsApp }: DemoBusiness, campaign: Campaign, graphCode: number): Promise<void> {
  await server.runJobs(CAMPAIGN_SEND_QUEUE.name)
  const sentMessages = server.meta.listSentMessages(whatsApp).slice(-campaign.recipientCount)
  for (const [index, { recipientId }] of sentMessages.entries()) {
    if (index === sentMessages.length - 1) {
      await receiveStatus(server, whatsApp, recipientId, 'failed', graphCode)
    }
    else {
      await receiveStatus(server, whatsApp, recipientId, index % 3 === 1 ? 'delivered' : 'read')
    }
  }
}

export async function seedCampaigns(server: TestServer, demo: DemoBusiness): Promise<void> {
  const { owner, business } = demo
  const templateOwner = { owner, channel: demo.whatsApp }
  await approveAutomaticTemplates(server, templateOwner)
  const { id: mediaKey } = await uploadMedia(owner, await drawSamplePhoto(), 'shaker.jpg')
  const offer = await createApprovedTemplate(server, templateOwner, { ...OFFER_FIELDS, mediaKey })
  const followUp = await createApprovedTemplate(server, templateOwner, FOLLOW_UP_FIELDS)
  await requireSuccess(owner.post('/api/templates', { name: 'weekend_sale', language: 'en', category: 'utility', body: 'All teas are 20% off this weekend.' }))
  await reviewTemplate(server, templateOwner, 'weekend_sale', { event: 'REJECTED', reason: 'INCORRECT_CATEGORY' })

  server.clock.setTime(getStartTime(-6, business.timezone))
  for (const [index, [displayName, tags]] of Object.entries(TAGS_BY_CUSTOMER_NAME).entries()) {
    await createCustomer(owner, { displayName, tags, phone: `+52555555070${index}` })
  }
  const variables = { body_name: { field: 'firstName', text: 'there' }, body_gift: { text: 'a free shaker' } }
  const offerCampaign = await createCampaign(owner, offer, { name: 'Free shaker', mediaKey, variables, audience: { tags: ['newsletter'] } })
  await deliverCampaign(server, demo, offerCampaign, UNDELIVERABLE_CODE)
  server.clock.advanceTime({ days: 4 })
  const followUpCampaign = await createCampaign(owner, followUp, { name: 'Workshop follow-up', audience: { tags: ['workshop'] } })
  await deliverCampaign(server, demo, followUpCampaign, BILLING_ERROR_CODE)
  server.clock.resetState()

  const scheduledAt = getStartTime(3, business.timezone).toISOString()
  await createCampaign(owner, followUp, { name: 'Monthly check-in', audience: { tags: ['newsletter'] }, scheduledAt })
  await createCampaign(owner, followUp, { name: 'Spring workshop', audience: { tags: ['workshop'] }, isDraft: true })
  await server.runJobs()
}

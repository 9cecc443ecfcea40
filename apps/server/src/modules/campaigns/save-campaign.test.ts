import { addHours } from 'date-fns/addHours'
import { describe, expect, it } from 'vitest'

import { createAgent, createBusiness } from '../../../test/factories/businesses.ts'
import { buildCampaignFields, createCampaign, createCampaignBusiness, listRecipients } from '../../../test/factories/campaigns.ts'
import { listConversations, receiveText } from '../../../test/factories/conversations.ts'
import { createCustomer } from '../../../test/factories/customers.ts'
import { buildImageBytes, uploadMedia } from '../../../test/factories/media.ts'
import { createApprovedTemplate } from '../../../test/factories/templates.ts'
import { setUpServer } from '../../../test/server-fixture.ts'

const server = await setUpServer()

async function createImageTemplate({ owner, channel }) {
  const image = await uploadMedia(owner, await buildImageBytes())
  return createApprovedTemplate(server, { owner, channel }, { name: 'photo', headerType: 'image', mediaKey: image.id })
}

describe('creating a campaign', () => {
  it('previews the message, the recipient count and the exclusions', async () => {
    const { owner, template } = await createCampaignBusiness(server)
    await createCustomer(owner, { displayName: 'Dora', phone: '+525555550104', tags: ['vip', 'optout'] })
    await createCustomer(owner, { displayName: 'Eva', tags: ['vip'] })
    await createCustomer(owner, { displayName: 'Fabio', phone: '+525555550105' })

    const { body } = await owner.post('/api/campaigns/preview', buildCampaignFields(template))

    expect(body).toMatchObject({
      recipientCount: 3,
      content: { body: 'Hi Ana, we have news for you.' },
      exclusions: [
        { reason: 'opted_out', count: 1, customers: [{ displayName: 'Dora' }] },
        { reason: 'no_phone', count: 1, customers: [{ displayName: 'Eva' }] },
      ],
    })
  })

  it('selects the customers of any tag or category', async () => {
    const { owner, channel, template } = await createCampaignBusiness(server)
    await createCustomer(owner, { displayName: 'Dora', phone: '+525555550104', tags: ['new', 'gym'] })
    await receiveText(server, { channel, text: 'Hola' })
    const [conversation] = await listConversations(owner)
    await owner.patch(`/api/conversations/${conversation.id}`, { category: 'Sales' })

    const campaign = await createCampaign(owner, template, { audience: { tags: ['new', 'gym'], categories: ['Sales'] } })

    expect((await listRecipients(owner, campaign)).map(({ customer }) => customer.displayName)).toEqual(['Dora', 'Lucía Ferrer'])
  })

  it.each([
    ['campaign_without_recipients', { audience: { tags: ['unused'] } }],
    ['campaign_time_in_past', { scheduledAt: '2020-01-01T00:00:00Z' }],
    ['template_value_missing', { variables: {} }],
    ['invalid_request', { audience: { tag: 'vip' } }],
  ])('responds with %s to %j', async (expectedCode, overrides) => {
    const { owner, template } = await createCampaignBusiness(server)

    expect((await owner.post('/api/campaigns', buildCampaignFields(template, overrides))).body.code).toBe(expectedCode)
  })

  it('refuses an image header without an image', async () => {
    const fixture = await createCampaignBusiness(server)
    const template = await createImageTemplate(fixture)

    expect((await fixture.owner.post('/api/campaigns', buildCampaignFields(template))).body.code).toBe('template_media_required')
  })

  it('sends one uploaded image as the header parameter of every message', async () => {
    const fixture = await createCampaignBusiness(server)
    const template = await createImageTemplate(fixture)

    await createCampaign(fixture.owner, template, { mediaKey: template.mediaKey })
    await server.runJobs('send-campaigns')

    const sentMessages = server.meta.listSentMessages(fixture.channel)
    const expectedHeader = { type: 'header', parameters: [{ type: 'image', image: { id: sentMessages[0].fileId } }] }
    expect(sentMessages.map(({ body }) => body.template.components[0])).toEqual([expectedHeader, expectedHeader, expectedHeader])
  })

  it('creates one campaign for one idempotencyKey', async () => {
    const { owner, template } = await createCampaignBusiness(server)

    await Promise.all([createCampaign(owner, template, { idempotencyKey: 'k1' }), createCampaign(owner, template, { idempotencyKey: 'k1' })])

    expect((await owner.get('/api/campaigns')).body.items).toHaveLength(1)
  })

  it.each([[1, 0], [3, 3]])('after %i hours has sent %i messages of a campaign scheduled in 2', async (hours, expectedCount) => {
    const { owner, channel, template } = await createCampaignBusiness(server)
    await createCampaign(owner, template, { scheduledAt: addHours(new Date(), 2).toISOString() })

    server.clock.advanceTime({ hours })
    await server.runRecurringJob('start-due-campaigns')
    await server.runJobs('send-campaigns')

    expect(server.meta.listSentMessages(channel)).toHaveLength(expectedCount)
  })

  it('is forbidden to an agent', async () => {
    const { business, template } = await createCampaignBusiness(server)
    const agent = await createAgent(server, business)

    expect((await agent.post('/api/campaigns', buildCampaignFields(template))).status).toBe(403)
  })

  it.each([
    ['get', ''],
    ['get', '/recipients'],
    ['post', '/cancel'],
    ['post', '/resume'],
  ])('hides it from another business for %s %s', async (method, pathSuffix) => {
    const { owner, template } = await createCampaignBusiness(server)
    const campaign = await createCampaign(owner, template)
    const { owner: otherOwner } = await createBusiness(server)

    expect((await otherOwner[method](`/api/campaigns/${campaign.id}${pathSuffix}`)).status).toBe(404)
  })
})

describe('a draft', () => {
  it('is not sent at its scheduled time', async () => {
    const { owner, channel, template } = await createCampaignBusiness(server)
    await createCampaign(owner, template, { isDraft: true, scheduledAt: addHours(server.clock.now(), 1).toISOString() })

    server.clock.setTime(addHours(server.clock.now(), 2))
    await server.runRecurringJob('start-due-campaigns')
    await server.runJobs()

    expect(server.meta.listSentMessages(channel)).toEqual([])
  })

  it('is sent with its edited fields', async () => {
    const { owner, channel, template } = await createCampaignBusiness(server)
    const draft = await createCampaign(owner, template, { isDraft: true })
    await createCustomer(owner, { displayName: 'Dora', phone: '+525555550104', tags: ['new'] })

    await owner.put(`/api/campaigns/${draft.id}`, buildCampaignFields(template, { audience: { tags: ['new'] } }))
    await server.runJobs()

    expect(server.meta.listSentMessages(channel)).toMatchObject([{ recipientId: '525555550104' }])
  })

  it('starts once when two devices send it', async () => {
    const { owner, template } = await createCampaignBusiness(server)
    const draft = await createCampaign(owner, template, { isDraft: true })
    const sendDraft = () => owner.put(`/api/campaigns/${draft.id}`, buildCampaignFields(template))

    const responses = await Promise.all([sendDraft(), sendDraft()])

    expect(responses.map(({ status }) => status).toSorted()).toEqual([200, 409])
  })

  it('can be deleted', async () => {
    const { owner, template } = await createCampaignBusiness(server)
    const draft = await createCampaign(owner, template, { isDraft: true })

    await owner.delete(`/api/campaigns/${draft.id}`)

    expect((await owner.get('/api/campaigns')).body.items).toEqual([])
  })

  it('cannot be deleted once it has started', async () => {
    const { owner, template } = await createCampaignBusiness(server)
    const campaign = await createCampaign(owner, template)

    expect(await owner.delete(`/api/campaigns/${campaign.id}`)).toMatchObject({ status: 409, body: { code: 'campaign_not_draft' } })
  })
})

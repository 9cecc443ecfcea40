import { describe, expect, it } from 'vitest'

import { requireSuccess } from '../../../test/api-client.ts'
import { bookEvent, BOOKING_TIME } from '../../../test/factories/agenda.ts'
import { createBusiness } from '../../../test/factories/businesses.ts'
import { createCampaign, createCampaignBusiness, listRecipients } from '../../../test/factories/campaigns.ts'
import { createItem, createOrder } from '../../../test/factories/catalog.ts'
import { createConversation, listConversations, listMessages, receiveText, sendText } from '../../../test/factories/conversations.ts'
import { createCustomer } from '../../../test/factories/customers.ts'
import { createLink, createMerchant, payLink } from '../../../test/factories/payments.ts'
import { postWebhook } from '../../../test/fakes/meta/webhook-delivery.ts'
import { buildMessageWebhook } from '../../../test/fakes/meta/whatsapp-webhooks.ts'
import { setUpServer } from '../../../test/server-fixture.ts'
import { countRowsContaining } from '../../../test/table-scan.ts'

const server = await setUpServer()

function requestMerge(owner, customer, duplicate) {
  return owner.post(`/api/customers/${customer.id}/merge`, { duplicateId: duplicate.id })
}

async function createTwoConversations() {
  const fixture = await createConversation(server)
  await receiveText(server, { channel: fixture.channel, from: '5215555550199', text: 'My new number' })
  const [duplicateConversation] = await listConversations(fixture.owner)
  return { ...fixture, duplicateConversation, customer: fixture.conversation.customer, duplicate: duplicateConversation.customer }
}

describe('merging customers', () => {
  it('keeps the details of both records', async () => {
    const { owner } = await createBusiness(server)
    const customer = await createCustomer(owner, { phone: '+525555550101', tags: ['vip'], data: { City: 'Puebla' } })
    const duplicate = await createCustomer(owner, {
      displayName: 'Teo V.',
      phone: '+525555550102',
      email: 'teo@example.test',
      tags: ['optout'],
      data: { City: 'León' },
    })

    expect(await requireSuccess(requestMerge(owner, customer, duplicate))).toMatchObject({
      displayName: 'Teo Vidal',
      phone: '+525555550101',
      email: 'teo@example.test',
      tags: ['vip', 'optout'],
      data: { 'City': 'Puebla / León', 'Other name': 'Teo V.', 'Other phone': '+525555550102' },
    })
  })

  it('adds up what both have paid', async () => {
    const { owner, customer } = await createMerchant(server)
    const duplicate = await createCustomer(owner)
    await payLink(server, await createLink(owner, customer, { amount: '50' }))
    await payLink(server, await createLink(owner, duplicate, { amount: '25.50' }))

    expect(await requestMerge(owner, customer, duplicate)).toMatchObject({ body: { totalPaid: '75.50' } })
  })

  it('moves links, orders and events', async () => {
    server.clock.setTime(BOOKING_TIME)
    const { owner, customer } = await createMerchant(server)
    const duplicate = await createCustomer(owner)
    await createOrder(owner, duplicate, await createItem(owner), { provider: 'paypal' })
    await bookEvent(owner, { customerId: duplicate.id })

    await requestMerge(owner, customer, duplicate)

    expect(await countRowsContaining(server, customer.id)).toEqual({ customers: 1, events: 1, orders: 1, payment_links: 1 })
  })

  it('lists the customer once in a campaign that reached both records', async () => {
    const { owner, template } = await createCampaignBusiness(server)
    const campaign = await createCampaign(owner, template)
    await server.runJobs()
    const { body } = await owner.get('/api/customers')

    await requireSuccess(requestMerge(owner, body.items[0], body.items[1]))

    expect(await listRecipients(owner, campaign)).toHaveLength(2)
  })

  it('joins two conversations on one channel', async () => {
    const { owner, conversation, customer, duplicate } = await createTwoConversations()

    await requestMerge(owner, customer, duplicate)

    expect(await listConversations(owner)).toMatchObject([{ id: conversation.id, unreadCount: 2, lastMessage: { text: 'My new number' } }])
    expect(await listMessages(owner, conversation)).toMatchObject([{ text: 'Hola' }, { text: 'My new number' }])
  })

  it('reports the replaced conversation as deleted', async () => {
    const { owner, customer, duplicate, duplicateConversation } = await createTwoConversations()

    await requestMerge(owner, customer, duplicate)

    expect(await owner.get('/api/conversations?updatedSince=2020-01-01T00:00:00Z')).toMatchObject({ body: { deletedIds: [duplicateConversation.id] } })
  })

  it('delivers a message that was pending in the replaced conversation', async () => {
    const { owner, channel, customer, duplicate, duplicateConversation } = await createTwoConversations()
    await sendText(owner, duplicateConversation, 'Noted')

    await requestMerge(owner, customer, duplicate)
    await server.runJobs()

    expect(server.meta.listSentMessages(channel)).toMatchObject([{ recipientId: '5215555550199' }])
  })

  it('runs automatically when a webhook shows two customers to be one person', async () => {
    const { owner, channel } = await createConversation(server)
    const content = { from_user_id: 'MX.1000000000000042', type: 'text', text: { body: 'Hola' } }
    await postWebhook(server, buildMessageWebhook({ channel, from: '' }, content))

    await postWebhook(server, buildMessageWebhook({ channel, from: '5215555550142' }, content))
    await server.runJobs('merge-customers')

    expect(await listConversations(owner)).toMatchObject([{ unreadCount: 3, customer: { phone: expect.stringContaining('5555550142') } }])
  })

  it('refuses a customer as their own duplicate', async () => {
    const { owner, customer } = await createMerchant(server)

    expect(await requestMerge(owner, customer, { id: customer.id.toUpperCase() })).toMatchObject({ status: 422, body: { code: 'same_customer' } })
  })

  it('gives 404 for a duplicate in another business', async () => {
    const { owner, customer } = await createMerchant(server)
    const other = await createMerchant(server)

    expect(await requestMerge(owner, customer, other.customer)).toMatchObject({ status: 404 })
  })
})

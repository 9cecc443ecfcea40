import { describe, expect, it, vi } from 'vitest'

import { createCampaign, createCampaignBusiness, getCampaign, listRecipients, receiveStatus } from '../../../test/factories/campaigns.ts'
import { listConversations, listMessages, receiveText, sendText } from '../../../test/factories/conversations.ts'
import { createCustomer } from '../../../test/factories/customers.ts'
import { reviewTemplate } from '../../../test/factories/templates.ts'
import { setUpServer } from '../../../test/server-fixture.ts'
import { connectSocket } from '../../../test/socket-client.ts'
import { cancelAllCampaigns } from './campaign-status.ts'
import { sendCampaignBatch } from './send-campaigns.ts'

const server = await setUpServer()

const RECIPIENT_IDS = ['525555550101', '525555550102', '525555550103']

async function startCampaign() {
  const fixture = await createCampaignBusiness(server)
  return { ...fixture, campaign: await createCampaign(fixture.owner, fixture.template) }
}

/** Runs the send jobs and returns one field of every message that Meta accepted, sorted. */
async function sendCampaigns(channel, fieldName = 'recipientId') {
  await server.runJobs('send-campaigns')
  return server.meta.listSentMessages(channel).map(message => message[fieldName]).sort()
}

function runBatch(business, channel) {
  return sendCampaignBatch(server.context, { businessId: business.id, channelId: channel.id }, { isLastAttempt: true })
}

describe('sending a campaign', () => {
  it('fills in each customer\'s first name', async () => {
    const { channel } = await startCampaign()

    expect(await sendCampaigns(channel, 'text')).toEqual([
      'Hi Ana, we have news for you.',
      'Hi Beto, we have news for you.',
      'Hi Ximena, we have news for you.',
    ])
  })

  it('uses the fallback for a customer without a name', async () => {
    const { owner, channel, template } = await createCampaignBusiness(server)
    await receiveText(server, { channel, name: '', text: 'Hola' })

    await createCampaign(owner, template, { audience: {} })

    expect(await sendCampaigns(channel, 'text')).toContain('Hi there, we have news for you.')
  })

  it('collapses the whitespace of a value', async () => {
    const { owner, channel, template } = await createCampaignBusiness(server)
    await createCustomer(owner, { phone: '+525555550104', tags: ['new'], data: { Nickname: 'Teo\n\t  Jr' } })

    await createCampaign(owner, template, { audience: { tags: ['new'] }, variables: { body_1: { field: 'data.Nickname', text: 'there' } } })

    expect(await sendCampaigns(channel, 'text')).toEqual(['Hi Teo Jr, we have news for you.'])
  })

  it('skips a recipient who opts out after the campaign was created', async () => {
    const { channel } = await startCampaign()

    await receiveText(server, { channel, from: '5215555550102', text: 'STOP' })

    expect(await sendCampaigns(channel)).toEqual(['525555550101', '525555550103'])
  })

  it('sends once to each recipient when two jobs run at once', async () => {
    const { business, channel } = await startCampaign()

    await Promise.all([runBatch(business, channel), runBatch(business, channel)])

    expect(await sendCampaigns(channel)).toEqual(RECIPIENT_IDS)
  })

  it('does not repeat a send whose response was lost', async () => {
    const { channel } = await startCampaign()
    server.meta.dropNextResponse('/messages')

    expect(await sendCampaigns(channel)).toEqual(RECIPIENT_IDS)
  })

  it('retries a throttled send', async () => {
    const { channel } = await startCampaign()
    server.meta.rejectNextSend(130429)

    expect(await sendCampaigns(channel)).toEqual(RECIPIENT_IDS)
  })

  it('delivers a chat reply while a campaign request is pending', async () => {
    const { owner, channel } = await startCampaign()
    await receiveText(server, { channel, from: '5215555550101', text: 'Hola' })
    const barrier = server.meta.holdNextResponse('/messages')
    const sending = sendCampaigns(channel)
    await barrier.waitUntilReached()

    await sendText(owner, (await listConversations(owner))[0], 'Buenas')
    await server.runJobs('deliver-messages')

    expect(server.meta.listSentMessages(channel).map(({ text }) => text)).toContain('Buenas')
    barrier.release()
    await sending
  })

  it('leaves the Inbox as it was', async () => {
    const { owner, channel } = await startCampaign()
    await receiveText(server, { channel, from: '5215555550101', text: 'First' })
    await receiveText(server, { channel, text: 'Second' })

    await sendCampaigns(channel)

    expect((await listConversations(owner)).map(({ lastMessage }) => lastMessage.text)).toEqual(['Second', 'First'])
  })

  it('shows the campaign message before the customer\'s reply', async () => {
    const { owner, channel } = await startCampaign()
    await sendCampaigns(channel)

    await receiveText(server, { channel, from: '5215555550101', text: 'Tell me more' })

    const [conversation] = await listConversations(owner)
    expect(await listMessages(owner, conversation)).toMatchObject([{ author: 'system', text: 'Hi Ana, we have news for you.' }, { text: 'Tell me more' }])
  })
})

describe('campaign statuses', () => {
  it('combines several delivery notices in one progress event', async () => {
    const { owner, channel } = await startCampaign()
    await sendCampaigns(channel)
    const { listPayloads } = await connectSocket(server, owner)

    await receiveStatus(server, channel, '525555550101', 'read')
    await receiveStatus(server, channel, '525555550101', 'delivered')
    await receiveStatus(server, channel, '525555550102', 'delivered')
    await server.runJobs('publish-campaign-progress')

    await vi.waitFor(() => expect(listPayloads('campaign.progress')).toMatchObject([{ status: 'done', counts: { sent: 3, delivered: 2, read: 1, failed: 0 } }]))
  })

  it('lists a failed recipient with the reason', async () => {
    const { owner, channel, campaign } = await startCampaign()
    await sendCampaigns(channel)

    await receiveStatus(server, channel, '525555550103', 'failed', 131026)

    expect(await listRecipients(owner, campaign, 'status=failed')).toMatchObject([{ customer: { displayName: 'Ximena' }, error: 'undeliverable' }])
  })

  it('tags a customer whom Meta reports as opted out', async () => {
    const { owner, channel } = await startCampaign()
    await sendCampaigns(channel)

    await receiveStatus(server, channel, '525555550103', 'failed', 131050)

    expect((await owner.get('/api/customers?tag=optout')).body.items).toMatchObject([{ displayName: 'Ximena' }])
  })
})

describe('stopping a campaign', () => {
  it('sends nothing after the owner cancels', async () => {
    const { owner, channel, campaign } = await startCampaign()

    await owner.post(`/api/campaigns/${campaign.id}/cancel`)

    expect(await sendCampaigns(channel)).toEqual([])
  })

  it('cancels all campaigns of a business', async () => {
    const { owner, business, campaign } = await startCampaign()

    await cancelAllCampaigns(server.context, business.id)

    expect(await getCampaign(owner, campaign)).toMatchObject({ status: 'cancelled', counts: { queued: 0, cancelled: 3 } })
  })

  it('stops when its template is paused', async () => {
    const { owner, channel, campaign } = await startCampaign()
    await reviewTemplate(server, { owner, channel }, 'follow_up', { event: 'PAUSED' })

    await sendCampaigns(channel)

    expect(await getCampaign(owner, campaign)).toMatchObject({ status: 'failed', stopReason: 'template_paused', counts: { queued: 3 } })
  })

  it('stops on a billing error that arrives by webhook', async () => {
    const { owner, channel, campaign } = await startCampaign()
    await sendCampaigns(channel)

    await receiveStatus(server, channel, '525555550101', 'failed', 131042)

    expect(await getCampaign(owner, campaign)).toMatchObject({ status: 'failed', stopReason: 'billing_error' })
  })

  it('reaches each recipient once when it resumes after a billing error', async () => {
    const { owner, channel, campaign } = await startCampaign()
    server.meta.rejectNextSend(131042)
    await sendCampaigns(channel)

    await owner.post(`/api/campaigns/${campaign.id}/resume`)

    expect(await sendCampaigns(channel)).toEqual(RECIPIENT_IDS)
  })

  it('stops at the daily recipient limit', async () => {
    const { owner, channel, campaign } = await startCampaign()
    server.meta.state.accounts.at(-1).messagingTier = 'TIER_2'
    await owner.post('/api/templates/sync')

    await sendCampaigns(channel)

    expect(await getCampaign(owner, campaign)).toMatchObject({ stopReason: 'messaging_limit', counts: { sent: 2, queued: 1 } })
  })
})

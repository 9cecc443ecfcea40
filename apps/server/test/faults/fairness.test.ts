import { setTimeout } from 'node:timers/promises'

import pLimit from 'p-limit'
import { describe, expect, it } from 'vitest'

import { requireSuccess } from '../api-client.ts'
import { createCampaign, createCampaignBusiness, getCampaign } from '../factories/campaigns.ts'
import { createConnectedBusiness } from '../factories/channels.ts'
import { receiveText } from '../factories/conversations.ts'
import { buildUploadForm } from '../factories/media.ts'
import { createBarrier } from '../fakes/barrier.ts'
import { postWebhook } from '../fakes/meta/webhook-delivery.ts'
import { buildTextWebhook } from '../fakes/meta/whatsapp-webhooks.ts'
import { printDuration, setUpCluster } from './cluster.ts'

const cluster = await setUpCluster()
const { server } = cluster

function listWhatsAppIds(count) {
  return Array.from({ length: count }, (_, index) => String(525555550000 + index))
}

async function startConversations({ channel }, conversationCount) {
  const webhooks = listWhatsAppIds(conversationCount).map(from => buildTextWebhook({ channel, from, text: 'Hola' }))
  await pLimit(20).map(webhooks, webhook => cluster.sendWithRetry(target => postWebhook(target, webhook)))
}

async function waitForReplies({ channel }, replyCount) {
  await expect.poll(() => server.meta.listSentMessages(channel).length).toBe(replyCount)
}

async function expectReplyForAnotherBusiness() {
  const otherBusiness = await createConnectedBusiness(server)
  await receiveText(server, { channel: otherBusiness.channel, text: 'Hola' })
  await printDuration('Reply', waitForReplies(otherBusiness, 1))
}

describe('a busy business', () => {
  it('does not block another\'s reply with stalled model calls', async () => {
    const busyBusiness = await createConnectedBusiness(server)
    const barrier = createBarrier()
    server.model.delayResponses(barrier.waitForRelease)
    await startConversations(busyBusiness, 210)
    await expect.poll(() => server.model.completionRequests.length).toBe(200)
    server.model.delayResponses(async () => {})

    await expectReplyForAnotherBusiness()

    expect(server.model.completionRequests).toHaveLength(201)
    barrier.release()
    await waitForReplies(busyBusiness, 210)
  })

  it('gets 200 conversations answered by a model that takes 2 s', async () => {
    const busyBusiness = await createConnectedBusiness(server)
    server.model.delayResponses(() => setTimeout(2000))

    await printDuration('All replies', Promise.all([startConversations(busyBusiness, 200), waitForReplies(busyBusiness, 200)]))
  })

  it('does not block another\'s reply with a campaign to 5,000 customers', async () => {
    const { owner, channel, template } = await createCampaignBusiness(server)
    const contactFile = ['name,phone', ...listWhatsAppIds(5000).map(id => `Ana,+${id}`)].join('\n')
    await requireSuccess(owner.post('/api/customers/imports', buildUploadForm(contactFile, 'contacts.csv', { tag: 'vip' })))
    const campaign = await createCampaign(owner, template)
    await expect.poll(() => server.meta.listSentMessages(channel).length).toBeGreaterThan(0)

    await expectReplyForAnotherBusiness()

    expect(await getCampaign(owner, campaign)).toMatchObject({ status: 'sending' })
    await requireSuccess(owner.post(`/api/campaigns/${campaign.id}/cancel`))
  })
})

import { describe, expect, it } from 'vitest'

import { createConversation, listMessages, sendText } from '../../../test/factories/conversations.ts'
import { postWebhook } from '../../../test/fakes/meta/webhook-delivery.ts'
import { buildStatusWebhook, buildWhatsAppWebhook } from '../../../test/fakes/meta/whatsapp-webhooks.ts'
import { setUpServer } from '../../../test/server-fixture.ts'

const server = await setUpServer()

async function createPendingReply() {
  const { owner, channel, conversation } = await createConversation(server)
  await sendText(owner, conversation, 'Buenas tardes')
  return {
    channel,
    getSentMessage: () => server.meta.listSentMessages(channel)[0],
    getReply: async () => (await listMessages(owner, conversation)).at(-1),
  }
}

describe('status webhooks', () => {
  it.each([
    [['delivered', 'sent'], 'delivered'],
    [['read', 'delivered', 'delivered'], 'read'],
    [['failed', 'sent'], 'failed'],
    [['played'], 'read'],
  ])('resolves the sequence %j to %s', async (statuses, expectedStatus) => {
    const { channel, getSentMessage, getReply } = await createPendingReply()
    await server.runJobs()

    for (const status of statuses) {
      await postWebhook(server, buildStatusWebhook({ channel, id: getSentMessage().id, status }))
    }

    expect(await getReply()).toMatchObject({ status: expectedStatus })
  })

  it('applies both statuses of one webhook', async () => {
    const { channel, getSentMessage, getReply } = await createPendingReply()
    await server.runJobs()
    const { id } = getSentMessage()

    await postWebhook(server, buildWhatsAppWebhook(channel, { statuses: [{ id, status: 'delivered' }, { id, status: 'read' }] }))

    expect(await getReply()).toMatchObject({ status: 'read' })
  })

  it('records the reason of a failure whose contact has no profile', async () => {
    const { channel, getSentMessage, getReply } = await createPendingReply()
    await server.runJobs()

    await postWebhook(server, buildStatusWebhook({ channel, id: getSentMessage().id, status: 'failed', graphCode: 131026 }))

    expect(await getReply()).toMatchObject({ status: 'failed', errorCode: 'undeliverable' })
  })

  it('applies a status that arrives before the send response', async () => {
    const { channel, getSentMessage, getReply } = await createPendingReply()
    const sendResponse = server.meta.holdNextResponse('/messages')
    const runningJobs = server.runJobs()
    await sendResponse.waitUntilReached()

    await postWebhook(server, buildStatusWebhook({ channel, id: getSentMessage().id, status: 'delivered' }))
    sendResponse.release()
    await runningJobs

    expect(await getReply()).toMatchObject({ status: 'delivered' })
  })

  it('reverses an unconfirmed failure on a late delivery notice', async () => {
    const { channel, getSentMessage, getReply } = await createPendingReply()
    server.meta.dropNextResponse('/messages')
    await server.runJobs()
    server.clock.advanceTime({ minutes: 2 })
    await server.runRecurringJob('fail-unconfirmed-messages')
    const { id, body } = getSentMessage()

    await postWebhook(server, buildStatusWebhook({ channel, id, status: 'delivered', correlationId: body.biz_opaque_callback_data }))

    expect(await getReply()).toMatchObject({ status: 'delivered', errorCode: null })
  })
})

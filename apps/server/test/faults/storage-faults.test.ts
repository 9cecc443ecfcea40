import { afterAll, afterEach, describe, expect, it } from 'vitest'

import { createApiClient } from '../api-client.ts'
import { createConversation, listMessages, receiveMedia } from '../factories/conversations.ts'
import { uploadMedia } from '../factories/media.ts'
import { startFakeS3Server } from '../fakes/s3-server.ts'
import { printDuration, setUpCluster } from './cluster.ts'

// The AWS SDK makes three requests before it throws.
const SDK_REQUEST_COUNT = 3

const storage = await startFakeS3Server()
afterEach(storage.resetState)
afterAll(storage.stop)
const { server, processes } = await setUpCluster({ environment: storage.environment })

async function receiveDocument(channel) {
  await receiveMedia(server, { channel, type: 'document', bytes: Buffer.from('Price list'), fileName: 'prices.txt' })
}

async function waitForDocument({ owner, conversation }, expectedFields) {
  await expect.poll(() => listMessages(owner, conversation)).toContainEqual(expect.objectContaining({ type: 'document', ...expectedFields }))
}

describe('file storage', () => {
  it('gets a customer\'s file after an outage', async () => {
    const chat = await createConversation(server)
    const outage = storage.startOutage(503)

    await receiveDocument(chat.channel)
    await expect.poll(outage.countRequests).toBeGreaterThanOrEqual(SDK_REQUEST_COUNT)
    outage.end()

    await printDuration('Recovery', waitForDocument(chat, { mediaStatus: 'ready' }))
  })

  it('gets a customer\'s file after a request without a response', async () => {
    const chat = await createConversation(server)
    storage.holdNextResponse('/original')

    await receiveDocument(chat.channel)

    await printDuration('Recovery', waitForDocument(chat, { mediaStatus: 'ready' }))
  })

  it('supplies a member\'s attachment after an outage', async () => {
    const chat = await createConversation(server)
    const media = await uploadMedia(createApiClient(processes[0], chat.owner.token), 'Price list', 'prices.txt')
    const outage = storage.startOutage(503)

    await chat.owner.post(`/api/conversations/${chat.conversation.id}/messages`, { mediaKey: media.id })
    await expect.poll(outage.countRequests).toBeGreaterThanOrEqual(SDK_REQUEST_COUNT)
    outage.end()

    await printDuration('Recovery', waitForDocument(chat, { status: 'delivered' }))
  })
})

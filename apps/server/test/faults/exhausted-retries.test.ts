import { pendingNotifications } from '@recado/db/schema'
import { eq } from 'drizzle-orm'
import { describe, expect, it } from 'vitest'

import { DELIVERY_QUEUE, DOWNLOAD_QUEUE, INTERPRETATION_QUEUE, REPLY_QUEUE } from '../../src/modules/conversations/queues.ts'
import { notifyMembers } from '../../src/modules/notifications/notifications.ts'
import { NOTIFICATION_QUEUE } from '../../src/modules/notifications/queues.ts'
import { createBusiness } from '../factories/businesses.ts'
import { createConversation, getConversation, listMessages, receiveMedia, sendText } from '../factories/conversations.ts'
import { buildImageBytes } from '../factories/media.ts'
import { setUpServer } from '../server-fixture.ts'
import { rejectWrites } from './reject-writes.ts'

const server = await setUpServer({ shouldRunJobs: true, environment: { LOG_LEVEL: 'silent' } })
for (const { name } of [DELIVERY_QUEUE, DOWNLOAD_QUEUE, INTERPRETATION_QUEUE, NOTIFICATION_QUEUE, REPLY_QUEUE]) {
  await server.context.jobQueue.updateQueue(name, { retryLimit: 0 })
}

describe('a job that fails its last attempt', () => {
  it('fails its unsent message', async () => {
    const { owner, conversation } = await createConversation(server)
    await rejectWrites(server, 'messages', 'send_attempt_count > 0')

    await sendText(owner, conversation, 'Hello')

    await expect.poll(() => listMessages(owner, conversation)).toMatchObject([{ text: 'Hola' }, { status: 'failed' }])
  })

  it('hands an unanswered conversation to the members', async () => {
    await rejectWrites(server, 'messages', `author = 'assistant'`)

    const { owner, conversation } = await createConversation(server)

    await expect.poll(() => getConversation(owner, conversation)).toMatchObject({ mode: 'human', flagReason: 'assistant_error' })
  })

  it('deletes its unsent push', async () => {
    const { business } = await createBusiness(server)
    await rejectWrites(server, 'pending_notifications', 'replacement_key is null')

    await notifyMembers(server.context, business.id, { key: 'chat:1', topic: 'chat', title: 'Marta', body: 'Hola', path: '/chat/1' })

    await expect.poll(() => server.context.database.$count(pendingNotifications, eq(pendingNotifications.businessId, business.id))).toBe(0)
  })

  it.each([
    ['download', `media_status = 'ready'`, { mediaStatus: 'failed' }],
    ['image description', `transcript_status = 'ready'`, { mediaStatus: 'ready', transcriptStatus: 'failed' }],
  ])('fails its %s', async (_description, rejectedCondition, expectedFields) => {
    const { owner, channel, conversation } = await createConversation(server)
    await rejectWrites(server, 'messages', rejectedCondition)

    await receiveMedia(server, { channel, type: 'image', bytes: await buildImageBytes() })

    await expect.poll(() => listMessages(owner, conversation)).toContainEqual(expect.objectContaining(expectedFields))
  })
})

import { afterEach, describe, expect, it, vi } from 'vitest'

import { createConversation, receiveText } from '../../../test/factories/conversations.ts'
import { setUpServer } from '../../../test/server-fixture.ts'

const server = await setUpServer()
const sendPush = vi.spyOn(server.context.integrations.pushSender, 'sendPush')
afterEach(() => sendPush.mockClear())

async function listNotifications() {
  await server.runJobs()
  return sendPush.mock.calls.map(([, , notification]) => notification)
}

describe('chat notifications', () => {
  it('announces a handoff with the path of its chat', async () => {
    const { channel, conversation } = await createConversation(server)

    await receiveText(server, { channel, text: 'human' })

    expect(await listNotifications()).toMatchObject([{ title: 'Lucía Ferrer needs a person', path: `/chat/${conversation.id}` }])
  })

  it('announces every message in human mode', async () => {
    const { owner, channel, conversation } = await createConversation(server)
    await owner.patch(`/api/conversations/${conversation.id}`, { mode: 'human' })

    await receiveText(server, { channel, text: 'Uno' })
    await server.runJobs()
    await receiveText(server, { channel, text: 'Dos' })

    expect(await listNotifications()).toMatchObject([{ body: 'Uno' }, { body: 'Dos' }])
  })

  it('announces only the last of the messages that arrive before the push is sent', async () => {
    const { owner, channel, conversation } = await createConversation(server)
    await owner.patch(`/api/conversations/${conversation.id}`, { mode: 'human' })

    await receiveText(server, { channel, text: 'Uno' })
    await receiveText(server, { channel, text: 'Dos' })

    expect(await listNotifications()).toMatchObject([{ body: 'Dos' }])
  })

  it('announces nothing that the assistant answers', async () => {
    await createConversation(server)
    server.responder.queueReply('Buenas tardes', [])

    expect(await listNotifications()).toEqual([])
  })
})

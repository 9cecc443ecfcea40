import { describe, expect, it } from 'vitest'

import { createAgent } from '../../../test/factories/businesses.ts'
import { createConversation, getConversation, receiveText } from '../../../test/factories/conversations.ts'
import { setUpServer } from '../../../test/server-fixture.ts'
import { connectSocket } from '../../../test/socket-client.ts'

const server = await setUpServer()

describe('handoff keywords', () => {
  it('hands off and sends no further reply', async () => {
    const { owner, channel, conversation } = await createConversation(server)

    await receiveText(server, { channel, text: 'human' })
    await receiveText(server, { channel, text: 'Hello?' })
    await server.runJobs()

    expect(await getConversation(owner, conversation)).toMatchObject({ mode: 'human', handoffReason: 'keyword', flagReason: null })
    expect(server.meta.listSentMessages(channel)).toEqual([])
  })

  it('notifies an agent', async () => {
    const { business, channel, conversation } = await createConversation(server)
    const { listPayloads } = await connectSocket(server, await createAgent(server, business))

    await receiveText(server, { channel, text: 'human' })
    await server.runJobs()

    await expect.poll(() => listPayloads('notification.new')).toMatchObject([{ title: 'Lucía Ferrer needs a person', path: `/chat/${conversation.id}` }])
  })

  it('does not hand the same message off again after Return to AI', async () => {
    const { owner, channel, conversation } = await createConversation(server)
    await receiveText(server, { channel, text: 'Do you sell human hair wigs?' })

    await owner.patch(`/api/conversations/${conversation.id}`, { mode: 'ai' })
    await server.runJobs()

    expect(await getConversation(owner, conversation)).toMatchObject({ mode: 'ai', lastMessage: { author: 'assistant' } })
  })
})

describe('reply limit', () => {
  it('stops a loop with another bot after 15 replies', async () => {
    const { owner, channel, conversation } = await createConversation(server)

    for (let messageIndex = 0; messageIndex < 17; messageIndex++) {
      await receiveText(server, { channel, text: 'Thanks for your message' })
      await server.runJobs('reply-to-conversation')
    }

    expect(await getConversation(owner, conversation)).toMatchObject({ mode: 'human', flagReason: 'reply_loop' })
    expect((await owner.get('/api/me')).body.business.aiRepliesUsed).toBe(15)
  })
})

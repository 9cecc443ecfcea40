import { describe, expect, it } from 'vitest'

import { createAgent } from '../../../test/factories/businesses.ts'
import { createConversation, getConversation, receiveText } from '../../../test/factories/conversations.ts'
import { setUpServer } from '../../../test/server-fixture.ts'
import { connectSocket } from '../../../test/socket-client.ts'

const server = await setUpServer()

describe('conversation state', () => {
  it('reopens a closed conversation on a new message', async () => {
    const { owner, channel, conversation } = await createConversation(server)
    await owner.patch(`/api/conversations/${conversation.id}`, { status: 'closed' })

    await receiveText(server, { channel, text: 'Otra cosa' })

    expect((await getConversation(owner, conversation)).status).toBe('open')
  })

  it('clears the unread count on the other members\' devices', async () => {
    const { owner, business, conversation } = await createConversation(server)
    const { listPayloads } = await connectSocket(server, await createAgent(server, business))

    await owner.post(`/api/conversations/${conversation.id}/read`)

    await expect.poll(() => listPayloads('conversation.updated').at(-1)).toMatchObject({ unreadCount: 0 })
  })
})

import { describe, expect, it } from 'vitest'

import { createConversation, listMessages, sendText } from '../../../test/factories/conversations.ts'
import { setUpServer } from '../../../test/server-fixture.ts'

const server = await setUpServer()

describe('delivery', () => {
  it('sends an agent\'s reply to the customer\'s number', async () => {
    const { owner, channel, conversation } = await createConversation(server)

    await sendText(owner, conversation, 'Buenas tardes')
    await server.runJobs()

    expect(server.meta.listSentMessages(channel)).toMatchObject([{ body: { to: '+5215555550142', text: { body: 'Buenas tardes' } } }])
  })

  it('sends once when a clientMessageId is repeated', async () => {
    const { owner, channel, conversation } = await createConversation(server)
    const message = { clientMessageId: 'c1', text: 'Buenas tardes' }

    await owner.post(`/api/conversations/${conversation.id}/messages`, message)
    await owner.post(`/api/conversations/${conversation.id}/messages`, message)
    await server.runJobs()

    expect(server.meta.listSentMessages(channel)).toHaveLength(1)
  })

  it('refuses an agent\'s text of more than 1000 bytes on Instagram', async () => {
    const { owner, conversation } = await createConversation(server, { channelKind: 'instagram' })

    const response = await owner.post(`/api/conversations/${conversation.id}/messages`, { text: 'ñ'.repeat(501) })

    expect(response).toMatchObject({ status: 422, body: { code: 'text_too_long' } })
  })

  it('keeps the order when the first message is throttled', async () => {
    const { owner, channel, conversation } = await createConversation(server)
    server.meta.rejectNextSend(130429)

    await sendText(owner, conversation, 'Uno')
    await sendText(owner, conversation, 'Dos')
    await server.runJobs()

    expect(server.meta.listSentMessages(channel)).toMatchObject([{ text: 'Uno' }, { text: 'Dos' }])
  })

  it('fails a refused message and sends the next one', async () => {
    const { owner, conversation } = await createConversation(server)
    server.meta.rejectNextSend(131026)

    await sendText(owner, conversation, 'Uno')
    await sendText(owner, conversation, 'Dos')
    await server.runJobs()

    expect((await listMessages(owner, conversation)).slice(1)).toMatchObject([{ status: 'failed', errorCode: 'undeliverable' }, { status: 'sent' }])
  })

  it('does not repeat a send whose response was lost', async () => {
    const { owner, channel, conversation } = await createConversation(server)
    server.meta.dropNextResponse('/messages')

    await sendText(owner, conversation, 'Uno')
    await server.runJobs()
    await sendText(owner, conversation, 'Dos')
    await server.runJobs()

    expect(server.meta.listSentMessages(channel)).toMatchObject([{ text: 'Uno' }, { text: 'Dos' }])
  })

  it('fails a send as unconfirmed after two minutes without a status', async () => {
    const { owner, conversation } = await createConversation(server)
    server.meta.dropNextResponse('/messages')
    await sendText(owner, conversation, 'Uno')
    await server.runJobs()

    server.clock.advanceTime({ minutes: 2 })
    await server.runRecurringJob('fail-unconfirmed-messages')

    expect((await listMessages(owner, conversation)).at(-1)).toMatchObject({ status: 'failed', errorCode: 'unconfirmed' })
  })

  it('sends a failed message on Retry', async () => {
    const { owner, conversation } = await createConversation(server)
    server.meta.rejectNextSend(131026)
    const message = await sendText(owner, conversation, 'Uno')
    await server.runJobs()

    await owner.post(`/api/conversations/${conversation.id}/messages/${message.id}/retry`)
    await server.runJobs()

    expect((await listMessages(owner, conversation)).at(-1)).toMatchObject({ id: message.id, status: 'sent', errorCode: null })
  })
})

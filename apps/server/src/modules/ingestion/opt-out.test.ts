import { describe, expect, it } from 'vitest'

import { createConnectedBusiness } from '../../../test/factories/channels.ts'
import { createConversation, getConversation, receiveText } from '../../../test/factories/conversations.ts'
import { postWebhook } from '../../../test/fakes/meta/webhook-delivery.ts'
import { buildMessageWebhook, buildWhatsAppWebhook } from '../../../test/fakes/meta/whatsapp-webhooks.ts'
import { setUpServer } from '../../../test/server-fixture.ts'

const server = await setUpServer()

function receiveButtonReply(channel, text) {
  return postWebhook(server, buildMessageWebhook({ channel }, { type: 'button', button: { text, payload: 'p1' }, context: { id: 'wamid.unknown' } }))
}

describe('opt-out', () => {
  it.each([
    ['STOP', ['optout']],
    [' Stop. ', ['optout']],
    ['baja', ['optout']],
    ['PARAR', ['optout']],
    ['Sair', ['optout']],
    ['Cancelar', []],
    ['Where is the bus stop?', []],
  ])('gives the message "%s" the tags %j', async (text, expectedTags) => {
    const { owner, channel, conversation } = await createConversation(server)

    await receiveText(server, { channel, text })

    expect((await getConversation(owner, conversation)).customer.tags).toEqual(expectedTags)
  })

  it('applies in human mode', async () => {
    const { owner, channel, conversation } = await createConversation(server)
    await owner.patch(`/api/conversations/${conversation.id}`, { mode: 'human' })

    await receiveText(server, { channel, text: 'stop' })

    expect((await getConversation(owner, conversation)).customer.tags).toEqual(['optout'])
  })

  it('confirms once, without the assistant', async () => {
    const { channel } = await createConnectedBusiness(server)

    await receiveText(server, { channel, text: 'STOP' })
    await receiveText(server, { channel, text: 'STOP' })
    await server.runJobs()

    expect(server.meta.listSentMessages(channel)).toMatchObject([{ text: 'Done. We won’t send you any more promotions.' }])
  })

  it('follows the marketing preference webhook', async () => {
    const { owner, channel, conversation } = await createConversation(server)
    const preference = { wa_id: '5215555550142', category: 'marketing_messages', value: 'stop' }

    await postWebhook(server, buildWhatsAppWebhook(channel, { user_preferences: [preference] }, 'user_preferences'))

    expect((await getConversation(owner, conversation)).customer.tags).toEqual(['optout'])
  })
})

describe('a template button that quotes an unknown message', () => {
  it('is matched as an opt-out', async () => {
    const { owner, channel, conversation } = await createConversation(server)

    await receiveButtonReply(channel, 'Stop promotions')

    expect((await getConversation(owner, conversation)).customer.tags).toEqual(['optout'])
  })

  it('is matched as a handoff keyword', async () => {
    const { owner, channel, conversation } = await createConversation(server)

    await receiveButtonReply(channel, 'Human')

    expect((await getConversation(owner, conversation)).mode).toBe('human')
  })
})

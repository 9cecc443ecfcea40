import { addSeconds } from 'date-fns/addSeconds'
import { describe, expect, it } from 'vitest'

import { createConversation, getConversation, listMessages, receiveMedia, receiveText } from '../../../test/factories/conversations.ts'
import { buildImageBytes } from '../../../test/factories/media.ts'
import { postWebhook } from '../../../test/fakes/meta/webhook-delivery.ts'
import { buildMessageWebhook } from '../../../test/fakes/meta/whatsapp-webhooks.ts'
import { setUpServer } from '../../../test/server-fixture.ts'

const server = await setUpServer()

function postEdit(options, originalId, text) {
  return postWebhook(server, buildMessageWebhook(options, {
    type: 'edit',
    edit: { original_message_id: originalId, message: { type: 'text', text: { body: text } } },
  }))
}

function postDeletion(channel, originalId) {
  return postWebhook(server, buildMessageWebhook({ channel }, { type: 'revoke', revoke: { original_message_id: originalId } }))
}

function postReaction(channel, targetId, emoji) {
  return postWebhook(server, buildMessageWebhook({ channel }, { type: 'reaction', reaction: { message_id: targetId, emoji } }))
}

describe('message types', () => {
  it.each([
    [
      'a location',
      { type: 'location', location: { latitude: 19.42, longitude: -99.16, name: 'Casa' } },
      { type: 'location', text: 'Casa', details: { location: { latitude: 19.42, longitude: -99.16 } } },
    ],
    [
      'a contact card',
      { type: 'contacts', contacts: [{ name: { formatted_name: 'Elena' }, phones: [{ phone: '+525555550170' }] }] },
      { type: 'contact', details: { contacts: [{ name: 'Elena', phones: ['+525555550170'] }] } },
    ],
    [
      'a cart',
      { type: 'order', order: { text: 'Para hoy', product_items: [{ product_retailer_id: 'te', quantity: 2, item_price: 45.5, currency: 'MXN' }] } },
      { type: 'cart', text: '2 × te (45.5 MXN)\nPara hoy' },
    ],
    [
      'a template button that quotes an unknown message',
      { type: 'button', button: { text: 'Confirmar', payload: 'confirm:42' }, context: { id: 'wamid.unknown' } },
      { type: 'text', text: 'Confirmar', replyPayload: 'confirm:42', quotedMessage: null },
    ],
    [
      'a list reply',
      { type: 'interactive', interactive: { type: 'list_reply', list_reply: { id: 'slot:10', title: '10:00' } } },
      { type: 'text', text: '10:00', replyPayload: 'slot:10' },
    ],
    ['a forwarded text', { type: 'text', text: { body: 'Mira' }, context: { forwarded: true } }, { text: 'Mira', details: { origin: 'forwarded' } }],
    ['a known type without its content as unsupported', { type: 'interactive' }, { type: 'unsupported' }],
  ])('stores %s', async (_description, fields, expectedMessage) => {
    const { owner, channel, conversation } = await createConversation(server)

    await postWebhook(server, buildMessageWebhook({ channel }, fields))

    expect((await listMessages(owner, conversation)).at(-1)).toMatchObject(expectedMessage)
  })

  it('stores the text of a quoted message', async () => {
    const { owner, channel, conversation } = await createConversation(server)
    await receiveText(server, { channel, id: 'wamid.1', text: 'El viernes' })

    await postWebhook(server, buildMessageWebhook({ channel }, { type: 'text', text: { body: 'Mejor no' }, context: { id: 'wamid.1' } }))

    expect((await listMessages(owner, conversation)).at(-1).quotedMessage).toMatchObject({ text: 'El viernes' })
  })
})

describe('reactions', () => {
  it('attaches a reaction to its message', async () => {
    const { owner, channel, conversation } = await createConversation(server)
    await server.runJobs()

    await postReaction(channel, server.meta.listSentMessages(channel)[0].id, '👍')

    expect(await listMessages(owner, conversation)).toMatchObject([{ reaction: null }, { reaction: '👍' }])
  })

  it('removes a reaction', async () => {
    const { owner, channel, conversation } = await createConversation(server)
    await receiveText(server, { channel, id: 'wamid.1', text: 'Gracias' })
    await postReaction(channel, 'wamid.1', '👍')

    await postReaction(channel, 'wamid.1', '')

    expect((await listMessages(owner, conversation)).at(-1).reaction).toBeNull()
  })

  it('keeps a reaction to an unknown message without answering it', async () => {
    const { owner, channel, conversation } = await createConversation(server)
    await server.runJobs()

    await postReaction(channel, 'wamid.unknown', '👍')
    await server.runJobs()

    expect((await listMessages(owner, conversation)).at(-1)).toMatchObject({ type: 'reaction', text: '👍' })
  })
})

describe('edits', () => {
  it('updates the Inbox row', async () => {
    const { owner, channel, conversation } = await createConversation(server)
    await receiveText(server, { channel, id: 'wamid.1', text: 'A las 4' })

    await postEdit({ channel }, 'wamid.1', 'A las 5')

    expect(await getConversation(owner, conversation)).toMatchObject({ unreadCount: 2, lastMessage: { text: 'A las 5' } })
  })

  it('keeps the newest text when edits and their message arrive in reverse', async () => {
    const { owner, channel, conversation } = await createConversation(server)

    await postEdit({ channel, sentAt: addSeconds(new Date(), 60) }, 'wamid.1', 'A las 6')
    await postEdit({ channel }, 'wamid.1', 'A las 5')
    await receiveText(server, { channel, id: 'wamid.1', text: 'A las 4' })

    expect(await listMessages(owner, conversation)).toMatchObject([{ text: 'Hola' }, { text: 'A las 6', editedAt: expect.any(String) }])
  })
})

describe('deletions', () => {
  it('erases the text from the message and from its quotations', async () => {
    const { owner, channel, conversation } = await createConversation(server)
    await receiveText(server, { channel, id: 'wamid.1', text: 'Mi clave' })
    await postWebhook(server, buildMessageWebhook({ channel }, { type: 'text', text: { body: 'Perdón' }, context: { id: 'wamid.1' } }))

    await postDeletion(channel, 'wamid.1')

    expect((await listMessages(owner, conversation)).slice(1)).toMatchObject([
      { type: 'deleted', text: null },
      { quotedMessage: { type: 'deleted', text: null } },
    ])
  })

  it('deletes the downloaded file', async () => {
    const { owner, channel, conversation } = await createConversation(server)
    await receiveMedia(server, { channel, id: 'wamid.1', type: 'image', bytes: await buildImageBytes() })
    await server.runJobs('download-media')
    const [, { mediaKey }] = await listMessages(owner, conversation)

    await postDeletion(channel, 'wamid.1')

    expect((await owner.get(`/api/media/${mediaKey}`)).status).toBe(404)
  })

  it('never shows a message that arrives after its deletion', async () => {
    const { owner, channel, conversation } = await createConversation(server)

    await postDeletion(channel, 'wamid.1')
    await receiveText(server, { channel, id: 'wamid.1', text: 'Mi clave' })

    expect(await listMessages(owner, conversation)).toMatchObject([{ text: 'Hola' }, { type: 'deleted', text: null }])
  })
})

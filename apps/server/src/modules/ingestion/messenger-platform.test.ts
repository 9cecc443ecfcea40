import { subMinutes } from 'date-fns/subMinutes'
import { describe, expect, it } from 'vitest'

import { createConnectedBusiness } from '../../../test/factories/channels.ts'
import { createConversation, listConversations, listMessages, receiveMedia, receiveText, sendText } from '../../../test/factories/conversations.ts'
import { buildImageBytes } from '../../../test/factories/media.ts'
import { buildReadWebhook } from '../../../test/fakes/meta/customer-messages.ts'
import { buildDirectMessageWebhook, buildMessagingWebhook } from '../../../test/fakes/meta/messenger-webhooks.ts'
import { postWebhook } from '../../../test/fakes/meta/webhook-delivery.ts'
import { setUpServer } from '../../../test/server-fixture.ts'

const server = await setUpServer()

describe.each(['instagram', 'messenger'])('%s', (channelKind) => {
  it('delivers the assistant\'s reply to the sender', async () => {
    const { channel } = await createConversation(server, { channelKind })

    await server.runJobs()

    expect(server.meta.listSentMessages(channel)).toMatchObject([{ recipientId: '9100200300400501' }])
  })

  it('names the customer after their profile', async () => {
    const { owner, channel } = await createConnectedBusiness(server, { channelKind })

    await receiveText(server, { channel, from: '501', name: 'Davi Moura', text: 'Oi' })
    await server.runJobs()

    expect(await listConversations(owner)).toMatchObject([{ customer: { displayName: 'Davi Moura', phone: null } }])
  })

  it('stores both the text and the attachment of one message', async () => {
    const { owner, channel, conversation } = await createConversation(server, { channelKind })

    await receiveMedia(server, { channel, type: 'image', bytes: await buildImageBytes(), caption: 'Este' })
    await server.runJobs('download-media')

    expect((await listMessages(owner, conversation)).slice(1)).toMatchObject([{ text: 'Este' }, { type: 'image', mediaStatus: 'ready' }])
  })

  it('marks every earlier reply as read on a read notice', async () => {
    const { owner, channel, conversation } = await createConversation(server, { channelKind })
    await sendText(owner, conversation, 'Uno')
    await sendText(owner, conversation, 'Dos')
    await server.runJobs()

    await postWebhook(server, buildReadWebhook(server.meta.listSentMessages(channel)[1]))

    expect((await listMessages(owner, conversation)).slice(1)).toMatchObject([{ status: 'read' }, { status: 'read' }])
  })

  it('fails a reply that Meta places outside the window', async () => {
    const { owner, conversation } = await createConversation(server, { channelKind })
    server.meta.rejectNextSend(10, 2018278)

    await sendText(owner, conversation, 'Uno')
    await server.runJobs()

    expect((await listMessages(owner, conversation)).at(-1)).toMatchObject({ status: 'failed', errorCode: 'window_closed' })
  })
})

describe('messenger only', () => {
  it.each([[0, 'delivered'], [5, 'sent']])('with a delivery watermark %i minutes old, leaves a new reply %s', async (ageMinutes, expectedStatus) => {
    const { owner, channel, conversation } = await createConversation(server, { channelKind: 'messenger' })
    await sendText(owner, conversation, 'Uno')
    await server.runJobs()

    await postWebhook(server, buildMessagingWebhook({ channel }, {
      timestamp: undefined,
      delivery: { watermark: subMinutes(new Date(), ageMinutes).getTime() },
    }))

    expect((await listMessages(owner, conversation)).at(-1).status).toBe(expectedStatus)
  })

  it('stores a standby message without answering it', async () => {
    const { owner, channel } = await createConnectedBusiness(server, { channelKind: 'messenger' })

    await postWebhook(server, buildMessagingWebhook({ channel }, { message: { mid: 'm_1', text: 'Hola' } }, 'standby'))
    await server.runJobs()

    expect(await listConversations(owner)).toMatchObject([{ lastMessage: { author: 'customer', text: 'Hola' } }])
  })

  it('stores a postback with its payload', async () => {
    const { owner, channel, conversation } = await createConversation(server, { channelKind: 'messenger' })

    await postWebhook(server, buildMessagingWebhook({ channel }, { postback: { mid: 'm_1', title: 'Empezar', payload: 'start' } }))

    expect((await listMessages(owner, conversation)).at(-1)).toMatchObject({ text: 'Empezar', replyPayload: 'start' })
  })
})

describe('instagram only', () => {
  const storyUrl = `${server.meta.url}/story`

  it.each([
    ['a story reply', { text: '¡Qué lindo!', reply_to: { story: { url: storyUrl } } }, { text: '¡Qué lindo!', details: { origin: 'story_reply' } }],
    [
      'a story mention without its media',
      { attachments: [{ type: 'story_mention', payload: { url: storyUrl } }] },
      { mediaStatus: null, details: { originUrl: storyUrl } },
    ],
    ['a placeholder for an unsupported message', { is_unsupported: true }, { type: 'unsupported' }],
  ])('stores %s', async (_description, message, expectedMessage) => {
    const { owner, channel, conversation } = await createConversation(server, { channelKind: 'instagram' })

    await postWebhook(server, buildDirectMessageWebhook({ channel }, message))

    expect((await listMessages(owner, conversation)).at(-1)).toMatchObject(expectedMessage)
  })

  it('erases every part of an unsent message', async () => {
    const { owner, channel, conversation } = await createConversation(server, { channelKind: 'instagram' })
    await receiveMedia(server, { channel, id: 'm_1', type: 'image', bytes: await buildImageBytes(), caption: 'Este' })

    await postWebhook(server, buildDirectMessageWebhook({ channel, id: 'm_1' }, { is_deleted: true }))
    await server.runJobs('download-media')

    expect((await listMessages(owner, conversation)).slice(1)).toMatchObject([{ type: 'deleted', text: null }, { type: 'deleted', mediaKey: null }])
  })
})

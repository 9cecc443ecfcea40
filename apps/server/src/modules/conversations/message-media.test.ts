import { describe, expect, it, onTestFinished, vi } from 'vitest'

import { createBusiness } from '../../../test/factories/businesses.ts'
import { createConversation, getConversation, listMessages, receiveMedia } from '../../../test/factories/conversations.ts'
import { buildImageBytes, uploadMedia, VOICE_NOTE_BYTES } from '../../../test/factories/media.ts'
import { startFakeHttpServer } from '../../../test/fakes/http-server.ts'
import { buildGraphError } from '../../../test/fakes/meta/graph-state.ts'
import { buildDirectMessageWebhook } from '../../../test/fakes/meta/messenger-webhooks.ts'
import { postWebhook } from '../../../test/fakes/meta/webhook-delivery.ts'
import { buildMessageWebhook } from '../../../test/fakes/meta/whatsapp-webhooks.ts'
import { setUpServer } from '../../../test/server-fixture.ts'

const server = await setUpServer()

describe('inbound media', () => {
  it('downloads an image after the media host failed once', async () => {
    const { owner, channel, conversation } = await createConversation(server)
    await receiveMedia(server, { channel, type: 'image', bytes: await buildImageBytes({ format: 'png' }) })
    server.meta.overrideNextResponse('/content', 503, {})

    await server.runJobs('download-media')

    expect((await listMessages(owner, conversation))[1]).toMatchObject({ mediaStatus: 'ready', media: { mime: 'image/png', width: 800 } })
  })

  it('downloads an image after the number was in maintenance', async () => {
    const { owner, channel, conversation } = await createConversation(server)
    await receiveMedia(server, { channel, type: 'image', bytes: await buildImageBytes() })
    server.meta.overrideNextResponse('', 500, buildGraphError(131057))

    await server.runJobs('download-media')

    expect((await listMessages(owner, conversation))[1]).toMatchObject({ mediaStatus: 'ready' })
  })

  it('stores the transcript of a voice note', async () => {
    const { owner, channel, conversation } = await createConversation(server)
    server.transcriber.queueText('¿Abren hoy?')

    await receiveMedia(server, { channel, type: 'audio', bytes: VOICE_NOTE_BYTES })
    await server.runJobs()

    expect((await listMessages(owner, conversation))[1]).toMatchObject({ type: 'audio', transcript: '¿Abren hoy?', transcriptStatus: 'ready' })
  })

  it('does not leave the reply waiting when the download fails', async () => {
    const { owner, channel, conversation } = await createConversation(server)

    await postWebhook(server, buildMessageWebhook({ channel }, { type: 'audio', audio: { id: 'expired' } }))
    await server.runJobs()

    expect(await getConversation(owner, conversation)).toMatchObject({ flagReason: 'unreadable_media', lastMessage: { author: 'assistant' } })
  })

  it('repeats a failed download on Retry', async () => {
    const { owner, channel, conversation } = await createConversation(server)
    await postWebhook(server, buildMessageWebhook({ channel }, { type: 'document', document: { id: '77', filename: 'notas.txt' } }))
    await server.runJobs('download-media')
    const [, message] = await listMessages(owner, conversation)
    server.meta.state.files.set('77', new File(['Notas'], 'file'))

    await owner.post(`/api/conversations/${conversation.id}/messages/${message.id}/retry`)
    await server.runJobs('download-media')

    expect((await listMessages(owner, conversation))[1]).toMatchObject({ mediaStatus: 'ready', media: { fileName: 'notas.txt' } })
  })

  it('requests no attachment from a host other than Meta\'s', async () => {
    const { channel } = await createConversation(server, { channelKind: 'messenger' })
    const otherHost = await startFakeHttpServer()
    onTestFinished(otherHost.stop)
    const handleRequest = vi.fn(c => c.text('file'))
    otherHost.app.get('/file', handleRequest)

    await postWebhook(server, buildDirectMessageWebhook({ channel }, { attachments: [{ type: 'file', payload: { url: `${otherHost.url}/file` } }] }))
    await server.runJobs('download-media')

    expect(handleRequest).not.toHaveBeenCalled()
  })
})

describe('outbound media', () => {
  async function sendFile(channelKind, bytes, text) {
    const { owner, channel, conversation } = await createConversation(server, { channelKind })
    const media = await uploadMedia(owner, bytes)
    const response = await owner.post(`/api/conversations/${conversation.id}/messages`, { mediaKey: media.id, text })
    await server.runJobs()
    const sentMessages = server.meta.listSentMessages(channel).map(message => ({ text: message.text, mime: server.meta.state.files.get(message.fileId)?.type }))
    return { response, sentMessages }
  }

  it('sends a WebP photo to WhatsApp as a JPEG with its caption', async () => {
    const { sentMessages } = await sendFile('whatsapp', await buildImageBytes({ format: 'webp' }), 'Así queda')

    expect(sentMessages).toEqual([{ mime: 'image/jpeg', text: 'Así queda' }])
  })

  it('sends the caption as a second message on Messenger', async () => {
    const { sentMessages } = await sendFile('messenger', await buildImageBytes(), 'Así queda')

    expect(sentMessages).toEqual([{ mime: 'image/jpeg', text: null }, { text: 'Así queda' }])
  })

  it.each([['whatsapp', 'audio/ogg; codecs=opus'], ['instagram', 'audio/mp4']])('sends Ogg/Opus to %s as %s', async (channelKind, expectedMime) => {
    const { sentMessages } = await sendFile(channelKind, VOICE_NOTE_BYTES)

    expect(sentMessages).toEqual([{ mime: expectedMime, text: null }])
  })

  it('repeats an upload whose response was lost', async () => {
    server.meta.dropNextResponse('/media')

    const { sentMessages } = await sendFile('whatsapp', 'Notas')

    expect(sentMessages).toEqual([{ mime: 'text/plain', text: null }])
  })

  it('refuses a type that the channel does not carry, and names those that it does', async () => {
    const { response } = await sendFile('instagram', 'Notas')

    expect(response).toMatchObject({ status: 415, body: { details: { formats: 'JPG, PNG, M4A, WAV, MP4, MOV, PDF' } } })
  })

  it('does not send the file of another business', async () => {
    const { owner, conversation } = await createConversation(server)
    const { owner: otherOwner } = await createBusiness(server)
    const media = await uploadMedia(otherOwner, 'Notas')

    expect((await owner.post(`/api/conversations/${conversation.id}/messages`, { mediaKey: media.id })).status).toBe(404)
  })
})

import { describe, expect, it } from 'vitest'

import { createConnectedBusiness } from '../../../test/factories/channels.ts'
import { listConversations, receiveMedia } from '../../../test/factories/conversations.ts'
import { buildImageBytes, VOICE_NOTE_BYTES } from '../../../test/factories/media.ts'
import { setUpServer } from '../../../test/server-fixture.ts'

// The fake model server fails any request for which nothing is queued.
const server = await setUpServer({ shouldUseModelServer: true })
const VOICE_NOTE = { type: 'audio', bytes: VOICE_NOTE_BYTES }
const PHOTO = { type: 'image', bytes: await buildImageBytes() }

async function answerMedia(media, locale = 'en') {
  const { owner, channel } = await createConnectedBusiness(server, { locale })
  await receiveMedia(server, { channel, ...media })
  await server.runJobs()
  const [conversation] = await listConversations(owner)
  return conversation
}

describe('audio and images', () => {
  it('replies once, from the transcript of a voice note', async () => {
    server.model.queueTranscription('Is there an online consultation on Thursday?')
    server.model.queueCompletion('Yes, there is.')

    const conversation = await answerMedia(VOICE_NOTE)

    expect(server.model.completionRequests.map(({ messages }) => messages.at(-1).content)).toEqual([
      '(audio message: "Is there an online consultation on Thursday?")',
    ])
    expect(conversation.lastMessage.text).toBe('Yes, there is.')
  })

  it('replies from the description and caption of an image', async () => {
    server.model.queueCompletion('A green mug')
    server.model.queueCompletion('We have it.')

    await answerMedia({ ...PHOTO, caption: 'Do you have this?' })

    expect(server.model.completionRequests.at(-1).messages.at(-1).content).toBe('(image message: "A green mug")\nDo you have this?')
  })

  it.each([['transcription', VOICE_NOTE], ['description', PHOTO]])('asks for text and flags the conversation when the %s fails', async (_title, media) => {
    expect(await answerMedia(media)).toMatchObject({ mode: 'ai', flagReason: 'unreadable_media', lastMessage: { text: 'Could you write that, please?' } })
  })

  it('asks for text in the language of the business', async () => {
    expect((await answerMedia(VOICE_NOTE, 'es')).lastMessage.text).toBe('¿Podrías escribirlo, por favor?')
  })

  it('asks for text when a voice note has no speech', async () => {
    server.model.queueTranscription(' ')

    expect((await answerMedia(VOICE_NOTE)).lastMessage.text).toBe('Could you write that, please?')
  })

  it('hands off on a keyword in a transcript', async () => {
    server.model.queueTranscription('I want a human.')

    expect(await answerMedia(VOICE_NOTE)).toMatchObject({ mode: 'human', handoffReason: 'keyword' })
  })

  it('ignores a keyword in the description of an image', async () => {
    server.model.queueCompletion('A human hand holding a mug')
    server.model.queueCompletion('We have it.')

    expect((await answerMedia(PHOTO)).mode).toBe('ai')
  })
})

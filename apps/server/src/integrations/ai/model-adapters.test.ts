import { afterAll, describe, expect, it, onTestFinished, vi } from 'vitest'

import { VOICE_NOTE_BYTES } from '../../../test/factories/media.ts'
import { startFakeModelServer } from '../../../test/fakes/model-server.ts'
import { createModelAdapters } from './model-adapters.ts'

const modelServer = await startFakeModelServer()
afterAll(modelServer.stop)

const { analyst, describer, responder, transcriber } = createModelAdapters({
  AI_BASE_URL: modelServer.url,
  AI_API_KEY: 'model-key',
  AI_CHAT_MODEL: 'chat-model',
  AI_VISION_MODEL: 'vision-model',
  AI_TRANSCRIPTION_MODEL: 'speech-model',
})

describe('model responder', () => {
  const request = { instructions: 'Answer briefly.', sources: [], tools: [], turns: [{ role: 'user', text: 'What are your hours?' }] }

  it('sends the instructions and turns to the configured model', async () => {
    modelServer.queueCompletion('We open 9–18.')

    await responder.generateReply(request)

    expect(modelServer.completionRequests.at(-1)).toMatchObject({
      authorization: 'Bearer model-key',
      model: 'chat-model',
      messages: [{ role: 'system', content: 'Answer briefly.' }, { role: 'user', content: 'What are your hours?' }],
    })
  })

  it('leaves inline reasoning out of the text', async () => {
    modelServer.queueCompletion('<think>The guidelines give the hours.</think>We open 9–18.')

    expect(await responder.generateReply(request)).toMatchObject({ text: 'We open 9–18.' })
  })

  it('rejects when a step exceeds its timeout', async () => {
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'], shouldAdvanceTime: true })
    const completion = modelServer.queueHeldCompletion('Too late.')
    onTestFinished(() => {
      vi.useRealTimers()
      completion.release()
    })
    const reply = responder.generateReply(request)
    await completion.waitUntilReached()

    vi.advanceTimersByTime(30_000)

    await expect(reply).rejects.toMatchObject({ name: 'TimeoutError' })
  })

  it('moves citation markers out of the text', async () => {
    modelServer.queueCompletion('We open 9–18 [S1]. Parking is free [S1, S3].')

    expect(await responder.generateReply(request)).toMatchObject({ text: 'We open 9–18. Parking is free.', citedSourceIds: ['S1', 'S3'] })
  })

  it.each(['[S1 y S3]', '【S1】【S3】'])('reads the citation %s', async (citation) => {
    modelServer.queueCompletion(`Abrimos de 9 a 18 ${citation}.`)

    expect(await responder.generateReply(request)).toMatchObject({ text: 'Abrimos de 9 a 18.', citedSourceIds: ['S1', 'S3'] })
  })

  it('moves the marker of an unknown answer out of the text', async () => {
    modelServer.queueCompletion('I don’t know. [UNKNOWN]')

    expect(await responder.generateReply(request)).toMatchObject({ text: 'I don’t know.', isAnswerUnknown: true })
  })

  it('rejects when the endpoint fails', async () => {
    modelServer.overrideNextResponse('/chat/completions', 503, { error: { message: 'Overloaded' } })

    await expect(responder.generateReply(request)).rejects.toThrow('Overloaded')
  })
})

describe('model transcriber', () => {
  it('uploads Ogg/Opus unchanged under an .ogg name', async () => {
    modelServer.queueTranscription('Hola')

    await transcriber.transcribeAudio(VOICE_NOTE_BYTES)

    const { model, file } = modelServer.transcriptionRequests.at(-1)
    expect([model, file.name, file.size]).toEqual(['speech-model', 'audio.ogg', VOICE_NOTE_BYTES.length])
  })
})

describe('model describer', () => {
  const request = { bytes: Buffer.from('image'), mime: 'image/jpeg', purpose: 'document', locale: 'en' }

  it('sends the image as a data URL to the vision model', async () => {
    modelServer.queueCompletion('Corte | $80')

    await describer.describeImage(request)

    expect(modelServer.completionRequests.at(-1)).toMatchObject({
      model: 'vision-model',
      messages: [{ role: 'system' }, { content: [{ image_url: { url: 'data:image/jpeg;base64,aW1hZ2U=' } }] }],
    })
  })

  it('returns no text for an illegible image', async () => {
    modelServer.queueCompletion('[NO_CONTENT]')

    expect(await describer.describeImage(request)).toBe('')
  })
})

describe('model analyst', () => {
  it('sends the language and the aggregates to the chat model', async () => {
    modelServer.queueCompletion('**As vendas subiram.**')

    await analyst.writeInsight({ locale: 'pt-BR', aggregates: { periodDays: 7 } })

    expect(modelServer.completionRequests.at(-1)).toMatchObject({
      model: 'chat-model',
      messages: [{ role: 'system', content: expect.stringContaining('language pt-BR') }, { role: 'user', content: '{"periodDays":7}' }],
    })
  })
})

import { afterAll, describe, expect, it } from 'vitest'

import { startFakeModelServer } from '../../../test/fakes/model-server.ts'
import { createModelResponder } from './model-responder.ts'

const modelServer = await startFakeModelServer()
afterAll(modelServer.stop)

const responder = createModelResponder({ baseUrl: modelServer.url, apiKey: 'model-key', modelId: 'chat-model' })
const request = { instructions: 'Answer briefly.', sources: [], turns: [{ role: 'user', text: 'What are your hours?' }] }

describe('model responder', () => {
  it('sends the instructions and turns to the configured model', async () => {
    modelServer.queueCompletion('We open 9–18.')

    await responder.generateReply(request)

    expect(modelServer.completionRequests.at(-1)).toMatchObject({
      authorization: 'Bearer model-key',
      model: 'chat-model',
      messages: [{ role: 'system', content: 'Answer briefly.' }, { role: 'user', content: 'What are your hours?' }],
    })
  })

  it('moves citation markers out of the text', async () => {
    modelServer.queueCompletion('We open 9–18 [S1]. Parking is free [S1, S3].')

    expect(await responder.generateReply(request)).toEqual({ text: 'We open 9–18. Parking is free.', citedSourceIds: ['S1', 'S3'] })
  })

  it('rejects when the endpoint fails', async () => {
    modelServer.overrideNextResponse('/chat/completions', 503, { error: { message: 'Overloaded' } })

    await expect(responder.generateReply(request)).rejects.toThrow('Overloaded')
  })
})

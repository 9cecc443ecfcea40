import type { Describer, DescriptionRequest } from '../../src/integrations/ai/describer.ts'
import type { Transcriber } from '../../src/integrations/ai/transcriber.ts'

interface FakeInterpreter<Request> {
  requests: Request[]
  /** Replaces the default text for one request. */
  queueText: (text: string) => void
  failNextRequest: () => void
  resetState: () => void
}

export type FakeTranscriber = Transcriber & FakeInterpreter<Uint8Array>
export type FakeDescriber = Describer & FakeInterpreter<DescriptionRequest>

function createFakeInterpreter<Request>(defaultText: string): FakeInterpreter<Request> & { handleRequest: (request: Request) => Promise<string> } {
  const requests: Request[] = []
  const results: (string | Error)[] = []
  return {
    requests,
    async handleRequest(request) {
      requests.push(request)
      const result = results.shift() ?? defaultText
      if (result instanceof Error) {
        throw result
      }
      return result
    },
    queueText: text => results.push(text),
    failNextRequest: () => results.push(new Error('The model is unavailable')),
    resetState() {
      requests.length = 0
      results.length = 0
    },
  }
}

export function createFakeTranscriber(): FakeTranscriber {
  const { handleRequest, ...controls } = createFakeInterpreter<Uint8Array>('Hi! Is there an online consultation on Thursday afternoon?')
  return { ...controls, transcribeAudio: handleRequest }
}

export function createFakeDescriber(): FakeDescriber {
  const { handleRequest, ...controls } = createFakeInterpreter<DescriptionRequest>('A photo of a product on a table.')
  return { ...controls, describeImage: handleRequest }
}

import { randomUUID } from 'node:crypto'

import type { Barrier } from './barrier.ts'
import { createBarrier } from './barrier.ts'
import type { FakeHttpServer } from './http-server.ts'
import { startFakeHttpServer } from './http-server.ts'

interface CompletionRequest {
  authorization?: string
  model: string
  messages: { role: string, content: unknown }[]
  tools?: { function: { name: string } }[]
}

interface TranscriptionRequest {
  model: string
  file: File
}

export interface FakeModelServer extends FakeHttpServer {
  completionRequests: CompletionRequest[]
  transcriptionRequests: TranscriptionRequest[]
  queueCompletion: (text: string) => void
  /** The response waits until the barrier is released. */
  queueHeldCompletion: (text: string) => Barrier
  queueToolCall: (name: string, input: object) => void
  queueTranscription: (text: string) => void
  /** While no completion is queued, each one repeats the last message of its request. */
  enableEcho: () => void
}

function buildTextChoice(content: string): object {
  return { finish_reason: 'stop', message: { role: 'assistant', content } }
}

/** An OpenAI-compatible endpoint that returns queued responses in order. */
export async function startFakeModelServer(): Promise<FakeModelServer> {
  const server = await startFakeHttpServer()
  const completionRequests: CompletionRequest[] = []
  const transcriptionRequests: TranscriptionRequest[] = []
  const queuedChoices: { choice: object, barrier?: Barrier }[] = []
  const queuedTranscriptions: string[] = []
  let shouldEcho = false

  server.app.post('/chat/completions', async (c) => {
    const request = await c.req.json<CompletionRequest>()
    completionRequests.push({ ...request, authorization: c.req.header('Authorization') })
    const { choice, barrier } = queuedChoices.shift() ?? { choice: shouldEcho && buildTextChoice(String(request.messages.at(-1)?.content)) }
    await barrier?.waitForRelease()
    return choice ? c.json({ choices: [{ index: 0, ...choice }] }) : c.json({ error: { message: 'No completion is queued' } }, 400)
  })

  server.app.post('/audio/transcriptions', async (c) => {
    transcriptionRequests.push(await c.req.parseBody<{ model: string, file: File }>())
    const text = queuedTranscriptions.shift()
    return text === undefined ? c.json({ error: { message: 'No transcription is queued' } }, 400) : c.json({ text })
  })

  return {
    ...server,
    completionRequests,
    transcriptionRequests,
    queueCompletion: text => queuedChoices.push({ choice: buildTextChoice(text) }),
    queueHeldCompletion(text) {
      const barrier = createBarrier()
      queuedChoices.push({ choice: buildTextChoice(text), barrier })
      return barrier
    },
    queueToolCall(name, input) {
      const toolCall = { id: randomUUID(), type: 'function', function: { name, arguments: JSON.stringify(input) } }
      queuedChoices.push({ choice: { finish_reason: 'tool_calls', message: { role: 'assistant', content: null, tool_calls: [toolCall] } } })
    },
    queueTranscription: text => queuedTranscriptions.push(text),
    enableEcho() {
      shouldEcho = true
    },
    resetState() {
      server.resetState()
      shouldEcho = false
      for (const list of [completionRequests, transcriptionRequests, queuedChoices, queuedTranscriptions]) {
        list.length = 0
      }
    },
  }
}

import { randomUUID } from 'node:crypto'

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
  queueToolCall: (name: string, input: object) => void
  queueTranscription: (text: string) => void
}

/** An OpenAI-compatible endpoint that returns queued responses in order. */
export async function startFakeModelServer(): Promise<FakeModelServer> {
  const server = await startFakeHttpServer()
  const completionRequests: CompletionRequest[] = []
  const transcriptionRequests: TranscriptionRequest[] = []
  const queuedChoices: object[] = []
  const queuedTranscriptions: string[] = []

  server.app.post('/chat/completions', async (c) => {
    completionRequests.push({ ...await c.req.json(), authorization: c.req.header('Authorization') })
    const choice = queuedChoices.shift()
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
    queueCompletion: content => queuedChoices.push({ finish_reason: 'stop', message: { role: 'assistant', content } }),
    queueToolCall(name, input) {
      const toolCall = { id: randomUUID(), type: 'function', function: { name, arguments: JSON.stringify(input) } }
      queuedChoices.push({ finish_reason: 'tool_calls', message: { role: 'assistant', content: null, tool_calls: [toolCall] } })
    },
    queueTranscription: text => queuedTranscriptions.push(text),
    resetState() {
      server.resetState()
      for (const list of [completionRequests, transcriptionRequests, queuedChoices, queuedTranscriptions]) {
        list.length = 0
      }
    },
  }
}

import type { FakeHttpServer } from './http-server.ts'
import { startFakeHttpServer } from './http-server.ts'

interface CompletionRequest {
  authorization?: string
  model: string
  messages: { role: string, content: unknown }[]
}

export interface FakeModelServer extends FakeHttpServer {
  completionRequests: CompletionRequest[]
  queueCompletion: (text: string) => void
}

/** An OpenAI-compatible endpoint that returns queued completions in order. */
export async function startFakeModelServer(): Promise<FakeModelServer> {
  const server = await startFakeHttpServer()
  const completionRequests: CompletionRequest[] = []
  const queuedTexts: string[] = []

  server.app.post('/chat/completions', async (c) => {
    completionRequests.push({ ...await c.req.json(), authorization: c.req.header('Authorization') })
    const content = queuedTexts.shift()
    if (content === undefined) {
      return c.json({ error: { message: 'No completion is queued' } }, 500)
    }
    return c.json({ choices: [{ index: 0, finish_reason: 'stop', message: { role: 'assistant', content } }] })
  })

  return { ...server, completionRequests, queueCompletion: text => queuedTexts.push(text) }
}

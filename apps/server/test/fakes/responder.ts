import { listWords } from '@recado/contracts/text'

import type { ReferenceSource, ReplyDraft, ReplyRequest, Responder } from '../../src/integrations/ai/responder.ts'
import type { Barrier } from './barrier.ts'
import { createBarrier } from './barrier.ts'

const MIN_KEYWORD_LENGTH = 5

type ReplyScript = (request: ReplyRequest) => Promise<ReplyDraft>

export interface FakeResponder extends Responder {
  requests: ReplyRequest[]
  /** Replaces the default behaviour for one request. */
  scriptNextReply: (script: ReplyScript) => void
  queueReply: (text: string, citedSourceIds?: string[]) => void
  /** The next request calls the tool before it gives the default reply. */
  queueToolCall: (name: string, input: object) => void
  failNextRequest: () => void
  holdNextReply: () => Barrier
  resetState: () => void
}

export async function callTool({ tools }: ReplyRequest, name: string, input: object): Promise<unknown> {
  const tool = tools.find(candidate => candidate.name === name)
  if (!tool) {
    throw new Error(`The request offers no tool named ${name}`)
  }
  return tool.execute(input)
}

/** Quotes the source that shares most keywords with the last turn. The guidelines come first, so they win a tie. */
function quoteSource({ sources, turns }: ReplyRequest): ReplyDraft {
  const keywords = listWords(turns.at(-1)?.text ?? '').filter(word => word.length >= MIN_KEYWORD_LENGTH)

  function countMatches({ title, text }: ReferenceSource): number {
    const words = listWords(`${title} ${text}`)
    return keywords.filter(keyword => words.includes(keyword)).length
  }

  const [source] = sources
    .filter(candidate => candidate.kind === 'guidelines' || countMatches(candidate) > 0)
    .sort((first, second) => countMatches(second) - countMatches(first))
  return source ? { text: source.text, citedSourceIds: [source.id] } : { text: 'I don’t have that information yet.', citedSourceIds: [] }
}

export function createFakeResponder(): FakeResponder {
  const requests: ReplyRequest[] = []
  const scripts: ReplyScript[] = []
  return {
    requests,
    async generateReply(request) {
      requests.push(request)
      const script = scripts.shift() ?? quoteSource
      return script(request)
    },
    scriptNextReply: script => scripts.push(script),
    queueReply: (text, citedSourceIds = []) => scripts.push(async () => ({ text, citedSourceIds })),
    queueToolCall: (name, input) => scripts.push(request => callTool(request, name, input).then(() => quoteSource(request))),
    failNextRequest: () => scripts.push(() => Promise.reject(new Error('The model is unavailable'))),
    holdNextReply() {
      const barrier = createBarrier()
      scripts.push(request => barrier.waitForRelease().then(() => quoteSource(request)))
      return barrier
    },
    resetState() {
      requests.length = 0
      scripts.length = 0
    },
  }
}

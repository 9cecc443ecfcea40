import type { ReplyDraft, ReplyRequest, Responder } from '../../src/integrations/ai/responder.ts'
import type { Barrier } from './barrier.ts'
import { createBarrier } from './barrier.ts'

type ReplyScript = (request: ReplyRequest) => Promise<ReplyDraft>

export interface FakeResponder extends Responder {
  requests: ReplyRequest[]
  /** Replaces the default behaviour for one request. */
  scriptNextReply: (script: ReplyScript) => void
  holdNextReply: () => Barrier
  resetState: () => void
}

function quoteGuidelines({ sources }: ReplyRequest): ReplyDraft {
  const guidelines = sources.find(source => source.kind === 'guidelines')
  if (!guidelines) {
    return { text: 'I don’t have that information yet.', citedSourceIds: [] }
  }
  return { text: guidelines.text, citedSourceIds: [guidelines.id] }
}

export function createFakeResponder(): FakeResponder {
  const requests: ReplyRequest[] = []
  const scripts: ReplyScript[] = []
  return {
    requests,
    async generateReply(request) {
      requests.push(request)
      const script = scripts.shift() ?? quoteGuidelines
      return script(request)
    },
    scriptNextReply: script => scripts.push(script),
    holdNextReply() {
      const barrier = createBarrier()
      scripts.push(request => barrier.waitForRelease().then(() => quoteGuidelines(request)))
      return barrier
    },
    resetState() {
      requests.length = 0
      scripts.length = 0
    },
  }
}

import type { Source } from '@recado/contracts/sources'

export interface ReferenceSource {
  /** The marker that the model writes to cite this source, such as `S1`. */
  id: string
  kind: Source['kind']
  title: string
  text: string
}

export interface ChatTurn {
  role: 'user' | 'assistant'
  text: string
}

export interface ReplyRequest {
  /** The system prompt, which already contains the text of `sources`. */
  instructions: string
  sources: ReferenceSource[]
  /** Oldest first. */
  turns: ChatTurn[]
}

export interface ReplyDraft {
  text: string
  citedSourceIds: string[]
}

export interface Responder {
  generateReply: (request: ReplyRequest) => Promise<ReplyDraft>
}

import type { Source } from '@recado/contracts/sources'
import type { z } from 'zod'

/** The model appends this to a reply that says the sources lack the answer. */
export const UNKNOWN_ANSWER_MARKER = '[UNKNOWN]'

export interface ReferenceSource {
  /** The marker that the model writes to cite this source, such as `S1`. */
  id: string
  kind: Source['kind']
  /** The id of the item, booking, order or link. It is outside `text`, whose digits count as amounts in the draft check. */
  recordId?: string
  title: string
  text: string
}

export interface ChatTurn {
  role: 'user' | 'assistant'
  text: string
}

export interface ResponderTool {
  name: string
  description: string
  inputSchema: z.ZodType
  /** A call ends the generation, and the draft's text can be empty. */
  isFinal?: boolean
  /** The model receives the result as JSON. */
  execute: (input: unknown) => Promise<object>
}

export interface ReplyRequest {
  /** The system prompt, which already contains the text of `sources`. */
  instructions: string
  sources: ReferenceSource[]
  /** Oldest first. */
  turns: ChatTurn[]
  tools: ResponderTool[]
}

export interface ReplyDraft {
  text: string
  citedSourceIds: string[]
  isAnswerUnknown?: boolean
}

export interface Responder {
  generateReply: (request: ReplyRequest) => Promise<ReplyDraft>
}

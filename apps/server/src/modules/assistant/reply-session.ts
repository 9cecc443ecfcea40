import type { AssistantProfile } from '@recado/contracts/assistant-profile'
import type { AssistantAction } from '@recado/contracts/simulator'
import type { BusinessRow } from '@recado/db/schema'

import type { ReferenceSource } from '../../integrations/ai/responder.ts'
import type { ConversationDetails } from '../conversations/conversation-serialization.ts'

export interface ReplySubject {
  business: BusinessRow
  profile: AssistantProfile
  /** Null in the Simulator, which has no customer and writes nothing. */
  details: ConversationDetails | null
}

/** The state of one reply, shared by its tool calls, retries and regeneration. */
export interface ReplySession extends ReplySubject {
  /** Everything that the model may cite, and against which its amounts and URLs are checked. */
  sources: ReferenceSource[]
  hasAllKnowledge: boolean
  actions: AssistantAction[]
  isHandoffRequested: boolean
}

/** Returns the source with its citation id. A tool passes every fact that it gives the model through here. */
export function addSource(session: ReplySession, { kind, title, text }: Omit<ReferenceSource, 'id'>): ReferenceSource {
  const existingSource = session.sources.find(source => source.title === title && source.text === text)
  if (existingSource) {
    return existingSource
  }
  const source = { id: `S${session.sources.length + 1}`, kind, title, text }
  session.sources.push(source)
  return source
}

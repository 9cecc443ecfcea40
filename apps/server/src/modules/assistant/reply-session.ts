import type { AssistantProfile, MissingRequirements } from '@recado/contracts/assistant-profile'
import type { MessageCard } from '@recado/contracts/message-content'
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
  missingRequirements: MissingRequirements
  /** The text that the customer is answering, in which a tool looks for the terms of its action. */
  proposalText: string
  /** The summary of an action that lacked agreement. It replaces the model's draft. */
  pendingSummary: string | null
  actions: AssistantAction[]
  /** The cards of records that a tool has read. Changed records get theirs from `unreportedRecords`. */
  cards: MessageCard[]
  isHandoffRequested: boolean
}

/** Returns the source with its citation id. A tool passes every fact that it gives the model through here. */
export function addSource(session: ReplySession, { kind, recordId, title, text }: Omit<ReferenceSource, 'id'>): ReferenceSource {
  const existingSource = session.sources.find(source => recordId ? source.recordId === recordId : source.title === title && source.text === text)
  if (existingSource) {
    // A tool can have changed the record since it was added.
    existingSource.text = text
    return existingSource
  }
  const source = { id: `S${session.sources.length + 1}`, kind, recordId, title, text }
  session.sources.push(source)
  return source
}

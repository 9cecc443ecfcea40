import type { FlagReason } from '@recado/contracts/conversations'
import type { AssistantAction } from '@recado/contracts/simulator'
import type { Source } from '@recado/contracts/sources'

import type { ServerContext } from '../../infrastructure/context.ts'
import { translateText } from '../../infrastructure/i18n.ts'
import type { ChatTurn, ReplyDraft } from '../../integrations/ai/responder.ts'
import { formatForChannel, stripMarkdown } from './channel-format.ts'
import type { Dialogue } from './dialogue.ts'
import { listTurns } from './dialogue.ts'
import { findUnsupportedClaims } from './draft-check.ts'
import { buildInstructions } from './prompt.ts'
import type { ReplySession, ReplySubject } from './reply-session.ts'
import { createSession, listCitedSources } from './reply-sources.ts'
import { createTools } from './tools/tools.ts'

const MAX_REQUEST_COUNT = 2
const MAX_DRAFT_COUNT = 2

export interface ModelReply {
  type: 'reply'
  text: string
  sources: Source[]
  isAnswerUnknown: boolean
}

/** A fixed text, which uses no quota. */
export interface FallbackReply {
  type: 'fallback'
  text: string
  flagReason: FlagReason
}

type ReplyOutcome = ModelReply | FallbackReply | { type: 'handoff', reason: 'requested' | 'assistant_error' | 'unverified_reply' }

/** Returns null when the model asks for a handoff, or fails or returns no text on every request. */
async function requestDraft(context: ServerContext, session: ReplySession, turns: ChatTurn[], unsupportedClaims: string[]): Promise<ReplyDraft | null> {
  for (let requestIndex = 0; requestIndex < MAX_REQUEST_COUNT; requestIndex++) {
    const instructions = buildInstructions(session, context.clock.now(), unsupportedClaims)
    const draft = await context.integrations.responder
      .generateReply({ instructions, sources: session.sources, turns, tools: createTools(context, session) })
      .catch((error: unknown) => context.logger.warn({ error, businessId: session.business.id }, 'Drafting a reply failed'))
    if (session.isHandoffRequested) {
      return null
    }
    if (draft && stripMarkdown(draft.text)) {
      return draft
    }
  }
  return null
}

async function draftCheckedReply(context: ServerContext, session: ReplySession, turns: ChatTurn[]): Promise<ReplyOutcome> {
  let unsupportedClaims: string[] = []
  for (let draftIndex = 0; draftIndex < MAX_DRAFT_COUNT; draftIndex++) {
    const draft = await requestDraft(context, session, turns, unsupportedClaims)
    if (!draft) {
      return { type: 'handoff', reason: session.isHandoffRequested ? 'requested' : 'assistant_error' }
    }
    unsupportedClaims = findUnsupportedClaims(stripMarkdown(draft.text), [session.business.name, ...session.sources.map(source => source.text)])
    if (unsupportedClaims.length === 0) {
      const text = session.details ? formatForChannel(draft.text, session.details.channel.kind) : stripMarkdown(draft.text)
      return { type: 'reply', text, sources: listCitedSources(session, draft), isAnswerUnknown: draft.isAnswerUnknown ?? false }
    }
  }
  return { type: 'handoff', reason: 'unverified_reply' }
}

/** Decides the response to a dialogue, for the reply job and the Simulator alike. `actions` lists what the tools did. */
export async function draftReply(context: ServerContext, subject: ReplySubject, dialogue: Dialogue): Promise<{ outcome: ReplyOutcome, actions: AssistantAction[] }> {
  if (dialogue.unansweredMessages.some(message => message.transcriptStatus === 'failed')) {
    const text = translateText(subject.business.locale, 'assistant:unreadableMedia')
    return { outcome: { type: 'fallback', text, flagReason: 'unreadable_media' }, actions: [] }
  }
  const session = await createSession(context, subject, dialogue)
  const outcome = await draftCheckedReply(context, session, listTurns(dialogue))
  return { outcome, actions: session.actions }
}

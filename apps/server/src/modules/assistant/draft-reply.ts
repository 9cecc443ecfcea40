import type { FlagReason } from '@recado/contracts/conversations'
import type { MessageCard } from '@recado/contracts/message-content'
import type { AssistantAction } from '@recado/contracts/simulator'
import type { Source } from '@recado/contracts/sources'

import type { ServerContext } from '../../infrastructure/context.ts'
import { translateText } from '../../infrastructure/i18n.ts'
import type { ChatTurn, ReplyDraft } from '../../integrations/ai/responder.ts'
import { formatForChannel, stripMarkdown } from './channel-format.ts'
import { listCitedSources } from './citations.ts'
import { createReplySession } from './create-reply-session.ts'
import { hasPaidLink } from './customer-records.ts'
import type { Dialogue } from './dialogue.ts'
import { getCustomerText, listTurns } from './dialogue.ts'
import { findUnsupportedClaims } from './draft-check.ts'
import { isRefundRequest } from './handoff-keywords.ts'
import { buildInstructions } from './prompt.ts'
import type { ReplySession, ReplySubject } from './reply-session.ts'
import { createTools } from './tools/tools.ts'

const MAX_REQUEST_COUNT = 2
const MAX_DRAFT_COUNT = 2

export interface ModelReply {
  type: 'reply'
  text: string
  sources: Source[]
  cards: MessageCard[]
  images: { itemName: string, imageKey: string }[]
  isAnswerUnknown: boolean
}

/** A fixed text, which uses no quota. */
export interface FallbackReply {
  type: 'fallback'
  text: string
  flagReason?: FlagReason
}

type ReplyOutcome = ModelReply | FallbackReply | { type: 'handoff', reason: 'requested' | 'assistant_error' | 'unverified_reply' }

/** Returns null when a tool has requested a handoff or a summary, or the model fails or returns no text on every request. */
async function requestDraft(context: ServerContext, session: ReplySession, turns: ChatTurn[], unsupportedClaims: string[]): Promise<ReplyDraft | null> {
  for (let requestIndex = 0; requestIndex < MAX_REQUEST_COUNT; requestIndex++) {
    const instructions = buildInstructions(session, context.clock.now(), unsupportedClaims)
    const draft = await context.integrations.responder
      .generateReply({ instructions, sources: session.sources, turns, tools: createTools(context, session) })
      .catch((error: unknown) => context.logger.warn({ error, businessId: session.business.id }, 'Drafting a reply failed'))
    if (session.isHandoffRequested || session.pendingSummary) {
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
    if (session.isHandoffRequested) {
      return { type: 'handoff', reason: 'requested' }
    }
    if (session.pendingSummary) {
      return { type: 'fallback', text: session.pendingSummary }
    }
    if (!draft) {
      return { type: 'handoff', reason: 'assistant_error' }
    }
    const sourceTexts = [session.business.name, ...session.sources.map(source => source.text)]
    unsupportedClaims = findUnsupportedClaims(stripMarkdown(draft.text), sourceTexts, session.business)
    if (unsupportedClaims.length === 0) {
      const text = session.details ? formatForChannel(draft.text, session.details.channel.kind) : stripMarkdown(draft.text)
      const images = session.actions.filter(action => action.type === 'sendItemImage')
      return { type: 'reply', text, images, cards: session.cards, sources: listCitedSources(session, draft), isAnswerUnknown: draft.isAnswerUnknown ?? false }
    }
  }
  return { type: 'handoff', reason: 'unverified_reply' }
}

/** Decides the response to a dialogue, for the reply job and the Simulator alike. `actions` lists what the tools did. */
export async function draftReply(
  context: ServerContext,
  subject: ReplySubject,
  dialogue: Dialogue,
): Promise<{ outcome: ReplyOutcome, actions: AssistantAction[] }> {
  if (dialogue.unansweredMessages.some(message => message.transcriptStatus === 'failed')) {
    const text = translateText(subject.business.locale, 'assistant:unreadableMedia')
    return { outcome: { type: 'fallback', text, flagReason: 'unreadable_media' }, actions: [] }
  }
  // From a customer who has paid nothing, the keyword is a question about the policy.
  if (dialogue.unansweredMessages.map(getCustomerText).some(isRefundRequest) && await hasPaidLink(context, subject)) {
    return { outcome: { type: 'handoff', reason: 'requested' }, actions: [] }
  }
  const session = await createReplySession(context, subject, dialogue)
  const outcome = await draftCheckedReply(context, session, listTurns(dialogue))
  return { outcome, actions: session.actions }
}

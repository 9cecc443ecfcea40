import type { ReplyDraft, ReplyRequest, Responder } from '../../src/integrations/ai/responder.ts'
import { acceptTime, cancelNextBooking, offerBooking, offerReschedule, WEEKDAY_PATTERN } from './booking-replies.ts'
import { quoteSources } from './quote-sources.ts'
import { offerOrder, placeOrder, reportPayment, showItem } from './sales-replies.ts'
import { findNamedItem, ToolRefusedError } from './tool-results.ts'

export const SUGGESTED_PHRASES = [
  'Book an online consultation on Thursday afternoon',
  '15:00 please',
  'I already paid',
  'Reschedule to Friday afternoon',
  'Cancel my booking',
  'Show me the matcha',
  'Buy 2 matcha',
  'Buy magnesium',
  'Yes',
]

const TIME_PATTERN = /\b\d{1,2}:\d{2}\b/

const REFUSAL_TEXTS: Record<string, string> = {
  slot_not_offered: 'Sorry, that time isn’t free. Would you like to book another?',
  out_of_stock: 'Sorry, we don’t have enough of that in stock.',
  not_found: 'Sorry, I couldn’t find that.',
  forbidden: 'Please pay or cancel an earlier booking or order first.',
}

async function acceptProposal(request: ReplyRequest, proposal: string): Promise<ReplyDraft> {
  if (proposal.startsWith('Shall I cancel')) {
    return cancelNextBooking(request)
  }
  const time = proposal.match(TIME_PATTERN)?.[0]
  if (time && WEEKDAY_PATTERN.test(proposal)) {
    return acceptTime(request, proposal, time)
  }
  const item = await findNamedItem(request, proposal)
  return item && proposal.endsWith('order?') ? placeOrder(request, item, proposal) : quoteSources(request)
}

async function replyByKeyword(request: ReplyRequest): Promise<ReplyDraft> {
  const text = request.turns.at(-1)?.text ?? ''
  const proposal = request.turns.findLast(turn => turn.role === 'assistant')?.text ?? ''
  const time = text.match(TIME_PATTERN)?.[0]
  const item = await findNamedItem(request, text)
  if (time && WEEKDAY_PATTERN.test(proposal) && TIME_PATTERN.test(proposal)) {
    return acceptTime(request, proposal, time)
  }
  if (/^yes\b/i.test(text)) {
    return acceptProposal(request, proposal)
  }
  if (/\b(?:i|already|just|ve|have) paid\b|^paid\b/i.test(text)) {
    return reportPayment(request)
  }
  if (/^cancel\b/i.test(text)) {
    return cancelNextBooking(request)
  }
  if (/^reschedule\b/i.test(text)) {
    return offerReschedule(request, text)
  }
  if (/\bbook\b/i.test(text) || (item?.durationMin && WEEKDAY_PATTERN.test(text))) {
    return offerBooking(request, text)
  }
  if (item && /\b(?:buy|order)\b/i.test(text)) {
    return offerOrder(request, item, text)
  }
  return item && /\bshow\b/i.test(text) ? showItem(request, item) : quoteSources(request)
}

/** Calls the real tools on a few English keywords, and otherwise quotes a source. */
export const standInResponder: Responder = {
  async generateReply(request) {
    try {
      return await replyByKeyword(request)
    }
    catch (error) {
      if (error instanceof ToolRefusedError) {
        const text = REFUSAL_TEXTS[error.message]
        return text ? { text, citedSourceIds: [] } : quoteSources(request)
      }
      throw error
    }
  },
}

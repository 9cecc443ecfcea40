import { formatCalendarDate } from '@recado/contracts/calendar'
import type { SimulatorMessage, SimulatorReply } from '@recado/contracts/simulator'
import type { BusinessRow } from '@recado/db/schema'
import { simulatorUsage } from '@recado/db/schema'
import { sql } from 'drizzle-orm'

import { ApiError } from '../../http/errors.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import { getOnlyRow } from '../../infrastructure/queries.ts'
import { getBusiness } from '../businesses/businesses.ts'
import { getMedia } from '../media/media.ts'
import type { Dialogue, DialogueMessage } from './dialogue.ts'
import { getCustomerText } from './dialogue.ts'
import { draftReply } from './draft-reply.ts'
import { containsHandoffKeyword } from './handoff-keywords.ts'
import { interpretMedia } from './interpret-media.ts'
import { getAssistantProfile } from './profile.ts'

const MAX_DAILY_REPLY_COUNT = 100

async function consumeDailyLimit(context: ServerContext, business: BusinessRow): Promise<void> {
  const usageDate = formatCalendarDate(context.clock.now(), business.timezone)
  const { replyCount } = getOnlyRow(await context.database
    .insert(simulatorUsage)
    .values({ businessId: business.id, usageDate, replyCount: 1 })
    .onConflictDoUpdate({
      target: simulatorUsage.businessId,
      set: { usageDate, replyCount: sql`case when ${simulatorUsage.usageDate} = ${usageDate} then ${simulatorUsage.replyCount} + 1 else 1 end` },
    })
    .returning())
  if (replyCount > MAX_DAILY_REPLY_COUNT) {
    throw new ApiError('simulator_limit_reached', `The Simulator allows ${MAX_DAILY_REPLY_COUNT} replies per day`, { maxCount: MAX_DAILY_REPLY_COUNT })
  }
}

/** Only the last message's attachment goes to the model; the client repeats the transcripts of earlier ones. */
async function buildDialogueMessage(context: ServerContext, business: BusinessRow, message: SimulatorMessage, isLast: boolean): Promise<DialogueMessage> {
  const { author, text = null, mediaId } = message
  const media = mediaId ? await getMedia(context, business.id, mediaId) : undefined
  if (media?.kind !== 'audio' && media?.kind !== 'image') {
    return { author, type: media?.kind ?? 'text', text, transcript: null, transcriptStatus: null }
  }
  const transcript = isLast ? await interpretMedia(context, media, business.locale) : message.transcript ?? null
  return { author, type: media.kind, text, transcript, transcriptStatus: transcript === null ? 'failed' : 'ready' }
}

async function simulateOutcome(context: ServerContext, business: BusinessRow, dialogue: Dialogue): Promise<Omit<SimulatorReply, 'transcript'>> {
  const profile = await getAssistantProfile(context, business.id)
  if (dialogue.unansweredMessages.some(message => containsHandoffKeyword(getCustomerText(message), profile.handoffKeywords))) {
    return { text: null, sources: [], actions: [{ type: 'handoff', reason: 'keyword' }] }
  }
  const { outcome, actions } = await draftReply(context, { business, profile, details: null }, dialogue)
  switch (outcome.type) {
    case 'reply':
      return { text: outcome.text, sources: outcome.sources, actions }
    case 'fallback':
      if (outcome.flagReason) {
        return { text: outcome.text, sources: [], actions: [{ type: 'flag', reason: outcome.flagReason }] }
      }
      return { text: outcome.text, sources: [], actions: actions.filter(action => action.type !== 'sendItemImage') }
    case 'handoff':
      return { text: null, sources: [], actions: [...actions, outcome] }
  }
}

/** Answers the last of `simulatorMessages` as the reply job would. It stores only the daily count. */
export async function simulateReply(context: ServerContext, businessId: string, simulatorMessages: SimulatorMessage[]): Promise<SimulatorReply> {
  const business = await getBusiness(context, businessId)
  await consumeDailyLimit(context, business)
  const messages = await Promise.all(simulatorMessages.map(message => buildDialogueMessage(context, business, message, message === simulatorMessages.at(-1))))
  const reply = await simulateOutcome(context, business, { earlierMessages: messages.slice(0, -1), unansweredMessages: messages.slice(-1) })
  return { ...reply, transcript: messages.at(-1)?.transcript ?? null }
}

import type { Conversation } from '@recado/contracts/conversations'

import type { ServerContext } from '../../infrastructure/context.ts'
import { enqueueJob } from '../../infrastructure/jobs.ts'
import { REPLY_QUEUE } from '../conversations/queues.ts'

const DEBOUNCE_MS = 2000
const MAX_WAIT_MS = 5000

/** Customers split one thought over several messages, so the reply waits for a pause, up to a maximum. */
export function getReplyDelayMs(unansweredSince: Date, now: Date): number {
  const remainingWaitMs = unansweredSince.getTime() + MAX_WAIT_MS - now.getTime()
  return Math.max(0, Math.min(DEBOUNCE_MS, remainingWaitMs))
}

export async function scheduleReply(context: ServerContext, { id, businessId, mode, unansweredSince }: Conversation): Promise<void> {
  if (mode === 'ai' && unansweredSince) {
    const delayMs = getReplyDelayMs(new Date(unansweredSince), context.clock.now())
    await enqueueJob(context, REPLY_QUEUE, { businessId, conversationId: id }, { delayMs })
  }
}

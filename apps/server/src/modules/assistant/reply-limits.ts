import { messages } from '@recado/db/schema'
import { subMinutes } from 'date-fns/subMinutes'
import { and, eq, gt } from 'drizzle-orm'

import type { ServerContext } from '../../infrastructure/context.ts'

// The first stops a bot that answers at once, and the second one that answers slowly.
const REPLY_LIMITS = [
  { maxCount: 15, windowMinutes: 3 },
  { maxCount: 60, windowMinutes: 24 * 60 },
]

export async function hasReachedReplyLimit(context: ServerContext, conversationId: string): Promise<boolean> {
  for (const { maxCount, windowMinutes } of REPLY_LIMITS) {
    const replyCount = await context.database.$count(messages, and(
      eq(messages.conversationId, conversationId),
      eq(messages.author, 'assistant'),
      gt(messages.createdAt, subMinutes(context.clock.now(), windowMinutes)),
    ))
    if (replyCount >= maxCount) {
      return true
    }
  }
  return false
}

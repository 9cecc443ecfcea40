import { escalations } from '@recado/db/schema'

import type { ServerContext } from '../../infrastructure/context.ts'
import type { ConversationChanges } from './conversations.ts'

/** Records a handoff or flag among `changes`, for the statistics. */
export async function recordEscalation(context: ServerContext, businessId: string, conversationId: string, changes: ConversationChanges): Promise<void> {
  if (changes.handoffReason || changes.flagReason) {
    await context.database.insert(escalations).values({ businessId, conversationId, createdAt: context.clock.now() })
  }
}

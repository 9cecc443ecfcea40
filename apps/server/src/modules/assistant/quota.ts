import { getQuotaWarningCount, PLAN_LIMITS } from '@recado/contracts/plans'
import type { BusinessRow } from '@recado/db/schema'
import { conversations } from '@recado/db/schema'
import { and, eq } from 'drizzle-orm'

import type { ServerContext } from '../../infrastructure/context.ts'
import { translateText } from '../../infrastructure/i18n.ts'
import { getBusinessRoom, invalidateResource } from '../../infrastructure/realtime.ts'
import { runInTransaction } from '../../infrastructure/transactions.ts'
import { listRenewalCandidates, renewPeriod } from '../businesses/quota.ts'
import { updateConversation } from '../conversations/update-conversation.ts'
import { emailOwners } from '../notifications/notifications.ts'

/** Keeps the app's banner current, and emails the owners on the replies that reach the warning count and the limit. */
export async function reportQuotaUsage(context: ServerContext, { id, name, plan, locale, aiRepliesUsed }: BusinessRow): Promise<void> {
  const limit = PLAN_LIMITS[plan].aiReplyCount
  const warningCount = getQuotaWarningCount(plan)
  if (aiRepliesUsed >= warningCount) {
    invalidateResource(context, getBusinessRoom(id), 'account')
  }
  if (aiRepliesUsed === warningCount || aiRepliesUsed === limit) {
    const level = aiRepliesUsed === limit ? 'exhausted' : 'warning'
    const title = translateText(locale, `quota:${level}.title`)
    const body = translateText(locale, `quota:${level}.body`, { name, limit, usedCount: aiRepliesUsed })
    await emailOwners(context, id, { subject: title, heading: title, paragraphs: [body] })
  }
}

/** Returns to AI the conversations that the quota handed off. A member's reply or takeover has replaced that reason. */
export async function resumeQuotaHandoffs(transactionContext: ServerContext, businessId: string): Promise<void> {
  const pausedConversations = await transactionContext.database
    .select({ id: conversations.id })
    .from(conversations)
    .where(and(eq(conversations.businessId, businessId), eq(conversations.handoffReason, 'quota')))
    .for('no key update')
  for (const { id } of pausedConversations) {
    await updateConversation(transactionContext, businessId, id, { mode: 'ai' })
  }
}

export async function resetQuotas(context: ServerContext): Promise<void> {
  for (const { id } of await listRenewalCandidates(context)) {
    await runInTransaction(context, async (transactionContext) => {
      if (await renewPeriod(transactionContext, id)) {
        await resumeQuotaHandoffs(transactionContext, id)
      }
    })
  }
}

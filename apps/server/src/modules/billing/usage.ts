import type { Usage } from '@recado/contracts/billing'
import { MAX_KNOWLEDGE_TOTAL_BYTES } from '@recado/contracts/knowledge'
import { PLAN_LIMITS } from '@recado/contracts/plans'
import { resolveInstant } from '@recado/contracts/wall-clock'
import { messages } from '@recado/db/schema'
import { and, eq, gte } from 'drizzle-orm'

import type { ServerContext } from '../../infrastructure/context.ts'
import { getNextPeriod } from '../businesses/billing-period.ts'
import { getBusiness } from '../businesses/businesses.ts'
import { countUsedBytes } from '../knowledge/files.ts'
import { listActiveChannels } from './change-plan.ts'

export async function getUsage(context: ServerContext, businessId: string): Promise<Usage> {
  const business = await getBusiness(context, businessId)
  const limits = PLAN_LIMITS[business.plan]
  const periodStartsAt = resolveInstant(business.periodStart, 0, business.timezone)
  const activeChannels = await listActiveChannels(context, business)
  const billableCondition = and(eq(messages.businessId, businessId), gte(messages.createdAt, periodStartsAt), eq(messages.isBillable, true))
  return {
    aiReplies: { used: business.aiRepliesUsed, limit: limits.aiReplyCount },
    channels: { used: activeChannels.length, limit: limits.channelCount },
    knowledgeBytes: { used: await countUsedBytes(context, businessId), limit: MAX_KNOWLEDGE_TOTAL_BYTES },
    billableMessageCount: await context.database.$count(messages, billableCondition),
    periodStartsAt: periodStartsAt.toISOString(),
    periodEndsAt: resolveInstant(getNextPeriod(business).periodStart, 0, business.timezone).toISOString(),
  }
}

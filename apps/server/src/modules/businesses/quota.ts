import { PLAN_LIMITS } from '@recado/contracts/plans'
import type { BusinessRow } from '@recado/db/schema'
import { businesses } from '@recado/db/schema'
import { and, eq, lt, sql } from 'drizzle-orm'

import type { ServerContext } from '../../infrastructure/context.ts'

export function hasReplyQuota(business: BusinessRow): boolean {
  return business.aiRepliesUsed < PLAN_LIMITS[business.plan].aiReplyCount
}

/** Takes one AI reply, or returns false at the limit. The conditional update keeps the count exact under concurrency. */
export async function consumeReplyQuota(context: ServerContext, business: BusinessRow): Promise<boolean> {
  const updatedRows = await context.database
    .update(businesses)
    .set({ aiRepliesUsed: sql`${businesses.aiRepliesUsed} + 1` })
    .where(and(eq(businesses.id, business.id), lt(businesses.aiRepliesUsed, PLAN_LIMITS[business.plan].aiReplyCount)))
    .returning({ id: businesses.id })
  return updatedRows.length > 0
}

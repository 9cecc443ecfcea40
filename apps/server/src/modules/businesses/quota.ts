import { formatCalendarDate } from '@recado/contracts/calendar'
import { PLAN_LIMITS } from '@recado/contracts/plans'
import type { BusinessRow } from '@recado/db/schema'
import { businesses } from '@recado/db/schema'
import { subDays } from 'date-fns/subDays'
import { and, eq, lt, lte, sql } from 'drizzle-orm'

import type { ServerContext } from '../../infrastructure/context.ts'
import { definePreparedQuery } from '../../infrastructure/queries.ts'
import { getBusinessRoom, invalidateResource } from '../../infrastructure/realtime.ts'
import { getPeriodOnDate } from './billing-period.ts'
import { lockBusiness } from './businesses.ts'

// The shortest month, less a day for the time zones ahead of UTC.
const MIN_PERIOD_DAYS = 27

const getQuotaUpdateQuery = definePreparedQuery(database => database
  .update(businesses)
  .set({ aiRepliesUsed: sql`${businesses.aiRepliesUsed} + 1` })
  .where(and(eq(businesses.id, sql.placeholder('businessId')), lt(businesses.aiRepliesUsed, sql.placeholder('limit'))))
  .returning()
  .prepare('consume_reply_quota'))

export class ReplyQuotaError extends Error {}

export function hasReplyQuota(business: BusinessRow): boolean {
  return business.aiRepliesUsed < PLAN_LIMITS[business.plan].aiReplyCount
}

/**
 * Takes one AI reply and returns the updated business, or throws `ReplyQuotaError` at the limit.
 * The conditional update keeps the count exact under concurrency.
 */
export async function consumeReplyQuota(context: ServerContext, business: BusinessRow): Promise<BusinessRow> {
  const [updatedBusiness] = await getQuotaUpdateQuery(context.database).execute({ businessId: business.id, limit: PLAN_LIMITS[business.plan].aiReplyCount })
  if (!updatedBusiness) {
    throw new ReplyQuotaError(`Business ${business.id} has reached the AI reply limit of plan ${business.plan}`)
  }
  return updatedBusiness
}

/** The businesses whose period is old enough to have ended. */
export async function listRenewalCandidates(context: ServerContext): Promise<{ id: string }[]> {
  const latestStart = formatCalendarDate(subDays(context.clock.now(), MIN_PERIOD_DAYS), 'UTC')
  return context.database.select({ id: businesses.id }).from(businesses).where(lte(businesses.periodStart, latestStart))
}

/** Starts the period that contains today and resets the count. Returns false while the stored period lasts. */
export async function renewPeriod(transactionContext: ServerContext, businessId: string): Promise<boolean> {
  const business = await lockBusiness(transactionContext, businessId)
  const { periodStart, periodAnchorDay } = getPeriodOnDate(business, formatCalendarDate(transactionContext.clock.now(), business.timezone))
  if (periodStart === business.periodStart) {
    return false
  }
  await transactionContext.database.update(businesses).set({ periodStart, periodAnchorDay, aiRepliesUsed: 0 }).where(eq(businesses.id, businessId))
  invalidateResource(transactionContext, getBusinessRoom(businessId), 'account')
  return true
}

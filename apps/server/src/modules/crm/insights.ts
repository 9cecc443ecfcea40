import type { Insight, InsightStatus, Metrics, PeriodDays } from '@recado/contracts/crm'
import { MIN_INSIGHT_CONVERSATION_COUNT } from '@recado/contracts/crm'
import type { InsightRow } from '@recado/db/schema'
import { insights } from '@recado/db/schema'
import { and, eq } from 'drizzle-orm'

import { ApiError } from '../../http/errors.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import { getOnlyRow } from '../../infrastructure/queries.ts'
import type { RateLimit } from '../../infrastructure/rate-limits.ts'
import { consumeRateLimit } from '../../infrastructure/rate-limits.ts'
import { getOwnerRoom, invalidateResource } from '../../infrastructure/realtime.ts'
import { getBusiness } from '../businesses/businesses.ts'
import { computeAggregates } from './aggregates.ts'
import { buildReportPeriods } from './periods.ts'
import { getPeriodMetrics } from './statistics.ts'

const REFRESHES_PER_BUSINESS: RateLimit = { name: 'insight-refreshes', maxCount: 5, windowSeconds: 15 * 60 }

function serializeInsight(row: InsightRow): Insight {
  return { ...row, generatedAt: row.generatedAt.toISOString() }
}

function hasEnoughData({ conversationCount }: Metrics): boolean {
  return conversationCount >= MIN_INSIGHT_CONVERSATION_COUNT
}

export async function getInsightStatus(context: ServerContext, businessId: string, periodDays: PeriodDays): Promise<InsightStatus> {
  const periods = buildReportPeriods(await getBusiness(context, businessId), periodDays, context.clock.now())
  const [row] = await context.database.select().from(insights).where(and(eq(insights.businessId, businessId), eq(insights.periodDays, periodDays)))
  return { insight: row ? serializeInsight(row) : null, hasEnoughData: hasEnoughData(await getPeriodMetrics(context, periods.current)) }
}

/** A failure leaves the stored insight as it is. */
export async function refreshInsight(context: ServerContext, businessId: string, periodDays: PeriodDays): Promise<Insight> {
  const business = await getBusiness(context, businessId)
  const aggregates = await computeAggregates(context, business, periodDays)
  if (!hasEnoughData(aggregates.current)) {
    throw new ApiError(
      'insufficient_data',
      `conversationCount ${aggregates.current.conversationCount} is below the minimum of ${MIN_INSIGHT_CONVERSATION_COUNT}`,
    )
  }
  await consumeRateLimit(context, REFRESHES_PER_BUSINESS, businessId)

  const text = await context.integrations.analyst
    .writeInsight({ locale: business.locale, aggregates })
    .catch((error: unknown) => context.logger.warn({ error, businessId }, 'Generating an insight failed'))
  if (!text) {
    throw new ApiError('provider_unavailable', 'The model returned no insight')
  }

  const content = { text, generatedAt: context.clock.now() }
  const rows = await context.database
    .insert(insights)
    .values({ businessId, periodDays, ...content })
    .onConflictDoUpdate({ target: [insights.businessId, insights.periodDays], set: content })
    .returning()
  // The model call can exceed the app's request timeout, in which case this event delivers the result.
  invalidateResource(context, getOwnerRoom(businessId), 'dashboard')
  return serializeInsight(getOnlyRow(rows))
}

import type { Metrics, PeriodDays, Statistics } from '@recado/contracts/crm'
import { sumAmounts } from '@recado/contracts/money'
import { escalations, events, messages, paymentTransactions } from '@recado/db/schema'
import type { Column, SQL } from 'drizzle-orm'
import { and, count, inArray, ne, sql, sum } from 'drizzle-orm'
import { unionAll } from 'drizzle-orm/pg-core'

import type { ServerContext } from '../../infrastructure/context.ts'
import { getBusiness } from '../businesses/businesses.ts'
import type { ReportPeriod } from './periods.ts'
import { buildDayIndex, buildPeriodCondition, buildReportPeriods } from './periods.ts'

type ConversationCounts = Pick<Metrics, 'conversationCount' | 'aiResolvedCount'> & { groupIndex: number }

const FIRST_COLUMN_ORDINAL = sql`1`

/** Counts each conversation once per group. `buildGroupIndex` assigns a timestamp to its group. */
async function countConversations(
  { database }: ServerContext,
  period: ReportPeriod,
  buildGroupIndex: (timestamp: Column) => SQL<number>,
): Promise<ConversationCounts[]> {
  const activity = unionAll(
    database
      .select({
        groupIndex: buildGroupIndex(messages.createdAt).as('group_index'),
        conversationId: messages.conversationId,
        kind: sql`${messages.author}`.as('kind'),
      })
      .from(messages)
      .where(and(buildPeriodCondition(messages, period), ne(messages.status, 'failed'))),
    database
      .select({
        groupIndex: buildGroupIndex(escalations.createdAt).as('group_index'),
        conversationId: escalations.conversationId,
        kind: sql`'escalation'`.as('kind'),
      })
      .from(escalations)
      .where(buildPeriodCondition(escalations, period)),
  ).as('activity')

  const outcomes = database
    .select({
      groupIndex: activity.groupIndex,
      isAiResolved: sql`bool_or(${activity.kind} = 'assistant') and not bool_or(${activity.kind} in ('agent', 'escalation'))`.as('is_ai_resolved'),
    })
    .from(activity)
    .groupBy(FIRST_COLUMN_ORDINAL, activity.conversationId)
    .having(sql`bool_or(${activity.kind} = 'customer')`)
    .as('outcomes')

  return database
    .select({
      groupIndex: outcomes.groupIndex,
      conversationCount: count(),
      aiResolvedCount: sql`count(*) filter (where ${outcomes.isAiResolved})`.mapWith(Number),
    })
    .from(outcomes)
    .groupBy(FIRST_COLUMN_ORDINAL)
}

/** A booking counts on the day on which it was made, and a refund on the day on which it was reported. */
async function listDailySales({ database }: ServerContext, period: ReportPeriod): Promise<{ date: string, bookingCount: number, revenue: string }[]> {
  const bookings = await database
    .select({ dayIndex: buildDayIndex(events.createdAt, period), bookingCount: count() })
    .from(events)
    .where(and(buildPeriodCondition(events, period), ne(events.type, 'other'), inArray(events.status, ['confirmed', 'done'])))
    .groupBy(FIRST_COLUMN_ORDINAL)
  const revenues = await database
    .select({ dayIndex: buildDayIndex(paymentTransactions.createdAt, period), revenue: sum(paymentTransactions.amount) })
    .from(paymentTransactions)
    .where(buildPeriodCondition(paymentTransactions, period))
    .groupBy(FIRST_COLUMN_ORDINAL)

  return period.dates.map((date, dayIndex) => ({
    date,
    bookingCount: bookings.find(row => row.dayIndex === dayIndex)?.bookingCount ?? 0,
    revenue: revenues.find(row => row.dayIndex === dayIndex)?.revenue ?? '0.00',
  }))
}

export async function getPeriodMetrics(context: ServerContext, period: ReportPeriod): Promise<Metrics> {
  const [counts] = await countConversations(context, period, () => sql<number>`0`)
  const dailySales = await listDailySales(context, period)
  return {
    conversationCount: counts?.conversationCount ?? 0,
    aiResolvedCount: counts?.aiResolvedCount ?? 0,
    bookingCount: dailySales.reduce((total, day) => total + day.bookingCount, 0),
    revenue: sumAmounts(dailySales.map(day => day.revenue)),
  }
}

async function listDailyMetrics(context: ServerContext, period: ReportPeriod): Promise<Statistics['days']> {
  const dailyCounts = await countConversations(context, period, timestamp => buildDayIndex(timestamp, period))
  const dailySales = await listDailySales(context, period)
  return dailySales.map((sales, dayIndex) => {
    const { conversationCount = 0, aiResolvedCount = 0 } = dailyCounts.find(row => row.groupIndex === dayIndex) ?? {}
    return { ...sales, conversationCount, aiResolvedCount }
  })
}

export async function getStatistics(context: ServerContext, businessId: string, periodDays: PeriodDays): Promise<Statistics> {
  const periods = buildReportPeriods(await getBusiness(context, businessId), periodDays, context.clock.now())
  const [current, previous, days] = await Promise.all([
    getPeriodMetrics(context, periods.current),
    getPeriodMetrics(context, periods.previous),
    listDailyMetrics(context, periods.current),
  ])
  return { periodDays, current, previous, days }
}

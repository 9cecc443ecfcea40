import { tz } from '@date-fns/tz'
import type { PeriodDays } from '@recado/contracts/crm'
import type { BusinessRow } from '@recado/db/schema'
import { conversations, messages, orders, paymentLinks, unansweredQuestions } from '@recado/db/schema'
import { format } from 'date-fns/format'
import type { SQL } from 'drizzle-orm'
import { and, count, countDistinct, desc, eq, gte, inArray, isNotNull, sql } from 'drizzle-orm'

import type { ServerContext } from '../../infrastructure/context.ts'
import { getOnlyRow } from '../../infrastructure/queries.ts'
import type { BusinessAggregates } from '../../integrations/ai/analyst.ts'
import type { ReportPeriod } from './periods.ts'
import { buildPeriodCondition, buildReportPeriods } from './periods.ts'
import { getStatistics } from './statistics.ts'

const MAX_RANKING_LENGTH = 5

function buildInboundCondition(period: ReportPeriod): SQL | undefined {
  return and(buildPeriodCondition(messages, period), eq(messages.author, 'customer'))
}

async function listBusyHours({ database }: ServerContext, period: ReportPeriod): Promise<BusinessAggregates['busyHours']> {
  const rows = await database
    .select({ hourStart: sql`date_bin('1 hour', ${messages.createdAt}, ${period.startAt})`.mapWith(messages.createdAt), messageCount: count() })
    .from(messages)
    .where(buildInboundCondition(period))
    .groupBy(sql`1`)

  const totalsByWeekHour = new Map<string, BusinessAggregates['busyHours'][number]>()
  for (const { hourStart, messageCount } of rows) {
    const localTime = tz(period.timezone)(hourStart)
    const weekday = format(localTime, 'EEEE')
    const hour = localTime.getHours()
    const key = `${weekday} ${hour}`
    totalsByWeekHour.set(key, { weekday, hour, messageCount: messageCount + (totalsByWeekHour.get(key)?.messageCount ?? 0) })
  }
  return [...totalsByWeekHour.values()].sort((first, second) => second.messageCount - first.messageCount).slice(0, MAX_RANKING_LENGTH)
}

async function countByCategory({ database }: ServerContext, period: ReportPeriod): Promise<BusinessAggregates['categories']> {
  const conversationCount = countDistinct(conversations.id)
  return database
    .select({ category: conversations.category, conversationCount })
    .from(messages)
    .innerJoin(conversations, eq(conversations.id, messages.conversationId))
    .where(and(buildInboundCondition(period), isNotNull(conversations.category)))
    .groupBy(conversations.category)
    .orderBy(desc(conversationCount))
    .limit(MAX_RANKING_LENGTH)
}

async function sumExpiredLinks({ database }: ServerContext, period: ReportPeriod): Promise<BusinessAggregates['expiredLinks']> {
  return getOnlyRow(await database
    .select({ linkCount: count(), amount: sql<string>`coalesce(sum(${paymentLinks.amount}), 0.00)` })
    .from(paymentLinks)
    .where(and(buildPeriodCondition(paymentLinks, period), eq(paymentLinks.status, 'expired'))))
}

/** From orders only: the description of a plain link is free text, which can name a customer. */
async function listBestSellers({ database }: ServerContext, period: ReportPeriod): Promise<BusinessAggregates['bestSellers']> {
  const itemName = sql<string>`line.name`
  const revenue = sql<string>`sum(line.qty * line."unitPrice")`
  return database
    .select({ itemName, revenue, unitCount: sql`sum(line.qty)`.mapWith(Number) })
    .from(orders)
    .crossJoin(sql`jsonb_to_recordset(${orders.lines}) as line(name text, qty integer, "unitPrice" numeric)`)
    .where(and(buildPeriodCondition(orders, period), inArray(orders.status, ['paid', 'fulfilled'])))
    .groupBy(itemName)
    .orderBy(desc(revenue))
    .limit(MAX_RANKING_LENGTH)
}

export async function computeAggregates(context: ServerContext, business: BusinessRow, periodDays: PeriodDays): Promise<BusinessAggregates> {
  const period = buildReportPeriods(business, periodDays, context.clock.now()).current
  const questionCondition = and(eq(unansweredQuestions.businessId, business.id), gte(unansweredQuestions.lastAskedAt, period.startAt))
  return {
    ...await getStatistics(context, business.id, periodDays),
    currency: business.currency,
    busyHours: await listBusyHours(context, period),
    categories: await countByCategory(context, period),
    unansweredQuestionCount: await context.database.$count(unansweredQuestions, questionCondition),
    expiredLinks: await sumExpiredLinks(context, period),
    bestSellers: await listBestSellers(context, period),
  }
}

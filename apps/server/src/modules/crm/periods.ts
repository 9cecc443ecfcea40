import { formatCalendarDate } from '@recado/contracts/calendar'
import { addCalendarDays, listCalendarDates, resolveInstant } from '@recado/contracts/wall-clock'
import type { BusinessRow } from '@recado/db/schema'
import type { Column, SQL } from 'drizzle-orm'
import { and, eq, gte, lt, sql } from 'drizzle-orm'

/** Whole calendar days of one business. `endAt` is exclusive. */
export interface ReportPeriod {
  businessId: string
  timezone: string
  dates: string[]
  startAt: Date
  endAt: Date
}

function buildPeriod({ id, timezone }: BusinessRow, firstDate: string, dayCount: number): ReportPeriod {
  return {
    businessId: id,
    timezone,
    dates: listCalendarDates(firstDate, dayCount),
    startAt: resolveInstant(firstDate, 0, timezone),
    endAt: resolveInstant(addCalendarDays(firstDate, dayCount), 0, timezone),
  }
}

/** The `dayCount` days that end with today, and as many days before them. */
export function buildReportPeriods(business: BusinessRow, dayCount: number, now: Date): { current: ReportPeriod, previous: ReportPeriod } {
  const firstDate = addCalendarDays(formatCalendarDate(now, business.timezone), 1 - dayCount)
  return { current: buildPeriod(business, firstDate, dayCount), previous: buildPeriod(business, addCalendarDays(firstDate, -dayCount), dayCount) }
}

/** Selects the rows that the business created in the period. */
export function buildPeriodCondition(table: { businessId: Column, createdAt: Column }, { businessId, startAt, endAt }: ReportPeriod): SQL | undefined {
  return and(eq(table.businessId, businessId), gte(table.createdAt, startAt), lt(table.createdAt, endAt))
}

/** The index in `dates` of a timestamp. The boundaries are computed here, because PostgreSQL may not know every zone name that a phone reports. */
export function buildDayIndex(timestamp: Column, { dates, timezone }: ReportPeriod): SQL<number> {
  const dayStarts = dates.map(date => resolveInstant(date, 0, timezone))
  return sql<number>`width_bucket(${timestamp}, ${sql.param(dayStarts)}::timestamptz[]) - 1`
}

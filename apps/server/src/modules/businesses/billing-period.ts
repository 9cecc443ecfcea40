import type { BusinessRow } from '@recado/db/schema'
import { addMonths } from 'date-fns/addMonths'
import { formatISO } from 'date-fns/formatISO'
import { getDaysInMonth } from 'date-fns/getDaysInMonth'
import { parseISO } from 'date-fns/parseISO'
import { setDate } from 'date-fns/setDate'

type BillingPeriod = Pick<BusinessRow, 'periodStart' | 'periodAnchorDay'>

/** A period anchored on the 31st starts on 28 February and then on 31 March again. */
export function getNextPeriod({ periodStart, periodAnchorDay }: BillingPeriod): BillingPeriod {
  const anchorDay = periodAnchorDay ?? parseISO(periodStart).getDate()
  const nextMonth = addMonths(parseISO(periodStart), 1)
  const nextStart = setDate(nextMonth, Math.min(anchorDay, getDaysInMonth(nextMonth)))
  return { periodStart: formatISO(nextStart, { representation: 'date' }), periodAnchorDay: anchorDay }
}

/** The period that contains `calendarDate`, which can be several months after `period`. */
export function getPeriodOnDate(period: BillingPeriod, calendarDate: string): BillingPeriod {
  const nextPeriod = getNextPeriod(period)
  return nextPeriod.periodStart > calendarDate ? period : getPeriodOnDate(nextPeriod, calendarDate)
}

import { tz } from '@date-fns/tz'
import { formatISO } from 'date-fns/formatISO'

/** The calendar date of `instant` in `timeZone`, as `yyyy-MM-dd`. */
export function formatCalendarDate(instant: Date | string, timeZone: string): string {
  return formatISO(instant, { representation: 'date', in: tz(timeZone) })
}

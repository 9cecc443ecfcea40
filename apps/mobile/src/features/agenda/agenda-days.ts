import type { BusinessHours, MinuteRange } from '@recado/contracts/business-hours'
import { hasShifts, listOpenRanges } from '@recado/contracts/business-hours'
import type { AgendaEvent } from '@recado/contracts/events'
import { listCalendarDates, resolveNoon } from '@recado/contracts/wall-clock'
import { daysInWeek, minutesInDay } from 'date-fns/constants'

import type { EventBlock } from './day-layout'
import { layOutDay } from './day-layout'

export const DEFAULT_START_MINUTE = 9 * 60

export interface AgendaDay {
  date: string
  /** An instant on `date`, for formatting it. */
  noon: Date
  blocks: EventBlock[]
  closedRanges: MinuteRange[]
}

function listClosedRanges(hours: BusinessHours, date: string): MinuteRange[] {
  const openRanges = listOpenRanges(hours, date)
  return [0, ...openRanges.map(range => range.endMinute)]
    .map((startMinute, index) => ({ startMinute, endMinute: openRanges[index]?.startMinute ?? minutesInDay }))
}

export function buildWeek(firstDate: string, events: AgendaEvent[], hours: BusinessHours | undefined, timeZone: string): AgendaDay[] {
  return listCalendarDates(firstDate, daysInWeek).map(date => ({
    date,
    noon: resolveNoon(date, timeZone),
    blocks: layOutDay(events, date, timeZone),
    closedRanges: hours && hasShifts(hours) ? listClosedRanges(hours, date) : [],
  }))
}

/** The hour at which a timeline opens: that of its first event, or the current one once that has passed. */
export function getInitialHour(days: AgendaDay[], currentMinute = 0): number {
  const startMinutes = days.flatMap(day => day.blocks.map(block => block.startMinute))
  const firstMinute = startMinutes.length > 0 ? Math.min(...startMinutes) : DEFAULT_START_MINUTE
  return Math.floor(Math.max(firstMinute, currentMinute) / 60)
}

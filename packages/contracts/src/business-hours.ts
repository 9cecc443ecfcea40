import { minutesInDay } from 'date-fns/constants'
import { z } from 'zod'

import { getWeekdayIndex, parseMinuteOfDay } from './wall-clock.ts'

export const MAX_SHIFTS_PER_DAY = 4
export const MAX_CLOSED_DATES = 366

const timeSchema = z.iso.time({ precision: -1 })

/** An `endTime` of 00:00 is the end of the day. */
const shiftSchema = z.object({ startTime: timeSchema, endTime: timeSchema })
export type Shift = z.infer<typeof shiftSchema>

export interface MinuteRange {
  startMinute: number
  endMinute: number
}

export function getShiftRange({ startTime, endTime }: Shift): MinuteRange {
  return { startMinute: parseMinuteOfDay(startTime), endMinute: parseMinuteOfDay(endTime) || minutesInDay }
}

function areShiftsOrdered(shifts: Shift[]): boolean {
  const ranges = shifts.map(getShiftRange)
  return ranges.every(({ startMinute, endMinute }, index) => startMinute < endMinute && startMinute >= (ranges[index - 1]?.endMinute ?? 0))
}

const dayShiftsSchema = z.array(shiftSchema).max(MAX_SHIFTS_PER_DAY).refine(areShiftsOrdered, { params: { messageKey: 'shiftsNotOrdered' } })

export const businessHoursSchema = z.object({
  /** The shifts of each weekday, Monday first. */
  weeklyShifts: z.array(dayShiftsSchema).length(7),
  closedDates: z.array(z.iso.date()).max(MAX_CLOSED_DATES),
  /** A slot is offered only if it starts at least this many minutes from now. */
  minNoticeMin: z.int().min(0).max(30 * minutesInDay),
})
export type BusinessHours = z.infer<typeof businessHoursSchema>

export function hasShifts(hours: BusinessHours): boolean {
  return hours.weeklyShifts.some(shifts => shifts.length > 0)
}

export function listOpenRanges(hours: BusinessHours, date: string): MinuteRange[] {
  const shifts = hours.weeklyShifts[getWeekdayIndex(date)] ?? []
  return hours.closedDates.includes(date) ? [] : shifts.map(getShiftRange)
}

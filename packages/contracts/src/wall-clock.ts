// These functions use UTC arithmetic and explicit offsets, so the time zone of the server or phone has no effect.
import { tzOffset } from '@date-fns/tz'
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants'

/** `date` and the result have the form `yyyy-MM-dd`. */
export function addCalendarDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, 10)
}

export function listCalendarDates(firstDate: string, dayCount: number): string[] {
  return Array.from({ length: dayCount }, (_, index) => addCalendarDays(firstDate, index))
}

/** 0 is Monday and 6 is Sunday. */
export function getWeekdayIndex(date: string): number {
  return (new Date(date).getUTCDay() + 6) % 7
}

export function getMinuteOfDay(instant: Date, timeZone: string): number {
  const wallClock = new Date(instant.getTime() + tzOffset(timeZone, instant) * millisecondsInMinute)
  return wallClock.getUTCHours() * 60 + wallClock.getUTCMinutes()
}

/** A time that a daylight-saving change repeats is its first occurrence, and one that it skips moves forward by the gap. */
export function resolveInstant(date: string, minuteOfDay: number, timeZone: string): Date {
  const wallClockMs = Date.parse(date) + minuteOfDay * millisecondsInMinute
  const applyOffset = (offset: number): Date => new Date(wallClockMs - offset * millisecondsInMinute)
  const offsetBefore = tzOffset(timeZone, new Date(wallClockMs - millisecondsInDay))
  const offsetAfter = tzOffset(timeZone, new Date(wallClockMs + millisecondsInDay))
  const validOffset = [offsetBefore, offsetAfter].find(offset => tzOffset(timeZone, applyOffset(offset)) === offset)
  return applyOffset(validOffset ?? offsetBefore)
}

/** An instant that stands for `date` in a formatter or picker. */
export function resolveNoon(date: string, timeZone: string): Date {
  return resolveInstant(date, 12 * 60, timeZone)
}

/** `time` has the form `HH:mm`. */
export function parseMinuteOfDay(time: string): number {
  return Date.parse(`1970-01-01T${time}:00Z`) / millisecondsInMinute
}

export function formatMinuteOfDay(minuteOfDay: number): string {
  return new Date(minuteOfDay * millisecondsInMinute).toISOString().slice(11, 16)
}

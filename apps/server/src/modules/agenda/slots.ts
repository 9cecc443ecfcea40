import type { BusinessHours } from '@recado/contracts/business-hours'
import { listOpenRanges } from '@recado/contracts/business-hours'
import { resolveInstant } from '@recado/contracts/wall-clock'
import { addMinutes } from 'date-fns/addMinutes'

const SLOT_INTERVAL_MIN = 15

/** Half-open: it excludes `endAt`. */
export interface TimeRange {
  startAt: Date
  endAt: Date
}

interface SlotCriteria {
  hours: BusinessHours
  busyRanges: TimeRange[]
  date: string
  durationMin: number
  timeZone: string
  now: Date
}

/** The start of every free slot on `date`, earliest first. A slot lies within one shift. */
export function listFreeSlots({ hours, busyRanges, date, durationMin, timeZone, now }: SlotCriteria): Date[] {
  const earliestStartAt = addMinutes(now, hours.minNoticeMin)
  const slots: Date[] = []
  for (const { startMinute, endMinute } of listOpenRanges(hours, date)) {
    const latestStartAt = addMinutes(resolveInstant(date, endMinute, timeZone), -durationMin)
    for (let startAt = resolveInstant(date, startMinute, timeZone); startAt <= latestStartAt; startAt = addMinutes(startAt, SLOT_INTERVAL_MIN)) {
      const endAt = addMinutes(startAt, durationMin)
      if (startAt >= earliestStartAt && !busyRanges.some(range => range.startAt < endAt && startAt < range.endAt)) {
        slots.push(startAt)
      }
    }
  }
  return slots
}

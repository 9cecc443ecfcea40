import type { MinuteRange } from '@recado/contracts/business-hours'
import type { AgendaEvent } from '@recado/contracts/events'
import { RELEASED_STATUSES } from '@recado/contracts/events'
import { getMinuteOfDay, resolveInstant } from '@recado/contracts/wall-clock'
import { minutesInDay } from 'date-fns/constants'

/** A shorter event is drawn at this length, so that its title fits. */
const MIN_BLOCK_MINUTES = 30

export interface EventBlock extends MinuteRange {
  event: AgendaEvent
  columnIndex: number
  columnCount: number
}

/** Gives each block the first column that is free. Blocks that overlap, directly or through others, share `columnCount`. */
function assignColumns(blocks: EventBlock[]): void {
  let group: EventBlock[] = []
  for (const block of blocks) {
    const usedColumns = group.filter(other => other.endMinute > block.startMinute).map(other => other.columnIndex)
    while (usedColumns.includes(block.columnIndex)) {
      block.columnIndex++
    }
    group = usedColumns.length > 0 ? [...group, block] : [block]
    const columnCount = Math.max(...group.map(({ columnIndex }) => columnIndex)) + 1
    for (const groupedBlock of group) {
      groupedBlock.columnCount = columnCount
    }
  }
}

/** Positions the part of each event that falls on `date`, by wall-clock time. `events` is sorted by start. */
export function layOutDay(events: AgendaEvent[], date: string, timeZone: string): EventBlock[] {
  const dayStartAt = resolveInstant(date, 0, timeZone).toISOString()
  const dayEndAt = resolveInstant(date, minutesInDay, timeZone).toISOString()
  const blocks = events
    .filter(event => !RELEASED_STATUSES.includes(event.status) && event.startAt < dayEndAt && event.endAt > dayStartAt)
    .map((event) => {
      const startMinute = event.startAt < dayStartAt ? 0 : getMinuteOfDay(new Date(event.startAt), timeZone)
      const endMinute = event.endAt >= dayEndAt ? minutesInDay : getMinuteOfDay(new Date(event.endAt), timeZone)
      return { event, startMinute, endMinute: Math.max(endMinute, startMinute + MIN_BLOCK_MINUTES), columnIndex: 0, columnCount: 1 }
    })
  assignColumns(blocks)
  return blocks
}

/** The first minute from `minute` on that no block covers. */
export function findFreeMinute(blocks: EventBlock[], minute: number): number {
  const coveringBlock = blocks.find(block => block.startMinute <= minute && minute < block.endMinute)
  return coveringBlock ? findFreeMinute(blocks, coveringBlock.endMinute) : minute
}

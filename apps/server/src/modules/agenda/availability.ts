import type { BusinessHours } from '@recado/contracts/business-hours'
import { hasShifts } from '@recado/contracts/business-hours'
import { formatCalendarDate } from '@recado/contracts/calendar'
import type { OverlapDetails, Slot } from '@recado/contracts/events'
import { RELEASED_STATUSES } from '@recado/contracts/events'
import { addCalendarDays, listCalendarDates, resolveInstant } from '@recado/contracts/wall-clock'
import type { BusinessRow, EventRow } from '@recado/db/schema'
import { events } from '@recado/db/schema'
import { differenceInMinutes } from 'date-fns/differenceInMinutes'
import { max } from 'date-fns/max'
import { and, eq, lt, ne, notInArray } from 'drizzle-orm'

import { ApiError } from '../../http/errors.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import { getBusiness } from '../businesses/businesses.ts'
import { getBusinessHours } from './business-hours.ts'
import { buildEndsAfterCondition } from './events.ts'
import type { TimeRange } from './slots.ts'
import { listFreeSlots } from './slots.ts'

const NEAREST_SLOT_COUNT = 4
const NEAREST_SLOT_SEARCH_DAYS = 14
const ALL_DAY_SHIFTS = [{ startTime: '00:00', endTime: '00:00' }]

export interface SlotQuery {
  date: string
  /** The number of days to search from `date`. The default is 1. */
  dayCount?: number
  durationMin: number
  /** The event that is being moved, whose own time counts as free. */
  excludedEventId?: string
}

/** The time that an event is to occupy. A new event has no `id`. */
export type Placement = TimeRange & Pick<EventRow, 'type'> & { id?: string }

type BlockingEvent = TimeRange & Pick<EventRow, 'id' | 'title'>

/** Has the same predicate as the constraint `events_no_overlap`. */
async function listBlockingEvents(context: ServerContext, businessId: string, range: TimeRange, excludedEventId?: string): Promise<BlockingEvent[]> {
  return context.database
    .select({ id: events.id, title: events.title, startAt: events.startAt, endAt: events.endAt })
    .from(events)
    .where(and(
      eq(events.businessId, businessId),
      buildEndsAfterCondition(range.startAt),
      lt(events.startAt, range.endAt),
      ne(events.type, 'other'),
      notInArray(events.status, RELEASED_STATUSES),
      excludedEventId ? ne(events.id, excludedEventId) : undefined,
    ))
    .orderBy(events.startAt)
}

async function searchSlots(context: ServerContext, business: BusinessRow, hours: BusinessHours, query: SlotQuery): Promise<Slot[]> {
  const { date: firstDate, dayCount = 1, durationMin, excludedEventId } = query
  const timeZone = business.timezone
  const range = { startAt: resolveInstant(firstDate, 0, timeZone), endAt: resolveInstant(addCalendarDays(firstDate, dayCount), 0, timeZone) }
  const busyRanges = await listBlockingEvents(context, business.id, range, excludedEventId)
  return listCalendarDates(firstDate, dayCount)
    .flatMap(date => listFreeSlots({ hours, busyRanges, date, durationMin, timeZone, now: context.clock.now() }))
    .map(startAt => ({ startAt: startAt.toISOString() }))
}

export async function listAvailableSlots(context: ServerContext, businessId: string, query: SlotQuery): Promise<Slot[]> {
  return searchSlots(context, await getBusiness(context, businessId), await getBusinessHours(context, businessId), query)
}

export async function assertSlotOffered(context: ServerContext, businessId: string, { id, startAt, endAt }: Placement): Promise<void> {
  const { timezone } = await getBusiness(context, businessId)
  const durationMin = differenceInMinutes(endAt, startAt)
  const slots = await listAvailableSlots(context, businessId, { date: formatCalendarDate(startAt, timezone), durationMin, excludedEventId: id })
  if (!slots.some(slot => slot.startAt === startAt.toISOString())) {
    throw new ApiError('slot_not_offered', `startAt ${startAt.toISOString()} is not an available slot for durationMin ${durationMin}`)
  }
}

/** These are for a member, so the minimum notice does not apply, and a business without shifts counts as always open. */
async function listNearestSlots(context: ServerContext, businessId: string, { id, startAt, endAt }: Placement): Promise<Slot[]> {
  const business = await getBusiness(context, businessId)
  const hours = await getBusinessHours(context, businessId)
  const weeklyShifts = hasShifts(hours) ? hours.weeklyShifts : hours.weeklyShifts.map(() => ALL_DAY_SHIFTS)
  const slots = await searchSlots(context, business, { ...hours, weeklyShifts, minNoticeMin: 0 }, {
    date: formatCalendarDate(max([startAt, context.clock.now()]), business.timezone),
    dayCount: NEAREST_SLOT_SEARCH_DAYS,
    durationMin: differenceInMinutes(endAt, startAt),
    excludedEventId: id,
  })
  const getDistance = (slot: Slot): number => Math.abs(differenceInMinutes(slot.startAt, startAt))
  const nearestSlots = slots.toSorted((first, second) => getDistance(first) - getDistance(second)).slice(0, NEAREST_SLOT_COUNT)
  return slots.filter(slot => nearestSlots.includes(slot))
}

export async function findOverlappingEvent(context: ServerContext, businessId: string, placement: Placement): Promise<BlockingEvent | undefined> {
  const [event] = placement.type === 'other' ? [] : await listBlockingEvents(context, businessId, placement, placement.id)
  return event
}

/** The exclusion constraint holds the invariant. This check exists to name the other event and to offer alternatives. */
export async function assertNoOverlap(context: ServerContext, businessId: string, placement: Placement): Promise<void> {
  const event = await findOverlappingEvent(context, businessId, placement)
  if (event) {
    const details: OverlapDetails = {
      event: { ...event, startAt: event.startAt.toISOString(), endAt: event.endAt.toISOString() },
      nearestSlots: await listNearestSlots(context, businessId, placement),
    }
    throw new ApiError('event_overlap', `startAt ${placement.startAt.toISOString()} overlaps event ${event.id}`, details)
  }
}

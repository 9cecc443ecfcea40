import { formatCalendarDate } from '@recado/contracts/calendar'
import { idSchema } from '@recado/contracts/common'
import type { Slot } from '@recado/contracts/events'
import { formatMinuteOfDay, getMinuteOfDay } from '@recado/contracts/wall-clock'
import { z } from 'zod'

import { ApiError } from '../../../http/errors.ts'
import type { ServerContext } from '../../../infrastructure/context.ts'
import { translateText } from '../../../infrastructure/i18n.ts'
import type { ResponderTool } from '../../../integrations/ai/responder.ts'
import type { SlotQuery } from '../../agenda/availability.ts'
import { listAvailableSlots } from '../../agenda/availability.ts'
import { listOpenBookings } from '../customer-records.ts'
import { addBookingSource, addItemSource } from '../record-sources.ts'
import type { ReplySession } from '../reply-session.ts'
import { addSource } from '../reply-session.ts'
import { getBookableService, getCustomerBooking, isBookingEnabled, localSlotSchema } from './booking-lookup.ts'
import { defineTool } from './define-tool.ts'

const SEARCH_DAY_COUNT = 14
const RESULT_DAY_COUNT = 3

export interface AvailableDay {
  sourceId: string
  date: string
  label: string
  times: string[]
}

function describeDay(session: ReplySession, date: string, slots: Slot[]): AvailableDay {
  const { locale, timezone } = session.business
  const label = new Date(date).toLocaleDateString(locale, { weekday: 'long', day: 'numeric', month: 'long', timeZone: 'UTC' })
  const times = slots.map(slot => formatMinuteOfDay(getMinuteOfDay(new Date(slot.startAt), timezone)))
  const source = addSource(session, { kind: 'agenda', title: translateText(locale, 'assistant:facts.freeTimes', { day: label }), text: times.join(', ') })
  return { sourceId: source.id, date, label, times }
}

async function listAvailableDays(context: ServerContext, session: ReplySession, query: SlotQuery): Promise<AvailableDay[]> {
  const slots = await listAvailableSlots(context, session.business.id, { ...query, dayCount: SEARCH_DAY_COUNT })
  const slotsByDate = Map.groupBy(slots, slot => formatCalendarDate(slot.startAt, session.business.timezone))
  return [...slotsByDate].slice(0, RESULT_DAY_COUNT).map(([date, daySlots]) => describeDay(session, date, daySlots))
}

export function createListAvailableSlotsTool(context: ServerContext, session: ReplySession): ResponderTool | null {
  if (!isBookingEnabled(session)) {
    return null
  }
  return defineTool(context, session, {
    name: 'listAvailableSlots',
    description: `List the free start times of the first ${RESULT_DAY_COUNT} days that have any, within ${SEARCH_DAY_COUNT} days from date. `
      + 'Pass itemId for a new booking of a service, or bookingId to move a booking.',
    inputSchema: z.object({ date: localSlotSchema.shape.date, itemId: idSchema.nullish(), bookingId: idSchema.nullish() }),
    async execute({ date, itemId, bookingId }) {
      if (bookingId) {
        const { id, durationMin } = await getCustomerBooking(context, session, bookingId)
        return { days: await listAvailableDays(context, session, { date, durationMin, excludedEventId: id }) }
      }
      if (itemId) {
        const service = await getBookableService(context, session, itemId)
        return { service: addItemSource(session, service), days: await listAvailableDays(context, session, { date, durationMin: service.durationMin }) }
      }
      throw new ApiError('invalid_request', 'itemId or bookingId is required')
    },
  })
}

export function createListCustomerBookingsTool(context: ServerContext, session: ReplySession): ResponderTool {
  return defineTool(context, session, {
    name: 'listCustomerBookings',
    description: 'List the upcoming bookings of this customer, earliest first.',
    inputSchema: z.object({}),
    async execute() {
      const bookings = await listOpenBookings(context, session)
      return { bookings: bookings.map(booking => addBookingSource(session, booking)) }
    },
  })
}

import type { Item } from '@recado/contracts/catalog'
import type { AgendaEvent } from '@recado/contracts/events'
import { availabilityQuerySchema } from '@recado/contracts/events'
import { parseMinuteOfDay, resolveInstant } from '@recado/contracts/wall-clock'
import { z } from 'zod'

import { ApiError } from '../../../http/errors.ts'
import type { ServerContext } from '../../../infrastructure/context.ts'
import { requireRow } from '../../../infrastructure/queries.ts'
import { getItem } from '../../catalog/items.ts'
import { listOpenBookings } from '../customer-records.ts'
import type { ReplySession } from '../reply-session.ts'

/** Local to the business, so that the model never converts time zones. */
export const localSlotSchema = z.object({
  date: availabilityQuerySchema.shape.date.describe('yyyy-MM-dd'),
  time: z.iso.time({ precision: -1 }).describe('HH:mm'),
})

export function resolveStartAt({ business }: ReplySession, { date, time }: z.infer<typeof localSlotSchema>): string {
  return resolveInstant(date, parseMinuteOfDay(time), business.timezone).toISOString()
}

export function isBookingEnabled({ profile, missingRequirements }: ReplySession): boolean {
  return profile.canBook && !missingRequirements.booking.includes('hours')
}

export async function getBookableService(context: ServerContext, { business }: ReplySession, itemId: string): Promise<Item & { durationMin: number }> {
  const { durationMin, ...item } = await getItem(context, business.id, itemId)
  if (!item.active || durationMin === null || item.currency !== business.currency) {
    throw new ApiError('invalid_request', `Item ${itemId} is not an active service with a duration and a price in ${business.currency}`)
  }
  return { ...item, durationMin }
}

/** Another customer's `bookingId` fails exactly as an unknown one does. */
export async function getCustomerBooking(context: ServerContext, session: ReplySession, bookingId: string): Promise<AgendaEvent> {
  const bookings = await listOpenBookings(context, session)
  return requireRow(bookings.filter(booking => booking.id === bookingId), 'Booking', bookingId)
}

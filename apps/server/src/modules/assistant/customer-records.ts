import type { AgendaEvent } from '@recado/contracts/events'
import type { Order } from '@recado/contracts/orders'
import { events, orders, paymentLinks } from '@recado/db/schema'
import type { SQL } from 'drizzle-orm'
import { and, eq, gt, inArray, ne, or } from 'drizzle-orm'

import type { ServerContext } from '../../infrastructure/context.ts'
import { selectEvents } from '../agenda/events.ts'
import { selectOrders, serializeOrder } from '../orders/orders.ts'
import type { ReplySubject } from './reply-session.ts'

const MAX_BOOKING_COUNT = 20
const MAX_ORDER_COUNT = 5

/** The bookings that can still change. Tools reach a booking only through this list, which binds the customer. */
export async function listOpenBookings(context: ServerContext, { business, details }: ReplySubject): Promise<AgendaEvent[]> {
  if (!details) {
    return []
  }
  const upcomingCondition = and(inArray(events.status, ['pending_payment', 'confirmed']), gt(events.endAt, context.clock.now()))
  const condition = and(eq(events.customerId, details.customer.id), ne(events.type, 'other'), or(upcomingCondition, eq(events.needsNewTime, true)))
  return selectEvents(context, business.id, condition, MAX_BOOKING_COUNT)
}

export async function listRecentOrders(context: ServerContext, { business, details }: ReplySubject, condition?: SQL): Promise<Order[]> {
  const rows = details ? await selectOrders(context, business.id, and(eq(orders.customerId, details.customer.id), condition), MAX_ORDER_COUNT) : []
  return rows.map(serializeOrder)
}

export async function listUnpaidOrders(context: ServerContext, subject: ReplySubject): Promise<Order[]> {
  return listRecentOrders(context, subject, inArray(orders.status, ['new', 'awaiting_payment']))
}

export async function countUnpaidRecords(context: ServerContext, subject: ReplySubject): Promise<number> {
  const bookings = await listOpenBookings(context, subject)
  const unpaidOrders = await listUnpaidOrders(context, subject)
  return bookings.filter(booking => !booking.isPaid).length + unpaidOrders.length
}

export async function hasPaidLink(context: ServerContext, { business, details }: ReplySubject): Promise<boolean> {
  if (!details) {
    return false
  }
  const condition = and(eq(paymentLinks.businessId, business.id), eq(paymentLinks.customerId, details.customer.id), eq(paymentLinks.status, 'paid'))
  return await context.database.$count(paymentLinks, condition) > 0
}

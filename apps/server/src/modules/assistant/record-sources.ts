import { hasShifts } from '@recado/contracts/business-hours'
import type { Item } from '@recado/contracts/catalog'
import type { AgendaEvent } from '@recado/contracts/events'
import type { Order } from '@recado/contracts/orders'
import type { PaymentLink } from '@recado/contracts/payments'
import type { BusinessRow } from '@recado/db/schema'

import type { ServerContext } from '../../infrastructure/context.ts'
import { translateText } from '../../infrastructure/i18n.ts'
import type { ReferenceSource } from '../../integrations/ai/responder.ts'
import { getBusinessHours } from '../agenda/business-hours.ts'
import { formatEventTime, listVenueLines } from '../agenda/event-texts.ts'
import { formatPrice } from '../businesses/format-price.ts'
import { listItems } from '../catalog/items.ts'
import { describeQuote } from '../orders/quote-order.ts'
import { getPaymentLink } from '../payments/payment-links.ts'
import { listOpenBookings, listRecentOrders } from './customer-records.ts'
import type { ReplySession } from './reply-session.ts'
import { addSource } from './reply-session.ts'

export const MAX_ITEM_SOURCE_COUNT = 20

function translateFact({ locale }: BusinessRow, key: string): string {
  return translateText(locale, `assistant:facts.${key}`)
}

function joinFacts(facts: (string | false | null)[]): string {
  return facts.filter(Boolean).join(' · ')
}

export function addItemSource(session: ReplySession, item: Item): ReferenceSource {
  const { business } = session
  const text = joinFacts([
    `${item.name}: ${formatPrice(business, item.price, item.currency)} ${item.currency}`,
    item.durationMin !== null && `${item.durationMin} min`,
    item.isOnline && translateFact(business, 'online'),
    item.isPrepaid && translateFact(business, 'prepaid'),
    item.stock === 0 && translateFact(business, 'outOfStock'),
    item.description,
  ])
  return addSource(session, { kind: 'catalog', recordId: item.id, title: item.name, text })
}

export function addBookingSource(session: ReplySession, event: AgendaEvent): ReferenceSource {
  const { business } = session
  const text = joinFacts([
    event.title,
    formatEventTime(business, event.startAt),
    translateFact(business, event.needsNewTime ? 'needsNewTime' : `statuses.${event.status}`),
    event.prepayAmount && formatPrice(business, event.prepayAmount),
    event.isPaid && translateFact(business, 'statuses.paid'),
    event.customerResponse === 'reschedule' && translateFact(business, 'rescheduleRequested'),
    ...listVenueLines(business, event),
  ])
  return addSource(session, { kind: 'agenda', recordId: event.id, title: translateFact(business, 'booking'), text })
}

export function addOrderSource(session: ReplySession, order: Order): ReferenceSource {
  const { business } = session
  const title = translateText(business.locale, 'orders:heading', { number: order.number })
  return addSource(session, {
    kind: 'sales',
    recordId: order.id,
    title,
    text: joinFacts([describeQuote(business, order), translateFact(business, `statuses.${order.status}`)]),
  })
}

export function addLinkSource(session: ReplySession, link: PaymentLink): ReferenceSource {
  const { business } = session
  const text = joinFacts([
    `${link.description}: ${formatPrice(business, link.amount)}`,
    translateFact(business, link.isProcessing ? 'processing' : `statuses.${link.status}`),
    link.status === 'created' && link.shareUrl,
  ])
  return addSource(session, { kind: 'sales', recordId: link.id, title: translateFact(business, 'paymentLink'), text })
}

export async function loadLinkSource(context: ServerContext, session: ReplySession, linkId: string | null): Promise<ReferenceSource | null> {
  return linkId ? addLinkSource(session, await getPaymentLink(context, session.business.id, linkId)) : null
}

async function addScheduleSource(context: ServerContext, session: ReplySession): Promise<void> {
  const { business } = session
  const hours = await getBusinessHours(context, business.id)
  if (!hasShifts(hours)) {
    return
  }
  const weekdayNames = translateFact(business, 'weekdays').split(', ')
  const text = joinFacts(hours.weeklyShifts.map((shifts, weekdayIndex) =>
    shifts.length > 0 && `${weekdayNames[weekdayIndex]} ${shifts.map(shift => `${shift.startTime}–${shift.endTime}`).join(', ')}`))
  addSource(session, { kind: 'agenda', title: translateFact(business, 'schedule'), text })
}

/** Adds the schedule, the customer's bookings and orders with their unpaid links, and the catalog if all of it fits. */
export async function addRecordSources(context: ServerContext, session: ReplySession): Promise<void> {
  await addScheduleSource(context, session)
  const catalog = await listItems(context, session.business.id, { active: true, limit: MAX_ITEM_SOURCE_COUNT })
  for (const item of catalog.nextCursor ? [] : catalog.items) {
    addItemSource(session, item)
  }
  for (const booking of await listOpenBookings(context, session)) {
    addBookingSource(session, booking)
    await loadLinkSource(context, session, booking.status === 'pending_payment' ? booking.paymentLinkId : null)
  }
  for (const order of await listRecentOrders(context, session)) {
    addOrderSource(session, order)
    await loadLinkSource(context, session, order.status === 'awaiting_payment' ? order.paymentLinkId : null)
  }
}

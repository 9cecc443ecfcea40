import { idSchema } from '@recado/contracts/common'
import type { AgendaEvent, EventInput } from '@recado/contracts/events'
import { isPositiveAmount } from '@recado/contracts/money'
import { events } from '@recado/db/schema'
import { addMinutes } from 'date-fns/addMinutes'
import { eq } from 'drizzle-orm'

import type { ServerContext } from '../../../infrastructure/context.ts'
import { translateText } from '../../../infrastructure/i18n.ts'
import type { ResponderTool } from '../../../integrations/ai/responder.ts'
import { assertSlotOffered } from '../../agenda/availability.ts'
import { createEvent } from '../../agenda/create-event.ts'
import { formatEventTime } from '../../agenda/event-texts.ts'
import { selectEvents } from '../../agenda/events.ts'
import { formatPrice } from '../../businesses/format-price.ts'
import type { ConversationDetails } from '../../conversations/conversation-serialization.ts'
import { getPaymentAccount } from '../../payments/payment-accounts.ts'
import { listOpenBookings } from '../customer-records.ts'
import { addBookingSource, loadLinkSource } from '../record-sources.ts'
import type { ReplySession } from '../reply-session.ts'
import { getBookableService, isBookingEnabled, localSlotSchema, resolveStartAt } from './booking-lookup.ts'
import { defineTool, recordAction, SIMULATED_RESULT } from './define-tool.ts'
import { assertUnpaidLimit, finishRecordChange, getTurnIdempotencyKey, requireAgreement } from './write-guards.ts'

/** The booking that this turn has already created, or else the customer's own booking at `startAt`. */
async function findExistingBooking(context: ServerContext, session: ReplySession, startAt: string): Promise<AgendaEvent | undefined> {
  const [turnBooking] = session.details
    ? await selectEvents(context, session.business.id, eq(events.idempotencyKey, getTurnIdempotencyKey(session.details)))
    : []
  const openBookings = await listOpenBookings(context, session)
  return turnBooking ?? openBookings.find(booking => booking.startAt === startAt)
}

async function storeBooking(context: ServerContext, session: ReplySession, details: ConversationDetails, fields: EventInput): Promise<AgendaEvent> {
  const input = { ...fields, customerId: details.customer.id, conversationId: details.conversation.id, idempotencyKey: getTurnIdempotencyKey(details) }
  return createEvent(context, session.business.id, input, {
    requiresOfferedSlot: true,
    shouldNotifyCustomer: false,
    async attachEvent(transactionContext, { id }) {
      await assertUnpaidLimit(transactionContext, session, { additionalCount: 0 })
      await finishRecordChange(transactionContext, details, { kind: 'event', id })
    },
  })
}

async function describeBooking(context: ServerContext, session: ReplySession, booking: AgendaEvent): Promise<object> {
  return { booking: addBookingSource(session, booking), paymentLink: await loadLinkSource(context, session, booking.paymentLinkId) }
}

async function bookService(context: ServerContext, session: ReplySession, itemId: string, startAt: string): Promise<object> {
  const { business, details } = session
  const existingBooking = await findExistingBooking(context, session, startAt)
  if (existingBooking) {
    const note = 'This booking already exists, and no other was created. One reply creates at most one booking.'
    return { ...await describeBooking(context, session, existingBooking), note }
  }

  const { name: title, price, durationMin, isOnline, isPrepaid, location, videoLink } = await getBookableService(context, session, itemId)
  const type = isOnline ? 'consultation' : 'appointment'
  const prepayAmount = isPrepaid && isPositiveAmount(price) ? price : null
  const account = prepayAmount ? await getPaymentAccount(context, business.id) : null
  await assertSlotOffered(context, business.id, { type, startAt: new Date(startAt), endAt: addMinutes(startAt, durationMin) })
  await assertUnpaidLimit(context, session, { additionalCount: 1 })
  const summary = translateText(business.locale, 'assistant:summaries.booking', {
    title,
    time: formatEventTime(business, startAt),
    price: formatPrice(business, price),
  })
  requireAgreement(session, { startAt, amount: price }, summary)

  if (!details) {
    recordAction(session, { type: 'createBooking', title, startAt, prepayAmount })
    return SIMULATED_RESULT
  }
  const venue = isOnline ? { videoLink } : { location }
  const booking = await storeBooking(context, session, details, { ...venue, title, type, startAt, durationMin, prepayAmount, provider: account?.provider })
  return describeBooking(context, session, booking)
}

export function createBookingTool(context: ServerContext, session: ReplySession): ResponderTool | null {
  if (!isBookingEnabled(session) || session.missingRequirements.booking.includes('service')) {
    return null
  }
  return defineTool(context, session, {
    name: 'createBooking',
    description: 'Book a service at a free time that the customer has agreed to. A prepaid service is held until its payment link is paid.',
    inputSchema: localSlotSchema.extend({ itemId: idSchema }),
    execute: ({ itemId, ...slot }) => bookService(context, session, itemId, resolveStartAt(session, slot)),
  })
}

import { idSchema } from '@recado/contracts/common'
import type { AgendaEvent, EventUpdate } from '@recado/contracts/events'
import { isPositiveAmount } from '@recado/contracts/money'
import { addMinutes } from 'date-fns/addMinutes'
import { z } from 'zod'

import { ApiError } from '../../../http/errors.ts'
import type { ServerContext } from '../../../infrastructure/context.ts'
import { translateText } from '../../../infrastructure/i18n.ts'
import type { ResponderTool } from '../../../integrations/ai/responder.ts'
import { assertSlotOffered } from '../../agenda/availability.ts'
import { formatEventTime } from '../../agenda/event-texts.ts'
import { updateEvent } from '../../agenda/update-event.ts'
import { getPaymentLink } from '../../payments/payment-links.ts'
import { addBookingSource } from '../record-sources.ts'
import type { ReplySession } from '../reply-session.ts'
import { getCustomerBooking, isBookingEnabled, localSlotSchema, resolveStartAt } from './booking-lookup.ts'
import { defineTool, SIMULATED_RESULT } from './define-tool.ts'
import { finishRecordChange, requireAgreement } from './write-guards.ts'

/** Requests a handoff and throws if money for the booking has arrived or is being processed. */
async function requireUnpaidBooking(context: ServerContext, session: ReplySession, { businessId, id, paymentLinkId }: AgendaEvent): Promise<void> {
  const link = paymentLinkId ? await getPaymentLink(context, businessId, paymentLinkId) : null
  if (link && (link.isProcessing || isPositiveAmount(link.receivedAmount))) {
    session.isHandoffRequested = true
    throw new ApiError('forbidden', `Booking ${id} has a payment, so the conversation goes to a person`)
  }
}

async function changeBooking(context: ServerContext, session: ReplySession, booking: AgendaEvent, update: EventUpdate): Promise<object> {
  const { business, details } = session
  if (!details) {
    return SIMULATED_RESULT
  }
  const changedBooking = await updateEvent(context, business.id, booking.id, update, {
    requiresOfferedSlot: true,
    shouldNotifyCustomer: false,
    async attachEvent(transactionContext, event) {
      if (update.status === 'cancelled') {
        // A payment can arrive between the tool's first check and this lock.
        await requireUnpaidBooking(transactionContext, session, event)
      }
      await finishRecordChange(transactionContext, details, { kind: 'event', id: event.id })
    },
  })
  return { booking: addBookingSource(session, changedBooking) }
}

function buildSummary({ business }: ReplySession, change: 'reschedule' | 'cancellation', title: string, startAt: string): string {
  return translateText(business.locale, `assistant:summaries.${change}`, { title, time: formatEventTime(business, startAt) })
}

export function createRescheduleBookingTool(context: ServerContext, session: ReplySession): ResponderTool | null {
  if (!isBookingEnabled(session)) {
    return null
  }
  return defineTool(context, session, {
    name: 'rescheduleBooking',
    description: 'Move a booking of this customer to a free time that they have agreed to. Its payment stays valid.',
    inputSchema: localSlotSchema.extend({ bookingId: idSchema }),
    async execute({ bookingId, ...slot }) {
      const booking = await getCustomerBooking(context, session, bookingId)
      const startAt = resolveStartAt(session, slot)
      await assertSlotOffered(context, session.business.id, { ...booking, startAt: new Date(startAt), endAt: addMinutes(startAt, booking.durationMin) })
      requireAgreement(session, { startAt }, buildSummary(session, 'reschedule', booking.title, startAt))
      return changeBooking(context, session, booking, { startAt })
    },
  })
}

export function createCancelBookingTool(context: ServerContext, session: ReplySession): ResponderTool | null {
  if (!isBookingEnabled(session)) {
    return null
  }
  return defineTool(context, session, {
    name: 'cancelBooking',
    description: 'Cancel a booking of this customer after they have agreed. A paid booking goes to a person instead.',
    inputSchema: z.object({ bookingId: idSchema }),
    async execute({ bookingId }) {
      const booking = await getCustomerBooking(context, session, bookingId)
      await requireUnpaidBooking(context, session, booking)
      requireAgreement(session, { startAt: booking.startAt }, buildSummary(session, 'cancellation', booking.title, booking.startAt))
      return changeBooking(context, session, booking, { status: 'cancelled' })
    },
  })
}

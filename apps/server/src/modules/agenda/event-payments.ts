import type { AgendaEvent, EventStatus } from '@recado/contracts/events'
import { RELEASED_STATUSES } from '@recado/contracts/events'
import type { PaymentFlagReason } from '@recado/contracts/payments'
import type { PaymentLinkRow } from '@recado/db/schema'
import { events } from '@recado/db/schema'
import { eq } from 'drizzle-orm'

import type { ServerContext } from '../../infrastructure/context.ts'
import { getLinkDetails } from '../payments/payment-links.ts'
import { cancelOpenLink, saveLinkChanges } from '../payments/update-link.ts'
import { findOverlappingEvent } from './availability.ts'
import { propagateEventChange } from './event-changes.ts'
import { selectEvents } from './events.ts'
import { lockAgenda } from './locks.ts'

type EventOutcome = Pick<AgendaEvent, 'status' | 'needsNewTime'>

async function getPaidOutcome(context: ServerContext, event: AgendaEvent): Promise<EventOutcome> {
  if (event.status === 'confirmed' || event.status === 'done') {
    return { status: event.status, needsNewTime: false }
  }
  // A cancellation is explicit, so a payment does not revert it.
  if (event.status === 'cancelled') {
    return { status: 'cancelled', needsNewTime: true }
  }
  const placement = { id: event.id, type: event.type, startAt: new Date(event.startAt), endAt: new Date(event.endAt) }
  const isTimeAvailable = placement.startAt > context.clock.now() && !await findOverlappingEvent(context, event.businessId, placement)
  return isTimeAvailable ? { status: 'confirmed', needsNewTime: false } : { status: 'expired', needsNewTime: true }
}

export async function findLinkEvent(context: ServerContext, link: PaymentLinkRow): Promise<AgendaEvent | undefined> {
  const [event] = await selectEvents(context, link.businessId, eq(events.paymentLinkId, link.id))
  return event
}

/** Applies the new status of a locked link to its event, if it has one. Returns a flag reason when the owner must review the payment. */
export async function updateEventForLink(transactionContext: ServerContext, link: PaymentLinkRow): Promise<PaymentFlagReason | null> {
  const { businessId } = link
  const event = await findLinkEvent(transactionContext, link)
  if (!event) {
    return null
  }
  await lockAgenda(transactionContext, businessId, [event.customerId])
  const outcome: EventOutcome = link.status === 'paid'
    ? await getPaidOutcome(transactionContext, event)
    : { status: link.status === 'cancelled' ? 'cancelled' : 'expired', needsNewTime: false }
  await transactionContext.database.update(events).set(outcome).where(eq(events.id, event.id))
  await propagateEventChange(transactionContext, { businessId, eventId: event.id, previousEvent: event })
  return outcome.needsNewTime ? 'needs_new_time' : null
}

/** A link stays open only while its event is `pending_payment`, and flagged only while the event has no time. */
export async function updateLinkForEvent(transactionContext: ServerContext, { businessId, paymentLinkId }: AgendaEvent, newStatus: EventStatus): Promise<void> {
  if (!paymentLinkId || newStatus === 'pending_payment') {
    return
  }
  await cancelOpenLink(transactionContext, businessId, paymentLinkId)
  const link = await getLinkDetails(transactionContext, businessId, paymentLinkId)
  if (link.flagReason === 'needs_new_time' && !RELEASED_STATUSES.includes(newStatus)) {
    await saveLinkChanges(transactionContext, link, { flagReason: null })
  }
}

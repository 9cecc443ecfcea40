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
  // Somebody cancelled it on purpose, so a payment does not put it back.
  if (event.status === 'cancelled') {
    return { status: 'cancelled', needsNewTime: true }
  }
  const placement = { id: event.id, type: event.type, startAt: new Date(event.startAt), endAt: new Date(event.endAt) }
  const canTakePlace = placement.startAt > context.clock.now() && !await findOverlappingEvent(context, event.businessId, placement)
  return canTakePlace ? { status: 'confirmed', needsNewTime: false } : { status: 'expired', needsNewTime: true }
}

export async function findLinkEvent(context: ServerContext, link: PaymentLinkRow): Promise<AgendaEvent | undefined> {
  const [event] = await selectEvents(context, link.businessId, eq(events.paymentLinkId, link.id))
  return event
}

/** Follows the new status of a locked link, if an event carries it. Returns the reason when the owner must step in. */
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

import type { AgendaEvent } from '@recado/contracts/events'

import type { ServerContext } from '../../infrastructure/context.ts'
import type { Placement } from './availability.ts'
import { assertNoOverlap, assertSlotOffered } from './availability.ts'
import { sendEventNotice } from './event-notices.ts'
import { getEvent, publishEvent } from './events.ts'
import { replaceReminders } from './reminders.ts'

export interface EventChangeOptions {
  /** Accepts only a time that availability offers. Without it any free time is accepted, as for a member. */
  requiresOfferedSlot?: boolean
  /** False when the caller tells the customer itself. The default is true. */
  shouldNotifyCustomer?: boolean
  /** Runs in the transaction that stores the change, with the customer locked. If it throws, nothing is stored. */
  attachEvent?: (transactionContext: ServerContext, event: AgendaEvent) => Promise<unknown>
}

interface EventChange extends EventChangeOptions {
  businessId: string
  eventId: string
  /** Undefined for a new event. */
  previousEvent?: AgendaEvent
}

export async function assertBookable(context: ServerContext, businessId: string, placement: Placement, options: EventChangeOptions): Promise<void> {
  await (options.requiresOfferedSlot ? assertSlotOffered(context, businessId, placement) : assertNoOverlap(context, businessId, placement))
}

/** Brings the reminders, the customer and the apps up to date with an event whose row was just written. */
export async function propagateEventChange(transactionContext: ServerContext, change: EventChange): Promise<AgendaEvent> {
  const { previousEvent, shouldNotifyCustomer = true } = change
  const event = await getEvent(transactionContext, change.businessId, change.eventId)
  const isRebooked = previousEvent?.startAt !== event.startAt || previousEvent.customerId !== event.customerId
  if (isRebooked || previousEvent.status !== event.status) {
    await replaceReminders(transactionContext, event)
  }

  if (shouldNotifyCustomer && previousEvent && previousEvent.customerId !== event.customerId) {
    await sendEventNotice(transactionContext, previousEvent, { ...previousEvent, status: 'cancelled' })
  }
  const noticeOutcome = shouldNotifyCustomer ? await sendEventNotice(transactionContext, previousEvent, event) : 'queued'

  const publishedEvent = await publishEvent(transactionContext, event, {
    ...isRebooked && { customerResponse: null, reminderSentAt: null, hasUnsentNotice: false },
    ...noticeOutcome !== 'unneeded' && { hasUnsentNotice: noticeOutcome === 'unreachable' },
  })
  await change.attachEvent?.(transactionContext, publishedEvent)
  return publishedEvent
}

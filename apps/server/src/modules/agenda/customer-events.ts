import { eventReminders, events } from '@recado/db/schema'
import { and, eq, gt, inArray, or } from 'drizzle-orm'

import type { ServerContext } from '../../infrastructure/context.ts'
import type { CustomerMerge } from '../customers/queues.ts'

export async function reassignEvents(transactionContext: ServerContext, { businessId, customerId, duplicateId }: CustomerMerge): Promise<void> {
  await transactionContext.database.update(events).set({ customerId }).where(and(eq(events.businessId, businessId), eq(events.customerId, duplicateId)))
}

/** Cancels the customer's upcoming events, detaches all of them and replaces their free text. Returns their ids. */
export async function anonymizeEvents(transactionContext: ServerContext, businessId: string, customerId: string, title: string): Promise<string[]> {
  const { database, clock } = transactionContext
  const customerCondition = and(eq(events.businessId, businessId), eq(events.customerId, customerId))
  const upcomingCondition = or(eq(events.status, 'pending_payment'), and(eq(events.status, 'confirmed'), gt(events.startAt, clock.now())))

  await database.update(events).set({ status: 'cancelled' }).where(and(customerCondition, upcomingCondition))
  const rows = await database
    .update(events)
    .set({ title, customerId: null, location: null, videoLink: null, idempotencyKey: null, needsNewTime: false, hasUnsentNotice: false })
    .where(customerCondition)
    .returning({ id: events.id })
  const eventIds = rows.map(row => row.id)
  await database.delete(eventReminders).where(inArray(eventReminders.eventId, eventIds))
  return eventIds
}

/** Includes the reminders in progress, whose failure would otherwise fall back to email. */
export async function deleteAllReminders(context: ServerContext, businessId: string): Promise<void> {
  await context.database.delete(eventReminders).where(eq(eventReminders.businessId, businessId))
}

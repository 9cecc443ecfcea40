import type { AgendaEvent } from '@recado/contracts/events'
import { REMINDER_LEAD_HOURS } from '@recado/contracts/reminders'
import type { BusinessRow, ReminderRow } from '@recado/db/schema'
import { eventReminders } from '@recado/db/schema'
import { subHours } from 'date-fns/subHours'
import { and, eq } from 'drizzle-orm'

import type { ServerContext } from '../../infrastructure/context.ts'
import { runInTransaction } from '../../infrastructure/transactions.ts'
import { getBusiness } from '../businesses/businesses.ts'
import { publishEvent } from './events.ts'
import { lockEvent } from './locks.ts'

export interface ReminderDetails {
  reminder: ReminderRow
  event: AgendaEvent
  business: BusinessRow
}

export type ReminderOutcome = Pick<ReminderRow, 'status'> & Partial<Pick<ReminderRow, 'channel' | 'failureReason' | 'messageId'>>

/** A confirmed event gets the reminders that are not yet due. Any other keeps only the outcomes of past ones. */
export async function replaceReminders(transactionContext: ServerContext, event: AgendaEvent): Promise<void> {
  const { database, clock } = transactionContext
  const isConfirmed = event.status === 'confirmed'
  await database.delete(eventReminders).where(and(eq(eventReminders.eventId, event.id), isConfirmed ? undefined : eq(eventReminders.status, 'scheduled')))
  const reminders = REMINDER_LEAD_HOURS
    .map(leadHours => ({ businessId: event.businessId, eventId: event.id, leadHours, dueAt: subHours(event.startAt, leadHours) }))
    .filter(reminder => reminder.dueAt > clock.now())
  if (isConfirmed && reminders.length > 0) {
    await database.insert(eventReminders).values(reminders)
  }
}

export async function findReminder(context: ServerContext, businessId: string, reminderId: string): Promise<ReminderRow | undefined> {
  const [reminder] = await context.database
    .select()
    .from(eventReminders)
    .where(and(eq(eventReminders.businessId, businessId), eq(eventReminders.id, reminderId)))
  return reminder
}

/**
 * Runs `resolveOutcome` and stores its result in one transaction. It does nothing if the reminder was replaced
 * or has changed since `reminder` was read, so of several processes only one acts.
 */
export async function advanceReminder(
  context: ServerContext,
  reminder: ReminderRow,
  resolveOutcome: (transactionContext: ServerContext, details: ReminderDetails) => Promise<ReminderOutcome>,
): Promise<void> {
  const { businessId } = reminder
  await runInTransaction(context, async (transactionContext) => {
    const event = await lockEvent(transactionContext, businessId, reminder.eventId)
    const currentReminder = event.reminders.find(({ id }) => id === reminder.id)
    if (currentReminder?.status !== reminder.status || currentReminder.channel !== reminder.channel) {
      return
    }
    const outcome = await resolveOutcome(transactionContext, { reminder, event, business: await getBusiness(transactionContext, businessId) })
    await transactionContext.database.update(eventReminders).set({ failureReason: null, ...outcome }).where(eq(eventReminders.id, reminder.id))
    const isDispatched = reminder.status === 'scheduled' && outcome.status !== 'skipped'
    await publishEvent(transactionContext, event, isDispatched ? { reminderSentAt: context.clock.now() } : {})
  })
}

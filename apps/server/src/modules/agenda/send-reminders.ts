import { getReminderKey } from '@recado/contracts/reminders'
import { eventReminders, messages } from '@recado/db/schema'
import { subHours } from 'date-fns/subHours'
import { and, eq, gt, inArray, lte, ne } from 'drizzle-orm'

import type { ServerContext } from '../../infrastructure/context.ts'
import { sendAutomaticMessage } from '../conversations/automatic-messages.ts'
import { getConversationDetails } from '../conversations/conversations.ts'
import { notifyMembers } from '../notifications/notifications.ts'
import { buildCustomerText, formatEventTime, translateEventText } from './event-texts.ts'
import { buildReminderButtons } from './reminder-buttons.ts'
import { fallBackToEmail } from './reminder-fallback.ts'
import type { ReminderDetails, ReminderOutcome } from './reminders.ts'
import { advanceReminder } from './reminders.ts'

const STATUS_TRACKING_HOURS = 25

/** After downtime, a reminder is skipped once the event has started or a later reminder is due too. */
function isObsolete({ reminder, event }: ReminderDetails, now: Date): boolean {
  return new Date(event.startAt) <= now || event.reminders.some(({ leadHours, dueAt }) => leadHours < reminder.leadHours && new Date(dueAt) <= now)
}

async function remindCustomer(transactionContext: ServerContext, details: ReminderDetails, customerId: string): Promise<ReminderOutcome> {
  const { reminder, event, business } = details
  const result = await sendAutomaticMessage(transactionContext, business.id, {
    customerId,
    conversationId: event.conversationId,
    text: buildCustomerText(business, event, 'reminder.message'),
    template: {
      kind: 'reminder',
      values: { title: event.title, time: formatEventTime(business, event.startAt), details: event.videoLink || event.location || business.name },
    },
    buttons: buildReminderButtons(business.locale, reminder.id),
    cards: [{ kind: 'event', id: event.id }],
    clientMessageId: getReminderKey(reminder.id),
  })
  if (result.outcome === 'unreachable') {
    return fallBackToEmail(transactionContext, details, result.reason)
  }
  const { channel } = await getConversationDetails(transactionContext, business.id, result.message.conversationId)
  return { status: result.message.status, channel: channel.kind, messageId: result.message.id }
}

async function sendReminder(transactionContext: ServerContext, details: ReminderDetails): Promise<ReminderOutcome> {
  const { reminder, event, business } = details
  if (business.deletionRequestedAt || isObsolete(details, transactionContext.clock.now())) {
    return { status: 'skipped' }
  }
  await notifyMembers(transactionContext, business.id, {
    key: getReminderKey(reminder.id),
    topic: 'agenda',
    title: translateEventText(business, event, 'reminder.title'),
    body: translateEventText(business, event, event.customer ? 'reminder.bodyWithCustomer' : 'reminder.body'),
    path: `/events/${event.id}`,
  }, 'owners')
  return event.customerId ? remindCustomer(transactionContext, details, event.customerId) : { status: 'sent' }
}

export async function sendDueReminders(context: ServerContext): Promise<void> {
  const dueReminders = await context.database
    .select()
    .from(eventReminders)
    .where(and(eq(eventReminders.status, 'scheduled'), lte(eventReminders.dueAt, context.clock.now())))
    .orderBy(eventReminders.dueAt)

  for (const reminder of dueReminders) {
    await advanceReminder(context, reminder, sendReminder)
      .catch((error: unknown) => context.logger.error({ error, reminderId: reminder.id }, 'Sending a reminder failed'))
  }
}

/** Copies the delivery status of each recent reminder's message. A failed message can still be retried from Chat. */
export async function trackReminderStatuses(context: ServerContext): Promise<void> {
  const outdatedReminders = await context.database
    .select({ reminder: eventReminders, status: messages.status })
    .from(eventReminders)
    .innerJoin(messages, eq(messages.id, eventReminders.messageId))
    .where(and(
      inArray(eventReminders.status, ['pending', 'sent', 'delivered', 'failed']),
      gt(eventReminders.dueAt, subHours(context.clock.now(), STATUS_TRACKING_HOURS)),
      ne(messages.status, eventReminders.status),
    ))

  for (const { reminder, status } of outdatedReminders) {
    await advanceReminder(context, reminder, async (transactionContext, details) => {
      return status === 'failed' ? fallBackToEmail(transactionContext, details, 'delivery_failed') : { status }
    }).catch((error: unknown) => context.logger.error({ error, reminderId: reminder.id }, 'Tracking a reminder failed'))
  }
}

import type { AgendaEvent } from '@recado/contracts/events'
import type { ReminderFailureReason } from '@recado/contracts/reminders'

import type { ServerContext } from '../../infrastructure/context.ts'
import type { JobAttempt } from '../../infrastructure/jobs.ts'
import { enqueueJob } from '../../infrastructure/jobs.ts'
import type { Email } from '../../integrations/mail/mailer.ts'
import { getBusiness } from '../businesses/businesses.ts'
import { getCustomer } from '../customers/customers.ts'
import { notifyMembers } from '../notifications/notifications.ts'
import { listVenueLines, translateEventText } from './event-texts.ts'
import { getEvent } from './events.ts'
import type { ReminderJob } from './queues.ts'
import { REMINDER_EMAIL_QUEUE } from './queues.ts'
import type { ReminderDetails, ReminderOutcome } from './reminders.ts'
import { advanceReminder, findReminder } from './reminders.ts'

/** Null when the customer has no address or the event is no longer confirmed and upcoming. */
async function buildReminderEmail(context: ServerContext, event: AgendaEvent): Promise<Email | null> {
  const customer = event.customerId ? await getCustomer(context, event.businessId, event.customerId) : null
  if (!customer?.email || event.status !== 'confirmed' || new Date(event.startAt) <= context.clock.now()) {
    return null
  }
  const business = await getBusiness(context, event.businessId)
  const getText = (key: string): string => translateEventText(business, event, `reminder.${key}`)
  return {
    to: customer.email,
    locale: business.locale,
    subject: getText('emailSubject'),
    heading: event.title,
    paragraphs: [getText('message'), ...listVenueLines(business, event), getText('emailFooter')],
  }
}

async function reportUnreachedCustomer(
  transactionContext: ServerContext,
  { event, business }: ReminderDetails,
  failureReason: ReminderFailureReason,
): Promise<ReminderOutcome> {
  await notifyMembers(transactionContext, business.id, {
    key: `unreached:${event.id}`,
    // The topic `agenda` has just used its email throttle for the owner's own reminder.
    topic: 'business',
    title: translateEventText(business, event, 'unreached.title'),
    body: translateEventText(business, event, 'unreached.body'),
    path: `/events/${event.id}`,
  }, 'owners')
  return { status: 'failed', failureReason }
}

/** For a reminder that no channel delivered. Without an email address it fails for `failureReason`, and the owner is told. */
export async function fallBackToEmail(
  transactionContext: ServerContext,
  details: ReminderDetails,
  failureReason: ReminderFailureReason,
): Promise<ReminderOutcome> {
  if (!await buildReminderEmail(transactionContext, details.event)) {
    return reportUnreachedCustomer(transactionContext, details, failureReason)
  }
  await enqueueJob(transactionContext, REMINDER_EMAIL_QUEUE, { businessId: details.business.id, reminderId: details.reminder.id })
  return { status: 'pending', channel: 'email', messageId: null }
}

/** Returns whether the mail server accepted the email. A failure before the last attempt is thrown, so that the job is retried. */
async function trySendEmail(context: ServerContext, email: Email, attempt: JobAttempt): Promise<boolean> {
  try {
    await context.integrations.mailer.sendEmail(email)
    return true
  }
  catch (error) {
    if (!attempt.isLastAttempt) {
      throw error
    }
    context.logger.warn({ error }, 'Reminder email abandoned after the last attempt')
    return false
  }
}

export async function sendReminderEmail(context: ServerContext, { businessId, reminderId }: ReminderJob, attempt: JobAttempt): Promise<void> {
  const reminder = await findReminder(context, businessId, reminderId)
  if (reminder?.status !== 'pending') {
    return
  }
  const email = await buildReminderEmail(context, await getEvent(context, businessId, reminder.eventId))
  const isSent = email !== null && await trySendEmail(context, email, attempt)
  await advanceReminder(context, reminder, async (transactionContext, details) => {
    if (!email) {
      return { status: 'skipped' }
    }
    return isSent ? { status: 'sent' } : reportUnreachedCustomer(transactionContext, details, 'delivery_failed')
  })
}

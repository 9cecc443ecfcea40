import type { JobWorker } from '../../infrastructure/jobs.ts'
import { defineRecurringWorker, defineWorker } from '../../infrastructure/jobs.ts'
import { REMINDER_EMAIL_QUEUE } from './queues.ts'
import { sendReminderEmail } from './reminder-fallback.ts'
import { sendDueReminders, trackReminderStatuses } from './send-reminders.ts'

export const AGENDA_JOB_WORKERS: JobWorker[] = [
  defineWorker(REMINDER_EMAIL_QUEUE, sendReminderEmail),
  defineRecurringWorker('send-reminders', '* * * * *', sendDueReminders),
  defineRecurringWorker('track-reminders', '* * * * *', trackReminderStatuses),
]

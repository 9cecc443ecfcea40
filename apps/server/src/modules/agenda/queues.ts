import { z } from 'zod'

import { defineQueue } from '../../infrastructure/jobs.ts'

const reminderJobSchema = z.object({ businessId: z.string(), reminderId: z.string() })
export type ReminderJob = z.infer<typeof reminderJobSchema>

export const REMINDER_EMAIL_QUEUE = defineQueue({ name: 'send-reminder-email', payloadSchema: reminderJobSchema, options: { retryLimit: 8 } })

import { z } from 'zod'

import { CHANNEL_KINDS } from './channels.ts'
import { idSchema, timestampSchema } from './common.ts'
import { MESSAGE_STATUSES } from './messages.ts'

export const REMINDER_LEAD_HOURS = [24, 1]

/** Once a reminder is due, its status is that of its message or email. */
export const REMINDER_STATUSES = ['scheduled', 'skipped', ...MESSAGE_STATUSES] as const

export const REMINDER_CHANNELS = [...CHANNEL_KINDS, 'email'] as const

export const REMINDER_FAILURE_REASONS = ['no_conversation', 'window_closed', 'channel_not_connected', 'delivery_failed'] as const
export type ReminderFailureReason = typeof REMINDER_FAILURE_REASONS[number]

export const reminderSchema = z.object({
  id: idSchema,
  leadHours: z.int(),
  dueAt: timestampSchema,
  status: z.enum(REMINDER_STATUSES),
  /** Null until the customer's reminder is sent, and for an event without a customer. */
  channel: z.enum(REMINDER_CHANNELS).nullable(),
  failureReason: z.enum(REMINDER_FAILURE_REASONS).nullable(),
})
export type Reminder = z.infer<typeof reminderSchema>

/** The key of both the server's notification and the one that the owner's phone schedules. */
export function getReminderKey(reminderId: string): string {
  return `reminder:${reminderId}`
}

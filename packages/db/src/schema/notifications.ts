import type { Notification } from '@recado/contracts/notifications'
import { jsonb, pgTable, uuid } from 'drizzle-orm/pg-core'

import { createBusinessIdColumn, members } from './businesses.ts'
import { createIdColumn } from './columns.ts'

export type NotificationContent
  = | { type: 'push', notification: Notification }
    | { type: 'email', subject: string, heading: string, paragraphs: string[] }

/** Holds the text of a notification until its job has sent it, since job payloads hold ids only. */
export const pendingNotifications = pgTable('pending_notifications', {
  id: createIdColumn(),
  businessId: createBusinessIdColumn(),
  memberId: uuid().notNull().references(() => members.id, { onDelete: 'cascade' }),
  content: jsonb().$type<NotificationContent>().notNull(),
})

import type { Notification } from '@recado/contracts/notifications'
import { jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core'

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
  /** A newer push with this key replaces the content. Null for an email, and once the job has read the row. */
  replacementKey: text(),
}, table => [uniqueIndex('pending_notifications_replacement_key').on(table.memberId, table.replacementKey)])

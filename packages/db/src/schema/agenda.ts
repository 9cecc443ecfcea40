import type { Shift } from '@recado/contracts/business-hours'
import { CUSTOMER_RESPONSES, EVENT_STATUSES, EVENT_TYPES } from '@recado/contracts/events'
import { REMINDER_CHANNELS, REMINDER_FAILURE_REASONS, REMINDER_STATUSES } from '@recado/contracts/reminders'
import { sql } from 'drizzle-orm'
import { boolean, index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core'

import { createBusinessIdColumn } from './businesses.ts'
import { createIdColumn, createTimestampColumn, createVersionColumns } from './columns.ts'
import { conversations } from './conversations.ts'
import { customers } from './customers.ts'
import { paymentLinks } from './payments.ts'

/** A migration adds the exclusion constraint `events_no_overlap`, which Drizzle cannot express. */
export const events = pgTable('events', {
  id: createIdColumn(),
  businessId: createBusinessIdColumn(),
  customerId: uuid().references(() => customers.id, { onDelete: 'cascade' }),
  conversationId: uuid().references(() => conversations.id, { onDelete: 'set null' }),
  type: text({ enum: EVENT_TYPES }).notNull(),
  title: text().notNull(),
  startAt: createTimestampColumn().notNull(),
  endAt: createTimestampColumn().notNull(),
  location: text(),
  videoLink: text(),
  status: text({ enum: EVENT_STATUSES }).notNull(),
  paymentLinkId: uuid().references(() => paymentLinks.id, { onDelete: 'set null' }),
  needsNewTime: boolean().notNull().default(false),
  hasUnsentNotice: boolean().notNull().default(false),
  customerResponse: text({ enum: CUSTOMER_RESPONSES }),
  reminderSentAt: createTimestampColumn(),
  idempotencyKey: text(),
  createdAt: createTimestampColumn().notNull(),
  ...createVersionColumns('events'),
}, table => [
  index('events_start').on(table.businessId, table.startAt, table.id),
  index('events_created').on(table.businessId, table.createdAt),
  index('events_customer').on(table.customerId, table.startAt, table.id),
  index('events_conversation').on(table.conversationId),
  index('events_needs_new_time').on(table.businessId, table.startAt, table.id).where(sql`${table.needsNewTime}`),
  uniqueIndex('events_idempotency_key').on(table.businessId, table.idempotencyKey),
  uniqueIndex('events_payment_link').on(table.paymentLinkId),
])
export type EventRow = typeof events.$inferSelect

export const eventReminders = pgTable('event_reminders', {
  id: createIdColumn(),
  businessId: createBusinessIdColumn(),
  eventId: uuid().notNull().references(() => events.id, { onDelete: 'cascade' }),
  leadHours: integer().notNull(),
  dueAt: createTimestampColumn().notNull(),
  status: text({ enum: REMINDER_STATUSES }).notNull().default('scheduled'),
  channel: text({ enum: REMINDER_CHANNELS }),
  failureReason: text({ enum: REMINDER_FAILURE_REASONS }),
  /** The message whose status the reminder follows. Not a foreign key, which would slow the deletion of every message. */
  messageId: uuid(),
}, table => [
  uniqueIndex('event_reminders_event').on(table.eventId, table.leadHours),
  index('event_reminders_due').on(table.status, table.dueAt),
  index('event_reminders_business').on(table.businessId),
])
export type ReminderRow = typeof eventReminders.$inferSelect

export const businessHours = pgTable('business_hours', {
  businessId: createBusinessIdColumn().primaryKey(),
  weeklyShifts: jsonb().$type<Shift[][]>().notNull(),
  closedDates: jsonb().$type<string[]>().notNull(),
  minNoticeMin: integer().notNull(),
})

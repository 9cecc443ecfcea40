import type { Page } from '@recado/contracts/common'
import type { AgendaEvent, EventQuery } from '@recado/contracts/events'
import { MAX_EVENT_DURATION_MIN } from '@recado/contracts/events'
import type { Reminder } from '@recado/contracts/reminders'
import type { EventRow, ReminderRow } from '@recado/db/schema'
import { conversations, customers, eventReminders, events, paymentLinks } from '@recado/db/schema'
import { differenceInMinutes } from 'date-fns/differenceInMinutes'
import { subMinutes } from 'date-fns/subMinutes'
import type { SQL } from 'drizzle-orm'
import { and, eq, getTableColumns, gt, inArray, lt, sql } from 'drizzle-orm'

import type { Keyset } from '../../http/pagination.ts'
import { buildCursorCondition, buildPage, buildSortOrder } from '../../http/pagination.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import { requireRow } from '../../infrastructure/queries.ts'
import { emitEvent, getBusinessRoom } from '../../infrastructure/realtime.ts'
import { CUSTOMER_SUMMARY_COLUMNS } from '../customers/customer-serialization.ts'

const START_KEYSET: Keyset<AgendaEvent> = { columns: [events.startAt, events.id], direction: 'asc', getValues: event => [event.startAt, event.id] }

const EVENT_COLUMNS = {
  ...getTableColumns(events),
  customer: CUSTOMER_SUMMARY_COLUMNS,
  conversationId: sql<string | null>`coalesce(${events.conversationId}, (
    select ${conversations.id} from ${conversations}
    where ${conversations.customerId} = ${events.customerId}
    order by ${conversations.lastMessageAt} desc limit 1
  ))`,
  prepayAmount: paymentLinks.amount,
  isPaid: sql<boolean>`${paymentLinks.paidAt} is not null`,
}

function serializeReminder({ id, leadHours, dueAt, status, channel, failureReason }: ReminderRow): Reminder {
  return { id, leadHours, dueAt: dueAt.toISOString(), status, channel, failureReason }
}

/** Earliest first. */
export async function selectEvents(context: ServerContext, businessId: string, condition: SQL | undefined, limit = 1): Promise<AgendaEvent[]> {
  const rows = await context.database
    .select(EVENT_COLUMNS)
    .from(events)
    .leftJoin(customers, eq(customers.id, events.customerId))
    .leftJoin(paymentLinks, eq(paymentLinks.id, events.paymentLinkId))
    .where(and(eq(events.businessId, businessId), condition))
    .orderBy(...buildSortOrder(START_KEYSET))
    .limit(limit)
  const reminders = await context.database
    .select()
    .from(eventReminders)
    .where(inArray(eventReminders.eventId, rows.map(row => row.id)))
    .orderBy(eventReminders.dueAt)

  return rows.map(({ idempotencyKey, updatedAt, ...row }) => ({
    ...row,
    startAt: row.startAt.toISOString(),
    endAt: row.endAt.toISOString(),
    durationMin: differenceInMinutes(row.endAt, row.startAt),
    reminders: reminders.filter(reminder => reminder.eventId === row.id).map(serializeReminder),
    reminderSentAt: row.reminderSentAt?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
  }))
}

export async function getEvent(context: ServerContext, businessId: string, eventId: string): Promise<AgendaEvent> {
  return requireRow(await selectEvents(context, businessId, eq(events.id, eventId)), 'Event', eventId)
}

export function buildEndsAfterCondition(instant: Date): SQL | undefined {
  // The redundant bound on `startAt` keeps the index scan from reading the whole history.
  return and(gt(events.endAt, instant), gt(events.startAt, subMinutes(instant, MAX_EVENT_DURATION_MIN)))
}

export async function listEvents(context: ServerContext, businessId: string, query: EventQuery): Promise<Page<AgendaEvent>> {
  const condition = and(
    query.from ? buildEndsAfterCondition(new Date(query.from)) : undefined,
    query.to ? lt(events.startAt, new Date(query.to)) : undefined,
    query.customerId ? eq(events.customerId, query.customerId) : undefined,
    query.status ? eq(events.status, query.status) : undefined,
    query.needsNewTime === undefined ? undefined : eq(events.needsNewTime, query.needsNewTime),
    buildCursorCondition(START_KEYSET, query.cursor),
  )
  return buildPage(START_KEYSET, await selectEvents(context, businessId, condition, query.limit + 1), query.limit, event => event)
}

/** Saves `changes` and emits the event. `rowVersion` advances even without them, because an event includes its reminders and payment. */
export async function publishEvent(
  context: ServerContext,
  { businessId, id }: Pick<EventRow, 'businessId' | 'id'>,
  changes: Partial<EventRow> = {},
): Promise<AgendaEvent> {
  await context.database.update(events).set({ ...changes, updatedAt: sql`now()` }).where(and(eq(events.businessId, businessId), eq(events.id, id)))
  const event = await getEvent(context, businessId, id)
  emitEvent(context, getBusinessRoom(businessId), 'event.updated', event)
  return event
}

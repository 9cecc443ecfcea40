import { minutesInDay } from 'date-fns/constants'
import { z } from 'zod'

import { createPageSchema, dateInputSchema, idSchema, pageQuerySchema, timestampInputSchema, timestampSchema } from './common.ts'
import { customerSummarySchema } from './customers.ts'
import { amountSchema } from './money.ts'
import { paymentProviderKindSchema } from './payment-providers.ts'
import { idempotencyKeySchema } from './payments.ts'
import { reminderSchema } from './reminders.ts'

export const EVENT_ERROR_STATUSES = {
  event_overlap: 409,
  event_status_conflict: 409,
  slot_not_offered: 409,
  event_in_past: 422,
} as const

export const MAX_EVENT_TITLE_LENGTH = 120
export const MAX_EVENT_LOCATION_LENGTH = 200
export const MAX_VIDEO_LINK_LENGTH = 500
export const MAX_EVENT_DURATION_MIN = minutesInDay

export const EVENT_TYPES = ['appointment', 'consultation', 'other'] as const

export const EVENT_STATUSES = ['pending_payment', 'confirmed', 'cancelled', 'done', 'expired'] as const
export type EventStatus = typeof EVENT_STATUSES[number]

/** An event in one of these statuses does not occupy its time. */
export const RELEASED_STATUSES: EventStatus[] = ['cancelled', 'expired']

/** The buttons of a reminder. */
export const CUSTOMER_RESPONSES = ['confirm', 'reschedule'] as const
export type CustomerResponse = typeof CUSTOMER_RESPONSES[number]

export const eventSchema = z.object({
  id: idSchema,
  businessId: idSchema,
  customerId: idSchema.nullable(),
  customer: customerSummarySchema.nullable(),
  /** The conversation in which it was booked, or else the customer's latest. */
  conversationId: idSchema.nullable(),
  type: z.enum(EVENT_TYPES),
  title: z.string(),
  startAt: timestampSchema,
  endAt: timestampSchema,
  durationMin: z.int(),
  location: z.string().nullable(),
  videoLink: z.string().nullable(),
  status: z.enum(EVENT_STATUSES),
  paymentLinkId: idSchema.nullable(),
  prepayAmount: z.string().nullable(),
  isPaid: z.boolean(),
  /** The payment arrived when the event could no longer take place at `startAt`. */
  needsNewTime: z.boolean(),
  /** No channel could take the latest message about the booking. */
  hasUnsentNotice: z.boolean(),
  customerResponse: z.enum(CUSTOMER_RESPONSES).nullable(),
  reminders: z.array(reminderSchema),
  reminderSentAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
  rowVersion: z.int(),
})
export type AgendaEvent = z.infer<typeof eventSchema>

export const eventPageSchema = createPageSchema(eventSchema)

const durationSchema = z.int().min(5).max(MAX_EVENT_DURATION_MIN)

export const eventQuerySchema = pageQuerySchema.extend({
  /** Selects the events that end after `from` and start before `to`. */
  from: timestampInputSchema.optional(),
  to: timestampInputSchema.optional(),
  customerId: idSchema.optional(),
  status: z.enum(EVENT_STATUSES).optional(),
  needsNewTime: z.stringbool().optional(),
})
export type EventQuery = z.infer<typeof eventQuerySchema>

export const venueSchema = z.object({
  location: z.string().trim().max(MAX_EVENT_LOCATION_LENGTH).nullish(),
  videoLink: z.httpUrl().max(MAX_VIDEO_LINK_LENGTH).nullish(),
})

export const eventFieldsSchema = z.object({
  title: z.string().trim().min(1).max(MAX_EVENT_TITLE_LENGTH),
  type: z.enum(EVENT_TYPES),
  customerId: idSchema.nullish(),
  startAt: timestampInputSchema,
  durationMin: durationSchema,
  ...venueSchema.shape,
})

export function hasPayerIfPrepaid({ prepayAmount, customerId }: { prepayAmount?: string | null, customerId?: string | null }): boolean {
  return !prepayAmount || Boolean(customerId)
}
export const MISSING_PAYER_ISSUE = { path: ['customerId'], params: { messageKey: 'prepayWithoutCustomer' } }

export const eventInputSchema = eventFieldsSchema.extend({
  /** Creates a payment link, and holds the time until it is paid or expires. */
  prepayAmount: amountSchema.nullish(),
  /** Defaults to the first connected provider. */
  provider: paymentProviderKindSchema.optional(),
  /** The conversation of the customer that is preferred for messages about the event. */
  conversationId: idSchema.optional(),
  idempotencyKey: idempotencyKeySchema.optional(),
}).refine(hasPayerIfPrepaid, MISSING_PAYER_ISSUE)
export type EventInput = z.infer<typeof eventInputSchema>

const requestedStatusSchema = z.enum(['confirmed', 'cancelled', 'done'])
export type RequestedStatus = z.infer<typeof requestedStatusSchema>

export const eventUpdateSchema = eventFieldsSchema.extend({ status: requestedStatusSchema }).partial()
export type EventUpdate = z.infer<typeof eventUpdateSchema>

export const availabilityQuerySchema = z.object({
  /** In the business's time zone. */
  date: dateInputSchema,
  durationMin: z.coerce.number().pipe(durationSchema),
})

const slotSchema = z.object({ startAt: timestampSchema })
export type Slot = z.infer<typeof slotSchema>

export const slotPageSchema = createPageSchema(slotSchema)

/** The `details` of an `event_overlap` error. */
export const overlapDetailsSchema = z.object({
  event: eventSchema.pick({ id: true, title: true, startAt: true, endAt: true }),
  nearestSlots: z.array(slotSchema),
})
export type OverlapDetails = z.infer<typeof overlapDetailsSchema>

type EventState = Pick<AgendaEvent, 'status' | 'needsNewTime'>

const NEXT_STATUSES: Record<EventStatus, RequestedStatus[]> = {
  pending_payment: ['confirmed', 'cancelled'],
  confirmed: ['done', 'cancelled'],
  expired: ['confirmed'],
  cancelled: [],
  done: [],
}

/** An event that needs a new time is confirmed by moving it, and is done if it took place after all. */
export function canRequestStatus(event: EventState, status: RequestedStatus): boolean {
  return event.needsNewTime ? status !== 'confirmed' : NEXT_STATUSES[event.status].includes(status)
}

export function canEditEvent({ status, needsNewTime }: EventState): boolean {
  return needsNewTime || status === 'pending_payment' || status === 'confirmed'
}

import type { Item } from '@recado/contracts/catalog'
import type { AgendaEvent } from '@recado/contracts/events'
import { eventFieldsSchema, hasPayerIfPrepaid, MISSING_PAYER_ISSUE } from '@recado/contracts/events'
import { amountSchema } from '@recado/contracts/money'
import { paymentProviderKindSchema } from '@recado/contracts/payment-providers'
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes'
import type { UseFormReturn } from 'react-hook-form'
import type { z } from 'zod'

import { VENUE_FORM_SHAPE } from './venue-form'

/** `prepayAmount` is null while the prepay switch is off. */
export const eventFormSchema = eventFieldsSchema
  .extend({
    ...VENUE_FORM_SHAPE,
    prepayAmount: amountSchema.nullable(),
    provider: paymentProviderKindSchema.optional(),
  })
  .refine(hasPayerIfPrepaid, MISSING_PAYER_ISSUE)

export type EventFormValues = z.input<typeof eventFormSchema>
export type EventFormOutput = z.output<typeof eventFormSchema>
export type EventForm = UseFormReturn<EventFormValues, unknown, EventFormOutput>

/** The price of `service`, or an empty amount when it has none in the business's `currency`. */
export function getDefaultPrepayAmount(service: Item | undefined, currency: string): string {
  return service?.currency === currency ? service.price : ''
}

/** `event` is the event to edit, or what is known of a new one. */
export function buildFormValues(event: Partial<AgendaEvent>, now: Date): EventFormValues {
  return {
    title: event.title ?? '',
    type: event.type ?? 'appointment',
    customerId: event.customerId ?? null,
    startAt: event.startAt ?? roundToNearestMinutes(now, { nearestTo: 30, roundingMethod: 'ceil' }).toISOString(),
    durationMin: event.durationMin ?? 60,
    location: event.location ?? '',
    videoLink: event.videoLink ?? '',
    prepayAmount: null,
  }
}

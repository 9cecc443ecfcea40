import type { AgendaEvent } from '@recado/contracts/events'
import type { BusinessRow } from '@recado/db/schema'

import { translateText } from '../../infrastructure/i18n.ts'

export function formatEventTime({ locale, timezone }: BusinessRow, startAt: string): string {
  const options = { weekday: 'long', day: 'numeric', month: 'long', hour: '2-digit', minute: '2-digit', hourCycle: 'h23' } as const
  return new Date(startAt).toLocaleString(locale, { ...options, timeZone: timezone })
}

/** A text of the `agenda` namespace, with the event's facts as values. */
export function translateEventText(business: BusinessRow, event: AgendaEvent, key: string, values: Record<string, string | number> = {}): string {
  return translateText(business.locale, `agenda:${key}`, {
    businessName: business.name,
    customerName: event.customer?.displayName || event.customer?.phone || translateText(business.locale, 'agenda:unnamedCustomer'),
    title: event.title,
    time: formatEventTime(business, event.startAt),
    ...values,
  })
}

/** The location and the video link. The customer gets them only for a confirmed event. */
export function listVenueLines({ locale }: BusinessRow, { status, location, videoLink }: AgendaEvent): string[] {
  if (status !== 'confirmed') {
    return []
  }
  return [
    ...location ? [translateText(locale, 'agenda:location', { location })] : [],
    ...videoLink ? [translateText(locale, 'agenda:videoLink', { url: videoLink })] : [],
  ]
}

export function buildCustomerText(business: BusinessRow, event: AgendaEvent, key: string): string {
  return [translateEventText(business, event, key), ...listVenueLines(business, event)].join('\n')
}

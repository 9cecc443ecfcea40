import type { AgendaEvent, EventInput, EventUpdate } from '@recado/contracts/events'
import { eventSchema } from '@recado/contracts/events'

import { requestApi } from '@/lib/api-client'

import { applyEvent } from './event-cache'

export async function createEvent(body: EventInput): Promise<AgendaEvent> {
  const event = await requestApi('/api/events', { method: 'POST', body, schema: eventSchema })
  applyEvent(event)
  return event
}

export async function updateEvent(eventId: string, body: EventUpdate): Promise<AgendaEvent> {
  const event = await requestApi(`/api/events/${eventId}`, { method: 'PATCH', body, schema: eventSchema })
  applyEvent(event)
  return event
}

import { MAX_PAGE_SIZE } from '@recado/contracts/common'
import type { AgendaEvent, eventQuerySchema } from '@recado/contracts/events'
import { eventPageSchema, eventSchema } from '@recado/contracts/events'
import type { UseQueryResult } from '@tanstack/react-query'
import { useQuery } from '@tanstack/react-query'
import type { z } from 'zod'

import { requestApi } from '@/lib/api-client'

import { EVENT_LIST_KEY, findListedEvent, getEventKey } from './event-cache'

type EventFilters = z.input<typeof eventQuerySchema>

async function fetchAllEvents(filters: EventFilters, signal: AbortSignal): Promise<AgendaEvent[]> {
  const { items, nextCursor } = await requestApi('/api/events', { query: { ...filters, limit: MAX_PAGE_SIZE }, schema: eventPageSchema, signal })
  return nextCursor ? [...items, ...await fetchAllEvents({ ...filters, cursor: nextCursor }, signal)] : items
}

/** Loads every page, earliest first, so `filters` must bound the result. */
export function useEventsQuery(filters: EventFilters): UseQueryResult<AgendaEvent[]> {
  return useQuery({ queryKey: [...EVENT_LIST_KEY, filters], queryFn: ({ signal }) => fetchAllEvents(filters, signal) })
}

/** Idle while there is no id. It starts from a cached list, so a listed event also opens offline. */
export function useEventQuery(eventId: string | undefined): UseQueryResult<AgendaEvent> {
  return useQuery({
    queryKey: getEventKey(eventId),
    queryFn: ({ signal }) => requestApi(`/api/events/${eventId}`, { schema: eventSchema, signal }),
    enabled: eventId !== undefined,
    initialData: () => findListedEvent(eventId),
    initialDataUpdatedAt: 0,
  })
}

import type { AgendaEvent, EventQuery } from '@recado/contracts/events'
import { eventQuerySchema } from '@recado/contracts/events'
import type { QueryKey } from '@tanstack/react-query'

import { patchQueries, patchRow } from '@/lib/cache-patches'
import { queryClient } from '@/lib/query-client'

/** The key of a list continues with its filters. */
export const EVENT_LIST_KEY = ['events', 'list']

export function getEventKey(eventId: string | undefined): QueryKey {
  return ['events', 'detail', eventId]
}

function matchesFilters(event: AgendaEvent, { from, to, customerId, status, needsNewTime }: EventQuery): boolean {
  return (from === undefined || event.endAt > from)
    && (to === undefined || event.startAt < to)
    && (customerId === undefined || event.customerId === customerId)
    && (status === undefined || event.status === status)
    && (needsNewTime === undefined || event.needsNewTime === needsNewTime)
}

export function findListedEvent(eventId: string | undefined): AgendaEvent | undefined {
  const lists = queryClient.getQueriesData<AgendaEvent[]>({ queryKey: EVENT_LIST_KEY })
  return lists.flatMap(([, events]) => events ?? []).find(event => event.id === eventId)
}

export function applyEvent(event: AgendaEvent): void {
  patchRow(getEventKey(event.id), event)
  patchQueries<AgendaEvent[]>(EVENT_LIST_KEY, (events, queryKey) => {
    if (events.some(({ id, rowVersion }) => id === event.id && rowVersion > event.rowVersion)) {
      return events
    }
    const otherEvents = events.filter(({ id }) => id !== event.id)
    const isIncluded = matchesFilters(event, eventQuerySchema.parse(queryKey[EVENT_LIST_KEY.length]))
    return isIncluded ? [...otherEvents, event].sort((first, second) => first.startAt.localeCompare(second.startAt)) : otherEvents
  })
}

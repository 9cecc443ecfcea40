import { formatCalendarDate } from '@recado/contracts/calendar'
import { addCalendarDays, getMinuteOfDay, getWeekdayIndex, resolveInstant } from '@recado/contracts/wall-clock'
import { daysInWeek } from 'date-fns/constants'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useState } from 'react'
import { z } from 'zod'

import { useBusinessHoursQuery } from '@/features/business-hours/hours-queries'
import { useEventsQuery } from '@/features/events/event-queries'
import { useAccount } from '@/lib/account-context'
import { useIsOffline } from '@/lib/connectivity'
import { useNow } from '@/lib/use-now'

import { buildWeek } from './agenda-days'
import { AgendaView } from './AgendaView'
import type { AgendaMode } from './timeline-metrics'

/** `date` is the selected calendar date, and defaults to today. */
export function AgendaContainer({ date }: { date?: string }): ReactNode {
  const { timezone } = useAccount().business
  const now = useNow()
  const isOffline = useIsOffline()
  const today = formatCalendarDate(now, timezone)
  const [mode, setMode] = useState<AgendaMode>('day')
  const selectedDate = z.iso.date().catch(today).parse(date)
  const firstDate = addCalendarDays(selectedDate, -getWeekdayIndex(selectedDate))

  const weekQuery = useEventsQuery({
    from: resolveInstant(firstDate, 0, timezone).toISOString(),
    to: resolveInstant(addCalendarDays(firstDate, daysInWeek), 0, timezone).toISOString(),
  })
  const flaggedEvents = useEventsQuery({ needsNewTime: 'true' }).data ?? []
  const hours = useBusinessHoursQuery().data

  return (
    <AgendaView
      weekQuery={weekQuery}
      week={buildWeek(firstDate, weekQuery.data ?? [], hours, timezone)}
      flaggedEvents={flaggedEvents}
      mode={mode}
      selectedDate={selectedDate}
      today={today}
      currentMinute={getMinuteOfDay(now, timezone)}
      isOffline={isOffline}
      onChangeMode={setMode}
      onSelectDate={nextDate => router.setParams({ date: nextDate })}
      onOpenEvent={event => router.push(`/events/${event.id}`)}
      onCreateEvent={(startDate, minute) => router.push({ pathname: '/event-editor', params: { startAt: resolveInstant(startDate, minute, timezone).toISOString() } })}
    />
  )
}

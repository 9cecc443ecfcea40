import type { AgendaEvent } from '@recado/contracts/events'
import { eventPageSchema } from '@recado/contracts/events'
import { getReminderKey } from '@recado/contracts/reminders'
import { useMutation, useQuery } from '@tanstack/react-query'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'

import type { ScheduledNotification } from '@/device/device-services'
import { useDeviceServices } from '@/device/device-services'
import { EVENT_LIST_KEY } from '@/features/events/event-cache'
import { useAccount } from '@/lib/account-context'
import { requestApi } from '@/lib/api-client'
import { getCustomerName } from '@/lib/customer-name'
import { useDateFormatter } from '@/lib/dates'

import { MAX_SCHEDULED_COUNT, synchronizeReminders } from './local-reminders'

const FILTERS = { status: 'confirmed', limit: MAX_SCHEDULED_COUNT }

async function fetchUpcomingEvents({ signal }: { signal: AbortSignal }): Promise<AgendaEvent[]> {
  const page = await requestApi('/api/events', { query: { ...FILTERS, from: new Date().toISOString() }, schema: eventPageSchema, signal })
  return page.items
}

/** Synchronizes the scheduled notifications of the owner's phone with the agenda. */
export function useLocalReminders(): void {
  const { t } = useTranslation('reminders')
  const { notifications } = useDeviceServices()
  const { formatDate } = useDateFormatter()
  const isOwner = useAccount().member.role === 'owner'
  const { data: events, dataUpdatedAt } = useQuery({ queryKey: [...EVENT_LIST_KEY, FILTERS], queryFn: fetchUpcomingEvents, enabled: isOwner })

  function buildNotifications({ id, title, startAt, customer, reminders }: AgendaEvent): ScheduledNotification[] {
    return reminders.map(reminder => ({
      key: getReminderKey(reminder.id),
      topic: 'agenda',
      title: t('notificationTitle', { title }),
      body: [formatDate(startAt, 'dateTime'), customer && getCustomerName(customer)].filter(Boolean).join(' · '),
      path: `/events/${id}`,
      showAt: new Date(reminder.dueAt),
    }))
  }

  const { mutate: synchronizeSchedule } = useMutation({
    // Mutations of one scope run one after another.
    scope: { id: 'local-reminders' },
    mutationFn: (upcomingEvents: AgendaEvent[]) => synchronizeReminders(notifications, upcomingEvents.flatMap(buildNotifications)),
  })

  // `dataUpdatedAt` changes on each return to the foreground, which picks up a newly granted permission.
  useEffect(() => {
    if (events) {
      synchronizeSchedule(events)
    }
  }, [events, dataUpdatedAt, synchronizeSchedule])
}

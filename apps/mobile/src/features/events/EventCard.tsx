import { router } from 'expo-router'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import Video from 'lucide-react-native/icons/video'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { RecordCard } from '@/components/common/RecordCard'
import { useDateFormatter } from '@/lib/dates'
import { useMoneyFormatter } from '@/lib/money'

import { useEventQuery } from './event-queries'
import { useEventStatus } from './use-event-status'

export function EventCard({ eventId }: { eventId: string }): ReactNode {
  const { t } = useTranslation('agenda')
  const formatAmount = useMoneyFormatter()
  const { formatDate } = useDateFormatter()
  const getStatus = useEventStatus()
  const eventQuery = useEventQuery(eventId)
  return (
    <RecordCard
      icon={eventQuery.data?.type === 'consultation' ? Video : CalendarDays}
      fallbackTitle={t('event')}
      query={eventQuery}
      summarizeRecord={event => ({
        title: event.title,
        description: formatDate(event.startAt, 'dateTime'),
        amount: event.prepayAmount ? formatAmount(event.prepayAmount) : undefined,
        status: event.isPaid && event.status === 'confirmed' ? { label: t('paid'), tone: 'success' } : getStatus(event),
      })}
      onPress={() => router.push(`/events/${eventId}`)}
    />
  )
}

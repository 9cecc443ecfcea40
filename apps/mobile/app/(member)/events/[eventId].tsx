import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

import { EventContainer } from '@/features/events/EventContainer'

export default function EventRoute(): ReactNode {
  const { eventId } = useLocalSearchParams<{ eventId: string }>()
  return <EventContainer eventId={eventId} />
}

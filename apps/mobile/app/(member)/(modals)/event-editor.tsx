import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

import { EventEditorContainer } from '@/features/events/EventEditorContainer'

export default function EventEditorRoute(): ReactNode {
  const params = useLocalSearchParams<{ eventId?: string, startAt?: string, customerId?: string, conversationId?: string }>()
  return <EventEditorContainer {...params} />
}

import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

import { AgendaContainer } from '@/features/agenda/AgendaContainer'

export default function AgendaRoute(): ReactNode {
  const { date } = useLocalSearchParams<{ date?: string }>()
  return <AgendaContainer date={date} />
}

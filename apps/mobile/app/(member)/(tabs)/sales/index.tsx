import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

import { SalesScreen } from '@/features/sales/SalesScreen'

export default function SalesRoute(): ReactNode {
  const { section } = useLocalSearchParams<{ section?: string }>()
  return <SalesScreen sectionName={section} />
}

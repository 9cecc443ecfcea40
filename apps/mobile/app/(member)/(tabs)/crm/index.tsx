import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

import { CrmScreen } from '@/features/crm/CrmScreen'
import { RouteGuard } from '@/features/navigation/RouteGuard'

export default function CrmRoute(): ReactNode {
  const { section } = useLocalSearchParams<{ section?: string }>()
  return <RouteGuard permission="crm.manage"><CrmScreen sectionName={section} /></RouteGuard>
}

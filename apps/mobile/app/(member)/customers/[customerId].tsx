import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

import { CustomerPageContainer } from '@/features/customer-page/CustomerPageContainer'

export default function CustomerRoute(): ReactNode {
  const { customerId } = useLocalSearchParams<{ customerId: string }>()
  return <CustomerPageContainer customerId={customerId} />
}

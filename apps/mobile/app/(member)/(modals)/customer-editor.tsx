import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

import { CustomerEditorContainer } from '@/features/customers/CustomerEditorContainer'

export default function CustomerEditorRoute(): ReactNode {
  const { customerId } = useLocalSearchParams<{ customerId?: string }>()
  return <CustomerEditorContainer customerId={customerId} />
}

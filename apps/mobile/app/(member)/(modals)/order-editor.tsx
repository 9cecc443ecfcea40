import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

import { OrderEditorContainer } from '@/features/orders/OrderEditorContainer'

export default function OrderEditorRoute(): ReactNode {
  const { customerId, conversationId } = useLocalSearchParams<{ customerId?: string, conversationId?: string }>()
  return <OrderEditorContainer customerId={customerId} conversationId={conversationId} />
}

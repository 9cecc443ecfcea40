import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

import { OrderContainer } from '@/features/orders/OrderContainer'

export default function OrderRoute(): ReactNode {
  const { orderId } = useLocalSearchParams<{ orderId: string }>()
  return <OrderContainer orderId={orderId} />
}

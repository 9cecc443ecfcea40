import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

import { PaymentLinkContainer } from '@/features/payments/PaymentLinkContainer'

export default function PaymentLinkRoute(): ReactNode {
  const { linkId } = useLocalSearchParams<{ linkId: string }>()
  return <PaymentLinkContainer linkId={linkId} />
}

import type { PaymentProviderKind } from '@recado/contracts/payment-providers'
import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

import { PaymentCredentialsContainer } from '@/features/payment-providers/PaymentCredentialsContainer'

export default function PaymentCredentialsRoute(): ReactNode {
  const { provider } = useLocalSearchParams<{ provider: PaymentProviderKind }>()
  return <PaymentCredentialsContainer provider={provider} />
}

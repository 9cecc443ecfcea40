import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

import { LinkEditorContainer } from '@/features/payments/LinkEditorContainer'

export default function LinkEditorRoute(): ReactNode {
  const { customerId, conversationId } = useLocalSearchParams<{ customerId?: string, conversationId?: string }>()
  return <LinkEditorContainer customerId={customerId} conversationId={conversationId} />
}

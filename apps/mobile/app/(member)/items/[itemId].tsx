import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

import { ItemContainer } from '@/features/catalog/ItemContainer'

export default function ItemRoute(): ReactNode {
  const { itemId } = useLocalSearchParams<{ itemId: string }>()
  return <ItemContainer itemId={itemId} />
}

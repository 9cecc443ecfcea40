import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

import { ItemEditorContainer } from '@/features/catalog/ItemEditorContainer'

export default function ItemEditorRoute(): ReactNode {
  const { itemId } = useLocalSearchParams<{ itemId?: string }>()
  return <ItemEditorContainer itemId={itemId} />
}

import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

import { TemplateEditorContainer } from '@/features/templates/TemplateEditorContainer'

export default function TemplateEditorRoute(): ReactNode {
  const { sourceId } = useLocalSearchParams<{ sourceId?: string }>()
  return <TemplateEditorContainer sourceId={sourceId} />
}

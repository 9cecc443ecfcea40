import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

import { TemplateContainer } from '@/features/templates/TemplateContainer'

export default function TemplateRoute(): ReactNode {
  const { templateId } = useLocalSearchParams<{ templateId: string }>()
  return <TemplateContainer templateId={templateId} />
}

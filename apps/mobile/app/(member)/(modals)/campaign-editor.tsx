import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

import { CampaignEditorContainer } from '@/features/campaigns/CampaignEditorContainer'

export default function CampaignEditorRoute(): ReactNode {
  const { draftId } = useLocalSearchParams<{ draftId?: string }>()
  return <CampaignEditorContainer draftId={draftId} />
}

import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

import { CampaignContainer } from '@/features/campaigns/CampaignContainer'

export default function CampaignRoute(): ReactNode {
  const { campaignId } = useLocalSearchParams<{ campaignId: string }>()
  return <CampaignContainer campaignId={campaignId} />
}

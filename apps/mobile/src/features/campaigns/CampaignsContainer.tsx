import { router } from 'expo-router'
import type { ReactNode } from 'react'

import { useIsOffline } from '@/lib/connectivity'

import { useCampaignsQuery } from './campaign-queries'
import { CampaignsView } from './CampaignsView'

/** The campaign history, for a screen that supplies the header. */
export function CampaignsContainer(): ReactNode {
  const campaignsQuery = useCampaignsQuery()
  const isOffline = useIsOffline()
  return (
    <CampaignsView
      campaignsQuery={campaignsQuery}
      isOffline={isOffline}
      onOpenCampaign={campaignId => router.push(`/campaigns/${campaignId}`)}
      onCreate={() => router.push('/campaign-editor')}
      onOpenTemplates={() => router.push('/templates')}
    />
  )
}

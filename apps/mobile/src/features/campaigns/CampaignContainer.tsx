import type { RecipientStatus } from '@recado/contracts/campaigns'
import { useMutation } from '@tanstack/react-query'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useDeviceServices } from '@/device/device-services'
import { useIsOffline } from '@/lib/connectivity'
import { showSuccess } from '@/lib/feedback'

import { cancelCampaign, resumeCampaign } from './campaign-mutations'
import { useCampaignQuery, useRecipientsQuery } from './campaign-queries'
import { CampaignView } from './CampaignView'
import { DraftContainer } from './DraftContainer'

export function CampaignContainer({ campaignId }: { campaignId: string }): ReactNode {
  const { t } = useTranslation('campaigns')
  const { requestConfirmation } = useDeviceServices()
  const [filter, setFilter] = useState<RecipientStatus>()
  const campaignQuery = useCampaignQuery(campaignId)
  const recipientsQuery = useRecipientsQuery(campaignId, filter)
  const isOffline = useIsOffline()
  const resumeMutation = useMutation({ mutationFn: resumeCampaign, onSuccess: () => showSuccess(t('resumed')) })
  const cancelMutation = useMutation({ mutationFn: cancelCampaign, onSuccess: () => showSuccess(t('cancelled')) })

  async function confirmCancellation(): Promise<void> {
    if (await requestConfirmation({ title: t('cancelTitle'), message: t('cancelMessage'), confirmLabel: t('cancel'), isDestructive: true })) {
      cancelMutation.mutate(campaignId)
    }
  }

  if (campaignQuery.data?.status === 'draft') {
    return <DraftContainer draft={campaignQuery.data} />
  }
  return (
    <CampaignView
      campaignQuery={campaignQuery}
      recipientsQuery={recipientsQuery}
      filter={filter}
      areActionsDisabled={isOffline || resumeMutation.isPending || cancelMutation.isPending}
      onChangeFilter={setFilter}
      onOpenChat={conversationId => router.push(`/chat/${conversationId}`)}
      onResume={() => resumeMutation.mutate(campaignId)}
      onCancel={confirmCancellation}
    />
  )
}

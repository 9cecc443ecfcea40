import type { Campaign } from '@recado/contracts/campaigns'
import { useMutation } from '@tanstack/react-query'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useDeviceServices } from '@/device/device-services'
import { useIsOffline } from '@/lib/connectivity'
import { showSuccess } from '@/lib/feedback'

import { deleteDraft } from './campaign-mutations'
import { DraftView } from './DraftView'

export function DraftContainer({ draft }: { draft: Campaign }): ReactNode {
  const { t } = useTranslation('campaigns')
  const { requestConfirmation } = useDeviceServices()
  const isOffline = useIsOffline()
  const deleteMutation = useMutation({ mutationFn: deleteDraft, onSuccess: () => showSuccess(t('draft.deleted')) })

  async function confirmDeletion(): Promise<void> {
    if (await requestConfirmation({ title: t('draft.deleteTitle'), message: t('draft.deleteMessage'), confirmLabel: t('draft.delete'), isDestructive: true })) {
      deleteMutation.mutate(draft.id, { onSuccess: () => router.back() })
    }
  }

  return (
    <DraftView
      draft={draft}
      areActionsDisabled={isOffline || deleteMutation.isPending}
      onEdit={() => router.push({ pathname: '/campaign-editor', params: { draftId: draft.id } })}
      onDelete={confirmDeletion}
    />
  )
}

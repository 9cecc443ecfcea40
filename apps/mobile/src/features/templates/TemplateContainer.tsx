import { useMutation } from '@tanstack/react-query'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useDeviceServices } from '@/device/device-services'
import { useIsOffline } from '@/lib/connectivity'
import { showSuccess } from '@/lib/feedback'

import { deleteTemplate } from './template-mutations'
import { useTemplateQuery } from './template-queries'
import { TemplateView } from './TemplateView'

export function TemplateContainer({ templateId }: { templateId: string }): ReactNode {
  const { t } = useTranslation('templates')
  const { requestConfirmation } = useDeviceServices()
  const templateQuery = useTemplateQuery(templateId)
  const isOffline = useIsOffline()
  const deleteMutation = useMutation({ mutationFn: deleteTemplate, onSuccess: () => showSuccess(t('deleted')) })

  async function confirmDeletion(): Promise<void> {
    if (await requestConfirmation({ title: t('deleteTitle'), message: t('deleteMessage'), confirmLabel: t('delete'), isDestructive: true })) {
      deleteMutation.mutate(templateId, { onSuccess: () => router.back() })
    }
  }

  return (
    <TemplateView
      templateQuery={templateQuery}
      areActionsDisabled={isOffline || deleteMutation.isPending}
      onDuplicate={() => router.push({ pathname: '/template-editor', params: { sourceId: templateId } })}
      onDelete={confirmDeletion}
    />
  )
}

import { useMutation } from '@tanstack/react-query'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useChannelsQuery } from '@/features/channels/channel-queries'
import { useOpenChannels } from '@/features/channels/use-open-channels'
import { useIsOffline } from '@/lib/connectivity'
import { showSuccess } from '@/lib/feedback'

import { listConnectedNumbers } from './connected-numbers'
import { synchronizeTemplates } from './template-mutations'
import { useTemplatesQuery } from './template-queries'
import { TemplatesView } from './TemplatesView'

export function TemplatesContainer(): ReactNode {
  const { t } = useTranslation('templates')
  const templatesQuery = useTemplatesQuery()
  const channelsQuery = useChannelsQuery()
  const openChannels = useOpenChannels()
  const isOffline = useIsOffline()
  const syncMutation = useMutation({ mutationFn: synchronizeTemplates, onSuccess: () => showSuccess(t('synchronized')) })
  return (
    <TemplatesView
      templatesQuery={templatesQuery}
      hasWhatsApp={listConnectedNumbers(channelsQuery.data).length > 0}
      areActionsDisabled={isOffline || syncMutation.isPending}
      onOpenTemplate={template => router.push(`/templates/${template.id}`)}
      onCreate={() => router.push('/template-editor')}
      onSynchronize={() => syncMutation.mutate()}
      onOpenChannels={openChannels}
    />
  )
}

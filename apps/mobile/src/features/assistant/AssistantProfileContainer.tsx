import { useMutation } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { PendingEditor } from '@/components/form/PendingEditor'
import { showSuccess } from '@/lib/feedback'

import { saveAssistantProfile } from './assistant-mutations'
import { useAssistantProfileQuery } from './assistant-queries'
import { AssistantProfileView } from './AssistantProfileView'

export function AssistantProfileContainer(): ReactNode {
  const { t } = useTranslation('assistant')
  const profileQuery = useAssistantProfileQuery()
  const saveMutation = useMutation({ mutationFn: saveAssistantProfile, onSuccess: () => showSuccess(t('saved')) })
  if (!profileQuery.data) {
    return <PendingEditor title={t('title')} query={profileQuery} />
  }
  return <AssistantProfileView profile={profileQuery.data} onSubmit={saveMutation.mutateAsync} />
}

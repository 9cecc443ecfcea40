import { useMutation } from '@tanstack/react-query'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { PendingEditor } from '@/components/form/PendingEditor'
import { showSuccess } from '@/lib/feedback'
import { useRefetchOnFocus } from '@/lib/use-refetch-on-focus'

import { saveAssistantProfile } from './assistant-mutations'
import { useAssistantProfileQuery, useMissingRequirementsQuery } from './assistant-queries'
import { AssistantProfileView } from './AssistantProfileView'

const REQUIREMENT_ROUTES = { hours: '/business-hours', service: '/item-editor', product: '/item-editor', paymentProvider: '/payment-providers', videoLink: '/sales' } as const

export function AssistantProfileContainer(): ReactNode {
  const { t } = useTranslation('assistant')
  const profileQuery = useAssistantProfileQuery()
  const requirementsQuery = useMissingRequirementsQuery()
  useRefetchOnFocus(requirementsQuery)
  const saveMutation = useMutation({ mutationFn: saveAssistantProfile, onSuccess: () => showSuccess(t('saved')) })
  if (!profileQuery.data) {
    return <PendingEditor title={t('title')} query={profileQuery} />
  }
  return (
    <AssistantProfileView
      profile={profileQuery.data}
      missingRequirements={requirementsQuery.data}
      onOpenRequirement={requirement => router.push(REQUIREMENT_ROUTES[requirement])}
      onSubmit={saveMutation.mutateAsync}
    />
  )
}

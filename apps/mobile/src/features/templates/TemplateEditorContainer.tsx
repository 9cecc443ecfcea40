import { useMutation } from '@tanstack/react-query'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { PendingEditor } from '@/components/form/PendingEditor'
import { useChannelsQuery } from '@/features/channels/channel-queries'
import { useAccount } from '@/lib/account-context'
import { showSuccess } from '@/lib/feedback'

import { listConnectedNumbers } from './connected-numbers'
import { buildTemplateFields } from './template-form'
import { createTemplate } from './template-mutations'
import { useTemplateQuery } from './template-queries'
import { TemplateEditorView } from './TemplateEditorView'

/** With `sourceId`, the editor starts from a copy of that template. */
export function TemplateEditorContainer({ sourceId }: { sourceId?: string }): ReactNode {
  const { t } = useTranslation('templates')
  const { locale } = useAccount().business
  const sourceQuery = useTemplateQuery(sourceId)
  const connectedNumbers = listConnectedNumbers(useChannelsQuery().data)
  const createMutation = useMutation({ mutationFn: createTemplate, onSuccess: () => showSuccess(t('submitted')) })
  if (sourceId && !sourceQuery.data) {
    return <PendingEditor title={t('newTemplate')} query={sourceQuery} />
  }
  return (
    <TemplateEditorView
      initialFields={buildTemplateFields(locale, connectedNumbers[0]?.id, sourceQuery.data)}
      connectedNumbers={connectedNumbers}
      onSubmit={createMutation.mutateAsync}
      onSaved={template => router.replace(`/templates/${template.id}`)}
    />
  )
}

import type { Template } from '@recado/contracts/templates'
import LayoutTemplate from 'lucide-react-native/icons/layout-template'
import Plus from 'lucide-react-native/icons/plus'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { PagedQueryState } from '@/components/common/PagedList'
import { PagedList } from '@/components/common/PagedList'
import { Screen } from '@/components/common/Screen'
import { StackHeader } from '@/components/common/ScreenHeader'
import { IconButton } from '@/components/ui/IconButton'
import { Placeholder } from '@/components/ui/Placeholder'

import { TemplateRow } from './TemplateRow'

interface TemplatesViewProps {
  templatesQuery: PagedQueryState<Template>
  hasWhatsApp: boolean
  areActionsDisabled: boolean
  onOpenTemplate: (template: Template) => void
  onCreate: () => void
  onSynchronize: () => void
  onOpenChannels?: () => void
}

export function TemplatesView({ templatesQuery, hasWhatsApp, areActionsDisabled, onOpenTemplate, onCreate, onSynchronize, onOpenChannels }: TemplatesViewProps): ReactNode {
  const { t } = useTranslation('templates')
  const actions = (
    <>
      <IconButton icon={RefreshCw} label={t('synchronize')} isDisabled={areActionsDisabled} onPress={onSynchronize} />
      <IconButton icon={Plus} label={t('newTemplate')} isFilled isDisabled={areActionsDisabled} onPress={onCreate} />
    </>
  )
  const emptyAction = hasWhatsApp
    ? { label: t('newTemplate'), isDisabled: areActionsDisabled, onPress: onCreate }
    : onOpenChannels && { label: t('connectWhatsApp'), onPress: onOpenChannels }
  return (
    <Screen header={<StackHeader title={t('title')} actions={hasWhatsApp && actions} />}>
      <PagedList
        query={templatesQuery}
        renderItem={({ item }) => <TemplateRow template={item} onPress={onOpenTemplate} />}
        emptyState={<Placeholder icon={LayoutTemplate} title={t('emptyTitle')} description={t('emptyDescription')} action={emptyAction} />}
      />
    </Screen>
  )
}

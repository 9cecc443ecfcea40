import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet'
import type { Template } from '@recado/contracts/templates'
import { router } from 'expo-router'
import LayoutTemplate from 'lucide-react-native/icons/layout-template'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { PagedList } from '@/components/common/PagedList'
import { Placeholder } from '@/components/ui/Placeholder'
import { usePermission } from '@/lib/account-context'

import { useTemplatesQuery } from './template-queries'
import { TemplateRow } from './TemplateRow'

interface SendableTemplateListProps {
  /** Restricts the list to one WhatsApp number. */
  channelId?: string
  excludeAutomatic?: boolean
  onSelect: (template: Template) => void
  /** Closes the sheet before another screen opens. */
  onLeave: () => void
}

/** The approved templates, as the content of a full-height sheet. */
export function SendableTemplateList({ channelId, excludeAutomatic, onSelect, onLeave }: SendableTemplateListProps): ReactNode {
  const { t } = useTranslation('templates')
  const templatesQuery = useTemplatesQuery({ sendable: true, channelId, excludeAutomatic })
  const canManage = usePermission('templates.manage')
  const renderScrollComponent = useBottomSheetScrollableCreator()

  function openTemplates(): void {
    onLeave()
    router.push('/templates')
  }

  return (
    <PagedList
      query={templatesQuery}
      renderScrollComponent={renderScrollComponent}
      onRefresh={undefined}
      renderItem={({ item }) => <TemplateRow template={item} onPress={onSelect} />}
      emptyState={(
        <Placeholder
          icon={LayoutTemplate}
          title={t('noneApproved')}
          description={t(canManage ? 'emptyDescription' : 'askOwner')}
          action={canManage ? { label: t('openTemplates'), onPress: openTemplates } : undefined}
        />
      )}
    />
  )
}

import type { Template } from '@recado/contracts/templates'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { QueryState } from '@/components/common/QueryContent'
import { QueryContent } from '@/components/common/QueryContent'
import { Screen } from '@/components/common/Screen'
import { StackHeader } from '@/components/common/ScreenHeader'
import { Banner } from '@/components/ui/Banner'
import { Button } from '@/components/ui/Button'
import { ListRow } from '@/components/ui/ListRow'
import { ScrollContent } from '@/components/ui/ScrollContent'
import { Section } from '@/components/ui/Section'
import { StatusLabel } from '@/components/ui/StatusLabel'

import { formatTemplateLanguage } from './template-formatters'
import { TemplatePreview } from './TemplatePreview'
import { useTemplateLabels } from './use-template-labels'

const REJECTION_REASONS = ['ABUSIVE_CONTENT', 'INCORRECT_CATEGORY', 'INVALID_FORMAT', 'PROMOTIONAL', 'SCAM', 'TAG_CONTENT_MISMATCH'] as const

interface TemplateViewProps {
  templateQuery: QueryState<Template>
  areActionsDisabled: boolean
  onDuplicate: () => void
  onDelete: () => void
}

function ApprovalNotice({ template: { approval, rejectionReason, reviewNote } }: { template: Template }): ReactNode {
  const { t } = useTranslation('templates')
  const { getApprovalStatus } = useTemplateLabels()
  if (approval === 'approved') {
    return null
  }
  const knownReason = REJECTION_REASONS.find(reason => reason === rejectionReason)
  const sentences = [t(`approvalNotices.${approval}`), knownReason && t(`rejectionReasons.${knownReason}`), reviewNote]
  return <Banner tone={getApprovalStatus(approval).tone} message={sentences.filter(Boolean).join(' ')} />
}

export function TemplateView({ templateQuery, areActionsDisabled, onDuplicate, onDelete }: TemplateViewProps): ReactNode {
  const { t } = useTranslation('templates')
  const { getApprovalStatus, getTemplateName, renderPreview } = useTemplateLabels()
  return (
    <Screen header={<StackHeader title={templateQuery.data ? getTemplateName(templateQuery.data) : t('template')} />} isGrouped>
      <QueryContent query={templateQuery}>
        {template => (
          <ScrollContent>
            <ApprovalNotice template={template} />
            {!template.isSupported && <Banner tone="warning" message={t('unsupportedNotice')} />}
            <Section isPadded><TemplatePreview content={renderPreview(template)} mediaKey={template.mediaKey} /></Section>
            <Section footer={template.isAutomatic ? t('automaticNotice') : undefined}>
              <ListRow title={t('status')} accessory={<StatusLabel {...getApprovalStatus(template.approval)} />} />
              <ListRow title={t('category')} value={t(`categories.${template.category}`)} />
              <ListRow title={t('language')} value={formatTemplateLanguage(template.language)} />
            </Section>
            {template.isSupported && <Button label={t('duplicate')} variant="secondary" isDisabled={areActionsDisabled} onPress={onDuplicate} />}
            {!template.isAutomatic && <Button label={t('delete')} variant="danger" isDisabled={areActionsDisabled} onPress={onDelete} />}
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  )
}

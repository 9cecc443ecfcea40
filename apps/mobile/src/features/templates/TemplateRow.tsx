import type { Template } from '@recado/contracts/templates'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { StatusRow } from '@/components/common/StatusRow'
import { Text } from '@/components/ui/Text'

import { formatTemplateLanguage } from './template-formatters'
import { useTemplateLabels } from './use-template-labels'

interface TemplateRowProps {
  template: Template
  onPress: (template: Template) => void
}

export function TemplateRow({ template, onPress }: TemplateRowProps): ReactNode {
  const { t } = useTranslation('templates')
  const { getApprovalStatus, getTemplateName, renderPreview } = useTemplateLabels()
  const kindLabel = template.isAutomatic ? t('automatic') : t(`categories.${template.category}`)
  return (
    <StatusRow title={getTemplateName(template)} status={getApprovalStatus(template.approval)} onPress={() => onPress(template)}>
      <Text size="secondary" numberOfLines={2}>{renderPreview(template).body}</Text>
      <Text size="caption" color="textSecondary">{`${kindLabel} · ${formatTemplateLanguage(template.language)}`}</Text>
    </StatusRow>
  )
}

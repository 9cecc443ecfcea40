import type { TemplateContent, TemplateValues, TemplateVariable } from '@recado/contracts/template-content'
import { isPositionalName, listTemplateVariables, renderTemplate } from '@recado/contracts/template-content'
import type { Template, TemplateApproval } from '@recado/contracts/templates'
import { useTranslation } from 'react-i18next'

import type { StatusAppearance } from '@/components/common/AmountStatus'
import type { Tone } from '@/theme/tokens'

import { formatTemplateName } from './template-formatters'

const APPROVAL_TONES: Record<TemplateApproval, Tone> = { pending: 'warning', approved: 'success', rejected: 'danger', paused: 'warning', disabled: 'danger' }

interface TemplateLabels {
  getApprovalStatus: (approval: TemplateApproval) => StatusAppearance
  getTemplateName: (template: Template) => string
  getVariableLabel: (variable: TemplateVariable, template?: Template) => string
  /** The content with `values`. An automatic template shows the label of each variable that has no value. */
  renderPreview: (template: Template, values?: Partial<TemplateValues>) => TemplateContent
}

/** An automatic template has English identifiers in every language, so its name and variables are translated. */
export function useTemplateLabels(): TemplateLabels {
  const { t } = useTranslation('templates')

  function getVariableLabel({ component, name }: TemplateVariable, template?: Template): string {
    if (template?.isAutomatic) {
      return t(`automaticVariables.${name}`, { defaultValue: name })
    }
    if (component === 'header' || component === 'body') {
      return t(`variables.${component}`, { name: isPositionalName(name) ? name : `“${name}”` })
    }
    return t('variables.button', { position: Number(component.replace('button', '')) + 1 })
  }

  function renderPreview(template: Template, values: Partial<TemplateValues> = {}): TemplateContent {
    if (!template.isAutomatic) {
      return renderTemplate(template, values)
    }
    const entries = listTemplateVariables(template).map(variable => [variable.key, values[variable.key] || `[${getVariableLabel(variable, template)}]`])
    return renderTemplate(template, Object.fromEntries(entries))
  }

  return {
    getApprovalStatus: approval => ({ label: t(`approvals.${approval}`), tone: APPROVAL_TONES[approval] }),
    getTemplateName: ({ name, isAutomatic }) => isAutomatic ? t(`automaticNames.${name}`, { defaultValue: name }) : formatTemplateName(name),
    getVariableLabel,
    renderPreview,
  }
}

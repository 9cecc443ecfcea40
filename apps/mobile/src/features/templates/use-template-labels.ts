import type { TemplateVariable } from '@recado/contracts/template-content'
import { isPositionalName } from '@recado/contracts/template-content'
import type { TemplateApproval } from '@recado/contracts/templates'
import { getTemplateLanguage } from '@recado/contracts/templates'
import { useTranslation } from 'react-i18next'

import type { StatusAppearance } from '@/components/common/AmountStatus'
import { LANGUAGE_OPTIONS } from '@/lib/i18n'
import type { Tone } from '@/theme/tokens'

const APPROVAL_TONES: Record<TemplateApproval, Tone> = { pending: 'warning', approved: 'success', rejected: 'danger', paused: 'warning', disabled: 'danger' }

interface TemplateLabels {
  getApprovalStatus: (approval: TemplateApproval) => StatusAppearance
  getVariableLabel: (variable: TemplateVariable) => string
}

/** Turns `monthly_offer` into "Monthly offer". */
export function formatTemplateName(name: string): string {
  return name.replaceAll('_', ' ').replace(/^\w/, letter => letter.toUpperCase())
}

/** A language that the app is not translated into shows Meta's code. */
export function formatTemplateLanguage(language: string): string {
  const option = LANGUAGE_OPTIONS.find(({ value }) => getTemplateLanguage(value) === language)
  const [baseLanguage, region] = language.split('_')
  const baseOption = LANGUAGE_OPTIONS.find(({ value }) => value === baseLanguage)
  return option?.label ?? (baseOption ? `${baseOption.label} (${region})` : language.replace('_', '-').toUpperCase())
}

export function useTemplateLabels(): TemplateLabels {
  const { t } = useTranslation('templates')
  return {
    getApprovalStatus: approval => ({ label: t(`approvals.${approval}`), tone: APPROVAL_TONES[approval] }),
    getVariableLabel({ component, name }) {
      if (component === 'header' || component === 'body') {
        return t(`variables.${component}`, { name: isPositionalName(name) ? name : `“${name}”` })
      }
      return t('variables.button', { position: Number(component.replace('button', '')) + 1 })
    },
  }
}

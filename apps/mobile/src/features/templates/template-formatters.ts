import { getTemplateLanguage } from '@recado/contracts/templates'

import { LANGUAGE_OPTIONS } from '@/lib/i18n'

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

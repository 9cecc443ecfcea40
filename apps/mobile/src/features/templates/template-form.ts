import type { TemplateContent } from '@recado/contracts/template-content'
import { isPositionalName, listTextVariables, templateContentSchema } from '@recado/contracts/template-content'
import type { Template, TemplateFields, TemplateInput } from '@recado/contracts/templates'
import { getTemplateLanguage } from '@recado/contracts/templates'
import { normalizeText } from '@recado/contracts/text'
import type { Control } from 'react-hook-form'

export type TemplateControl = Control<TemplateFields, unknown, TemplateInput>

const EMPTY_CONTENT: TemplateContent = { headerType: 'none', headerText: '', body: '', footer: '', buttons: [] }

/** The initial values of a new template, or of a copy of `source`. */
export function buildTemplateFields(locale: string, channelId: string | undefined, source: Template | undefined): TemplateFields {
  return {
    ...source ? templateContentSchema.parse(source) : EMPTY_CONTENT,
    channelId: source?.channelId ?? channelId,
    name: source ? `${source.name}_2` : '',
    language: source?.language ?? getTemplateLanguage(locale),
    category: source?.category === 'utility' ? 'utility' : 'marketing',
    mediaKey: source?.mediaKey ?? null,
    examples: {},
  }
}

/** Turns "Promoción de enero" into `promocion_de_enero`. */
export function normalizeTemplateName(text: string): string {
  return normalizeText(text).replaceAll(/[^a-z0-9]/g, '_')
}

/** Appends the next number, or empty braces for the owner to fill when the variables are named. */
export function appendVariable(body: string): string {
  const variables = listTextVariables('body', body)
  const name = variables.every(variable => isPositionalName(variable.name)) ? variables.length + 1 : ''
  return `${body.trimEnd()} {{${name}}}`
}

import { z } from 'zod'

import type { TemplateButton, TemplateContent } from './template-content.ts'
import { isPositionalName, listTextVariables, PLACEHOLDER_PATTERN } from './template-content.ts'

export const MAX_BUTTON_COUNT = 10
export const MAX_BUTTON_COUNTS: Record<TemplateButton['type'], number> = { quick_reply: MAX_BUTTON_COUNT, url: 2, phone_number: 1 }

interface TemplateRule {
  path: (string | number)[]
  messageKey: string
  isViolated: boolean
}

function listPlaceholderRules(field: string, text: string): TemplateRule[] {
  const names = listTextVariables(field, text).map(({ name }) => name)
  const hasUnmatchedBraces = /\{\{|\}\}/.test(text.replaceAll(PLACEHOLDER_PATTERN, ''))
  return [
    { path: [field], messageKey: 'variableMalformed', isViolated: hasUnmatchedBraces || names.some(name => !/^(?:\d+|[a-z_]+)$/.test(name)) },
    {
      path: [field],
      messageKey: 'variablesNotSequential',
      isViolated: names.every(isPositionalName) && names.some((name, index) => name !== String(index + 1)),
    },
  ]
}

function listTextRules({ headerText, body, footer }: TemplateContent): TemplateRule[] {
  const formats = new Set(listTextVariables('body', headerText + body).map(({ name }) => isPositionalName(name)))
  return [
    ...listPlaceholderRules('headerText', headerText),
    { path: ['headerText'], messageKey: 'headerVariableCount', isViolated: listTextVariables('header', headerText).length > 1 },
    { path: ['headerText'], messageKey: 'headerFormatted', isViolated: /[\n*~`]/.test(headerText) },
    ...listPlaceholderRules('body', body),
    { path: ['body'], messageKey: 'variableFormatsMixed', isViolated: formats.size > 1 },
    { path: ['body'], messageKey: 'variableAtBoundary', isViolated: body.startsWith('{{') || body.endsWith('}}') },
    { path: ['body'], messageKey: 'variablesAdjacent', isViolated: /\}\}\s*\{\{/.test(body) },
    { path: ['footer'], messageKey: 'variableNotAllowed', isViolated: footer.includes('{{') },
  ]
}

function listButtonRules({ type, text, value }: TemplateButton, index: number, buttons: TemplateButton[]): TemplateRule[] {
  const earlierButtons = buttons.slice(0, index)
  const sameTypeCount = earlierButtons.filter(button => button.type === type).length
  const urlPrefix = value.replace(/\{\{1\}\}$/, '')
  const textPath = ['buttons', index, 'text']
  const valuePath = ['buttons', index, 'value']
  return [
    { path: textPath, messageKey: 'variableNotAllowed', isViolated: text.includes('{{') },
    { path: textPath, messageKey: 'buttonRepeated', isViolated: earlierButtons.some(button => button.text === text) },
    { path: textPath, messageKey: 'buttonTypeCount', isViolated: sameTypeCount >= MAX_BUTTON_COUNTS[type] },
    {
      path: textPath,
      messageKey: 'quickRepliesNotContiguous',
      isViolated: type === 'quick_reply' && sameTypeCount > 0 && earlierButtons.at(-1)?.type !== type,
    },
    { path: valuePath, messageKey: 'invalid', isViolated: type === 'quick_reply' && value !== '' },
    { path: valuePath, messageKey: 'buttonUrlInvalid', isViolated: type === 'url' && (urlPrefix.includes('{{') || !z.httpUrl().safeParse(urlPrefix).success) },
    { path: valuePath, messageKey: 'buttonPhoneInvalid', isViolated: type === 'phone_number' && !/^\+(?:[ ()-]*\d){7,15}$/.test(value) },
  ]
}

/** The rules of Meta's review that `content` violates. */
export function listViolatedRules(content: TemplateContent): TemplateRule[] {
  return [...listTextRules(content), ...content.buttons.flatMap(listButtonRules)].filter(rule => rule.isViolated)
}

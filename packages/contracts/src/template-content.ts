import { z } from 'zod'

export const MAX_TEMPLATE_BODY_LENGTH = 1024
export const MAX_TEMPLATE_LINE_LENGTH = 60

const MEDIA_HEADER_TYPES = ['image', 'video', 'document'] as const
export type MediaHeaderType = typeof MEDIA_HEADER_TYPES[number]

export const HEADER_TYPES = ['none', 'text', ...MEDIA_HEADER_TYPES] as const
export type HeaderType = typeof HEADER_TYPES[number]

export const BUTTON_TYPES = ['quick_reply', 'url', 'phone_number'] as const

export const PLACEHOLDER_PATTERN = /\{\{(\w+)\}\}/g

/** `value` is the URL or the phone number, and empty for a quick reply. */
const templateButtonSchema = z.object({ type: z.enum(BUTTON_TYPES), text: z.string(), value: z.string() })
export type TemplateButton = z.infer<typeof templateButtonSchema>

/** What the customer sees of a template. An absent text is empty. */
export const templateContentSchema = z.object({
  headerType: z.enum(HEADER_TYPES),
  headerText: z.string(),
  body: z.string(),
  footer: z.string(),
  buttons: z.array(templateButtonSchema),
})
export type TemplateContent = z.infer<typeof templateContentSchema>

export interface TemplateVariable {
  /** Unique in the template, such as `header_1`, `body_name` or `button0_1`. */
  key: string
  /** `header`, `body`, or `button` followed by the button's index. */
  component: string
  /** The number or name between the braces. */
  name: string
}

/** By `TemplateVariable.key`. */
export type TemplateValues = Record<string, string>

/** Everything that sending a template needs, apart from its header file. */
export interface FilledTemplate {
  templateId: string
  name: string
  language: string
  content: TemplateContent
  values: TemplateValues
}

export const variableKeySchema = z.string().max(100)
export const variableValueSchema = z.string().trim().min(1).max(MAX_TEMPLATE_BODY_LENGTH)

export function isMediaHeader(headerType: HeaderType): headerType is MediaHeaderType {
  return headerType !== 'none' && headerType !== 'text'
}

export function isPositionalName(name: string): boolean {
  return /^\d+$/.test(name)
}

/** Without repetitions. Positional variables are in numeric order, which is how Meta assigns their values. */
export function listTextVariables(component: string, text: string): TemplateVariable[] {
  const names = [...new Set(text.match(PLACEHOLDER_PATTERN))].map(placeholder => placeholder.slice(2, -2))
  if (names.every(isPositionalName)) {
    names.sort((first, second) => Number(first) - Number(second))
  }
  return names.map(name => ({ key: `${component}_${name}`, component, name }))
}

export function listTemplateVariables({ headerType, headerText, body, buttons }: TemplateContent): TemplateVariable[] {
  return [
    ...listTextVariables('header', headerType === 'text' ? headerText : ''),
    ...listTextVariables('body', body),
    ...buttons.flatMap((button, index) => listTextVariables(`button${index}`, button.value)),
  ]
}

/** Meta refuses a value with a newline, a tab or a run of spaces. */
export function collapseWhitespace(value: string): string {
  return value.replaceAll(/\s+/g, ' ').trim()
}

/** A variable without a value keeps its placeholder. */
export function renderTemplate({ headerType, headerText, body, footer, buttons }: TemplateContent, values: Partial<TemplateValues>): TemplateContent {
  function renderText(component: string, text: string): string {
    return text.replaceAll(PLACEHOLDER_PATTERN, (placeholder, name) => collapseWhitespace(values[`${component}_${name}`] ?? '') || placeholder)
  }
  return {
    headerType,
    headerText: headerType === 'text' ? renderText('header', headerText) : '',
    body: renderText('body', body),
    footer,
    buttons: buttons.map((button, index) => ({ ...button, value: renderText(`button${index}`, button.value) })),
  }
}

import type { Locale } from '@recado/contracts/businesses'
import type { FilledTemplate, TemplateContent, TemplateValues } from '@recado/contracts/template-content'
import { collapseWhitespace, listTextVariables, MAX_TEMPLATE_BODY_LENGTH, renderTemplate } from '@recado/contracts/template-content'
import type { TemplateInput } from '@recado/contracts/templates'
import { AUTOMATIC_TEMPLATE_NAMES, getTemplateLanguage, templateInputSchema } from '@recado/contracts/templates'
import type { ChannelRow } from '@recado/db/schema'
import { channels, templates } from '@recado/db/schema'
import { and, asc, desc, eq, getTableColumns } from 'drizzle-orm'

import type { ServerContext } from '../../infrastructure/context.ts'
import { translateText } from '../../infrastructure/i18n.ts'
import { isGraphRefusal } from '../../integrations/meta/graph-client.ts'
import { getBusiness } from '../businesses/businesses.ts'
import { fillTemplate, getValuesRefusal } from './fill-template.ts'
import { hasTemplate, submitTemplate } from './save-template.ts'
import { SENDABLE_CONDITION } from './templates.ts'

/** Each template also has the variable `business`, which is the business's name. */
export type AutomaticTemplate
  = | { kind: 'reminder', values: { title: string, time: string, details: string } }
    | { kind: 'bookingUpdate', values: { update: string } }
    | { kind: 'paymentLink', values: { description: string, amount: string, url: string } }
    | { kind: 'receipt' | 'order', values: { description: string, amount: string } }

const VARIABLE_NAMES = ['business', 'title', 'time', 'details', 'update', 'description', 'amount', 'url', 'answer']

// i18next and Meta share the placeholder syntax, so each placeholder is interpolated with itself.
const PLACEHOLDERS = Object.fromEntries(VARIABLE_NAMES.map(name => [name, `{{${name}}}`]))

function buildTemplateInput(locale: Locale, kind: string, name: string): TemplateInput {
  const body = translateText(locale, `templates:bodies.${kind}`, PLACEHOLDERS)
  const buttonNames = kind === 'reminder' ? ['confirm', 'reschedule'] : []
  return templateInputSchema.parse({
    name,
    language: getTemplateLanguage(locale),
    category: 'utility',
    body,
    buttons: buttonNames.map(buttonName => ({ type: 'quick_reply', text: translateText(locale, `templates:buttons.${buttonName}`) })),
    examples: Object.fromEntries(listTextVariables('body', body).map(variable => [variable.key, translateText(locale, `templates:examples.${variable.name}`)])),
  })
}

/** Submits the automatic templates that the number lacks in the business's language. */
export async function submitAutomaticTemplates(context: ServerContext, channel: ChannelRow): Promise<void> {
  const { locale } = await getBusiness(context, channel.businessId)
  for (const [kind, name] of Object.entries(AUTOMATIC_TEMPLATE_NAMES)) {
    const input = buildTemplateInput(locale, kind, name)
    if (await hasTemplate(context, channel.id, input)) {
      continue
    }
    await submitTemplate(context, channel, input).catch((error: unknown) => {
      if (!isGraphRefusal(error)) {
        throw error
      }
      context.logger.warn({ error, channelId: channel.id, kind }, 'Meta refused an automatic template')
    })
  }
}

/** Shortens the longest value by as much as the rendered body exceeds Meta's limit. */
function truncateLongestValue(content: TemplateContent, values: TemplateValues): TemplateValues {
  const excessLength = renderTemplate(content, values).body.length - MAX_TEMPLATE_BODY_LENGTH
  const [longestEntry] = Object.entries(values).toSorted(([, first], [, second]) => second.length - first.length)
  if (excessLength <= 0 || !longestEntry) {
    return values
  }
  const [key, value] = longestEntry
  return { ...values, [key]: `${value.slice(0, -excessLength - 1)}…` }
}

/** The filled template by the id of each channel that can send it. One in the business's current language is preferred. */
export async function fillAutomaticTemplates(
  context: ServerContext,
  businessId: string,
  { kind, values }: AutomaticTemplate,
): Promise<Map<string, FilledTemplate>> {
  const business = await getBusiness(context, businessId)
  const rows = await context.database
    .select(getTableColumns(templates))
    .from(templates)
    .innerJoin(channels, eq(channels.id, templates.channelId))
    .where(and(eq(templates.businessId, businessId), eq(templates.name, AUTOMATIC_TEMPLATE_NAMES[kind]), SENDABLE_CONDITION))
    .orderBy(asc(channels.createdAt), desc(eq(templates.language, getTemplateLanguage(business.locale))))
  const valuesByName = { ...values, business: business.name }
  const bodyValues = Object.fromEntries(Object.entries(valuesByName).map(([name, value]) => [`body_${name}`, collapseWhitespace(value)]))

  const templateByChannelId = new Map<string, FilledTemplate>()
  for (const row of rows) {
    const truncatedValues = truncateLongestValue(row.content, bodyValues)
    // The owner can edit the template at Meta and add a variable that has no value here.
    if (!templateByChannelId.has(row.channelId) && !getValuesRefusal(row.content, truncatedValues)) {
      templateByChannelId.set(row.channelId, fillTemplate(row, truncatedValues))
    }
  }
  return templateByChannelId
}

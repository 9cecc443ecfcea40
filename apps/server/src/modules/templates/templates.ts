import type { Page } from '@recado/contracts/common'
import { listTemplateVariables } from '@recado/contracts/template-content'
import type { Template, TemplateQuery } from '@recado/contracts/templates'
import { AUTOMATIC_TEMPLATE_NAMES } from '@recado/contracts/templates'
import type { TemplateRow } from '@recado/db/schema'
import { channels, templates } from '@recado/db/schema'
import { and, eq, getTableColumns, ne, notInArray } from 'drizzle-orm'

import { ApiError } from '../../http/errors.ts'
import type { Keyset } from '../../http/pagination.ts'
import { buildCursorCondition, buildPage, buildSortOrder } from '../../http/pagination.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import { requireRow } from '../../infrastructure/queries.ts'
import { getChannel } from '../channels/channels.ts'
import { CONNECTED_NUMBER_CONDITION } from '../channels/whatsapp-numbers.ts'

/** For a query that joins `channels`. */
export const SENDABLE_CONDITION = and(eq(templates.approval, 'approved'), eq(templates.isSupported, true), CONNECTED_NUMBER_CONDITION)

const NAME_KEYSET: Keyset<TemplateRow> = {
  columns: [templates.name, templates.id],
  direction: 'asc',
  getValues: template => [template.name, template.id],
}

export function isAutomaticTemplate({ name }: { name: string }): boolean {
  return Object.values(AUTOMATIC_TEMPLATE_NAMES).includes(name)
}

export function serializeTemplate(row: TemplateRow): Template {
  return {
    ...row.content,
    id: row.id,
    businessId: row.businessId,
    channelId: row.channelId,
    name: row.name,
    language: row.language,
    category: row.category,
    variables: listTemplateVariables(row.content).length,
    approval: row.approval,
    rejectionReason: row.rejectionReason,
    reviewNote: row.reviewNote,
    mediaKey: row.mediaKey,
    isSupported: row.isSupported,
    isAutomatic: isAutomaticTemplate(row),
  }
}

export async function listTemplates(context: ServerContext, businessId: string, query: TemplateQuery): Promise<Page<Template>> {
  const rows = await context.database
    .select(getTableColumns(templates))
    .from(templates)
    .innerJoin(channels, eq(channels.id, templates.channelId))
    .where(and(
      eq(templates.businessId, businessId),
      query.sendable ? SENDABLE_CONDITION : ne(channels.status, 'disconnected'),
      query.excludeAutomatic ? notInArray(templates.name, Object.values(AUTOMATIC_TEMPLATE_NAMES)) : undefined,
      query.channelId ? eq(templates.channelId, query.channelId) : undefined,
      query.name ? eq(templates.name, query.name) : undefined,
      buildCursorCondition(NAME_KEYSET, query.cursor),
    ))
    .orderBy(...buildSortOrder(NAME_KEYSET))
    .limit(query.limit + 1)
  return buildPage(NAME_KEYSET, rows, query.limit, serializeTemplate)
}

export async function getTemplate(context: ServerContext, businessId: string, templateId: string): Promise<TemplateRow> {
  const rows = await context.database.select().from(templates).where(and(eq(templates.businessId, businessId), eq(templates.id, templateId)))
  return requireRow(rows, 'Template', templateId)
}

/** Throws unless the template is approved and its number is connected. */
export async function getSendableTemplate(context: ServerContext, businessId: string, templateId: string): Promise<TemplateRow> {
  const template = await getTemplate(context, businessId, templateId)
  if (template.approval !== 'approved' || !template.isSupported) {
    throw new ApiError('template_not_approved', `Template ${templateId} has approval ${template.approval} and isSupported ${template.isSupported}`)
  }
  const channel = await getChannel(context, businessId, template.channelId)
  if (channel.status !== 'connected') {
    throw new ApiError('channel_not_connected', `Channel ${channel.id} has status ${channel.status}`)
  }
  return template
}

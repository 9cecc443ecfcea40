import type { ErrorCode } from '@recado/contracts/errors'
import type { Template, TemplateInput } from '@recado/contracts/templates'
import type { ChannelRow, TemplateRow } from '@recado/db/schema'
import { templates } from '@recado/db/schema'
import { and, eq } from 'drizzle-orm'

import { ApiError } from '../../http/errors.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import { getOnlyRow } from '../../infrastructure/queries.ts'
import { getBusinessRoom, invalidateResource } from '../../infrastructure/realtime.ts'
import { GraphError } from '../../integrations/meta/graph-client.ts'
import { convertForChannel } from '../channels/channel-files.ts'
import { getChannelAccess } from '../channels/channel-secrets.ts'
import { getChannel } from '../channels/channels.ts'
import { convertGraphErrors } from '../channels/graph-errors.ts'
import { listConnectedNumbers } from '../channels/whatsapp-numbers.ts'
import { getHeaderMedia } from './fill-template.ts'
import { getTemplate, isAutomaticTemplate, serializeTemplate } from './templates.ts'

const ERROR_CODE_BY_SUBCODE = new Map<number | undefined, ErrorCode>([[2388293, 'template_too_many_variables'], [2388019, 'template_limit_reached']])

function rethrowKnownRefusal(error: unknown): never {
  const errorCode = error instanceof GraphError && ERROR_CODE_BY_SUBCODE.get(error.subcode)
  throw errorCode ? new ApiError(errorCode, error.message) : error
}

export async function hasTemplate(context: ServerContext, channelId: string, { name, language }: TemplateInput): Promise<boolean> {
  return await context.database.$count(templates, and(eq(templates.channelId, channelId), eq(templates.name, name), eq(templates.language, language))) > 0
}

/** Submits a template for Meta's review and stores it. */
export async function submitTemplate(context: ServerContext, channel: ChannelRow, input: TemplateInput): Promise<TemplateRow> {
  const { id: channelId, businessId, appId } = channel
  const media = await getHeaderMedia(context, businessId, input.headerType, input.mediaKey)
  const headerSample = media && { appId, file: await convertForChannel(context, media, 'whatsapp') }
  const submittedTemplate = await context.integrations.whatsAppTemplates.submitTemplate(getChannelAccess(context, channel), input, headerSample)
  const mediaKey = media?.id ?? null
  const rows = await context.database
    .insert(templates)
    .values({ ...submittedTemplate, businessId, channelId, mediaKey, updatedAt: context.clock.now() })
    // A synchronization can store the template first, with a newer approval.
    .onConflictDoUpdate({ target: [templates.channelId, templates.name, templates.language], set: { mediaKey } })
    .returning()
  invalidateResource(context, getBusinessRoom(businessId), 'templates')
  return getOnlyRow(rows)
}

export async function createTemplate(context: ServerContext, businessId: string, input: TemplateInput): Promise<Template> {
  const [channel] = input.channelId ? [await getChannel(context, businessId, input.channelId)] : await listConnectedNumbers(context, businessId)
  if (channel?.kind !== 'whatsapp' || channel.status !== 'connected') {
    throw new ApiError('channel_not_connected', 'A template requires a channel of kind whatsapp with status connected')
  }
  if (isAutomaticTemplate(input) || await hasTemplate(context, channel.id, input)) {
    throw new ApiError('template_name_in_use', `name ${input.name} is in use for language ${input.language}`)
  }
  return serializeTemplate(await convertGraphErrors(submitTemplate(context, channel, input).catch(rethrowKnownRefusal), 'template_refused'))
}

export async function deleteTemplate(context: ServerContext, businessId: string, templateId: string): Promise<void> {
  const template = await getTemplate(context, businessId, templateId)
  if (isAutomaticTemplate(template)) {
    throw new ApiError('template_is_automatic', `Automatic messages use template ${template.name}`)
  }
  const channel = await getChannel(context, businessId, template.channelId)
  await convertGraphErrors(context.integrations.whatsAppTemplates.deleteTemplate(getChannelAccess(context, channel), template), 'template_refused')
  await context.database.delete(templates).where(eq(templates.id, templateId))
  invalidateResource(context, getBusinessRoom(businessId), 'templates')
}

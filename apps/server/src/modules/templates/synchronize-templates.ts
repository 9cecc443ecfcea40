import type { ChannelRow } from '@recado/db/schema'
import { channels, templates } from '@recado/db/schema'
import { and, eq, lt, lte, notInArray, sql } from 'drizzle-orm'

import { ApiError } from '../../http/errors.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import { enqueueJob } from '../../infrastructure/jobs.ts'
import { getBusinessRoom, invalidateResource } from '../../infrastructure/realtime.ts'
import type { TemplateEvent } from '../../integrations/meta/channel-events.ts'
import { isGraphRefusal } from '../../integrations/meta/graph-client.ts'
import { getChannelAccess } from '../channels/channel-secrets.ts'
import { convertGraphErrors } from '../channels/graph-errors.ts'
import type { ChannelJob } from '../channels/queues.ts'
import { TEMPLATE_SYNC_QUEUE } from '../channels/queues.ts'
import { CONNECTED_NUMBER_CONDITION, listConnectedNumbers, refreshDailyRecipientLimit } from '../channels/whatsapp-numbers.ts'
import { submitAutomaticTemplates } from './automatic-templates.ts'

/** A row that a webhook or a submission wrote after the list was requested is newer than the list, and stays. */
async function importTemplates(context: ServerContext, channel: ChannelRow): Promise<void> {
  const requestedAt = context.clock.now()
  const providerTemplates = await context.integrations.whatsAppTemplates.listTemplates(getChannelAccess(context, channel))
  for (const template of providerTemplates) {
    await context.database
      .insert(templates)
      .values({ ...template, businessId: channel.businessId, channelId: channel.id, updatedAt: requestedAt })
      .onConflictDoUpdate({
        target: [templates.channelId, templates.name, templates.language],
        set: { ...template, reviewNote: sql`case when ${templates.approval} = excluded.approval then ${templates.reviewNote} end`, updatedAt: requestedAt },
        setWhere: lte(templates.updatedAt, requestedAt),
      })
  }
  const externalIds = providerTemplates.map(template => template.externalId)
  await context.database
    .delete(templates)
    .where(and(eq(templates.channelId, channel.id), notInArray(templates.externalId, externalIds), lt(templates.updatedAt, requestedAt)))
  invalidateResource(context, getBusinessRoom(channel.businessId), 'templates')
}

async function synchronizeNumber(context: ServerContext, channel: ChannelRow): Promise<void> {
  await importTemplates(context, channel)
  await submitAutomaticTemplates(context, channel)
  await refreshDailyRecipientLimit(context, channel)
}

export async function synchronizeTemplates(context: ServerContext, businessId: string): Promise<void> {
  const connectedNumbers = await listConnectedNumbers(context, businessId)
  if (connectedNumbers.length === 0) {
    throw new ApiError('channel_not_connected', `Business ${businessId} has no connected WhatsApp number`)
  }
  for (const channel of connectedNumbers) {
    await convertGraphErrors(synchronizeNumber(context, channel), 'template_refused')
  }
}

export async function runTemplateSyncJob(context: ServerContext, { channelId }: ChannelJob): Promise<void> {
  const [channel] = await context.database.select().from(channels).where(and(eq(channels.id, channelId), CONNECTED_NUMBER_CONDITION))
  if (!channel) {
    return
  }
  await synchronizeNumber(context, channel).catch((error: unknown) => {
    if (!isGraphRefusal(error)) {
      throw error
    }
    context.logger.warn({ error, channelId }, 'Meta refused the template synchronization')
  })
}

export async function enqueueTemplateSyncJobs(context: ServerContext): Promise<void> {
  const jobs = await context.database.select({ businessId: channels.businessId, channelId: channels.id }).from(channels).where(CONNECTED_NUMBER_CONDITION)
  for (const job of jobs) {
    await enqueueJob(context, TEMPLATE_SYNC_QUEUE, job)
  }
}

/** Applies the result of a review. Any other change, and a template that is not stored, needs a synchronization. */
export async function recordTemplateEvent(
  context: ServerContext,
  { id: channelId, businessId }: ChannelRow,
  { externalId, review }: TemplateEvent,
): Promise<void> {
  const updatedRows = review && await context.database
    .update(templates)
    .set({ ...review, updatedAt: context.clock.now() })
    .where(and(eq(templates.channelId, channelId), eq(templates.externalId, externalId)))
    .returning({ id: templates.id })
  if (updatedRows?.length) {
    invalidateResource(context, getBusinessRoom(businessId), 'templates')
  }
  else {
    await enqueueJob(context, TEMPLATE_SYNC_QUEUE, { businessId, channelId })
  }
}

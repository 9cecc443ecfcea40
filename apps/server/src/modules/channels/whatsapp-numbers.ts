import type { ChannelRow } from '@recado/db/schema'
import { channels } from '@recado/db/schema'
import { and, asc, eq } from 'drizzle-orm'

import type { ServerContext } from '../../infrastructure/context.ts'
import { getChannelAccess } from './channel-secrets.ts'

export const CONNECTED_NUMBER_CONDITION = and(eq(channels.kind, 'whatsapp'), eq(channels.status, 'connected'))

/** Oldest first. */
export async function listConnectedNumbers(context: ServerContext, businessId: string): Promise<ChannelRow[]> {
  return context.database.select().from(channels).where(and(eq(channels.businessId, businessId), CONNECTED_NUMBER_CONDITION)).orderBy(asc(channels.createdAt))
}

export async function refreshDailyRecipientLimit(context: ServerContext, channel: ChannelRow): Promise<void> {
  const dailyRecipientLimit = await context.integrations.whatsAppTemplates.fetchDailyRecipientLimit(getChannelAccess(context, channel))
  await context.database.update(channels).set({ dailyRecipientLimit }).where(eq(channels.id, channel.id))
}

import { channels } from '@recado/db/schema'
import { and, eq } from 'drizzle-orm'

import type { ServerContext } from '../../infrastructure/context.ts'
import { requireRow } from '../../infrastructure/queries.ts'
import { getBusinessRoom, getOwnerRoom, invalidateResource } from '../../infrastructure/realtime.ts'

/** Conversations and the inbox summary embed the status of their channels. */
export function publishChannelChange(context: ServerContext, businessId: string): void {
  invalidateResource(context, getOwnerRoom(businessId), 'channels')
  invalidateResource(context, getBusinessRoom(businessId), 'inbox-summary')
  invalidateResource(context, getBusinessRoom(businessId), 'conversations')
}

/** Erases the credentials and keeps the row, so that the conversations remain. */
export async function disconnectChannel(context: ServerContext, businessId: string, channelId: string): Promise<void> {
  const rows = await context.database
    .update(channels)
    .set({ status: 'disconnected', tokenRef: null, appSecretRef: null })
    .where(and(eq(channels.businessId, businessId), eq(channels.id, channelId)))
    .returning({ id: channels.id })
  requireRow(rows, 'Channel', channelId)
  publishChannelChange(context, businessId)
}

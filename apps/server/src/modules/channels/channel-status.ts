import type { ChannelRow } from '@recado/db/schema'
import { channels } from '@recado/db/schema'
import { and, eq } from 'drizzle-orm'

import type { ServerContext } from '../../infrastructure/context.ts'
import { translateText } from '../../infrastructure/i18n.ts'
import { requireRow } from '../../infrastructure/queries.ts'
import { getBusinessRoom, getOwnerRoom, invalidateResource } from '../../infrastructure/realtime.ts'
import { runInTransaction } from '../../infrastructure/transactions.ts'
import { getBusiness } from '../businesses/businesses.ts'
import { emailOwners } from '../notifications/notifications.ts'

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

/** Records that Meta refuses the token that `channel` had when it was read, and emails the owners once. */
export async function markChannelError(context: ServerContext, { id, businessId, tokenRef, displayName, handle }: ChannelRow): Promise<void> {
  await runInTransaction(context, async (transactionContext) => {
    // The token comparison keeps a late refusal from undoing a reconnection.
    const updatedRows = await transactionContext.database
      .update(channels)
      .set({ status: 'error' })
      .where(and(eq(channels.id, id), eq(channels.status, 'connected'), eq(channels.tokenRef, tokenRef ?? '')))
      .returning({ id: channels.id })
    if (updatedRows.length === 0) {
      return
    }
    const { locale } = await getBusiness(transactionContext, businessId)
    const name = handle ? `${displayName} (${handle})` : displayName
    const subject = translateText(locale, 'channels:errorEmail.subject', { name })
    const paragraphs = [translateText(locale, 'channels:errorEmail.problem', { name }), translateText(locale, 'channels:errorEmail.remedy')]
    await emailOwners(transactionContext, businessId, { subject, heading: subject, paragraphs })
    publishChannelChange(transactionContext, businessId)
  })
}

/** WhatsApp suspends a number while its Business app moves to another phone, and restores it without a new token. */
export async function clearChannelError(context: ServerContext, { id, businessId }: ChannelRow): Promise<void> {
  await context.database.update(channels).set({ status: 'connected' }).where(and(eq(channels.id, id), eq(channels.status, 'error')))
  publishChannelChange(context, businessId)
}

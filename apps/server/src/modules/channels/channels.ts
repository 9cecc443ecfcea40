import type { Channel, ChannelSummary } from '@recado/contracts/channels'
import type { Page } from '@recado/contracts/common'
import type { ChannelRow } from '@recado/db/schema'
import { channels } from '@recado/db/schema'
import { and, asc, eq, ne, sql } from 'drizzle-orm'

import type { ServerContext } from '../../infrastructure/context.ts'
import { definePreparedQuery, requireRow } from '../../infrastructure/queries.ts'
import type { ChannelAddress } from '../../integrations/meta/channel-events.ts'

export const CHANNEL_SUMMARY_COLUMNS = { id: channels.id, kind: channels.kind, status: channels.status, displayName: channels.displayName }

const getActiveChannelQuery = definePreparedQuery(database => database
  .select()
  .from(channels)
  .where(and(
    eq(channels.kind, sql.placeholder('channelKind')),
    eq(channels.externalAccountId, sql.placeholder('externalAccountId')),
    sql`${channels.status} <> 'disconnected'`,
  ))
  .prepare('find_active_channel'))

const getChannelQuery = definePreparedQuery(database => database
  .select()
  .from(channels)
  .where(and(eq(channels.businessId, sql.placeholder('businessId')), eq(channels.id, sql.placeholder('channelId'))))
  .prepare('get_channel'))

export function serializeChannel(context: ServerContext, row: ChannelRow): Channel {
  return {
    id: row.id,
    businessId: row.businessId,
    kind: row.kind,
    status: row.status,
    externalAccountId: row.externalAccountId,
    businessAccountId: row.businessAccountId,
    displayName: row.displayName,
    handle: row.handle,
    webhook: row.verifyToken ? { url: `${context.config.PUBLIC_URL}/webhooks/meta/${row.id}`, verifyToken: row.verifyToken } : null,
    createdAt: row.createdAt.toISOString(),
  }
}

export async function listChannels(context: ServerContext, businessId: string): Promise<Page<Channel>> {
  const rows = await context.database.select().from(channels).where(eq(channels.businessId, businessId)).orderBy(asc(channels.createdAt))
  return { items: rows.map(row => serializeChannel(context, row)), nextCursor: null }
}

export async function listChannelSummaries(context: ServerContext, businessId: string): Promise<ChannelSummary[]> {
  return context.database.select(CHANNEL_SUMMARY_COLUMNS).from(channels).where(eq(channels.businessId, businessId)).orderBy(asc(channels.createdAt))
}

export async function getChannel(context: ServerContext, businessId: string, channelId: string): Promise<ChannelRow> {
  const rows = await getChannelQuery(context.database).execute({ businessId, channelId })
  return requireRow(rows, 'Channel', channelId)
}

/** The channel that receives an account's webhooks. At most one business has the account connected. */
export async function findActiveChannel(context: ServerContext, { channelKind, externalAccountId }: ChannelAddress): Promise<ChannelRow | undefined> {
  const [channel] = await getActiveChannelQuery(context.database).execute({ channelKind, externalAccountId })
  return channel
}

export async function listAccountChannels(context: ServerContext, businessAccountId: string): Promise<ChannelRow[]> {
  return context.database.select().from(channels).where(and(eq(channels.businessAccountId, businessAccountId), ne(channels.status, 'disconnected')))
}

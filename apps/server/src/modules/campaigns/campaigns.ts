import type { Campaign, RecipientStatus } from '@recado/contracts/campaigns'
import { RECIPIENT_STATUSES } from '@recado/contracts/campaigns'
import type { Page, PageQuery } from '@recado/contracts/common'
import type { MessageStatus } from '@recado/contracts/messages'
import { MESSAGE_STATUSES } from '@recado/contracts/messages'
import type { CampaignRow } from '@recado/db/schema'
import { campaigns } from '@recado/db/schema'
import type { SQL } from 'drizzle-orm'
import { and, eq, getTableColumns, sql } from 'drizzle-orm'

import type { Keyset } from '../../http/pagination.ts'
import { buildCursorCondition, buildPage, buildSortOrder } from '../../http/pagination.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import { requireRow } from '../../infrastructure/queries.ts'

type StatusCounts = Record<MessageStatus | RecipientStatus, number>

const COUNTED_STATUSES = [...new Set([...MESSAGE_STATUSES, ...RECIPIENT_STATUSES])]

/** A recipient is counted by its message once it has one. Counting an index range per status takes half the time of grouping. */
const CAMPAIGN_COLUMNS = {
  ...getTableColumns(campaigns),
  statusCounts: sql<StatusCounts>`(
    select jsonb_object_agg(
      counted_status,
      (select count(*) from messages where campaign_id = campaigns.id and status = counted_status)
      + (select count(*) from campaign_recipients where campaign_id = campaigns.id and status = counted_status and message_id is null)
    ) from unnest(${sql.param(COUNTED_STATUSES)}::text[]) as counted_status
  )`,
}

const HISTORY_KEYSET: Keyset<CampaignRow> = {
  columns: [campaigns.createdAt, campaigns.id],
  direction: 'desc',
  getValues: campaign => [campaign.createdAt, campaign.id],
}

function serializeCampaign(row: CampaignRow & { statusCounts: StatusCounts }): Campaign {
  const { queued, pending, sent, delivered, read, failed, cancelled } = row.statusCounts
  const counts = { queued: queued + pending, sent: sent + delivered + read, delivered: delivered + read, read, failed, cancelled }
  return {
    id: row.id,
    businessId: row.businessId,
    name: row.name,
    templateId: row.templateId,
    content: row.content,
    mediaKey: row.mediaKey,
    variables: row.variables,
    audience: row.audience,
    scheduledAt: row.scheduledAt?.toISOString() ?? null,
    status: row.status,
    stopReason: row.stopReason,
    recipientCount: counts.queued + counts.sent + failed + cancelled,
    counts,
    createdAt: row.createdAt.toISOString(),
    rowVersion: row.rowVersion,
  }
}

export function buildCampaignIdCondition(businessId: string, campaignId: string): SQL | undefined {
  return and(eq(campaigns.businessId, businessId), eq(campaigns.id, campaignId))
}

export async function lockCampaign(transactionContext: ServerContext, businessId: string, campaignId: string): Promise<CampaignRow> {
  const rows = await transactionContext.database.select().from(campaigns).where(buildCampaignIdCondition(businessId, campaignId)).for('no key update')
  return requireRow(rows, 'Campaign', campaignId)
}

export async function getCampaign(context: ServerContext, businessId: string, campaignId: string): Promise<Campaign> {
  const rows = await context.database.select(CAMPAIGN_COLUMNS).from(campaigns).where(buildCampaignIdCondition(businessId, campaignId))
  return serializeCampaign(requireRow(rows, 'Campaign', campaignId))
}

export async function listCampaigns(context: ServerContext, businessId: string, query: PageQuery): Promise<Page<Campaign>> {
  const rows = await context.database
    .select(CAMPAIGN_COLUMNS)
    .from(campaigns)
    .where(and(eq(campaigns.businessId, businessId), buildCursorCondition(HISTORY_KEYSET, query.cursor)))
    .orderBy(...buildSortOrder(HISTORY_KEYSET))
    .limit(query.limit + 1)
  return buildPage(HISTORY_KEYSET, rows, query.limit, serializeCampaign)
}

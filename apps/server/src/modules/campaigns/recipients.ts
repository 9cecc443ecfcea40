import type { CampaignRecipient, RecipientQuery, RecipientStatus } from '@recado/contracts/campaigns'
import { RECIPIENT_STATUSES } from '@recado/contracts/campaigns'
import type { Page } from '@recado/contracts/common'
import type { CampaignRow } from '@recado/db/schema'
import { campaignRecipients, campaigns, customers, messages } from '@recado/db/schema'
import type { SQL } from 'drizzle-orm'
import { and, eq, isNull, notInArray, sql } from 'drizzle-orm'

import type { Keyset } from '../../http/pagination.ts'
import { buildCursorCondition, buildPage, buildSortOrder } from '../../http/pagination.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import { requireRow } from '../../infrastructure/queries.ts'
import { CUSTOMER_SUMMARY_COLUMNS } from '../customers/customer-serialization.ts'
import { buildRecipientCondition } from './audience.ts'
import { buildCampaignIdCondition } from './campaigns.ts'

const POSITION_KEYSET: Keyset<{ position: number }> = {
  columns: [campaignRecipients.position],
  direction: 'asc',
  getValues: recipient => [recipient.position],
}

const STATUS_EXPRESSION = sql<RecipientStatus>`coalesce(nullif(${messages.status}, 'pending'), ${campaignRecipients.status})`

/** A filter matches the recipients that the campaign's count of the same name includes. */
const STATUSES_BY_FILTER: Partial<Record<RecipientStatus, RecipientStatus[]>> = { sent: ['sent', 'delivered', 'read'], delivered: ['delivered', 'read'] }

/** The planner assumes that `in` on an expression matches almost no row, and would join every recipient before it sorts. */
function buildStatusCondition(filter: RecipientStatus): SQL {
  const statuses = STATUSES_BY_FILTER[filter] ?? [filter]
  return notInArray(STATUS_EXPRESSION, RECIPIENT_STATUSES.filter(status => !statuses.includes(status)))
}

/** Matches the recipients whose message is still to be created. */
export function buildQueuedCondition(campaignId: string): SQL | undefined {
  return and(eq(campaignRecipients.campaignId, campaignId), eq(campaignRecipients.status, 'queued'), isNull(campaignRecipients.messageId))
}

/** Returns the number of recipients. */
export async function insertRecipients(transactionContext: ServerContext, { id, businessId, audience }: CampaignRow): Promise<number> {
  const { rowCount } = await transactionContext.database.execute(sql`
    insert into campaign_recipients (business_id, campaign_id, customer_id, position)
    select business_id, ${id}, id, row_number() over (order by search_text, id)
    from customers where ${buildRecipientCondition(transactionContext, businessId, audience)}
  `)
  return rowCount ?? 0
}

export async function listRecipients(context: ServerContext, businessId: string, campaignId: string, query: RecipientQuery): Promise<Page<CampaignRecipient>> {
  const campaignRows = await context.database.select({ id: campaigns.id }).from(campaigns).where(buildCampaignIdCondition(businessId, campaignId))
  requireRow(campaignRows, 'Campaign', campaignId)
  const rows = await context.database
    .select({
      position: campaignRecipients.position,
      customer: CUSTOMER_SUMMARY_COLUMNS,
      conversationId: messages.conversationId,
      messageExternalId: messages.externalId,
      status: STATUS_EXPRESSION,
      error: sql<CampaignRecipient['error']>`coalesce(${messages.errorCode}, ${campaignRecipients.error})`,
    })
    .from(campaignRecipients)
    .innerJoin(customers, eq(customers.id, campaignRecipients.customerId))
    .leftJoin(messages, eq(messages.id, campaignRecipients.messageId))
    .where(and(
      eq(campaignRecipients.campaignId, campaignId),
      query.status && buildStatusCondition(query.status),
      buildCursorCondition(POSITION_KEYSET, query.cursor),
    ))
    .orderBy(...buildSortOrder(POSITION_KEYSET))
    .limit(query.limit + 1)
  return buildPage(POSITION_KEYSET, rows, query.limit, ({ customer, conversationId, messageExternalId, status, error }) => (
    { id: customer.id, campaignId, customerId: customer.id, customer, conversationId, messageExternalId, status, error }
  ))
}

import { STOPPING_ERROR_CODES } from '@recado/contracts/campaigns'
import type { ChannelRow, MessageRow } from '@recado/db/schema'
import { messages } from '@recado/db/schema'
import { subHours } from 'date-fns/subHours'
import { and, asc, countDistinct, eq, gt, inArray, isNotNull, ne } from 'drizzle-orm'

import type { ServerContext } from '../../infrastructure/context.ts'
import { getOnlyRow } from '../../infrastructure/queries.ts'
import { UNSENT_CONDITION } from './deliver-messages.ts'
import { RETRY_CHANGES, updateMessages } from './messages.ts'

/** The messages that a restart, a retryable error or a resumption has left without an attempt. */
export async function listUnsentCampaignMessages(context: ServerContext, campaignId: string, limit: number): Promise<MessageRow[]> {
  return context.database.select().from(messages).where(and(eq(messages.campaignId, campaignId), UNSENT_CONDITION)).orderBy(asc(messages.sequence)).limit(limit)
}

export async function cancelUnsentCampaignMessages(context: ServerContext, campaignId: string): Promise<void> {
  await updateMessages(context, and(eq(messages.campaignId, campaignId), UNSENT_CONDITION), { status: 'failed', errorCode: 'campaign_cancelled' })
}

/** Meta refused these messages, so sending them again delivers none twice. */
export async function resetStoppedCampaignMessages(context: ServerContext, campaignId: string): Promise<void> {
  const condition = and(eq(messages.campaignId, campaignId), eq(messages.status, 'failed'), inArray(messages.errorCode, STOPPING_ERROR_CODES))
  await updateMessages(context, condition, { ...RETRY_CHANGES, createdAt: context.clock.now() })
}

/** What is left of the daily recipient limit, which all numbers of a business share. Null when there is none. */
export async function getRemainingDailyCount(context: ServerContext, { businessId, dailyRecipientLimit }: ChannelRow): Promise<number | null> {
  if (dailyRecipientLimit === null) {
    return null
  }
  const rows = await context.database
    .select({ recipientCount: countDistinct(messages.conversationId) })
    .from(messages)
    .where(and(
      eq(messages.businessId, businessId),
      gt(messages.createdAt, subHours(context.clock.now(), 24)),
      isNotNull(messages.template),
      isNotNull(messages.sendAttemptedAt),
      ne(messages.status, 'failed'),
    ))
  return Math.max(0, dailyRecipientLimit - getOnlyRow(rows).recipientCount)
}

import { expect } from 'vitest'

import type { ConnectedBusiness } from '../factories/channels.ts'
import type { TestServer } from '../test-server.ts'
import type { Cluster } from './cluster.ts'
import { printDuration } from './cluster.ts'

const TOTALS_QUERY = `select
  (select count(*)::int from pgboss.job where group_id = $1::uuid::text and state < 'completed') as "unfinishedJobCount",
  (select count(*)::int from messages where business_id = $1 and direction = 'in') as "inboundMessageCount",
  (select count(*)::int from messages where business_id = $1 and author = 'agent' and campaign_id is null) as "ownerReplyCount",
  (select count(*)::int from messages where business_id = $1 and campaign_id is not null) as "campaignMessageCount",
  (select count(*)::int from messages where business_id = $1 and author = 'assistant') as "assistantReplyCount",
  (select count(*)::int from messages where business_id = $1 and direction = 'out' and status = 'delivered') as "deliveredMessageCount",
  (select count(*)::int from messages where business_id = $1 and status = 'pending') as "pendingMessageCount",
  (select count(*)::int from messages where business_id = $1 and error_code = 'unconfirmed') as "unconfirmedMessageCount",
  (select count(*)::int from messages where business_id = $1 and error_code <> 'unconfirmed') as "rejectedMessageCount",
  (select count(*)::int from conversations where business_id = $1 and mode = 'ai' and unanswered_since is not null) as "unansweredCount",
  (select count(*)::int from conversations where business_id = $1 and mode = 'human') as "humanModeCount",
  (select sum(unread_count)::int from conversations where business_id = $1) as "unreadCount",
  (select ai_replies_used from businesses where id = $1) as "aiRepliesUsed",
  (select count(*)::int from orders where business_id = $1 and status = 'paid') as "paidOrderCount",
  (select stock from items where business_id = $1) as "stock",
  (select sum(total_paid) from customers where business_id = $1) as "totalPaid",
  (select status from campaigns where business_id = $1) as "campaignStatus",
  (select deadlocks::int from pg_stat_database where datname = current_database()) as "deadlockCount"`

async function getTotals(server: TestServer, { business, channel }: ConnectedBusiness) {
  const { rows: [totals] } = await server.context.pool.query(TOTALS_QUERY, [business.id])
  const sentMessages = server.meta.listSentMessages(channel).map(({ recipientId, text }) => `${recipientId} ${text}`)
  return {
    ...totals,
    duplicateSendCount: sentMessages.length - new Set(sentMessages).size,
    unrecordedSendCount: sentMessages.length - totals.deliveredMessageCount,
  }
}

async function waitUntilIdle(server: TestServer, shop: ConnectedBusiness, load?: Promise<unknown>): Promise<void> {
  await load
  await expect.poll(() => getTotals(server, shop)).toMatchObject({ unfinishedJobCount: 0, unrecordedSendCount: 0 })
}

/** For a fault that can interrupt a send between its record and its request, which then fails as unconfirmed. */
export const INTERRUPTED_SEND_TOTALS = { unconfirmedMessageCount: expect.any(Number) }

/** Waits for a `runMixedLoad` call and its jobs, and checks that nothing was lost, repeated or miscounted. */
export async function expectExactTotals({ server }: Cluster, shop: ConnectedBusiness, load?: Promise<unknown>, expectedOverrides: object = {}): Promise<void> {
  await printDuration('Recovery', waitUntilIdle(server, shop, load))
  // A send that was interrupted before it reached Meta gets no status. This skips its confirmation timeout.
  server.clock.advanceTime({ minutes: 2 })
  await server.runRecurringJob('fail-unconfirmed-messages')

  const totals = await getTotals(server, shop)
  process.stdout.write(`Messages: ${totals.deliveredMessageCount} delivered, ${totals.unconfirmedMessageCount} failed as unconfirmed\n`)
  expect(totals).toMatchObject({
    inboundMessageCount: 60,
    unreadCount: 60,
    unansweredCount: 0,
    humanModeCount: 5,
    ownerReplyCount: 5,
    aiRepliesUsed: totals.assistantReplyCount,
    campaignStatus: 'done',
    campaignMessageCount: 20,
    duplicateSendCount: 0,
    pendingMessageCount: 0,
    unconfirmedMessageCount: 0,
    rejectedMessageCount: 0,
    paidOrderCount: 20,
    stock: 60,
    totalPaid: '2000.00',
    deadlockCount: 0,
    ...expectedOverrides,
  })
}

import { campaignSendLogs } from '@recado/db/schema'
import { eq } from 'drizzle-orm'

import type { ServerContext } from '../../infrastructure/context.ts'
import type { ChannelJob } from '../channels/queues.ts'

const MAX_REQUESTS_PER_WINDOW = 20

// One second, and a margin for the variation in network latency.
const WINDOW_MS = 1040

/** A sliding window: a request starts no earlier than one window after the twentieth request before it. */
export function getSendDelayMs(requestTimesMs: number[], nowMs: number): number {
  const windowStartMs = requestTimesMs.at(-MAX_REQUESTS_PER_WINDOW) ?? -Infinity
  return Math.max(0, WINDOW_MS - Math.max(0, nowMs - windowStartMs))
}

/** Oldest first. */
export async function loadRequestTimes(context: ServerContext, { channelId }: ChannelJob): Promise<number[]> {
  const [sendLog] = await context.database.select().from(campaignSendLogs).where(eq(campaignSendLogs.channelId, channelId))
  return sendLog?.requestTimesMs ?? []
}

export async function saveRequestTimes(context: ServerContext, job: ChannelJob, requestTimesMs: number[]): Promise<void> {
  const changes = { requestTimesMs: requestTimesMs.slice(-MAX_REQUESTS_PER_WINDOW) }
  await context.database.insert(campaignSendLogs).values({ ...job, ...changes }).onConflictDoUpdate({ target: campaignSendLogs.channelId, set: changes })
}

import { setTimeout } from 'node:timers/promises'

import type { CampaignRow, MessageRow } from '@recado/db/schema'
import { campaigns } from '@recado/db/schema'
import { and, desc, eq, sql } from 'drizzle-orm'

import type { ServerContext } from '../../infrastructure/context.ts'
import type { JobAttempt } from '../../infrastructure/jobs.ts'
import { enqueueJob } from '../../infrastructure/jobs.ts'
import type { ChannelJob } from '../channels/queues.ts'
import { listUnsentCampaignMessages } from '../conversations/campaign-messages.ts'
import { sendPendingMessage } from '../conversations/deliver-messages.ts'
import { finishCampaign, recordMessageOutcome, stopCampaign } from './campaign-status.ts'
import { claimRecipient, listQueuedCustomerIds } from './claim-recipient.ts'
import type { Batch } from './prepare-batch.ts'
import { prepareBatch } from './prepare-batch.ts'
import { CAMPAIGN_SEND_QUEUE } from './queues.ts'
import { getSendDelayMs, loadRequestTimes, saveRequestTimes } from './send-rate.ts'

const SENDING_CONDITION = eq(campaigns.status, 'sending')

interface SendState {
  requestTimesMs: number[]
  /** Set when Meta has refused a message for now. It ends the batch. */
  retryDelayMs?: number
}

/** The campaign that started last goes first, so a short one does not wait for a long one. */
async function findSendingCampaign(context: ServerContext, channelId: string): Promise<CampaignRow | undefined> {
  const [campaign] = await context.database
    .select()
    .from(campaigns)
    .where(and(SENDING_CONDITION, eq(campaigns.channelId, channelId)))
    .orderBy(desc(sql`coalesce(${campaigns.scheduledAt}, ${campaigns.createdAt})`))
    .limit(1)
  return campaign
}

/** Creates each recipient's message only when it is requested, so a batch that ends early leaves the rest queued. */
async function* generateMessages(context: ServerContext, { campaign, template, size }: Batch): AsyncGenerator<MessageRow> {
  const unsentMessages = await listUnsentCampaignMessages(context, campaign.id, size)
  yield* unsentMessages
  for (const customerId of await listQueuedCustomerIds(context, campaign.id, size - unsentMessages.length)) {
    const message = await claimRecipient(context, campaign, template, customerId)
    if (message) {
      yield message
    }
  }
}

async function sendMessage(context: ServerContext, { campaign }: Batch, message: MessageRow, state: SendState, onRequestStart: () => void): Promise<void> {
  const { errorCode = null, retryDelayMs } = await sendPendingMessage(context, message, { attachment: campaign.attachment, onRequestStart })
  state.retryDelayMs ??= retryDelayMs
  await recordMessageOutcome(context, { ...message, errorCode })
}

/** Starts the requests one after another without waiting for their responses, so Meta's latency does not lower the rate. */
async function sendBatch(context: ServerContext, batch: Batch, state: SendState): Promise<void> {
  const sends: Promise<void>[] = []
  try {
    for await (const message of generateMessages(context, batch)) {
      await setTimeout(getSendDelayMs(state.requestTimesMs, context.clock.now().getTime()))
      const isSending = await context.database.$count(campaigns, and(SENDING_CONDITION, eq(campaigns.id, batch.campaign.id))) > 0
      if (!isSending || state.retryDelayMs) {
        break
      }
      const requestStart = Promise.withResolvers<void>()
      const send = sendMessage(context, batch, message, state, requestStart.resolve)
      sends.push(send)
      await Promise.race([requestStart.promise, send])
      state.requestTimesMs.push(context.clock.now().getTime())
    }
  }
  finally {
    await Promise.all(sends)
  }
}

/** Sends one batch for a WhatsApp number, and enqueues the next. */
export async function sendCampaignBatch(context: ServerContext, job: ChannelJob, attempt: JobAttempt): Promise<void> {
  const campaign = await findSendingCampaign(context, job.channelId)
  if (!campaign) {
    return
  }
  const state: SendState = { requestTimesMs: await loadRequestTimes(context, job) }
  const batch = await prepareBatch(context, campaign, attempt)
  if ('stopReason' in batch) {
    await stopCampaign(context, job.businessId, campaign.id, batch.stopReason)
  }
  else {
    await sendBatch(context, batch, state).finally(() => saveRequestTimes(context, job, state.requestTimesMs))
    await finishCampaign(context, job.businessId, campaign.id)
  }
  await enqueueJob(context, CAMPAIGN_SEND_QUEUE, job, { delayMs: state.retryDelayMs })
}

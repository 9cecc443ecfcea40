import type { ChannelRow, MessageRow } from '@recado/db/schema'
import { messages } from '@recado/db/schema'
import { subMinutes } from 'date-fns/subMinutes'
import { and, asc, eq, isNull, lt, sql } from 'drizzle-orm'

import type { ServerContext } from '../../infrastructure/context.ts'
import { enqueueJob } from '../../infrastructure/jobs.ts'
import type { DeliveryFailure } from '../../integrations/meta/channel-adapter.ts'
import { getChannelAccess } from '../channels/channel-secrets.ts'
import { markChannelError } from '../channels/channel-status.ts'
import { getChannel } from '../channels/channels.ts'
import { getConversationDetails } from './conversations.ts'
import { formatCorrelationId } from './correlation-id.ts'
import { failPendingMessage, recordAcceptedSend } from './message-statuses.ts'
import type { ConversationJob } from './queues.ts'
import { DELIVERY_QUEUE } from './queues.ts'
import { getSendRestriction } from './store-outbound-message.ts'
import { uploadAttachment } from './upload-attachment.ts'

const MAX_SEND_ATTEMPT_COUNT = 10
const MAX_RETRY_DELAY_MS = 30_000
const CONFIRMATION_TIMEOUT_MINUTES = 2

const PENDING_CONDITION = sql`${messages.status} = 'pending'`
const UNSENT_CONDITION = and(PENDING_CONDITION, isNull(messages.sendAttemptedAt))

/** Meta has no idempotency key. Committing the attempt first prevents a second send after a crash. */
async function claimMessage(context: ServerContext, messageId: string, attemptedAt: Date): Promise<boolean> {
  const claimedRows = await context.database
    .update(messages)
    .set({ sendAttemptedAt: attemptedAt, sendAttemptCount: sql`${messages.sendAttemptCount} + 1` })
    .where(and(eq(messages.id, messageId), UNSENT_CONDITION))
    .returning({ id: messages.id })
  return claimedRows.length > 0
}

async function recordFailedAttempt(context: ServerContext, channel: ChannelRow, message: MessageRow, failure: DeliveryFailure): Promise<{ shouldRetry: boolean }> {
  if (failure.isRetryable && message.sendAttemptCount + 1 < MAX_SEND_ATTEMPT_COUNT) {
    await context.database.update(messages).set({ sendAttemptedAt: null }).where(and(eq(messages.id, message.id), PENDING_CONDITION))
    return { shouldRetry: true }
  }
  await failPendingMessage(context, message, failure.errorCode)
  if (failure.errorCode === 'channel_unauthorized') {
    await markChannelError(context, channel)
  }
  return { shouldRetry: false }
}

/** The only function that sends a message to a provider. `shouldRetry` means that it was refused for now and is still unsent. */
async function sendPendingMessage(context: ServerContext, message: MessageRow): Promise<{ shouldRetry: boolean }> {
  const details = await getConversationDetails(context, message.businessId, message.conversationId)
  const restriction = getSendRestriction(details, context.clock.now())
  if (restriction) {
    await failPendingMessage(context, message, restriction)
    return { shouldRetry: false }
  }
  const channel = await getChannel(context, message.businessId, details.channel.id)
  const upload = message.mediaKey ? await uploadAttachment(context, channel, message.mediaKey) : undefined
  const attemptedAt = context.clock.now()
  if (!await claimMessage(context, message.id, attemptedAt)) {
    return { shouldRetry: false }
  }
  if (upload?.failure) {
    return recordFailedAttempt(context, channel, message, upload.failure)
  }

  const result = await context.integrations.channelAdapters[channel.kind].sendMessage(getChannelAccess(context, channel), {
    recipientId: details.conversation.recipientId,
    correlationId: formatCorrelationId({ messageId: message.id, attemptedAt }),
    text: message.text,
    attachment: upload?.attachment,
  })
  if (result.outcome === 'rejected') {
    return recordFailedAttempt(context, channel, message, result)
  }
  if (result.outcome === 'accepted') {
    await recordAcceptedSend(context, message, result.externalId)
  }
  return { shouldRetry: false }
}

/** Sends a conversation's unsent messages in order. A retry delays the messages after it. */
export async function deliverMessages(context: ServerContext, job: ConversationJob): Promise<void> {
  const unsentMessages = await context.database
    .select()
    .from(messages)
    .where(and(eq(messages.conversationId, job.conversationId), UNSENT_CONDITION))
    .orderBy(asc(messages.sequence))
  for (const message of unsentMessages) {
    const { shouldRetry } = await sendPendingMessage(context, message)
    if (shouldRetry) {
      await enqueueJob(context, DELIVERY_QUEUE, job, { delayMs: Math.min(1000 * 2 ** message.sendAttemptCount, MAX_RETRY_DELAY_MS) })
      return
    }
  }
}

/** Fails the sends whose outcome no status has resolved in time, so that a member can decide to retry. */
export async function failUnconfirmedMessages(context: ServerContext): Promise<void> {
  const cutoff = subMinutes(context.clock.now(), CONFIRMATION_TIMEOUT_MINUTES)
  const unconfirmedMessages = await context.database.select().from(messages).where(and(PENDING_CONDITION, lt(messages.sendAttemptedAt, cutoff)))
  for (const message of unconfirmedMessages) {
    await failPendingMessage(context, message, 'unconfirmed')
  }
}

import { OPT_OUT_TAG } from '@recado/contracts/customer-tags'
import type { DeliveryErrorCode } from '@recado/contracts/messages'
import type { ChannelRow, MessageRow } from '@recado/db/schema'
import { messages } from '@recado/db/schema'
import { subMinutes } from 'date-fns/subMinutes'
import { and, asc, eq, isNull, lt, sql } from 'drizzle-orm'

import type { ServerContext } from '../../infrastructure/context.ts'
import { enqueueJob } from '../../infrastructure/jobs.ts'
import { definePreparedQuery } from '../../infrastructure/queries.ts'
import type { DeliveryFailure, UploadedAttachment } from '../../integrations/meta/channel-adapter.ts'
import { getChannelAccess } from '../channels/channel-secrets.ts'
import { markChannelError } from '../channels/channel-status.ts'
import { getChannel } from '../channels/channels.ts'
import { addOptOutTag } from '../customers/customer-tags.ts'
import { getConversationDetails } from './conversations.ts'
import { formatCorrelationId } from './correlation-id.ts'
import { failPendingMessage, recordAcceptedSend } from './message-statuses.ts'
import type { ConversationJob } from './queues.ts'
import { DELIVERY_QUEUE } from './queues.ts'
import { getSendRestriction } from './send-restriction.ts'
import { uploadAttachment } from './upload-attachment.ts'

const MAX_SEND_ATTEMPT_COUNT = 10
const MAX_RETRY_DELAY_MS = 30_000
const CONFIRMATION_TIMEOUT_MINUTES = 2

const PENDING_CONDITION = sql`${messages.status} = 'pending'`
export const UNSENT_CONDITION = and(PENDING_CONDITION, isNull(messages.sendAttemptedAt))

const getUnsentMessagesQuery = definePreparedQuery(database => database
  .select()
  .from(messages)
  .where(and(eq(messages.conversationId, sql.placeholder('conversationId')), isNull(messages.campaignId), UNSENT_CONDITION))
  .orderBy(asc(messages.sequence))
  .prepare('list_unsent_messages'))

const getClaimQuery = definePreparedQuery(database => database
  .update(messages)
  .set({ sendAttemptedAt: sql`${sql.placeholder('attemptedAt')}`, sendAttemptCount: sql`${messages.sendAttemptCount} + 1` })
  .where(and(eq(messages.id, sql.placeholder('messageId')), UNSENT_CONDITION))
  .returning({ id: messages.id })
  .prepare('claim_message'))

interface SendOptions {
  /** The message's file, when it is already uploaded. */
  attachment?: UploadedAttachment | null
  /** Called immediately before the provider request. */
  onRequestStart?: () => void
}

interface SendOutcome {
  /** Set when the provider refused the message for now, and it is still unsent. */
  retryDelayMs?: number
  /** Set when the message has failed. */
  errorCode?: DeliveryErrorCode
}

/** Meta has no idempotency key. Committing the attempt first prevents a second send after a crash. */
async function claimMessage(context: ServerContext, messageId: string, attemptedAt: Date): Promise<boolean> {
  const claimedRows = await getClaimQuery(context.database).execute({ messageId, attemptedAt })
  return claimedRows.length > 0
}

/** Records what a delivery error says about the channel or the customer. */
export async function applyDeliveryError(
  context: ServerContext,
  channel: ChannelRow,
  errorCode: DeliveryErrorCode | null,
  message?: MessageRow,
): Promise<void> {
  if (errorCode === 'channel_unauthorized') {
    await markChannelError(context, channel)
  }
  if (errorCode === 'opted_out' && message) {
    const { customer } = await getConversationDetails(context, message.businessId, message.conversationId)
    await addOptOutTag(context, message.businessId, customer.id)
  }
}

async function recordFailedAttempt(context: ServerContext, channel: ChannelRow, message: MessageRow, failure: DeliveryFailure): Promise<SendOutcome> {
  if (failure.isRetryable && message.sendAttemptCount + 1 < MAX_SEND_ATTEMPT_COUNT) {
    await context.database.update(messages).set({ sendAttemptedAt: null }).where(and(eq(messages.id, message.id), PENDING_CONDITION))
    return { retryDelayMs: Math.min(1000 * 2 ** message.sendAttemptCount, MAX_RETRY_DELAY_MS) }
  }
  await failPendingMessage(context, message, failure.errorCode)
  await applyDeliveryError(context, channel, failure.errorCode, message)
  return { errorCode: failure.errorCode }
}

/** The only function that sends a message to a provider. */
export async function sendPendingMessage(context: ServerContext, message: MessageRow, { attachment, onRequestStart }: SendOptions = {}): Promise<SendOutcome> {
  const details = await getConversationDetails(context, message.businessId, message.conversationId)
  const hasOptedOut = message.campaignId !== null && details.customer.tags.includes(OPT_OUT_TAG)
  const restriction = hasOptedOut ? 'opted_out' : getSendRestriction(details, context.clock.now(), message.template)
  if (restriction) {
    await failPendingMessage(context, message, restriction)
    return { errorCode: restriction }
  }
  const channel = await getChannel(context, message.businessId, details.channel.id)
  const upload = message.mediaKey && !attachment ? await uploadAttachment(context, channel, message.mediaKey) : undefined
  const attemptedAt = context.clock.now()
  if (!await claimMessage(context, message.id, attemptedAt)) {
    return {}
  }
  if (upload?.failure) {
    return recordFailedAttempt(context, channel, message, upload.failure)
  }

  onRequestStart?.()
  const result = await context.integrations.channelAdapters[channel.kind].sendMessage(getChannelAccess(context, channel), {
    recipientId: details.conversation.recipientId,
    correlationId: formatCorrelationId({ messageId: message.id, attemptedAt }),
    text: message.text,
    attachment: attachment ?? upload?.attachment,
    buttons: message.details.buttons,
    template: message.template,
  })
  if (result.outcome === 'rejected') {
    return recordFailedAttempt(context, channel, message, result)
  }
  if (result.outcome === 'accepted') {
    await recordAcceptedSend(context, message, result.externalId)
  }
  return {}
}

async function listUnsentMessages(context: ServerContext, job: ConversationJob): Promise<MessageRow[]> {
  return getUnsentMessagesQuery(context.database).execute({ conversationId: job.conversationId })
}

/** Sends a conversation's unsent messages in order. A retry delays the messages after it. */
export async function deliverMessages(context: ServerContext, job: ConversationJob): Promise<void> {
  for (const message of await listUnsentMessages(context, job)) {
    const { retryDelayMs } = await sendPendingMessage(context, message)
    if (retryDelayMs) {
      await enqueueJob(context, DELIVERY_QUEUE, job, { delayMs: retryDelayMs })
      return
    }
  }
}

export async function failUnsentMessages(context: ServerContext, job: ConversationJob): Promise<void> {
  for (const message of await listUnsentMessages(context, job)) {
    await failPendingMessage(context, message, 'provider_unavailable')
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

import type { MediaRow, MessageRow } from '@recado/db/schema'
import { messages } from '@recado/db/schema'
import { and, eq } from 'drizzle-orm'

import { ApiError } from '../../http/errors.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import type { JobAttempt } from '../../infrastructure/jobs.ts'
import { enqueueJob } from '../../infrastructure/jobs.ts'
import { runInTransaction } from '../../infrastructure/transactions.ts'
import { isGraphRefusal } from '../../integrations/meta/graph-client.ts'
import { DownloadRefusedError } from '../../integrations/meta/media-download.ts'
import { getChannelAccess } from '../channels/channel-secrets.ts'
import { getChannel } from '../channels/channels.ts'
import { deleteMedia, serializeMedia, storeMedia } from '../media/media.ts'
import { isInterpretable } from './channel-messages.ts'
import { getConversationDetails } from './conversations.ts'
import type { MessageJob } from './queues.ts'
import { INTERPRETATION_QUEUE } from './queues.ts'
import { reviseMessage } from './revise-message.ts'
import { saveTranscript } from './transcripts.ts'

const DOWNLOAD_PENDING_CONDITION = eq(messages.mediaStatus, 'pending')

async function findPendingDownload(context: ServerContext, job: MessageJob): Promise<MessageRow | undefined> {
  const [message] = await context.database.select().from(messages).where(and(eq(messages.id, job.messageId), DOWNLOAD_PENDING_CONDITION))
  return message
}

async function fetchMedia(
  context: ServerContext,
  { businessId, conversationId }: MessageJob,
  source: NonNullable<MessageRow['mediaSource']>,
): Promise<MediaRow> {
  const { conversation } = await getConversationDetails(context, businessId, conversationId)
  const channel = await getChannel(context, businessId, conversation.channelId)
  const bytes = await context.integrations.channelAdapters[channel.kind].downloadFile(getChannelAccess(context, channel), source.reference)
  return storeMedia(context, businessId, { bytes, fileName: source.fileName })
}

function isPermanentFailure(error: unknown): boolean {
  return error instanceof ApiError || error instanceof DownloadRefusedError || isGraphRefusal(error)
}

/** `media` is null for a download that has finally failed. */
async function finishDownload(transactionContext: ServerContext, job: MessageJob, message: MessageRow, media: MediaRow | null): Promise<void> {
  const isSticker = message.type === 'sticker' && media?.kind === 'image'
  const wasPending = await reviseMessage(
    transactionContext,
    message,
    media ? { type: isSticker ? 'sticker' : media.kind, mediaKey: media.id, media: serializeMedia(media), mediaStatus: 'ready' } : { mediaStatus: 'failed' },
    DOWNLOAD_PENDING_CONDITION,
  )
  if (media && !wasPending) {
    await deleteMedia(transactionContext, job.businessId, media.id)
  }
  if (!wasPending || message.transcriptStatus !== 'pending') {
    return
  }
  if (media && isInterpretable(media.kind)) {
    await enqueueJob(transactionContext, INTERPRETATION_QUEUE, job)
  }
  else {
    await saveTranscript(transactionContext, job, null)
  }
}

export async function downloadMessageMedia(context: ServerContext, job: MessageJob, { isLastAttempt }: JobAttempt): Promise<void> {
  const message = await findPendingDownload(context, job)
  if (!message?.mediaSource) {
    return
  }
  const media = await fetchMedia(context, job, message.mediaSource).catch((error: unknown) => {
    if (!isLastAttempt && !isPermanentFailure(error)) {
      throw error
    }
    context.logger.warn({ error, messageId: message.id }, 'Downloading a media file failed')
    return null
  })
  await runInTransaction(context, transactionContext => finishDownload(transactionContext, job, message, media))
}

export async function failDownload(context: ServerContext, job: MessageJob): Promise<void> {
  const message = await findPendingDownload(context, job)
  if (message) {
    await runInTransaction(context, transactionContext => finishDownload(transactionContext, job, message, null))
  }
}

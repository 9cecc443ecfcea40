import { messages } from '@recado/db/schema'
import { and, eq } from 'drizzle-orm'

import type { ServerContext } from '../../infrastructure/context.ts'
import { enqueueJob } from '../../infrastructure/jobs.ts'
import { runInTransaction } from '../../infrastructure/transactions.ts'
import { updateMessages } from './messages.ts'
import type { MessageJob } from './queues.ts'
import { REPLY_QUEUE } from './queues.ts'

// The enqueue replaces the waiting reply job, so it leaves time for a text that follows the media.
const REPLY_DELAY_MS = 1000

/** Settles a pending transcript or image description, as failed for null, and resumes the reply that waits for it. */
export async function saveTranscript(context: ServerContext, { businessId, conversationId, messageId }: MessageJob, transcript: string | null): Promise<void> {
  await runInTransaction(context, async (transactionContext) => {
    await updateMessages(
      transactionContext,
      and(eq(messages.businessId, businessId), eq(messages.id, messageId), eq(messages.transcriptStatus, 'pending')),
      { transcript, transcriptStatus: transcript === null ? 'failed' : 'ready' },
    )
    await enqueueJob(transactionContext, REPLY_QUEUE, { businessId, conversationId }, { delayMs: REPLY_DELAY_MS })
  })
}

import type { JobWorker } from '../../infrastructure/jobs.ts'
import { defineRecurringWorker, defineWorker } from '../../infrastructure/jobs.ts'
import { INTERPRETATION_QUEUE, REPLY_QUEUE } from '../conversations/queues.ts'
import { saveTranscript } from '../conversations/transcripts.ts'
import { interpretMessage } from './interpret-media.ts'
import { resetQuotas } from './quota.ts'
import { abandonReply, replyToConversation } from './reply-to-conversation.ts'

export const ASSISTANT_JOB_WORKERS: JobWorker[] = [
  defineWorker(INTERPRETATION_QUEUE, interpretMessage, (context, job) => saveTranscript(context, job, null)),
  defineWorker(REPLY_QUEUE, replyToConversation, abandonReply),
  defineRecurringWorker('reset-quotas', '*/15 * * * *', resetQuotas),
]

import type { JobWorker } from '../../infrastructure/jobs.ts'
import { defineRecurringWorker, defineWorker } from '../../infrastructure/jobs.ts'
import { INTERPRETATION_QUEUE, REPLY_QUEUE } from '../conversations/queues.ts'
import { interpretMessage } from './interpret-media.ts'
import { resetQuotas } from './quota.ts'
import { replyToConversation } from './reply-to-conversation.ts'

export const ASSISTANT_JOB_WORKERS: JobWorker[] = [
  defineWorker(INTERPRETATION_QUEUE, interpretMessage),
  defineWorker(REPLY_QUEUE, replyToConversation),
  defineRecurringWorker('reset-quotas', '*/15 * * * *', resetQuotas),
]

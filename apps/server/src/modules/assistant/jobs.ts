import type { JobWorker } from '../../infrastructure/jobs.ts'
import { defineWorker } from '../../infrastructure/jobs.ts'
import { REPLY_QUEUE } from '../conversations/queues.ts'
import { replyToConversation } from './reply-to-conversation.ts'

export const ASSISTANT_JOB_WORKERS: JobWorker[] = [
  defineWorker(REPLY_QUEUE, replyToConversation),
]

import type { JobWorker } from './infrastructure/jobs.ts'
import { ASSISTANT_JOB_WORKERS } from './modules/assistant/jobs.ts'
import { AUTH_JOB_WORKERS } from './modules/auth/jobs.ts'
import { CONVERSATION_JOB_WORKERS } from './modules/conversations/jobs.ts'

export const JOB_WORKERS: JobWorker[] = [
  ...ASSISTANT_JOB_WORKERS,
  ...AUTH_JOB_WORKERS,
  ...CONVERSATION_JOB_WORKERS,
]

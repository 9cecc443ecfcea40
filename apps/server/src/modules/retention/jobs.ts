import type { JobWorker } from '../../infrastructure/jobs.ts'
import { defineRecurringWorker } from '../../infrastructure/jobs.ts'
import { deleteUnusedMedia } from './unused-media.ts'

export const RETENTION_JOB_WORKERS: JobWorker[] = [
  defineRecurringWorker('delete-unused-media', '50 3 * * *', deleteUnusedMedia),
]

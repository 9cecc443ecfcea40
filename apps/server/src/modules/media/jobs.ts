import type { JobWorker } from '../../infrastructure/jobs.ts'
import { defineWorker } from '../../infrastructure/jobs.ts'
import { deleteStoredFiles } from './media.ts'
import { MEDIA_DELETION_QUEUE } from './queues.ts'

export const MEDIA_JOB_WORKERS: JobWorker[] = [
  defineWorker(MEDIA_DELETION_QUEUE, deleteStoredFiles),
]

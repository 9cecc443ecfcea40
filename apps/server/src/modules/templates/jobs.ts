import type { JobWorker } from '../../infrastructure/jobs.ts'
import { defineRecurringWorker, defineWorker } from '../../infrastructure/jobs.ts'
import { TEMPLATE_SYNC_QUEUE } from '../channels/queues.ts'
import { enqueueTemplateSyncJobs, runTemplateSyncJob } from './synchronize-templates.ts'

export const TEMPLATE_JOB_WORKERS: JobWorker[] = [
  defineWorker(TEMPLATE_SYNC_QUEUE, runTemplateSyncJob),
  defineRecurringWorker('enqueue-template-sync-jobs', '20 4 * * *', enqueueTemplateSyncJobs),
]

import type { JobWorker } from '../../infrastructure/jobs.ts'
import { defineWorker } from '../../infrastructure/jobs.ts'
import { CUSTOMER_MERGE_QUEUE } from '../customers/queues.ts'
import { mergeDetectedDuplicate } from './merge-customers.ts'

export const CRM_JOB_WORKERS: JobWorker[] = [
  defineWorker(CUSTOMER_MERGE_QUEUE, mergeDetectedDuplicate),
]

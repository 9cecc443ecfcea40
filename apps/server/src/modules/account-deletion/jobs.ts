import type { JobWorker } from '../../infrastructure/jobs.ts'
import { defineRecurringWorker, defineWorker } from '../../infrastructure/jobs.ts'
import { purgeBusinesses } from './purge-businesses.ts'
import { DEACTIVATION_QUEUE, DELETION_CONFIRMATION_QUEUE } from './queues.ts'
import { deactivateBusiness, sendDeletionConfirmation } from './request-deletion.ts'

export const ACCOUNT_DELETION_JOB_WORKERS: JobWorker[] = [
  defineWorker(DEACTIVATION_QUEUE, deactivateBusiness),
  defineWorker(DELETION_CONFIRMATION_QUEUE, sendDeletionConfirmation),
  defineRecurringWorker('purge-businesses', '35 * * * *', purgeBusinesses),
]

import type { JobWorker } from '../../infrastructure/jobs.ts'
import { defineRecurringWorker } from '../../infrastructure/jobs.ts'
import { expirePlans } from './expire-plans.ts'

export const BILLING_JOB_WORKERS: JobWorker[] = [
  defineRecurringWorker('expire-plans', '25 * * * *', expirePlans),
]

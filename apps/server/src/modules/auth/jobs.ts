import type { JobWorker } from '../../infrastructure/jobs.ts'
import { defineRecurringWorker } from '../../infrastructure/jobs.ts'
import { deleteExpiredRateLimits } from '../../infrastructure/rate-limits.ts'
import { deleteExpiredSignIns } from './sign-out.ts'

export const AUTH_JOB_WORKERS: JobWorker[] = [
  defineRecurringWorker('delete-expired-sign-ins', '10 * * * *', deleteExpiredSignIns),
  defineRecurringWorker('delete-expired-rate-limits', '20 * * * *', deleteExpiredRateLimits),
]

import type { JobWorker } from '../../infrastructure/jobs.ts'
import { defineWorker } from '../../infrastructure/jobs.ts'
import { closeCheckouts } from './link-checkouts.ts'
import { CHECKOUT_CLOSING_QUEUE } from './queues.ts'

export const PAYMENT_JOB_WORKERS: JobWorker[] = [
  defineWorker(CHECKOUT_CLOSING_QUEUE, closeCheckouts),
]

import type { JobWorker } from '../../infrastructure/jobs.ts'
import { defineRecurringWorker, defineWorker } from '../../infrastructure/jobs.ts'
import { capturePayment } from './capture-payment.ts'
import { expireLinks } from './expire-links.ts'
import { CAPTURE_QUEUE } from './queues.ts'

export const CHECKOUT_JOB_WORKERS: JobWorker[] = [
  defineWorker(CAPTURE_QUEUE, capturePayment),
  defineRecurringWorker('expire-payment-links', '* * * * *', expireLinks),
]

import type { JobWorker } from '../../infrastructure/jobs.ts'
import { defineRecurringWorker, defineWorker } from '../../infrastructure/jobs.ts'
import { deliverMessages, failUnconfirmedMessages } from './deliver-messages.ts'
import { deleteStaleStatuses } from './message-statuses.ts'
import { DELIVERY_QUEUE } from './queues.ts'

export const CONVERSATION_JOB_WORKERS: JobWorker[] = [
  defineWorker(DELIVERY_QUEUE, deliverMessages),
  defineRecurringWorker('fail-unconfirmed-messages', '* * * * *', failUnconfirmedMessages),
  defineRecurringWorker('delete-stale-statuses', '30 * * * *', deleteStaleStatuses),
]

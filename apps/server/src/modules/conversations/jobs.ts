import type { JobWorker } from '../../infrastructure/jobs.ts'
import { defineRecurringWorker, defineWorker } from '../../infrastructure/jobs.ts'
import { fetchCustomerName } from './customer-name.ts'
import { deliverMessages, failUnconfirmedMessages, failUnsentMessages } from './deliver-messages.ts'
import { downloadMessageMedia, failDownload } from './download-media.ts'
import { deleteStaleStatuses } from './message-statuses.ts'
import { DELIVERY_QUEUE, DOWNLOAD_QUEUE, PROFILE_QUEUE } from './queues.ts'

export const CONVERSATION_JOB_WORKERS: JobWorker[] = [
  defineWorker(DELIVERY_QUEUE, deliverMessages, failUnsentMessages),
  defineWorker(DOWNLOAD_QUEUE, downloadMessageMedia, failDownload),
  defineWorker(PROFILE_QUEUE, fetchCustomerName),
  defineRecurringWorker('fail-unconfirmed-messages', '* * * * *', failUnconfirmedMessages),
  defineRecurringWorker('delete-stale-statuses', '30 * * * *', deleteStaleStatuses),
]

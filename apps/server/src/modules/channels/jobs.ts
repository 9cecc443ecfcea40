import type { JobWorker } from '../../infrastructure/jobs.ts'
import { defineRecurringWorker, defineWorker } from '../../infrastructure/jobs.ts'
import { deleteExpiredLogins } from './channel-logins.ts'
import { checkChannel, enqueueChannelChecks } from './check-channels.ts'
import { CHANNEL_CHECK_QUEUE } from './queues.ts'

export const CHANNEL_JOB_WORKERS: JobWorker[] = [
  defineWorker(CHANNEL_CHECK_QUEUE, checkChannel),
  defineRecurringWorker('enqueue-channel-checks', '17 * * * *', enqueueChannelChecks),
  defineRecurringWorker('delete-expired-channel-logins', '47 * * * *', deleteExpiredLogins),
]

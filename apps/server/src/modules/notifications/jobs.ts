import type { JobWorker } from '../../infrastructure/jobs.ts'
import { defineWorker } from '../../infrastructure/jobs.ts'
import { NOTIFICATION_QUEUE } from './queues.ts'
import { deleteNotification, sendNotification } from './send-notification.ts'

export const NOTIFICATION_JOB_WORKERS: JobWorker[] = [
  defineWorker(NOTIFICATION_QUEUE, sendNotification, deleteNotification),
]

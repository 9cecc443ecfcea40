import { z } from 'zod'

import { defineQueue } from '../../infrastructure/jobs.ts'

const notificationJobSchema = z.object({ businessId: z.string(), notificationId: z.string() })
export type NotificationJob = z.infer<typeof notificationJobSchema>

// The retry backoff covers an SMTP outage of several hours.
export const NOTIFICATION_QUEUE = defineQueue({ name: 'send-notification', payloadSchema: notificationJobSchema, concurrency: 10, options: { retryLimit: 14 } })

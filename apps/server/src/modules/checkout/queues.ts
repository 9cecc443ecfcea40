import { z } from 'zod'

import { defineQueue } from '../../infrastructure/jobs.ts'
import { linkJobSchema } from '../payments/queues.ts'

const captureJobSchema = linkJobSchema.extend({ checkoutId: z.string() })
export type CaptureJob = z.infer<typeof captureJobSchema>

export const CAPTURE_QUEUE = defineQueue({ name: 'capture-payment', payloadSchema: captureJobSchema, concurrency: 5, options: { retryLimit: 10 } })

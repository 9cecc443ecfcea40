import { z } from 'zod'

import { defineQueue } from '../../infrastructure/jobs.ts'

export const linkJobSchema = z.object({ businessId: z.string(), linkId: z.string() })
export type LinkJob = z.infer<typeof linkJobSchema>

export const CHECKOUT_CLOSING_QUEUE = defineQueue({ name: 'close-checkouts', payloadSchema: linkJobSchema, options: { retryLimit: 10 } })

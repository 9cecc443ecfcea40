import { z } from 'zod'

import { defineQueue } from '../../infrastructure/jobs.ts'

const mergeJobSchema = z.object({ businessId: z.string(), customerId: z.string(), duplicateId: z.string() })

/** `customerId` remains, and `duplicateId` is deleted. */
export type CustomerMerge = z.infer<typeof mergeJobSchema>

/** The crm module handles these jobs. */
export const CUSTOMER_MERGE_QUEUE = defineQueue({ name: 'merge-customers', payloadSchema: mergeJobSchema, getSingletonKey: job => job.duplicateId })

import { z } from 'zod'

import { defineQueue } from '../../infrastructure/jobs.ts'

const deletionJobSchema = z.object({ businessId: z.uuid() })
export type DeletionJob = z.infer<typeof deletionJobSchema>

export const DEACTIVATION_QUEUE = defineQueue({ name: 'deactivate-business', payloadSchema: deletionJobSchema })

export const DELETION_CONFIRMATION_QUEUE = defineQueue({ name: 'confirm-account-deletion', payloadSchema: deletionJobSchema, options: { retryLimit: 15 } })

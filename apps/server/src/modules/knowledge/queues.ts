import { z } from 'zod'

import { defineQueue } from '../../infrastructure/jobs.ts'

const fileJobSchema = z.object({ businessId: z.string(), fileId: z.string() })
export type FileJob = z.infer<typeof fileJobSchema>

export const EXTRACTION_QUEUE = defineQueue({
  name: 'extract-knowledge-file',
  payloadSchema: fileJobSchema,
  options: { retryLimit: 2, expireInSeconds: 30 * 60 },
})

export const FILE_DELETION_QUEUE = defineQueue({ name: 'delete-knowledge-file', payloadSchema: fileJobSchema })

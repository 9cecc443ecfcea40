import { z } from 'zod'

import { defineQueue } from '../../infrastructure/jobs.ts'

const mediaJobSchema = z.object({ businessId: z.uuid(), mediaId: z.uuid() })
export type MediaJob = z.infer<typeof mediaJobSchema>

export const MEDIA_DELETION_QUEUE = defineQueue({ name: 'delete-media-files', payloadSchema: mediaJobSchema, options: { retryLimit: 16 } })

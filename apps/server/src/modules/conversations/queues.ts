import { z } from 'zod'

import { defineQueue } from '../../infrastructure/jobs.ts'

const conversationJobSchema = z.object({ businessId: z.string(), conversationId: z.string() })
export type ConversationJob = z.infer<typeof conversationJobSchema>

export const DELIVERY_QUEUE = defineQueue({
  name: 'deliver-messages',
  payloadSchema: conversationJobSchema,
  getSingletonKey: job => job.conversationId,
  concurrency: 10,
})

/** The assistant module handles these jobs. */
export const REPLY_QUEUE = defineQueue({
  name: 'reply-to-conversation',
  payloadSchema: conversationJobSchema,
  getSingletonKey: job => job.conversationId,
  concurrency: 20,
})

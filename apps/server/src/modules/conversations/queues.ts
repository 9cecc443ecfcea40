import { z } from 'zod'

import { defineQueue } from '../../infrastructure/jobs.ts'

const conversationJobSchema = z.object({ businessId: z.string(), conversationId: z.string() })
export type ConversationJob = z.infer<typeof conversationJobSchema>

const messageJobSchema = conversationJobSchema.extend({ messageId: z.string() })
export type MessageJob = z.infer<typeof messageJobSchema>

export const DELIVERY_QUEUE = defineQueue({
  name: 'deliver-messages',
  payloadSchema: conversationJobSchema,
  getSingletonKey: job => job.conversationId,
  concurrency: 64,
})

/** The assistant module handles these jobs. */
export const REPLY_QUEUE = defineQueue({
  name: 'reply-to-conversation',
  payloadSchema: conversationJobSchema,
  getSingletonKey: job => job.conversationId,
  concurrency: 400,
})

/** The assistant module transcribes the audio or describes the image, and calls `saveTranscript`. */
export const INTERPRETATION_QUEUE = defineQueue({ name: 'interpret-media', payloadSchema: messageJobSchema, concurrency: 20 })

export const DOWNLOAD_QUEUE = defineQueue({ name: 'download-media', payloadSchema: messageJobSchema, concurrency: 6 })

export const PROFILE_QUEUE = defineQueue({ name: 'fetch-customer-name', payloadSchema: conversationJobSchema, getSingletonKey: job => job.conversationId })

import { z } from 'zod'

import { defineQueue } from '../../infrastructure/jobs.ts'

export const channelJobSchema = z.object({ businessId: z.string(), channelId: z.string() })
export type ChannelJob = z.infer<typeof channelJobSchema>

export const CHANNEL_CHECK_QUEUE = defineQueue({ name: 'check-channel', payloadSchema: channelJobSchema, getSingletonKey: job => job.channelId })

/** The templates module handles these jobs. */
export const TEMPLATE_SYNC_QUEUE = defineQueue({ name: 'synchronize-templates', payloadSchema: channelJobSchema, getSingletonKey: job => job.channelId })

import { z } from 'zod'

import { defineQueue } from '../../infrastructure/jobs.ts'
import { channelJobSchema } from '../channels/queues.ts'

const campaignJobSchema = z.object({ businessId: z.string(), campaignId: z.string() })
export type CampaignJob = z.infer<typeof campaignJobSchema>

/** One job at a time sends for a number, so its rate limit holds across campaigns and processes. */
export const CAMPAIGN_SEND_QUEUE = defineQueue({
  name: 'send-campaigns',
  payloadSchema: channelJobSchema,
  getSingletonKey: job => job.channelId,
  concurrency: 4,
})

export const CAMPAIGN_PROGRESS_QUEUE = defineQueue({ name: 'publish-campaign-progress', payloadSchema: campaignJobSchema })

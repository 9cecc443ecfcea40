import type { JobWorker } from '../../infrastructure/jobs.ts'
import { defineRecurringWorker, defineWorker } from '../../infrastructure/jobs.ts'
import { publishProgress } from './campaign-progress.ts'
import { startDueCampaigns } from './campaign-status.ts'
import { CAMPAIGN_PROGRESS_QUEUE, CAMPAIGN_SEND_QUEUE } from './queues.ts'
import { sendCampaignBatch } from './send-campaigns.ts'

export const CAMPAIGN_JOB_WORKERS: JobWorker[] = [
  defineWorker(CAMPAIGN_SEND_QUEUE, sendCampaignBatch),
  defineWorker(CAMPAIGN_PROGRESS_QUEUE, publishProgress),
  defineRecurringWorker('start-due-campaigns', '* * * * *', startDueCampaigns),
]

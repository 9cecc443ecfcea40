import type { Campaign } from '@recado/contracts/campaigns'
import { campaigns } from '@recado/db/schema'
import { and, eq } from 'drizzle-orm'

import type { ServerContext } from '../../infrastructure/context.ts'
import { enqueueJob } from '../../infrastructure/jobs.ts'
import { emitEvent, getOwnerRoom } from '../../infrastructure/realtime.ts'
import { runInTransaction } from '../../infrastructure/transactions.ts'
import { getCampaign } from './campaigns.ts'
import type { CampaignJob } from './queues.ts'
import { CAMPAIGN_PROGRESS_QUEUE } from './queues.ts'

const PROGRESS_INTERVAL_MS = 1000

export async function publishCampaign(context: ServerContext, businessId: string, campaignId: string): Promise<Campaign> {
  const campaign = await getCampaign(context, businessId, campaignId)
  emitEvent(context, getOwnerRoom(businessId), 'campaign.progress', campaign)
  return campaign
}

/** Call after a recipient's change is committed. All calls within one interval, from any process, result in one event. */
export async function requestProgressEvent(context: ServerContext, job: CampaignJob): Promise<void> {
  await runInTransaction(context, async (transactionContext) => {
    const updatedRows = await transactionContext.database
      .update(campaigns)
      .set({ isProgressQueued: true })
      .where(and(eq(campaigns.id, job.campaignId), eq(campaigns.isProgressQueued, false)))
      .returning({ id: campaigns.id })
    if (updatedRows.length > 0) {
      await enqueueJob(transactionContext, CAMPAIGN_PROGRESS_QUEUE, job, { delayMs: PROGRESS_INTERVAL_MS })
    }
  })
}

/** The flag is cleared before the rows are counted, so a change during the count requests another event. */
export async function publishProgress(context: ServerContext, { businessId, campaignId }: CampaignJob): Promise<void> {
  await context.database.update(campaigns).set({ isProgressQueued: false }).where(eq(campaigns.id, campaignId))
  await publishCampaign(context, businessId, campaignId)
}

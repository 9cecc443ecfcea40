import type { StopReason } from '@recado/contracts/campaigns'
import { STOP_REASONS } from '@recado/contracts/campaigns'
import type { CampaignRow, TemplateRow } from '@recado/db/schema'
import { campaigns } from '@recado/db/schema'
import { eq } from 'drizzle-orm'

import type { ServerContext } from '../../infrastructure/context.ts'
import type { JobAttempt } from '../../infrastructure/jobs.ts'
import { getChannel } from '../channels/channels.ts'
import { getRemainingDailyCount } from '../conversations/campaign-messages.ts'
import { uploadAttachment } from '../conversations/upload-attachment.ts'
import { getTemplate } from '../templates/templates.ts'

// About ten seconds of sending, which ends within the server's shutdown timeout.
const MAX_BATCH_SIZE = 200

export interface Batch {
  campaign: CampaignRow
  template: TemplateRow
  /** The most messages that this job may send. */
  size: number
}

/** Checks what all recipients depend on, and uploads the header file for the first batch. */
export async function prepareBatch(context: ServerContext, campaign: CampaignRow, { isLastAttempt }: JobAttempt): Promise<Batch | { stopReason: StopReason }> {
  const channel = await getChannel(context, campaign.businessId, campaign.channelId)
  if (channel.status !== 'connected') {
    return { stopReason: 'channel_not_connected' }
  }
  const template = campaign.templateId ? await getTemplate(context, campaign.businessId, campaign.templateId) : null
  if (template?.approval !== 'approved') {
    return { stopReason: template?.approval === 'paused' ? 'template_paused' : 'template_unavailable' }
  }
  const size = Math.min(MAX_BATCH_SIZE, await getRemainingDailyCount(context, channel) ?? Infinity)
  if (size === 0) {
    return { stopReason: 'messaging_limit' }
  }
  if (!campaign.mediaKey || campaign.attachment) {
    return { campaign, template, size }
  }

  const { attachment, failure } = await uploadAttachment(context, channel, campaign.mediaKey)
  if (failure) {
    if (failure.isRetryable && !isLastAttempt) {
      throw new Error(`Uploading the header of campaign ${campaign.id} failed with errorCode ${failure.errorCode}`)
    }
    return { stopReason: STOP_REASONS.find(reason => reason === failure.errorCode) ?? 'media_rejected' }
  }
  await context.database.update(campaigns).set({ attachment }).where(eq(campaigns.id, campaign.id))
  return { campaign: { ...campaign, attachment }, template, size }
}

import type { Campaign, CampaignInput, CampaignPreview } from '@recado/contracts/campaigns'
import { campaignPreviewSchema, campaignSchema } from '@recado/contracts/campaigns'
import { z } from 'zod'

import { requestApi } from '@/lib/api-client'
import { invalidateCache } from '@/lib/cache-invalidation'

import { applyCampaign, CAMPAIGN_LIST_KEY } from './campaign-cache'

async function requestCampaignChange(path: string, method: 'POST' | 'PUT' = 'POST', body?: CampaignInput): Promise<Campaign> {
  const campaign = await requestApi(path, { method, body, schema: campaignSchema })
  applyCampaign(campaign)
  return campaign
}

export function previewCampaign(body: CampaignInput): Promise<CampaignPreview> {
  return requestApi('/api/campaigns/preview', { method: 'POST', body, schema: campaignPreviewSchema })
}

/** Creates a campaign, or replaces the draft `draftId` with it. */
export function saveCampaign(draftId: string | undefined, body: CampaignInput): Promise<Campaign> {
  return draftId ? requestCampaignChange(`/api/campaigns/${draftId}`, 'PUT', body) : requestCampaignChange('/api/campaigns', 'POST', body)
}

export async function deleteDraft(draftId: string): Promise<void> {
  await requestApi(`/api/campaigns/${draftId}`, { method: 'DELETE', schema: z.unknown() })
  void invalidateCache({ queryKey: CAMPAIGN_LIST_KEY })
}

export function cancelCampaign(campaignId: string): Promise<Campaign> {
  return requestCampaignChange(`/api/campaigns/${campaignId}/cancel`)
}

export function resumeCampaign(campaignId: string): Promise<Campaign> {
  return requestCampaignChange(`/api/campaigns/${campaignId}/resume`)
}

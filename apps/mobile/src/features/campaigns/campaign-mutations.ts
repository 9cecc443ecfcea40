import type { Campaign, CampaignInput, CampaignPreview } from '@recado/contracts/campaigns'
import { campaignPreviewSchema, campaignSchema } from '@recado/contracts/campaigns'

import { requestApi } from '@/lib/api-client'

import { applyCampaign } from './campaign-cache'

async function requestCampaignChange(path: string, body?: CampaignInput): Promise<Campaign> {
  const campaign = await requestApi(path, { method: 'POST', body, schema: campaignSchema })
  applyCampaign(campaign)
  return campaign
}

export function previewCampaign(body: CampaignInput): Promise<CampaignPreview> {
  return requestApi('/api/campaigns/preview', { method: 'POST', body, schema: campaignPreviewSchema })
}

export function createCampaign(body: CampaignInput): Promise<Campaign> {
  return requestCampaignChange('/api/campaigns', body)
}

export function cancelCampaign(campaignId: string): Promise<Campaign> {
  return requestCampaignChange(`/api/campaigns/${campaignId}/cancel`)
}

export function resumeCampaign(campaignId: string): Promise<Campaign> {
  return requestCampaignChange(`/api/campaigns/${campaignId}/resume`)
}

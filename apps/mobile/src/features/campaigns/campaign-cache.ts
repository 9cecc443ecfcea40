import type { Campaign } from '@recado/contracts/campaigns'
import type { QueryKey } from '@tanstack/react-query'

import { invalidateCache } from '@/lib/cache-invalidation'
import { patchQueries, patchRow } from '@/lib/cache-patches'
import type { PagedData } from '@/lib/paged-data'
import { upsertPagedItem } from '@/lib/paged-data'

export const CAMPAIGN_LIST_KEY = ['campaigns', 'list']

export function getCampaignKey(campaignId: string | undefined): QueryKey {
  return ['campaigns', 'detail', campaignId]
}

/** Each list appends its status filter to this key. */
export function getRecipientsKey(campaignId: string): QueryKey {
  return ['campaigns', 'recipients', campaignId]
}

/** Newest first. */
function compareCampaigns(first: Campaign, second: Campaign): number {
  return second.createdAt.localeCompare(first.createdAt) || second.id.localeCompare(first.id)
}

export function applyCampaign(campaign: Campaign): void {
  patchRow(getCampaignKey(campaign.id), campaign)
  patchQueries<PagedData<Campaign>>(CAMPAIGN_LIST_KEY, data => upsertPagedItem(data, campaign, { isIncluded: true, compareItems: compareCampaigns }))
  void invalidateCache({ queryKey: getRecipientsKey(campaign.id) })
}

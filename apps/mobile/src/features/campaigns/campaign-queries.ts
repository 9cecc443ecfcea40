import type { Campaign, CampaignRecipient, RecipientStatus } from '@recado/contracts/campaigns'
import { campaignPageSchema, campaignSchema, recipientPageSchema } from '@recado/contracts/campaigns'
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query'
import { useInfiniteQuery, useQuery } from '@tanstack/react-query'

import { requestApi } from '@/lib/api-client'
import type { PagedData } from '@/lib/paged-data'
import { CURSOR_PAGINATION } from '@/lib/paged-data'

import { CAMPAIGN_LIST_KEY, getCampaignKey, getRecipientsKey } from './campaign-cache'

export function useCampaignsQuery(): UseInfiniteQueryResult<PagedData<Campaign>> {
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: CAMPAIGN_LIST_KEY,
    queryFn: ({ pageParam, signal }) => requestApi('/api/campaigns', { query: { cursor: pageParam, limit: 20 }, schema: campaignPageSchema, signal }),
  })
}

export function useCampaignQuery(campaignId: string | undefined): UseQueryResult<Campaign> {
  return useQuery({
    queryKey: getCampaignKey(campaignId),
    queryFn: ({ signal }) => requestApi(`/api/campaigns/${campaignId}`, { schema: campaignSchema, signal }),
    enabled: campaignId !== undefined,
  })
}

export function useRecipientsQuery(campaignId: string, status: RecipientStatus | undefined): UseInfiniteQueryResult<PagedData<CampaignRecipient>> {
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: [...getRecipientsKey(campaignId), status ?? 'all'],
    queryFn: ({ pageParam, signal }) => requestApi(`/api/campaigns/${campaignId}/recipients`, { query: { status, cursor: pageParam }, schema: recipientPageSchema, signal }),
    // The summary is the list's header, so the list stays mounted while another filter loads.
    placeholderData: previousData => previousData,
  })
}

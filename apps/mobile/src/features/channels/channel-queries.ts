import type { Channel } from '@recado/contracts/channels'
import { channelPageSchema } from '@recado/contracts/channels'
import type { UseQueryResult } from '@tanstack/react-query'
import { useQuery } from '@tanstack/react-query'

import { requestApi } from '@/lib/api-client'

export const CHANNELS_KEY = ['channels']

export function useChannelsQuery(): UseQueryResult<Channel[]> {
  return useQuery({
    queryKey: CHANNELS_KEY,
    queryFn: ({ signal }) => requestApi('/api/channels', { schema: channelPageSchema, signal }),
    select: page => page.items,
  })
}

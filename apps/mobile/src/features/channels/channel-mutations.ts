import type { ChannelCredentials } from '@recado/contracts/channels'
import { channelSchema } from '@recado/contracts/channels'
import { z } from 'zod'

import { requestApi } from '@/lib/api-client'
import { queryClient } from '@/lib/query-client'

import { CHANNELS_KEY } from './channel-queries'

export async function connectChannel(body: ChannelCredentials): Promise<void> {
  await requestApi('/api/channels', { method: 'POST', body, schema: channelSchema })
  await queryClient.invalidateQueries({ queryKey: CHANNELS_KEY })
}

export async function disconnectChannel(channelId: string): Promise<void> {
  await requestApi(`/api/channels/${channelId}`, { method: 'DELETE', schema: z.unknown() })
  await queryClient.invalidateQueries({ queryKey: CHANNELS_KEY })
}

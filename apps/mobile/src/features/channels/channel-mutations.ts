import type { ChannelCredentials, ChannelKind, ChannelLogin } from '@recado/contracts/channels'
import { CHANNEL_LOGIN_RETURN_URL, channelLoginSchema, channelSchema, loginUrlSchema } from '@recado/contracts/channels'
import { randomUUID } from 'expo-crypto'
import { z } from 'zod'

import type { DeviceServices } from '@/device/device-services'
import { requestApi } from '@/lib/api-client'
import { invalidateCache } from '@/lib/cache-invalidation'

import { CHANNELS_KEY } from './channel-queries'

export async function connectChannel(body: ChannelCredentials): Promise<void> {
  await requestApi('/api/channels', { method: 'POST', body, schema: channelSchema })
  await invalidateCache({ queryKey: CHANNELS_KEY })
}

/** Returns null when the owner cancels. `state` keeps a code from another login from being accepted. */
export async function logInAtMeta(kind: ChannelKind, openBrowserLogin: DeviceServices['openBrowserLogin']): Promise<ChannelLogin | null> {
  const state = randomUUID()
  const { url } = await requestApi('/api/channel-login-url', { query: { kind, state }, schema: loginUrlSchema })
  const resultUrl = await openBrowserLogin(url, CHANNEL_LOGIN_RETURN_URL)
  const { searchParams } = new URL(resultUrl ?? CHANNEL_LOGIN_RETURN_URL)
  const code = searchParams.get('code')
  if (!code || searchParams.get('state') !== state) {
    return null
  }
  return requestApi('/api/channel-logins', { method: 'POST', body: { kind, code }, schema: channelLoginSchema })
}

export async function connectLoginAccount({ loginId, externalAccountId }: { loginId: string, externalAccountId: string }): Promise<void> {
  await requestApi(`/api/channel-logins/${loginId}/channel`, { method: 'POST', body: { externalAccountId }, schema: channelSchema })
  await invalidateCache({ queryKey: CHANNELS_KEY })
}

export async function disconnectChannel(channelId: string): Promise<void> {
  await requestApi(`/api/channels/${channelId}`, { method: 'DELETE', schema: z.unknown() })
  await invalidateCache({ queryKey: CHANNELS_KEY })
}

import type { Business } from '@recado/contracts/businesses'
import type { ChannelKind } from '@recado/contracts/channels'

import { requireSuccess } from '../api-client.ts'
import type { MetaAccount } from '../fakes/meta/graph-state.ts'
import type { TestServer } from '../test-server.ts'
import type { BusinessOptions, TestUser } from './businesses.ts'
import { createBusiness } from './businesses.ts'

/** A channel's id with its account on the fake Graph server. */
export interface TestChannel extends MetaAccount {
  id: string
}

export interface ConnectedBusiness {
  owner: TestUser
  business: Business
  channel: TestChannel
}

export interface ConnectedBusinessOptions extends BusinessOptions {
  channelKind?: ChannelKind
}

export function buildChannelCredentials({ kind, externalAccountId, businessAccountId, accessToken, appSecret }: MetaAccount): object {
  return { kind, externalAccountId, businessAccountId, accessToken, appSecret }
}

export async function connectChannel(server: TestServer, owner: TestUser, overrides?: Partial<MetaAccount>): Promise<TestChannel> {
  const account = server.meta.addAccount(overrides)
  const { id } = await requireSuccess(owner.post('/api/channels', buildChannelCredentials(account)))
  return { ...account, id }
}

export async function createConnectedBusiness(
  server: TestServer,
  { channelKind = 'whatsapp', ...options }: ConnectedBusinessOptions = {},
): Promise<ConnectedBusiness> {
  const { owner, business } = await createBusiness(server, options)
  return { owner, business, channel: await connectChannel(server, owner, { kind: channelKind }) }
}

import type { ChannelRow } from '@recado/db/schema'
import { channels } from '@recado/db/schema'
import { eq } from 'drizzle-orm'

import { ApiError } from '../../http/errors.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import { decryptSecret } from '../../infrastructure/encryption.ts'
import type { ChannelAccess } from '../../integrations/meta/channel-adapter.ts'

export interface WebhookEndpoint {
  appSecret: string
  verifyToken: string
  /** Whether a webhook that is signed with `appSecret` may write to the channel. */
  canWriteToChannel: (channel: ChannelRow) => boolean
}

export function getChannelAccess({ config }: ServerContext, channel: ChannelRow): ChannelAccess {
  if (!channel.tokenRef) {
    throw new ApiError('channel_not_connected', `Channel ${channel.id} has status ${channel.status}`)
  }
  return {
    externalAccountId: channel.externalAccountId,
    businessAccountId: channel.businessAccountId,
    accessToken: decryptSecret(config.ENCRYPTION_KEY, channel.tokenRef),
    appSecret: channel.appSecretRef ? decryptSecret(config.ENCRYPTION_KEY, channel.appSecretRef) : config.META_APP_SECRET,
  }
}

export function getOperatorWebhookEndpoint({ config }: ServerContext): WebhookEndpoint {
  return {
    appSecret: config.META_APP_SECRET,
    verifyToken: config.META_VERIFY_TOKEN,
    canWriteToChannel: channel => channel.appSecretRef === null,
  }
}

/** The business knows the secret of its own Meta app, so this endpoint accepts events for one channel only. */
export async function getChannelWebhookEndpoint(context: ServerContext, channelId: string): Promise<WebhookEndpoint> {
  const [channel] = await context.database.select().from(channels).where(eq(channels.id, channelId))
  if (!channel?.appSecretRef || !channel.verifyToken) {
    throw new ApiError('not_found', `Channel ${channelId} has no webhook endpoint of its own`)
  }
  return {
    appSecret: decryptSecret(context.config.ENCRYPTION_KEY, channel.appSecretRef),
    verifyToken: channel.verifyToken,
    canWriteToChannel: ({ id }) => id === channel.id,
  }
}

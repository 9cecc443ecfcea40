import type { ChannelKind } from '@recado/contracts/channels'

import type { Config } from '../../config.ts'
import type { ChannelAdapter } from './channel-adapter.ts'
import { createGraphClient } from './graph-client.ts'
import { createMediaDownloader } from './media-download.ts'
import { createMessengerAdapter } from './messenger-adapter.ts'
import { INSTAGRAM_VARIANT, MESSENGER_VARIANT } from './messenger-variants.ts'
import type { MetaLogin } from './meta-login.ts'
import { createMetaLogin } from './meta-login.ts'
import { createWhatsAppAdapter } from './whatsapp-adapter.ts'
import type { WhatsAppTemplates } from './whatsapp-templates.ts'
import { createWhatsAppTemplates } from './whatsapp-templates.ts'

export interface MetaIntegrations {
  channelAdapters: Record<ChannelKind, ChannelAdapter>
  metaLogin: MetaLogin
  whatsAppTemplates: WhatsAppTemplates
}

export function createMetaIntegrations(config: Config): MetaIntegrations {
  const graphClient = createGraphClient(config.META_GRAPH_URL)
  const downloadMedia = createMediaDownloader(config.META_GRAPH_URL)
  return {
    channelAdapters: {
      whatsapp: createWhatsAppAdapter(graphClient, downloadMedia),
      instagram: createMessengerAdapter(graphClient, downloadMedia, INSTAGRAM_VARIANT),
      messenger: createMessengerAdapter(graphClient, downloadMedia, MESSENGER_VARIANT),
    },
    metaLogin: createMetaLogin(graphClient, { appId: config.META_APP_ID, appSecret: config.META_APP_SECRET }),
    whatsAppTemplates: createWhatsAppTemplates(graphClient),
  }
}

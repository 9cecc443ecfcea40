import type { Config } from '../config.ts'
import { createModelResponder } from './ai/model-responder.ts'
import type { Responder } from './ai/responder.ts'
import type { Mailer } from './mail/mailer.ts'
import { createSmtpMailer } from './mail/smtp-mailer.ts'
import type { ChannelAdapter } from './meta/channel-adapter.ts'
import { createGraphClient } from './meta/graph-client.ts'
import { createWhatsAppAdapter } from './meta/whatsapp-adapter.ts'

export interface Integrations {
  channelAdapter: ChannelAdapter
  mailer: Mailer
  responder: Responder
}

export function createIntegrations(config: Config): Integrations {
  const graphClient = createGraphClient(config.META_GRAPH_URL)
  return {
    channelAdapter: createWhatsAppAdapter(graphClient),
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    responder: createModelResponder({ baseUrl: config.AI_BASE_URL, apiKey: config.AI_API_KEY, modelId: config.AI_CHAT_MODEL }),
  }
}

import type { Disk } from 'flydrive'

import type { Config } from '../config.ts'
import type { ModelAdapters } from './ai/model-adapters.ts'
import { createModelAdapters } from './ai/model-adapters.ts'
import type { Mailer } from './mail/mailer.ts'
import { createSmtpMailer } from './mail/smtp-mailer.ts'
import type { MetaIntegrations } from './meta/meta-integrations.ts'
import { createMetaIntegrations } from './meta/meta-integrations.ts'
import type { PaymentProviderFactory } from './payments/payment-provider-factory.ts'
import { createPaymentProviderFactory } from './payments/payment-provider-factory.ts'
import type { PushSender } from './push/push-sender.ts'
import { socketPushSender } from './push/socket-push-sender.ts'
import { createStorage } from './storage/storage.ts'

export interface Integrations extends MetaIntegrations, ModelAdapters {
  createPaymentProvider: PaymentProviderFactory
  mailer: Mailer
  pushSender: PushSender
  storage: Disk
}

export async function createIntegrations(config: Config): Promise<Integrations> {
  return {
    ...createMetaIntegrations(config),
    createPaymentProvider: createPaymentProviderFactory(config),
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    pushSender: socketPushSender,
    storage: await createStorage(config),
    ...createModelAdapters(config),
  }
}

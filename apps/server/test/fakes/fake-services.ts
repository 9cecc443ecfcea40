import type { Environment } from '../../src/config.ts'
import type { Integrations } from '../../src/integrations/integrations.ts'
import type { FakeAnalyst } from './analyst.ts'
import { createFakeAnalyst } from './analyst.ts'
import type { FakeDescriber, FakeTranscriber } from './media-interpreters.ts'
import { createFakeDescriber, createFakeTranscriber } from './media-interpreters.ts'
import type { FakeGraphServer } from './meta/graph-server.ts'
import { startFakeGraphServer } from './meta/graph-server.ts'
import { OPERATOR_META_APP } from './meta/graph-state.ts'
import type { FakeModelServer } from './model-server.ts'
import { startFakeModelServer } from './model-server.ts'
import type { FakePaymentProvider } from './payments/fake-provider.ts'
import { startFakeMercadoPagoServer } from './payments/mercadopago-server.ts'
import { startFakePayPalServer } from './payments/paypal-server.ts'
import type { FakeResponder } from './responder.ts'
import { createFakeResponder } from './responder.ts'
import type { FakeSmtpServer } from './smtp-server.ts'
import { startFakeSmtpServer } from './smtp-server.ts'

export interface FakeServices {
  mercadopago: FakePaymentProvider
  meta: FakeGraphServer
  model: FakeModelServer
  paypal: FakePaymentProvider
  smtp: FakeSmtpServer
  analyst: FakeAnalyst
  describer: FakeDescriber
  responder: FakeResponder
  transcriber: FakeTranscriber
  /** Points the real adapters at the fake servers. It lacks only the database and the server's own address. */
  environment: Environment
  /** In-process replacements for the model adapters. */
  modelIntegrations: Partial<Integrations>
  /** Discards injected faults and scripted replies. */
  resetState: () => void
  stop: () => Promise<void>
}

export async function startFakeServices(): Promise<FakeServices> {
  const servers = {
    mercadopago: await startFakeMercadoPagoServer(),
    meta: await startFakeGraphServer(),
    model: await startFakeModelServer(),
    paypal: await startFakePayPalServer(),
    smtp: await startFakeSmtpServer(),
  }
  const modelIntegrations = {
    analyst: createFakeAnalyst(),
    describer: createFakeDescriber(),
    responder: createFakeResponder(),
    transcriber: createFakeTranscriber(),
  }
  return {
    ...servers,
    ...modelIntegrations,
    modelIntegrations,
    environment: {
      AUTH_SECRET: 'dev-auth-secret-Qk7mZp2Xw9Lr4Vt8Bn3Hc6Yd1Fs5Gj0',
      ENCRYPTION_KEY: '0123456789abcdef'.repeat(4),
      SMTP_URL: servers.smtp.url,
      MAIL_FROM: 'Recado <recado@demo.test>',
      META_APP_ID: OPERATOR_META_APP.appId,
      META_APP_SECRET: OPERATOR_META_APP.appSecret,
      META_VERIFY_TOKEN: 'dev_verify_token',
      META_GRAPH_URL: servers.meta.url,
      META_WHATSAPP_CONFIG_ID: '300100',
      META_INSTAGRAM_CONFIG_ID: '300200',
      MERCADOPAGO_API_URL: servers.mercadopago.url,
      PAYPAL_API_URL: servers.paypal.url,
      PAYPAL_SANDBOX_API_URL: servers.paypal.url,
      AI_BASE_URL: servers.model.url,
      AI_CHAT_MODEL: 'fake-chat-model',
      AI_TRANSCRIPTION_MODEL: 'fake-transcription-model',
    },
    resetState: () => Object.values({ ...servers, ...modelIntegrations }).forEach(fake => fake.resetState()),
    async stop() {
      await Promise.all(Object.values(servers).map(server => server.stop()))
    },
  }
}

import type { Environment } from '../../src/config.ts'
import type { Integrations } from '../../src/integrations/integrations.ts'
import type { FakeGraphServer } from './meta/graph-server.ts'
import { startFakeGraphServer } from './meta/graph-server.ts'
import { OPERATOR_META_APP } from './meta/graph-state.ts'
import type { FakeModelServer } from './model-server.ts'
import { startFakeModelServer } from './model-server.ts'
import type { FakeResponder } from './responder.ts'
import { createFakeResponder } from './responder.ts'
import type { FakeSmtpServer } from './smtp-server.ts'
import { startFakeSmtpServer } from './smtp-server.ts'

export interface FakeServices {
  meta: FakeGraphServer
  model: FakeModelServer
  smtp: FakeSmtpServer
  responder: FakeResponder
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
    meta: await startFakeGraphServer(),
    model: await startFakeModelServer(),
    smtp: await startFakeSmtpServer(),
  }
  const modelIntegrations = {
    responder: createFakeResponder(),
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
      AI_BASE_URL: servers.model.url,
      AI_CHAT_MODEL: 'fake-chat-model',
    },
    resetState: () => Object.values({ ...servers, ...modelIntegrations }).forEach(fake => fake.resetState()),
    async stop() {
      await Promise.all(Object.values(servers).map(server => server.stop()))
    },
  }
}

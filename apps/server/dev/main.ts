import pinoPretty from 'pino-pretty'

import type { Environment } from '../src/config.ts'
import { parseConfig } from '../src/config.ts'
import { systemClock } from '../src/infrastructure/clock.ts'
import { createLogger } from '../src/infrastructure/logger.ts'
import { runUntilSignal } from '../src/infrastructure/process-lifecycle.ts'
import { createIntegrations } from '../src/integrations/integrations.ts'
import { startServer } from '../src/server.ts'
import { DEVELOPMENT_DATABASE_NAME, DEVELOPMENT_DATABASE_URL, getStorageDirectory } from '../test/databases.ts'
import { startFakeServices } from '../test/fakes/fake-services.ts'
import { consolePushSender } from './console-push-sender.ts'
import { createDevRouter } from './dev-router.ts'
import { META_ACCOUNTS, TEST_LOGINS } from './fixtures.ts'
import { addPaymentAccounts, connectPaymentFakes, DEV_PAYMENT_CREDENTIALS } from './payment-fakes.ts'
import { standInResponder } from './responder/stand-in-responder.ts'
import { seedDatabaseOnce } from './seed/seed-database.ts'
import { reviewSubmittedTemplates } from './template-fakes.ts'

const port = process.env.PORT || '3000'

// With AI_BASE_URL set, the real model adapters replace the stand-ins.
const modelEnvironment: Environment = Object.fromEntries(Object.entries(process.env).filter(([name]) => name.startsWith('AI_')))
const hasModelEndpoint = Boolean(modelEnvironment.AI_BASE_URL)

await runUntilSignal(async () => {
  const fakes = await startFakeServices()
  fakes.meta.state.accounts.push(...META_ACCOUNTS)
  addPaymentAccounts(fakes)
  const serverEnvironment: Environment = { PUBLIC_URL: `http://localhost:${port}` }
  await seedDatabaseOnce(fakes, serverEnvironment)
  fakes.smtp.addEmailListener(email => console.log(`Mail to ${email.to}: ${email.subject}`))

  const config = parseConfig({
    ...fakes.environment,
    ...serverEnvironment,
    ...hasModelEndpoint && modelEnvironment,
    PORT: port,
    PRO_PRICE: '499',
    PRO_CURRENCY: 'MXN',
    OPERATOR_MERCADOPAGO_ACCESS_TOKEN: DEV_PAYMENT_CREDENTIALS.mercadopago.accessToken,
    META_LOGIN_URL: `http://localhost:${port}/dev/meta-login/dialog`,
    META_SDK_URL: `http://localhost:${port}/dev/meta-login/sdk.js`,
    DATABASE_URL: DEVELOPMENT_DATABASE_URL,
    STORAGE_DIRECTORY: getStorageDirectory(DEVELOPMENT_DATABASE_NAME),
    LOG_LEVEL: process.env.LOG_LEVEL || 'warn',
  })
  const modelStandIns = hasModelEndpoint ? {} : { ...fakes.modelIntegrations, responder: standInResponder }
  const server = await startServer({
    config,
    clock: systemClock,
    logger: createLogger(config.LOG_LEVEL, pinoPretty()),
    integrations: { ...await createIntegrations(config), pushSender: consolePushSender, ...modelStandIns },
    createRootRouter: context => createDevRouter(context, fakes),
  })
  await connectPaymentFakes(server.context, fakes)
  reviewSubmittedTemplates(server.context, fakes)

  console.log(`API          http://localhost:${server.port}`)
  console.log(`Dev console  http://localhost:${server.port}/dev`)
  console.log(`Test logins  ${Object.values(TEST_LOGINS).join(', ')}`)
  return server
})

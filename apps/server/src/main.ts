import { parseConfig } from './config.ts'
import { systemClock } from './infrastructure/clock.ts'
import { createLogger } from './infrastructure/logger.ts'
import { runUntilSignal } from './infrastructure/process-lifecycle.ts'
import { createIntegrations } from './integrations/integrations.ts'
import { startServer } from './server.ts'

await runUntilSignal(async () => {
  const config = parseConfig()
  return startServer({
    config,
    clock: systemClock,
    logger: createLogger(config.LOG_LEVEL),
    integrations: await createIntegrations(config),
  })
})

import { parseArgs } from 'node:util'

import { emailSchema } from '@recado/contracts/common'
import { PLANS } from '@recado/contracts/plans'
import { addMonths } from 'date-fns/addMonths'
import { z } from 'zod'

import { parseConfig, StartupError } from '../config.ts'
import { ApiError } from '../http/errors.ts'
import { createRouter } from '../http/router.ts'
import { systemClock } from '../infrastructure/clock.ts'
import { createLogger } from '../infrastructure/logger.ts'
import { createIntegrations } from '../integrations/integrations.ts'
import { setPlanByOwnerEmail } from '../modules/billing/change-plan.ts'
import { startServer } from '../server.ts'

const USAGE = 'Usage: npm run set:plan -- <owner email> <free|pro> [months of Pro, 1 to 120]'

const argumentsSchema = z.union([
  z.tuple([emailSchema, z.enum(PLANS)]),
  z.tuple([emailSchema, z.literal('pro'), z.coerce.number().int().min(1).max(120)]),
])

async function setPlan(): Promise<void> {
  const { data } = argumentsSchema.safeParse(parseArgs({ strict: false }).positionals)
  if (!data) {
    throw new StartupError(USAGE)
  }
  const [ownerEmail, plan, monthCount] = data
  const planExpiresAt = monthCount ? addMonths(systemClock.now(), monthCount) : null

  // A server without routes or workers gives the context through which open apps learn of the change.
  const config = { ...parseConfig(), PORT: 0 }
  const integrations = await createIntegrations(config)
  const server = await startServer({
    config,
    integrations,
    clock: systemClock,
    logger: createLogger('warn'),
    createRootRouter: createRouter,
    shouldRunJobs: false,
  })
  try {
    const businessName = await setPlanByOwnerEmail(server.context, ownerEmail, { plan, planExpiresAt })
    process.stdout.write(`${businessName}: plan ${plan}, expires ${planExpiresAt?.toISOString() ?? 'never'}\n`)
  }
  finally {
    await server.stop()
  }
}

await setPlan().catch((error: unknown) => {
  console.error(error instanceof StartupError || error instanceof ApiError ? error.message : error)
  process.exitCode = 1
})

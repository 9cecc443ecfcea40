import { sql } from 'drizzle-orm'

import type { ServerContext } from '../infrastructure/context.ts'
import { isSameSecret } from '../infrastructure/tokens.ts'
import { ApiError } from './errors.ts'
import type { Router } from './router.ts'
import { createRouter } from './router.ts'

export function createMonitoringRoutes({ config, database, metrics }: ServerContext): Router {
  const router = createRouter()

  router.get('/health', async (c) => {
    await database.execute(sql`select 1`)
    return c.json({ status: 'ok' })
  })

  if (config.METRICS_TOKEN) {
    router.get('/metrics', async (c) => {
      if (!isSameSecret(c.req.header('Authorization') ?? '', `Bearer ${config.METRICS_TOKEN}`)) {
        throw new ApiError('unauthorized', 'The bearer token is not METRICS_TOKEN')
      }
      return c.text(await metrics.registry.metrics(), 200, { 'Content-Type': metrics.registry.contentType })
    })
  }

  return router
}

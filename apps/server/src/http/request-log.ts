import { randomUUID } from 'node:crypto'

import type { MiddlewareHandler } from 'hono'
import { routePath } from 'hono/route'
import type { Logger } from 'pino'

import type { RouterEnvironment } from './router.ts'

/** Logs the route pattern and not the URL, whose path and query can hold tokens and search terms. */
export function logRequests(logger: Logger): MiddlewareHandler<RouterEnvironment> {
  return async (c, next) => {
    const startTime = performance.now()
    const requestId = randomUUID()
    c.set('requestId', requestId)
    c.header('X-Request-Id', requestId)
    await next()
    const durationMs = Math.round(performance.now() - startTime)
    logger.info({ requestId, method: c.req.method, route: routePath(c), status: c.res.status, durationMs }, 'Request completed')
  }
}

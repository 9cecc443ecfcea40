import { randomUUID } from 'node:crypto'

import type { MiddlewareHandler } from 'hono'
import { matchedRoutes } from 'hono/route'

import type { ServerContext } from '../infrastructure/context.ts'
import type { RouterEnvironment } from './router.ts'

/** Logs the route pattern and not the URL, whose path and query can hold tokens and search terms. */
export function logRequests({ logger, metrics }: ServerContext): MiddlewareHandler<RouterEnvironment> {
  return async (c, next) => {
    const startTime = performance.now()
    const requestId = randomUUID()
    c.set('requestId', requestId)
    c.header('X-Request-Id', requestId)
    await next()
    const durationMs = performance.now() - startTime
    // Middleware is registered for the method ALL.
    const route = matchedRoutes(c).find(({ method }) => method !== 'ALL')?.path ?? 'unmatched'
    const labels = { method: c.req.method, route, status: c.res.status }
    metrics.requestDuration.observe(labels, durationMs / 1000)
    logger.info({ requestId, ...labels, durationMs: Math.round(durationMs) }, 'Request completed')
  }
}

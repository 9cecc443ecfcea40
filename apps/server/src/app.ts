import { sql } from 'drizzle-orm'

import { limitRequestBody } from './http/body-limit.ts'
import { ApiError, createErrorHandler } from './http/errors.ts'
import { logRequests } from './http/request-log.ts'
import type { Router } from './http/router.ts'
import { createRouter, serveOpenApiDocument } from './http/router.ts'
import type { ServerContext } from './infrastructure/context.ts'
import { createAssistantRoutes } from './modules/assistant/routes.ts'
import { authenticateRequests } from './modules/auth/authentication.ts'
import { createAuthRoutes } from './modules/auth/routes.ts'
import { createBusinessRoutes } from './modules/businesses/routes.ts'
import { createChannelRoutes } from './modules/channels/routes.ts'
import { createConversationRoutes } from './modules/conversations/routes.ts'
import { createIngestionRoutes } from './modules/ingestion/routes.ts'

export function createApp(context: ServerContext): Router {
  const app = createRouter()
  app.onError(createErrorHandler(context.logger))
  app.notFound((c) => {
    throw new ApiError('not_found', `No route matches ${c.req.method} ${c.req.path}`)
  })
  app.use(logRequests(context.logger))
  app.use(limitRequestBody)

  serveOpenApiDocument(app)
  app.get('/health', async (c) => {
    await context.database.execute(sql`select 1`)
    return c.json({ status: 'ok' })
  })

  // Routes that take no session token.
  app.route('/', createAuthRoutes(context))
  app.route('/', createIngestionRoutes(context))

  app.use('/api/*', authenticateRequests(context))
  app.route('/', createAssistantRoutes(context))
  app.route('/', createBusinessRoutes(context))
  app.route('/', createChannelRoutes(context))
  app.route('/', createConversationRoutes(context))
  return app
}

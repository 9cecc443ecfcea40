import { createRoute } from '@hono/zod-openapi'

import { requirePermission } from '../../http/authorization.ts'
import type { Router } from '../../http/router.ts'
import { createRouter, NO_CONTENT_RESPONSE } from '../../http/router.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import { requestAccountDeletion } from './request-deletion.ts'

export function createAccountDeletionRoutes(context: ServerContext): Router {
  const router = createRouter()

  router.openapi(createRoute({
    method: 'delete',
    path: '/api/business',
    summary: 'Close the business at once, and purge its data within 30 days',
    ...requirePermission('account.delete'),
    responses: { 204: NO_CONTENT_RESPONSE },
  }), async (c) => {
    await requestAccountDeletion(context, c.var.member)
    return c.body(null, 204)
  })

  return router
}

import { createRoute } from '@hono/zod-openapi'
import { customerTagPageSchema } from '@recado/contracts/customer-tags'

import { requirePermission } from '../../http/authorization.ts'
import type { Router } from '../../http/router.ts'
import { createRouter, describeJsonResponse } from '../../http/router.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import { listCustomerTags } from './customer-tags.ts'

export function createCustomerTagRoutes(context: ServerContext): Router {
  const router = createRouter()

  router.openapi(createRoute({
    method: 'get',
    path: '/api/customer-tags',
    summary: 'List the tags in use, most used first',
    ...requirePermission('customers.manage'),
    responses: { 200: describeJsonResponse(customerTagPageSchema) },
  }), async c => c.json(await listCustomerTags(context, c.var.member.businessId), 200))

  return router
}

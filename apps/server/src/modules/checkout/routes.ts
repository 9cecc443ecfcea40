import { createRoute } from '@hono/zod-openapi'
import { idParamsSchema } from '@recado/contracts/common'
import { paymentLinkSchema } from '@recado/contracts/payments'

import { requirePermission } from '../../http/authorization.ts'
import type { Router } from '../../http/router.ts'
import { createRouter, describeJsonResponse } from '../../http/router.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import { cancelPaymentLink } from './link-outcomes.ts'

export function createCheckoutRoutes(context: ServerContext): Router {
  const router = createRouter()

  router.openapi(createRoute({
    method: 'post',
    path: '/api/payment-links/{id}/cancel',
    summary: 'Cancel an open payment link',
    ...requirePermission('paymentLinks.manage'),
    request: { params: idParamsSchema },
    responses: { 200: describeJsonResponse(paymentLinkSchema) },
  }), async c => c.json(await cancelPaymentLink(context, c.var.member.businessId, c.req.valid('param').id), 200))

  return router
}

import { createRoute } from '@hono/zod-openapi'
import { onboardingSchema } from '@recado/contracts/onboarding'

import { requirePermission } from '../../http/authorization.ts'
import type { Router } from '../../http/router.ts'
import { createRouter, describeJsonResponse } from '../../http/router.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import { getOnboarding } from './onboarding.ts'

export function createOnboardingRoutes(context: ServerContext): Router {
  const router = createRouter()

  router.openapi(createRoute({
    method: 'get',
    path: '/api/onboarding',
    summary: 'Get the state of the onboarding checklist',
    ...requirePermission('assistant.manage'),
    responses: { 200: describeJsonResponse(onboardingSchema) },
  }), async c => c.json(await getOnboarding(context, c.var.member.businessId), 200))

  return router
}

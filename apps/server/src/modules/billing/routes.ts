import { createRoute } from '@hono/zod-openapi'
import { planCheckoutSchema, planStatusSchema, planUpdateSchema, usageSchema } from '@recado/contracts/billing'

import { requirePermission } from '../../http/authorization.ts'
import type { Router } from '../../http/router.ts'
import { createRouter, describeJsonBody, describeJsonResponse } from '../../http/router.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import { exportTransactions } from './export-transactions.ts'
import { getPlanStatus, saveKeptChannel } from './plan-status.ts'
import { createPlanCheckout } from './purchase-plan.ts'
import { getUsage } from './usage.ts'

export function createBillingRoutes(context: ServerContext): Router {
  const router = createRouter()

  router.openapi(createRoute({
    method: 'get',
    path: '/api/usage',
    summary: 'Get the usage of the current period and the limits of the plan',
    ...requirePermission('plan.manage'),
    responses: { 200: describeJsonResponse(usageSchema) },
  }), async c => c.json(await getUsage(context, c.var.member.businessId), 200))

  router.openapi(createRoute({
    method: 'get',
    path: '/api/plan',
    summary: 'Get the plan, its end and the price of Pro',
    ...requirePermission('plan.manage'),
    responses: { 200: describeJsonResponse(planStatusSchema) },
  }), async c => c.json(await getPlanStatus(context, c.var.member.businessId), 200))

  router.openapi(createRoute({
    method: 'patch',
    path: '/api/plan',
    summary: 'Choose the channel that stays connected on Free',
    ...requirePermission('plan.manage'),
    request: { body: describeJsonBody(planUpdateSchema) },
    responses: { 200: describeJsonResponse(planStatusSchema) },
  }), async c => c.json(await saveKeptChannel(context, c.var.member.businessId, c.req.valid('json').keptChannelId), 200))

  router.openapi(createRoute({
    method: 'post',
    path: '/api/plan/checkouts',
    summary: 'Start the payment of one month of Pro',
    ...requirePermission('plan.manage'),
    responses: { 201: describeJsonResponse(planCheckoutSchema) },
  }), async c => c.json(await createPlanCheckout(context, c.var.member.businessId), 201))

  router.openapi(createRoute({
    method: 'get',
    path: '/api/transactions/export',
    summary: 'Download every transaction as CSV',
    ...requirePermission('transactions.manage'),
    responses: { 200: { description: 'A CSV file in UTF-8' } },
  }), c => exportTransactions(context, c.var.member.businessId))

  return router
}

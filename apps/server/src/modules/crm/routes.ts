import { createRoute } from '@hono/zod-openapi'
import { idParamsSchema } from '@recado/contracts/common'
import { customerMergeSchema, insightSchema, insightStatusSchema, periodSchema, statisticsSchema } from '@recado/contracts/crm'
import { customerSchema } from '@recado/contracts/customers'

import { requirePermission } from '../../http/authorization.ts'
import type { Router } from '../../http/router.ts'
import { createRouter, describeJsonBody, describeJsonResponse, NO_CONTENT_RESPONSE } from '../../http/router.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import { eraseCustomer } from './erase-customer.ts'
import { getInsightStatus, refreshInsight } from './insights.ts'
import { mergeCustomers } from './merge-customers.ts'
import { getStatistics } from './statistics.ts'

export function createCrmRoutes(context: ServerContext): Router {
  const router = createRouter()

  router.openapi(createRoute({
    method: 'get',
    path: '/api/statistics',
    summary: 'Get the figures of the last 7 or 30 calendar days and of the period before',
    ...requirePermission('crm.manage'),
    request: { query: periodSchema },
    responses: { 200: describeJsonResponse(statisticsSchema) },
  }), async c => c.json(await getStatistics(context, c.var.member.businessId, c.req.valid('query').periodDays), 200))

  router.openapi(createRoute({
    method: 'get',
    path: '/api/insights',
    summary: 'Get the latest insight for a period length',
    ...requirePermission('crm.manage'),
    request: { query: periodSchema },
    responses: { 200: describeJsonResponse(insightStatusSchema) },
  }), async c => c.json(await getInsightStatus(context, c.var.member.businessId, c.req.valid('query').periodDays), 200))

  router.openapi(createRoute({
    method: 'post',
    path: '/api/insights',
    summary: 'Generate an insight, which replaces the previous one',
    ...requirePermission('crm.manage'),
    request: { body: describeJsonBody(periodSchema) },
    responses: { 201: describeJsonResponse(insightSchema) },
  }), async c => c.json(await refreshInsight(context, c.var.member.businessId, c.req.valid('json').periodDays), 201))

  router.openapi(createRoute({
    method: 'post',
    path: '/api/customers/{id}/merge',
    summary: 'Move everything of a duplicate to this customer, and delete the duplicate',
    ...requirePermission('crm.manage'),
    request: { params: idParamsSchema, body: describeJsonBody(customerMergeSchema) },
    responses: { 200: describeJsonResponse(customerSchema) },
  }), async (c) => {
    const merge = { businessId: c.var.member.businessId, customerId: c.req.valid('param').id, duplicateId: c.req.valid('json').duplicateId }
    return c.json(await mergeCustomers(context, merge), 200)
  })

  router.openapi(createRoute({
    method: 'delete',
    path: '/api/customers/{id}',
    summary: 'Erase the personal data of a customer, and keep their sales anonymously',
    ...requirePermission('crm.manage'),
    request: { params: idParamsSchema },
    responses: { 204: NO_CONTENT_RESPONSE },
  }), async (c) => {
    await eraseCustomer(context, c.var.member.businessId, c.req.valid('param').id)
    return c.body(null, 204)
  })

  return router
}

import { createRoute } from '@hono/zod-openapi'
import { idParamsSchema } from '@recado/contracts/common'
import { orderInputSchema, orderPageSchema, orderPaymentInputSchema, orderQuerySchema, orderSchema, orderUpdateSchema } from '@recado/contracts/orders'
import { paymentLinkSchema } from '@recado/contracts/payments'
import { customers } from '@recado/db/schema'

import { requirePermission } from '../../http/authorization.ts'
import type { Router } from '../../http/router.ts'
import { createRouter, describeJsonBody, describeJsonResponse } from '../../http/router.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import { assertFilterId } from '../../infrastructure/queries.ts'
import { createMemberOrder } from './order-messages.ts'
import { changeOrderStatus, requestOrderPayment } from './order-status.ts'
import { getOrder, listOrders } from './orders.ts'

export function createOrderRoutes(context: ServerContext): Router {
  const router = createRouter()

  router.openapi(createRoute({
    method: 'get',
    path: '/api/orders',
    summary: 'List orders, newest first',
    ...requirePermission('orders.read'),
    request: { query: orderQuerySchema },
    responses: { 200: describeJsonResponse(orderPageSchema) },
  }), async (c) => {
    const query = c.req.valid('query')
    await assertFilterId(context.database, customers, c.var.member.businessId, query.customerId)
    return c.json(await listOrders(context, c.var.member.businessId, query), 200)
  })

  router.openapi(createRoute({
    method: 'post',
    path: '/api/orders',
    summary: 'Create an order and take its stock',
    ...requirePermission('orders.manage'),
    request: { body: describeJsonBody(orderInputSchema) },
    responses: { 201: describeJsonResponse(orderSchema) },
  }), async c => c.json(await createMemberOrder(context, c.var.member, c.req.valid('json')), 201))

  router.openapi(createRoute({
    method: 'get',
    path: '/api/orders/{id}',
    summary: 'Get an order',
    ...requirePermission('orders.read'),
    request: { params: idParamsSchema },
    responses: { 200: describeJsonResponse(orderSchema) },
  }), async c => c.json(await getOrder(context, c.var.member.businessId, c.req.valid('param').id), 200))

  router.openapi(createRoute({
    method: 'patch',
    path: '/api/orders/{id}',
    summary: 'Fulfil or cancel an order',
    ...requirePermission('orders.manage'),
    request: { params: idParamsSchema, body: describeJsonBody(orderUpdateSchema) },
    responses: { 200: describeJsonResponse(orderSchema) },
  }), async c => c.json(await changeOrderStatus(context, c.var.member.businessId, c.req.valid('param').id, c.req.valid('json').status), 200))

  router.openapi(createRoute({
    method: 'post',
    path: '/api/orders/{id}/payment-link',
    summary: 'Create a payment link for the total of a new order',
    ...requirePermission('paymentLinks.manage'),
    request: { params: idParamsSchema, body: describeJsonBody(orderPaymentInputSchema) },
    responses: { 201: describeJsonResponse(paymentLinkSchema) },
  }), async c => c.json(await requestOrderPayment(context, c.var.member.businessId, c.req.valid('param').id, c.req.valid('json')), 201))

  return router
}

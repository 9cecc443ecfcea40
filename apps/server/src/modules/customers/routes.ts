import { createRoute } from '@hono/zod-openapi'
import { idParamsSchema } from '@recado/contracts/common'
import { customerInputSchema, customerPageSchema, customerQuerySchema, customerSchema, customerUpdateSchema } from '@recado/contracts/customers'

import { requirePermission } from '../../http/authorization.ts'
import type { Router } from '../../http/router.ts'
import { createRouter, describeJsonBody, describeJsonResponse } from '../../http/router.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import { getCustomer, listCustomers } from './customers.ts'
import { createCustomer, updateCustomer } from './save-customer.ts'

export function createCustomerRoutes(context: ServerContext): Router {
  const router = createRouter()

  router.openapi(createRoute({
    method: 'get',
    path: '/api/customers',
    summary: 'List customers by name',
    ...requirePermission('customers.manage'),
    request: { query: customerQuerySchema },
    responses: { 200: describeJsonResponse(customerPageSchema) },
  }), async c => c.json(await listCustomers(context, c.var.member.businessId, c.req.valid('query')), 200))

  router.openapi(createRoute({
    method: 'post',
    path: '/api/customers',
    summary: 'Create a customer',
    ...requirePermission('customers.manage'),
    request: { body: describeJsonBody(customerInputSchema) },
    responses: { 201: describeJsonResponse(customerSchema) },
  }), async c => c.json(await createCustomer(context, c.var.member.businessId, c.req.valid('json')), 201))

  router.openapi(createRoute({
    method: 'get',
    path: '/api/customers/{id}',
    summary: 'Get a customer',
    ...requirePermission('customers.manage'),
    request: { params: idParamsSchema },
    responses: { 200: describeJsonResponse(customerSchema) },
  }), async c => c.json(await getCustomer(context, c.var.member.businessId, c.req.valid('param').id), 200))

  router.openapi(createRoute({
    method: 'patch',
    path: '/api/customers/{id}',
    summary: 'Update a customer',
    ...requirePermission('customers.manage'),
    request: { params: idParamsSchema, body: describeJsonBody(customerUpdateSchema) },
    responses: { 200: describeJsonResponse(customerSchema) },
  }), async c => c.json(await updateCustomer(context, c.var.member.businessId, c.req.valid('param').id, c.req.valid('json')), 200))

  return router
}

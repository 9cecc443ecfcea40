import { createRoute } from '@hono/zod-openapi'
import { idParamsSchema } from '@recado/contracts/common'
import { importQuerySchema, importResultSchema, MAX_IMPORT_BYTES } from '@recado/contracts/customer-imports'
import { customerTagPageSchema } from '@recado/contracts/customer-tags'
import { customerInputSchema, customerPageSchema, customerQuerySchema, customerSchema, customerUpdateSchema, tagSchema } from '@recado/contracts/customers'

import { requirePermission } from '../../http/authorization.ts'
import type { Router } from '../../http/router.ts'
import { createRouter, describeJsonBody, describeJsonResponse } from '../../http/router.ts'
import { describeUploadBody, readUpload, uploadFormSchema } from '../../http/uploads.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import { listCustomerTags } from './customer-tags.ts'
import { getCustomer, listCustomers } from './customers.ts'
import { exportCustomers } from './export-customers.ts'
import { importCustomers } from './import/import-customers.ts'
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
    method: 'post',
    path: '/api/customers/imports',
    summary: 'Import a CSV, XLSX or vCard file, or preview the import',
    ...requirePermission('crm.manage'),
    request: { query: importQuerySchema, body: describeUploadBody(uploadFormSchema.extend({ tag: tagSchema.optional() })) },
    responses: { 200: describeJsonResponse(importResultSchema) },
  }), async (c) => {
    const form = c.req.valid('form')
    const { bytes } = await readUpload(form, MAX_IMPORT_BYTES)
    return c.json(await importCustomers(context, c.var.member.businessId, { bytes, tag: form.tag, ...c.req.valid('query') }), 200)
  })

  router.openapi(createRoute({
    method: 'get',
    path: '/api/customers/export',
    summary: 'Export all customers',
    ...requirePermission('crm.manage'),
    responses: { 200: { description: 'A CSV file' } },
  }), c => exportCustomers(context, c.var.member.businessId))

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

  router.openapi(createRoute({
    method: 'get',
    path: '/api/customer-tags',
    summary: 'List the tags in use, most used first',
    ...requirePermission('customers.manage'),
    responses: { 200: describeJsonResponse(customerTagPageSchema) },
  }), async c => c.json(await listCustomerTags(context, c.var.member.businessId), 200))

  return router
}

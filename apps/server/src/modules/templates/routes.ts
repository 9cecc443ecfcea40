import { createRoute } from '@hono/zod-openapi'
import { idParamsSchema } from '@recado/contracts/common'
import { templateInputSchema, templatePageSchema, templateQuerySchema, templateSchema } from '@recado/contracts/templates'
import { channels } from '@recado/db/schema'

import { requirePermission } from '../../http/authorization.ts'
import type { Router } from '../../http/router.ts'
import { createRouter, describeJsonBody, describeJsonResponse, NO_CONTENT_RESPONSE } from '../../http/router.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import { assertFilterId } from '../../infrastructure/queries.ts'
import { createTemplate, deleteTemplate } from './save-template.ts'
import { synchronizeTemplates } from './synchronize-templates.ts'
import { getTemplate, listTemplates, serializeTemplate } from './templates.ts'

export function createTemplateRoutes(context: ServerContext): Router {
  const router = createRouter()

  router.openapi(createRoute({
    method: 'get',
    path: '/api/templates',
    summary: 'List WhatsApp templates by name',
    ...requirePermission('templates.send'),
    request: { query: templateQuerySchema },
    responses: { 200: describeJsonResponse(templatePageSchema) },
  }), async (c) => {
    const query = c.req.valid('query')
    await assertFilterId(context.database, channels, c.var.member.businessId, query.channelId)
    return c.json(await listTemplates(context, c.var.member.businessId, query), 200)
  })

  router.openapi(createRoute({
    method: 'post',
    path: '/api/templates',
    summary: 'Submit a template for Meta\'s review',
    ...requirePermission('templates.manage'),
    request: { body: describeJsonBody(templateInputSchema) },
    responses: { 201: describeJsonResponse(templateSchema) },
  }), async c => c.json(await createTemplate(context, c.var.member.businessId, c.req.valid('json')), 201))

  router.openapi(createRoute({
    method: 'post',
    path: '/api/templates/sync',
    summary: 'Synchronize the templates of every connected WhatsApp number',
    ...requirePermission('templates.manage'),
    responses: { 204: NO_CONTENT_RESPONSE },
  }), async (c) => {
    await synchronizeTemplates(context, c.var.member.businessId)
    return c.body(null, 204)
  })

  router.openapi(createRoute({
    method: 'get',
    path: '/api/templates/{id}',
    summary: 'Get a template',
    ...requirePermission('templates.send'),
    request: { params: idParamsSchema },
    responses: { 200: describeJsonResponse(templateSchema) },
  }), async c => c.json(serializeTemplate(await getTemplate(context, c.var.member.businessId, c.req.valid('param').id)), 200))

  router.openapi(createRoute({
    method: 'delete',
    path: '/api/templates/{id}',
    summary: 'Delete one language of a template, also at Meta',
    ...requirePermission('templates.manage'),
    request: { params: idParamsSchema },
    responses: { 204: NO_CONTENT_RESPONSE },
  }), async (c) => {
    await deleteTemplate(context, c.var.member.businessId, c.req.valid('param').id)
    return c.body(null, 204)
  })

  return router
}

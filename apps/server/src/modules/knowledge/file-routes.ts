import { createRoute } from '@hono/zod-openapi'
import { idParamsSchema, pageQuerySchema } from '@recado/contracts/common'
import { knowledgeFilePageSchema, knowledgeFileSchema, MAX_KNOWLEDGE_FILE_BYTES } from '@recado/contracts/knowledge'

import { requirePermission } from '../../http/authorization.ts'
import { getRequestLocale } from '../../http/request-locale.ts'
import type { Router } from '../../http/router.ts'
import { createRouter, describeJsonResponse, NO_CONTENT_RESPONSE } from '../../http/router.ts'
import { describeUploadBody, readUpload, uploadFormSchema } from '../../http/uploads.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import { createFile, deleteFile, getFile, listFiles, serializeFile } from './files.ts'

export function createFileRoutes(context: ServerContext): Router {
  const router = createRouter()

  router.openapi(createRoute({
    method: 'get',
    path: '/api/knowledge-files',
    summary: 'List the knowledge files, newest first',
    ...requirePermission('assistant.manage'),
    request: { query: pageQuerySchema },
    responses: { 200: describeJsonResponse(knowledgeFilePageSchema) },
  }), async c => c.json(await listFiles(context, c.var.member.businessId, c.req.valid('query'), getRequestLocale(c)), 200))

  router.openapi(createRoute({
    method: 'post',
    path: '/api/knowledge-files',
    summary: 'Upload a knowledge file and queue its extraction',
    ...requirePermission('assistant.manage'),
    request: { body: describeUploadBody(uploadFormSchema) },
    responses: { 201: describeJsonResponse(knowledgeFileSchema) },
  }), async (c) => {
    const file = await createFile(context, c.var.member.businessId, await readUpload(c.req.valid('form'), MAX_KNOWLEDGE_FILE_BYTES))
    return c.json(serializeFile(file, getRequestLocale(c)), 201)
  })

  router.openapi(createRoute({
    method: 'get',
    path: '/api/knowledge-files/{id}',
    summary: 'Get a knowledge file',
    ...requirePermission('assistant.manage'),
    request: { params: idParamsSchema },
    responses: { 200: describeJsonResponse(knowledgeFileSchema) },
  }), async (c) => {
    const file = await getFile(context, c.var.member.businessId, c.req.valid('param').id)
    return c.json(serializeFile(file, getRequestLocale(c)), 200)
  })

  router.openapi(createRoute({
    method: 'delete',
    path: '/api/knowledge-files/{id}',
    summary: 'Delete a knowledge file',
    ...requirePermission('assistant.manage'),
    request: { params: idParamsSchema },
    responses: { 204: NO_CONTENT_RESPONSE },
  }), async (c) => {
    await deleteFile(context, c.var.member.businessId, c.req.valid('param').id)
    return c.body(null, 204)
  })

  return router
}

import { createRoute } from '@hono/zod-openapi'
import { idParamsSchema, pageQuerySchema } from '@recado/contracts/common'
import { knowledgeNoteInputSchema, knowledgeNotePageSchema, knowledgeNoteSchema } from '@recado/contracts/knowledge'

import { requirePermission } from '../../http/authorization.ts'
import type { Router } from '../../http/router.ts'
import { createRouter, describeJsonBody, describeJsonResponse, NO_CONTENT_RESPONSE } from '../../http/router.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import { createNote, deleteNote, getNote, listNotes, updateNote } from './notes.ts'

export function createNoteRoutes(context: ServerContext): Router {
  const router = createRouter()

  router.openapi(createRoute({
    method: 'get',
    path: '/api/knowledge-notes',
    summary: 'List the knowledge notes, newest first',
    ...requirePermission('assistant.manage'),
    request: { query: pageQuerySchema },
    responses: { 200: describeJsonResponse(knowledgeNotePageSchema) },
  }), async c => c.json(await listNotes(context, c.var.member.businessId, c.req.valid('query')), 200))

  router.openapi(createRoute({
    method: 'post',
    path: '/api/knowledge-notes',
    summary: 'Create a knowledge note',
    ...requirePermission('assistant.manage'),
    request: { body: describeJsonBody(knowledgeNoteInputSchema) },
    responses: { 201: describeJsonResponse(knowledgeNoteSchema) },
  }), async c => c.json(await createNote(context, c.var.member.businessId, c.req.valid('json')), 201))

  router.openapi(createRoute({
    method: 'get',
    path: '/api/knowledge-notes/{id}',
    summary: 'Get a knowledge note',
    ...requirePermission('assistant.manage'),
    request: { params: idParamsSchema },
    responses: { 200: describeJsonResponse(knowledgeNoteSchema) },
  }), async c => c.json(await getNote(context, c.var.member.businessId, c.req.valid('param').id), 200))

  router.openapi(createRoute({
    method: 'put',
    path: '/api/knowledge-notes/{id}',
    summary: 'Replace a knowledge note',
    ...requirePermission('assistant.manage'),
    request: { params: idParamsSchema, body: describeJsonBody(knowledgeNoteInputSchema.omit({ questionId: true })) },
    responses: { 200: describeJsonResponse(knowledgeNoteSchema) },
  }), async c => c.json(await updateNote(context, c.var.member.businessId, c.req.valid('param').id, c.req.valid('json')), 200))

  router.openapi(createRoute({
    method: 'delete',
    path: '/api/knowledge-notes/{id}',
    summary: 'Delete a knowledge note',
    ...requirePermission('assistant.manage'),
    request: { params: idParamsSchema },
    responses: { 204: NO_CONTENT_RESPONSE },
  }), async (c) => {
    await deleteNote(context, c.var.member.businessId, c.req.valid('param').id)
    return c.body(null, 204)
  })

  return router
}

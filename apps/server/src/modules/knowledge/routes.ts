import { createRoute } from '@hono/zod-openapi'
import { idParamsSchema, pageQuerySchema } from '@recado/contracts/common'
import { knowledgeSummarySchema, unansweredQuestionPageSchema } from '@recado/contracts/knowledge'

import { requirePermission } from '../../http/authorization.ts'
import type { Router } from '../../http/router.ts'
import { createRouter, describeJsonResponse, NO_CONTENT_RESPONSE } from '../../http/router.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import { createFileRoutes } from './file-routes.ts'
import { countUsedBytes } from './files.ts'
import { createNoteRoutes } from './note-routes.ts'
import { countUnansweredQuestions, deleteQuestion, listUnansweredQuestions } from './unanswered-questions.ts'

export function createKnowledgeRoutes(context: ServerContext): Router {
  const router = createRouter()
  router.route('/', createFileRoutes(context))
  router.route('/', createNoteRoutes(context))

  router.openapi(createRoute({
    method: 'get',
    path: '/api/knowledge-summary',
    summary: 'Get the storage in use and the number of unanswered questions',
    ...requirePermission('assistant.manage'),
    responses: { 200: describeJsonResponse(knowledgeSummarySchema) },
  }), async (c) => {
    const { businessId } = c.var.member
    return c.json({ usedBytes: await countUsedBytes(context, businessId), unansweredQuestionCount: await countUnansweredQuestions(context, businessId) }, 200)
  })

  router.openapi(createRoute({
    method: 'get',
    path: '/api/unanswered-questions',
    summary: 'List the questions for which the assistant had no source',
    ...requirePermission('assistant.manage'),
    request: { query: pageQuerySchema },
    responses: { 200: describeJsonResponse(unansweredQuestionPageSchema) },
  }), async c => c.json(await listUnansweredQuestions(context, c.var.member.businessId, c.req.valid('query')), 200))

  router.openapi(createRoute({
    method: 'delete',
    path: '/api/unanswered-questions/{id}',
    summary: 'Dismiss an unanswered question',
    ...requirePermission('assistant.manage'),
    request: { params: idParamsSchema },
    responses: { 204: NO_CONTENT_RESPONSE },
  }), async (c) => {
    await deleteQuestion(context, c.var.member.businessId, c.req.valid('param').id)
    return c.body(null, 204)
  })

  return router
}

import { createRoute } from '@hono/zod-openapi'
import { assistantProfileInputSchema, assistantProfileResponseSchema, categoryPageSchema, missingRequirementsSchema } from '@recado/contracts/assistant-profile'
import { simulatorReplySchema, simulatorRequestSchema } from '@recado/contracts/simulator'

import { requirePermission } from '../../http/authorization.ts'
import type { Router } from '../../http/router.ts'
import { createRouter, describeJsonBody, describeJsonResponse } from '../../http/router.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import { getBusiness } from '../businesses/businesses.ts'
import { getAssistantProfile, saveAssistantProfile } from './profile.ts'
import { getMissingRequirements } from './requirements.ts'
import { simulateReply } from './simulator.ts'

export function createAssistantRoutes(context: ServerContext): Router {
  const router = createRouter()

  router.openapi(createRoute({
    method: 'get',
    path: '/api/assistant-profile',
    summary: 'Get the assistant profile',
    ...requirePermission('assistant.manage'),
    responses: { 200: describeJsonResponse(assistantProfileResponseSchema) },
  }), async (c) => {
    const { businessId } = c.var.member
    return c.json({ businessId, ...await getAssistantProfile(context, businessId) }, 200)
  })

  router.openapi(createRoute({
    method: 'put',
    path: '/api/assistant-profile',
    summary: 'Replace the assistant profile',
    ...requirePermission('assistant.manage'),
    request: { body: describeJsonBody(assistantProfileInputSchema) },
    responses: { 200: describeJsonResponse(assistantProfileResponseSchema) },
  }), async (c) => {
    const { businessId } = c.var.member
    return c.json({ businessId, ...await saveAssistantProfile(context, businessId, c.req.valid('json')) }, 200)
  })

  router.openapi(createRoute({
    method: 'get',
    path: '/api/assistant-profile/missing-requirements',
    summary: 'List what the assistant still needs to book and to take orders',
    ...requirePermission('assistant.manage'),
    responses: { 200: describeJsonResponse(missingRequirementsSchema) },
  }), async c => c.json(await getMissingRequirements(context, await getBusiness(context, c.var.member.businessId)), 200))

  router.openapi(createRoute({
    method: 'get',
    path: '/api/categories',
    summary: 'List the conversation categories',
    ...requirePermission('conversations.manage'),
    responses: { 200: describeJsonResponse(categoryPageSchema) },
  }), async (c) => {
    const { categories } = await getAssistantProfile(context, c.var.member.businessId)
    return c.json({ items: categories, nextCursor: null }, 200)
  })

  router.openapi(createRoute({
    method: 'post',
    path: '/api/simulator/replies',
    summary: 'Get the reply to a simulated conversation',
    ...requirePermission('assistant.manage'),
    request: { body: describeJsonBody(simulatorRequestSchema) },
    responses: { 200: describeJsonResponse(simulatorReplySchema) },
  }), async c => c.json(await simulateReply(context, c.var.member.businessId, c.req.valid('json').messages), 200))

  return router
}

import { createRoute } from '@hono/zod-openapi'
import { accountSchema, businessSchema, businessSetupSchema, businessUpdateSchema, memberUpdateSchema } from '@recado/contracts/businesses'

import { requirePermission } from '../../http/authorization.ts'
import type { Router } from '../../http/router.ts'
import { BEARER_SECURITY, createRouter, describeJsonBody, describeJsonResponse } from '../../http/router.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import { createBusiness, getAccount, updateBusiness } from './businesses.ts'
import { updateMember } from './members.ts'

export function createBusinessRoutes(context: ServerContext): Router {
  const router = createRouter()

  router.openapi(createRoute({
    method: 'get',
    path: '/api/me',
    summary: 'Get the signed-in member and their business',
    security: BEARER_SECURITY,
    responses: { 200: describeJsonResponse(accountSchema) },
  }), async c => c.json(await getAccount(context, c.var.user.member), 200))

  router.openapi(createRoute({
    method: 'patch',
    path: '/api/me',
    summary: 'Update the profile of the signed-in member',
    ...requirePermission('profile.manage'),
    request: { body: describeJsonBody(memberUpdateSchema) },
    responses: { 200: describeJsonResponse(accountSchema) },
  }), async (c) => {
    const member = await updateMember(context, c.var.member.id, c.req.valid('json'))
    return c.json(await getAccount(context, member), 200)
  })

  router.openapi(createRoute({
    method: 'post',
    path: '/api/business',
    summary: 'Create a business owned by the signed-in user',
    security: BEARER_SECURITY,
    request: { body: describeJsonBody(businessSetupSchema) },
    responses: { 201: describeJsonResponse(accountSchema) },
  }), async c => c.json(await createBusiness(context, c.var.user, c.req.valid('json')), 201))

  router.openapi(createRoute({
    method: 'patch',
    path: '/api/business',
    summary: 'Update the business profile',
    ...requirePermission('business.manage'),
    request: { body: describeJsonBody(businessUpdateSchema) },
    responses: { 200: describeJsonResponse(businessSchema) },
  }), async c => c.json(await updateBusiness(context, c.var.member.businessId, c.req.valid('json')), 200))

  return router
}

import { createRoute } from '@hono/zod-openapi'
import { accountSchema } from '@recado/contracts/businesses'
import { idParamsSchema } from '@recado/contracts/common'
import {
  invitationAcceptanceSchema,
  invitationInputSchema,
  invitationPageSchema,
  invitationSchema,
  memberPageSchema,
  receivedInvitationSchema,
} from '@recado/contracts/team'

import { requirePermission } from '../../http/authorization.ts'
import type { Router } from '../../http/router.ts'
import { BEARER_SECURITY, createRouter, describeJsonBody, describeJsonResponse, NO_CONTENT_RESPONSE } from '../../http/router.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import { listMembers } from '../businesses/members.ts'
import { inviteMember, listInvitations, revokeInvitation } from './invitations.ts'
import { acceptInvitation, getReceivedInvitation, removeMember } from './membership.ts'

export function createTeamRoutes(context: ServerContext): Router {
  const router = createRouter()

  router.openapi(createRoute({
    method: 'get',
    path: '/api/members',
    summary: 'List members',
    ...requirePermission('team.manage'),
    responses: { 200: describeJsonResponse(memberPageSchema) },
  }), async c => c.json(await listMembers(context, c.var.member.businessId), 200))

  router.openapi(createRoute({
    method: 'delete',
    path: '/api/members/{id}',
    summary: 'Remove an agent and end their sessions',
    ...requirePermission('team.manage'),
    request: { params: idParamsSchema },
    responses: { 204: NO_CONTENT_RESPONSE },
  }), async (c) => {
    await removeMember(context, c.var.member.businessId, c.req.valid('param').id)
    return c.body(null, 204)
  })

  router.openapi(createRoute({
    method: 'get',
    path: '/api/invitations',
    summary: 'List invitations that have not been accepted',
    ...requirePermission('team.manage'),
    responses: { 200: describeJsonResponse(invitationPageSchema) },
  }), async c => c.json(await listInvitations(context, c.var.member.businessId), 200))

  router.openapi(createRoute({
    method: 'post',
    path: '/api/invitations',
    summary: 'Email an invitation code, or resend one',
    ...requirePermission('team.manage'),
    request: { body: describeJsonBody(invitationInputSchema) },
    responses: { 201: describeJsonResponse(invitationSchema) },
  }), async c => c.json(await inviteMember(context, c.var.member, c.req.valid('json').email), 201))

  router.openapi(createRoute({
    method: 'delete',
    path: '/api/invitations/{id}',
    summary: 'Revoke an invitation',
    ...requirePermission('team.manage'),
    request: { params: idParamsSchema },
    responses: { 204: NO_CONTENT_RESPONSE },
  }), async (c) => {
    await revokeInvitation(context, c.var.member.businessId, c.req.valid('param').id)
    return c.body(null, 204)
  })

  router.openapi(createRoute({
    method: 'get',
    path: '/api/me/invitation',
    summary: 'Get the open invitation of the signed-in user',
    security: BEARER_SECURITY,
    responses: { 200: describeJsonResponse(receivedInvitationSchema) },
  }), async c => c.json(await getReceivedInvitation(context, c.var.user), 200))

  router.openapi(createRoute({
    method: 'post',
    path: '/api/invitations/accept',
    summary: 'Join a business with an invitation code',
    security: BEARER_SECURITY,
    request: { body: describeJsonBody(invitationAcceptanceSchema) },
    responses: { 200: describeJsonResponse(accountSchema) },
  }), async c => c.json(await acceptInvitation(context, c.var.user, c.req.valid('json')), 200))

  return router
}

import { createRoute } from '@hono/zod-openapi'
import { sessionRequestSchema, sessionSchema, signInCodeRequestSchema } from '@recado/contracts/auth'

import { getClientAddress } from '../../http/client-address.ts'
import { getRequestLocale } from '../../http/request-locale.ts'
import type { Router } from '../../http/router.ts'
import { BEARER_SECURITY, createRouter, describeJsonBody, describeJsonResponse, NO_CONTENT_RESPONSE } from '../../http/router.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import { authenticateRequests } from './authentication.ts'
import { createSession, sendSignInCode } from './sign-in.ts'
import { deleteSession } from './sign-out.ts'

export function createAuthRoutes(context: ServerContext): Router {
  const router = createRouter()

  router.openapi(createRoute({
    method: 'post',
    path: '/api/auth/codes',
    summary: 'Email a sign-in code in the language of Accept-Language',
    request: { body: describeJsonBody(signInCodeRequestSchema) },
    responses: { 204: NO_CONTENT_RESPONSE },
  }), async (c) => {
    await sendSignInCode(context, {
      email: c.req.valid('json').email,
      locale: getRequestLocale(c),
      clientAddress: getClientAddress(c, context.config.TRUSTED_PROXY_COUNT),
    })
    return c.body(null, 204)
  })

  router.openapi(createRoute({
    method: 'post',
    path: '/api/auth/sessions',
    summary: 'Exchange a sign-in code for a bearer token',
    request: { body: describeJsonBody(sessionRequestSchema) },
    responses: { 201: describeJsonResponse(sessionSchema) },
  }), async c => c.json(await createSession(context, c.req.valid('json')), 201))

  router.openapi(createRoute({
    method: 'delete',
    path: '/api/auth/sessions/current',
    summary: 'Sign out',
    security: BEARER_SECURITY,
    middleware: authenticateRequests(context),
    responses: { 204: NO_CONTENT_RESPONSE },
  }), async (c) => {
    await deleteSession(context, c.var.user.sessionId)
    return c.body(null, 204)
  })

  return router
}

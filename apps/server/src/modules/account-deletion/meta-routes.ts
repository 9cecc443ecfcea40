import { createHmac, randomBytes } from 'node:crypto'

import { createRoute } from '@hono/zod-openapi'
import { z } from 'zod'

import { ApiError } from '../../http/errors.ts'
import { getRequestLocale } from '../../http/request-locale.ts'
import type { Router } from '../../http/router.ts'
import { createRouter, describeJsonResponse } from '../../http/router.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import { isSameSecret } from '../../infrastructure/tokens.ts'
import { readSignedUserId } from '../../integrations/meta/signed-request.ts'
import { eraseMetaUser } from '../channels/meta-user.ts'
import { renderOutcomePage } from './deletion-pages.ts'

const NONCE_LENGTH = 12

const callbackFormSchema = z.object({ signed_request: z.string().max(4096) })
const callbackResponseSchema = z.object({ url: z.string(), confirmation_code: z.string() })

/** A request is complete before it is answered, so a signed code proves its status and nothing about the person is stored. */
function buildConfirmationCode({ config }: ServerContext, nonce: string): string {
  return nonce + createHmac('sha256', config.AUTH_SECRET).update(`meta-deletion:${nonce}`).digest('hex').slice(0, NONCE_LENGTH)
}

export function createMetaDeletionRoutes(context: ServerContext): Router {
  const router = createRouter()

  router.openapi(createRoute({
    method: 'post',
    path: '/account/meta-deletion',
    summary: 'Receive a data deletion request from Meta',
    request: { body: { required: true, content: { 'application/x-www-form-urlencoded': { schema: callbackFormSchema } } } },
    responses: { 200: describeJsonResponse(callbackResponseSchema) },
  }), async (c) => {
    const metaUserId = readSignedUserId(c.req.valid('form').signed_request, context.config.META_APP_SECRET)
    if (!metaUserId) {
      throw new ApiError('invalid_signature', 'signed_request does not match the app secret')
    }
    await eraseMetaUser(context, metaUserId)
    const code = buildConfirmationCode(context, randomBytes(NONCE_LENGTH / 2).toString('hex'))
    return c.json({ url: `${context.config.PUBLIC_URL}/account/meta-deletion/${code}`, confirmation_code: code }, 200)
  })

  router.get('/account/meta-deletion/:code', (c) => {
    const locale = getRequestLocale(c)
    const code = c.req.param('code')
    const isIssued = isSameSecret(code, buildConfirmationCode(context, code.slice(0, NONCE_LENGTH)))
    return isIssued ? c.html(renderOutcomePage(locale, 'metaDeleted')) : c.html(renderOutcomePage(locale, 'metaUnknown'), 404)
  })

  return router
}

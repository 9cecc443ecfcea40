import type { SessionRequest } from '@recado/contracts/auth'
import { sessionRequestSchema } from '@recado/contracts/auth'
import { emailSchema } from '@recado/contracts/common'
import type { ErrorCode } from '@recado/contracts/errors'
import { ERROR_STATUSES } from '@recado/contracts/errors'
import { hasPermission } from '@recado/contracts/permissions'

import { getClientAddress } from '../../http/client-address.ts'
import { ApiError } from '../../http/errors.ts'
import { getRequestLocale } from '../../http/request-locale.ts'
import type { Router } from '../../http/router.ts'
import { createRouter } from '../../http/router.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import { authenticateUser } from '../auth/authentication.ts'
import { createSession, sendSignInCode } from '../auth/sign-in.ts'
import { deleteSession, deleteUser } from '../auth/sign-out.ts'
import type { DeletionOutcome } from './deletion-pages.ts'
import { renderCodePage, renderEmailPage, renderOutcomePage } from './deletion-pages.ts'
import { requestAccountDeletion } from './request-deletion.ts'

/** The failures that the pages explain beside their form. */
const FORM_ERROR_CODES: ErrorCode[] = ['invalid_code', 'expired_code', 'mail_unavailable', 'rate_limited']

function requireFormError(error: unknown): ApiError {
  if (error instanceof ApiError && FORM_ERROR_CODES.includes(error.code)) {
    return error
  }
  throw error
}

/** Verifying the code signs the user in, so every outcome ends that session again. */
async function requestDeletionWithCode(context: ServerContext, request: SessionRequest): Promise<DeletionOutcome> {
  const { token } = await createSession(context, request)
  const user = await authenticateUser(context, `Bearer ${token}`)
  if (!user.member) {
    await deleteUser(context, user.id)
    return 'noBusiness'
  }
  if (!hasPermission(user.member.role, 'account.delete')) {
    await deleteSession(context, user.sessionId)
    return 'notOwner'
  }
  await requestAccountDeletion(context, user.member)
  return 'requested'
}

export function createDeletionPageRoutes(context: ServerContext): Router {
  const router = createRouter()

  router.get('/account/delete', c => c.html(renderEmailPage({ locale: getRequestLocale(c) })))

  router.post('/account/delete/code', async (c) => {
    const locale = getRequestLocale(c)
    const form = await c.req.parseBody()
    const email = emailSchema.safeParse(form.email).data
    if (!email) {
      return c.html(renderEmailPage({ locale, email: String(form.email ?? ''), errorCode: 'invalid_email' }), 400)
    }
    try {
      await sendSignInCode(context, { email, locale, clientAddress: getClientAddress(c, context.config.TRUSTED_PROXY_COUNT) })
      return await c.html(renderCodePage({ locale, email }))
    }
    catch (error) {
      const { code } = requireFormError(error)
      return c.html(renderEmailPage({ locale, email, errorCode: code }), ERROR_STATUSES[code])
    }
  })

  router.post('/account/delete', async (c) => {
    const locale = getRequestLocale(c)
    const form = await c.req.parseBody()
    const request = sessionRequestSchema.safeParse(form).data
    if (!request) {
      return c.html(renderCodePage({ locale, email: String(form.email ?? ''), errorCode: 'invalid_code' }), 400)
    }
    try {
      const outcome = await requestDeletionWithCode(context, request)
      return await c.html(renderOutcomePage(locale, outcome), outcome === 'notOwner' ? 403 : 200)
    }
    catch (error) {
      const { code } = requireFormError(error)
      return c.html(renderCodePage({ locale, email: request.email, errorCode: code }), ERROR_STATUSES[code])
    }
  })

  return router
}

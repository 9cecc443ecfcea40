import type { MiddlewareHandler } from 'hono'

import { ApiError } from '../../http/errors.ts'
import type { AuthenticatedUser, RouterEnvironment } from '../../http/router.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import { findMemberByAuthSubject } from '../businesses/members.ts'

/** `authorization` is the value of an Authorization header. Cookies are never accepted. */
export async function authenticateUser(context: ServerContext, authorization: string | undefined): Promise<AuthenticatedUser> {
  const hasBearerToken = authorization !== undefined && /^Bearer [\x21-\x7E]+$/i.test(authorization)
  const result = hasBearerToken ? await context.auth.api.getSession({ headers: new Headers({ authorization }) }) : null
  if (!result) {
    throw new ApiError('unauthorized', 'The bearer token is missing, invalid or expired')
  }
  const { user, session } = result
  return { id: user.id, email: user.email, sessionId: session.id, member: await findMemberByAuthSubject(context, user.id) }
}

export function authenticateRequests(context: ServerContext): MiddlewareHandler<RouterEnvironment> {
  return async (c, next) => {
    c.set('user', await authenticateUser(context, c.req.header('Authorization')))
    await next()
  }
}

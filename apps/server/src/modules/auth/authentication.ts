import { authSessions, authUsers, members } from '@recado/db/schema'
import { and, eq, gt, sql } from 'drizzle-orm'
import type { MiddlewareHandler } from 'hono'
import { LRUCache } from 'lru-cache'

import { ApiError } from '../../http/errors.ts'
import type { AuthenticatedUser, RouterEnvironment } from '../../http/router.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import { definePreparedQuery } from '../../infrastructure/queries.ts'

const MAX_VERIFIED_TOKEN_COUNT = 10_000
// better-auth extends a session when it verifies the token, so it must see each token from time to time.
const VERIFIED_TOKEN_TTL_MS = 10 * 60 * 1000
const UNAUTHORIZED_MESSAGE = 'The bearer token is missing, invalid or expired'

const getSessionUserQuery = definePreparedQuery(database => database
  .select({ id: authUsers.id, email: authUsers.email, sessionId: authSessions.id, member: members })
  .from(authSessions)
  .innerJoin(authUsers, eq(authUsers.id, authSessions.userId))
  .leftJoin(members, eq(members.authSubject, authUsers.id))
  // better-auth sets the expiry from the wall clock, so the injected clock does not apply here.
  .where(and(eq(authSessions.id, sql.placeholder('sessionId')), gt(authSessions.expiresAt, sql`now()`)))
  .prepare('get_session_user'))

/** Returns the id of the token's session. */
async function verifyToken(context: ServerContext, authorization: string): Promise<string> {
  const hasBearerToken = /^Bearer [\x21-\x7E]+$/i.test(authorization)
  const result = hasBearerToken ? await context.auth.api.getSession({ headers: new Headers({ authorization }) }) : null
  if (!result) {
    throw new ApiError('unauthorized', UNAUTHORIZED_MESSAGE)
  }
  return result.session.id
}

async function getSessionUser(context: ServerContext, sessionId: string): Promise<AuthenticatedUser> {
  const [user] = await getSessionUserQuery(context.database).execute({ sessionId })
  if (!user) {
    throw new ApiError('unauthorized', UNAUTHORIZED_MESSAGE)
  }
  return user
}

/** `authorization` is the value of an Authorization header. Cookies are never accepted. */
export async function authenticateUser(context: ServerContext, authorization: string): Promise<AuthenticatedUser> {
  return getSessionUser(context, await verifyToken(context, authorization))
}

/** Caches only the session id of a token. Every request reads the session and its member, so sign-out and removal take effect at once. */
export function authenticateRequests(context: ServerContext): MiddlewareHandler<RouterEnvironment> {
  const sessionIds = new LRUCache<string, string>({ max: MAX_VERIFIED_TOKEN_COUNT, ttl: VERIFIED_TOKEN_TTL_MS })
  return async (c, next) => {
    const authorization = c.req.header('Authorization') ?? ''
    let sessionId = sessionIds.get(authorization)
    if (!sessionId) {
      sessionId = await verifyToken(context, authorization)
      sessionIds.set(authorization, sessionId)
    }
    c.set('user', await getSessionUser(context, sessionId))
    await next()
  }
}

import { authSessions, authUsers, authVerifications } from '@recado/db/schema'
import { eq, lt } from 'drizzle-orm'

import type { ServerContext } from '../../infrastructure/context.ts'
import { getSessionRoom } from '../../infrastructure/realtime.ts'

export async function deleteSession(context: ServerContext, sessionId: string): Promise<void> {
  await context.database.delete(authSessions).where(eq(authSessions.id, sessionId))
  context.realtime.disconnectRoom(getSessionRoom(sessionId))
}

/** The deletion cascades to the user's sessions and membership. */
export async function deleteUser(context: ServerContext, userId: string): Promise<void> {
  await context.database.delete(authUsers).where(eq(authUsers.id, userId))
}

export async function deleteExpiredSignIns(context: ServerContext): Promise<void> {
  const now = context.clock.now()
  await context.database.delete(authSessions).where(lt(authSessions.expiresAt, now))
  await context.database.delete(authVerifications).where(lt(authVerifications.expiresAt, now))
}

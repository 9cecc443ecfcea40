import { invitations, members } from '@recado/db/schema'
import { eq } from 'drizzle-orm'

import type { ServerContext } from '../../infrastructure/context.ts'
import { deleteUser } from '../auth/sign-out.ts'

/** Deletes every invitation and every member's user, which ends their sessions and frees their emails. */
export async function deleteTeam(transactionContext: ServerContext, businessId: string): Promise<void> {
  const { database } = transactionContext
  await database.delete(invitations).where(eq(invitations.businessId, businessId))
  for (const member of await database.select().from(members).where(eq(members.businessId, businessId))) {
    await deleteUser(transactionContext, member.authSubject)
  }
}

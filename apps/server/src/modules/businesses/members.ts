import type { Member } from '@recado/contracts/businesses'
import type { Role } from '@recado/contracts/permissions'
import type { MemberRow } from '@recado/db/schema'
import { members } from '@recado/db/schema'
import { eq } from 'drizzle-orm'

import { ApiError } from '../../http/errors.ts'
import type { ServerContext } from '../../infrastructure/context.ts'

interface NewMember {
  authSubject: string
  email: string
  role: Role
  /** Defaults to the local part of `email`. */
  name?: string
}

export function serializeMember(row: MemberRow): Member {
  return { id: row.id, businessId: row.businessId, email: row.email, name: row.name, role: row.role, createdAt: row.createdAt.toISOString() }
}

export async function findMemberByAuthSubject(context: ServerContext, authSubject: string): Promise<MemberRow | null> {
  const [member] = await context.database.select().from(members).where(eq(members.authSubject, authSubject))
  return member ?? null
}

export async function addMember(context: ServerContext, businessId: string, newMember: NewMember): Promise<MemberRow> {
  const name = newMember.name ?? newMember.email.replace(/@.*/, '')
  const [member] = await context.database
    .insert(members)
    .values({ ...newMember, businessId, name, createdAt: context.clock.now() })
    .onConflictDoNothing({ target: members.authSubject })
    .returning()
  if (!member) {
    throw new ApiError('already_member', `User ${newMember.authSubject} already belongs to a business`)
  }
  return member
}

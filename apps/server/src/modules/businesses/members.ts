import type { Member, MemberUpdate } from '@recado/contracts/businesses'
import type { Page } from '@recado/contracts/common'
import type { Role } from '@recado/contracts/permissions'
import type { MemberRow } from '@recado/db/schema'
import { members } from '@recado/db/schema'
import { and, asc, eq } from 'drizzle-orm'

import { ApiError } from '../../http/errors.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import { requireRow } from '../../infrastructure/queries.ts'

interface NewMember {
  authSubject: string
  email: string
  role: Role
  /** Defaults to the local part of `email`. */
  name?: string
}

export function serializeMember(row: MemberRow): Member {
  return {
    id: row.id,
    businessId: row.businessId,
    authSubject: row.authSubject,
    email: row.email,
    name: row.name,
    role: row.role,
    createdAt: row.createdAt.toISOString(),
  }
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

export async function getMember(context: ServerContext, businessId: string, memberId: string): Promise<MemberRow> {
  const rows = await context.database.select().from(members).where(and(eq(members.businessId, businessId), eq(members.id, memberId)))
  return requireRow(rows, 'Member', memberId)
}

export async function listMembers(context: ServerContext, businessId: string): Promise<Page<Member>> {
  const rows = await context.database.select().from(members).where(eq(members.businessId, businessId)).orderBy(asc(members.createdAt))
  return { items: rows.map(serializeMember), nextCursor: null }
}

export async function updateMember(context: ServerContext, memberId: string, update: MemberUpdate): Promise<MemberRow> {
  return requireRow(await context.database.update(members).set(update).where(eq(members.id, memberId)).returning(), 'Member', memberId)
}

import type { Page } from '@recado/contracts/common'
import type { Invitation } from '@recado/contracts/team'
import type { InvitationRow, MemberRow } from '@recado/db/schema'
import { invitations } from '@recado/db/schema'
import { addDays } from 'date-fns/addDays'
import { and, asc, eq } from 'drizzle-orm'

import { ApiError } from '../../http/errors.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import { translateText } from '../../infrastructure/i18n.ts'
import { getOnlyRow, requireRow } from '../../infrastructure/queries.ts'
import type { RateLimit } from '../../infrastructure/rate-limits.ts'
import { consumeRateLimit } from '../../infrastructure/rate-limits.ts'
import { getOwnerRoom, invalidateResource } from '../../infrastructure/realtime.ts'
import { sendCodeEmail } from '../auth/code-email.ts'
import { getBusiness } from '../businesses/businesses.ts'
import { listMembers } from '../businesses/members.ts'
import { generateInvitationCode, hashInvitationCode } from './invitation-code.ts'

const INVITATION_TTL_DAYS = 7
const MAX_TEAM_SIZE = 50
const INVITATIONS_PER_BUSINESS: RateLimit = { name: 'invitations', maxCount: 20, windowSeconds: 60 * 60 }

function serializeInvitation({ id, email, expiresAt }: InvitationRow): Invitation {
  return { id, email, expiresAt: expiresAt.toISOString() }
}

export async function listInvitations(context: ServerContext, businessId: string): Promise<Page<Invitation>> {
  const rows = await context.database.select().from(invitations).where(eq(invitations.businessId, businessId)).orderBy(asc(invitations.email))
  return { items: rows.map(serializeInvitation), nextCursor: null }
}

async function assertCanInvite(context: ServerContext, businessId: string, email: string): Promise<void> {
  const { items: members } = await listMembers(context, businessId)
  if (members.some(member => member.email === email)) {
    throw new ApiError('already_in_team', 'email belongs to a member of this business')
  }
  const { items: openInvitations } = await listInvitations(context, businessId)
  const teamSize = members.length + openInvitations.filter(invitation => invitation.email !== email).length
  if (teamSize >= MAX_TEAM_SIZE) {
    throw new ApiError('team_limit_reached', `${teamSize} members and invitations reach the limit of ${MAX_TEAM_SIZE}`, { maxCount: MAX_TEAM_SIZE })
  }
}

/** Inviting an email again sends a new code and invalidates the previous one. */
export async function inviteMember(context: ServerContext, owner: MemberRow, email: string): Promise<Invitation> {
  const { id: businessId, name: businessName, locale } = await getBusiness(context, owner.businessId)
  await assertCanInvite(context, businessId, email)
  await consumeRateLimit(context, INVITATIONS_PER_BUSINESS, businessId)

  // The email goes first, so that an SMTP failure leaves the previous code valid.
  const code = generateInvitationCode()
  const values = { businessName, ownerName: owner.name, email, days: INVITATION_TTL_DAYS }
  const subject = translateText(locale, 'team:invitationSubject', values)
  const paragraphs = [translateText(locale, 'team:invitationSteps', values), translateText(locale, 'team:invitationExpiry', values)]
  await sendCodeEmail(context, { to: email, locale, subject, heading: subject, code, paragraphs })

  const codeColumns = { codeHash: hashInvitationCode(context.config.AUTH_SECRET, code), expiresAt: addDays(context.clock.now(), INVITATION_TTL_DAYS) }
  const rows = await context.database
    .insert(invitations)
    .values({ businessId, email, ...codeColumns })
    .onConflictDoUpdate({ target: [invitations.email, invitations.businessId], set: codeColumns })
    .returning()
  invalidateResource(context, getOwnerRoom(businessId), 'members')
  return serializeInvitation(getOnlyRow(rows))
}

export async function revokeInvitation(context: ServerContext, businessId: string, invitationId: string): Promise<void> {
  const rows = await context.database.delete(invitations).where(and(eq(invitations.businessId, businessId), eq(invitations.id, invitationId))).returning()
  requireRow(rows, 'Invitation', invitationId)
  invalidateResource(context, getOwnerRoom(businessId), 'members')
}

import { accountSchema } from '@recado/contracts/businesses'
import type { InvitationAcceptance, InvitationInput } from '@recado/contracts/team'
import { invitationSchema } from '@recado/contracts/team'
import { z } from 'zod'

import { ACCOUNT_KEY } from '@/features/auth/account-queries'
import { requestApi } from '@/lib/api-client'
import { invalidateCache } from '@/lib/cache-invalidation'
import { queryClient } from '@/lib/query-client'

import { TEAM_KEY } from './team-queries'

export async function sendInvitation(body: InvitationInput): Promise<void> {
  await requestApi('/api/invitations', { method: 'POST', body, schema: invitationSchema })
  await invalidateCache({ queryKey: TEAM_KEY })
}

export async function revokeInvitation(invitationId: string): Promise<void> {
  await requestApi(`/api/invitations/${invitationId}`, { method: 'DELETE', schema: z.unknown() })
  await invalidateCache({ queryKey: TEAM_KEY })
}

export async function removeMember(memberId: string): Promise<void> {
  await requestApi(`/api/members/${memberId}`, { method: 'DELETE', schema: z.unknown() })
  await invalidateCache({ queryKey: TEAM_KEY })
}

export async function acceptInvitation(body: InvitationAcceptance): Promise<void> {
  queryClient.setQueryData(ACCOUNT_KEY, await requestApi('/api/invitations/accept', { method: 'POST', body, schema: accountSchema }))
}

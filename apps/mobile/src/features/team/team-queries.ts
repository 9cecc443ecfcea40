import type { Member } from '@recado/contracts/businesses'
import type { Invitation, ReceivedInvitation } from '@recado/contracts/team'
import { invitationPageSchema, memberPageSchema, receivedInvitationSchema } from '@recado/contracts/team'
import type { UseQueryResult } from '@tanstack/react-query'
import { useQuery } from '@tanstack/react-query'

import { requestApi } from '@/lib/api-client'

export const TEAM_KEY = ['members']

export interface Team {
  members: Member[]
  invitations: Invitation[]
}

async function fetchTeam(signal: AbortSignal): Promise<Team> {
  const [members, invitations] = await Promise.all([
    requestApi('/api/members', { schema: memberPageSchema, signal }),
    requestApi('/api/invitations', { schema: invitationPageSchema, signal }),
  ])
  return { members: members.items, invitations: invitations.items }
}

export function useTeamQuery(): UseQueryResult<Team> {
  return useQuery({ queryKey: TEAM_KEY, queryFn: ({ signal }) => fetchTeam(signal) })
}

export function useReceivedInvitationQuery(): UseQueryResult<ReceivedInvitation> {
  return useQuery({
    queryKey: [...TEAM_KEY, 'received-invitation'],
    queryFn: ({ signal }) => requestApi('/api/me/invitation', { schema: receivedInvitationSchema, signal }),
  })
}

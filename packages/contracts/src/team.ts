import { z } from 'zod'

import { memberNameSchema, memberSchema } from './businesses.ts'
import { createPageSchema, emailSchema, idSchema, timestampSchema } from './common.ts'

export const TEAM_ERROR_STATUSES = {
  invalid_invitation: 400,
  already_in_team: 409,
  owner_not_removable: 409,
  team_limit_reached: 409,
} as const

export const memberPageSchema = createPageSchema(memberSchema)

export const invitationSchema = z.object({ id: idSchema, email: z.string(), expiresAt: timestampSchema })
export type Invitation = z.infer<typeof invitationSchema>

export const invitationPageSchema = createPageSchema(invitationSchema)

export const invitationInputSchema = z.object({ email: emailSchema })
export type InvitationInput = z.infer<typeof invitationInputSchema>

/** `businessName` is null when no business has an open invitation for the signed-in user. */
export const receivedInvitationSchema = z.object({ businessName: z.string().nullable() })
export type ReceivedInvitation = z.infer<typeof receivedInvitationSchema>

export const invitationAcceptanceSchema = z.object({ code: z.string().trim().min(1).max(20), name: memberNameSchema.optional() })
export type InvitationAcceptance = z.infer<typeof invitationAcceptanceSchema>

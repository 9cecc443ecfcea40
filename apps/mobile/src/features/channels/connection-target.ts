import { CHANNEL_KINDS } from '@recado/contracts/channels'
import { z } from 'zod'

/** The kind to connect, with the ids of the channel when it is being reconnected. */
export const connectionTargetSchema = z.object({
  kind: z.enum(CHANNEL_KINDS).catch('whatsapp'),
  externalAccountId: z.string().optional(),
  businessAccountId: z.string().nullish(),
})
export type ConnectionTarget = z.infer<typeof connectionTargetSchema>

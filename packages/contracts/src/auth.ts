import { z } from 'zod'

import { emailSchema } from './common.ts'

export const AUTH_ERROR_STATUSES = {
  invalid_code: 400,
  expired_code: 400,
  mail_unavailable: 503,
} as const

export const SIGN_IN_CODE_LENGTH = 6
export const SIGN_IN_CODE_TTL_MINUTES = 10

export const signInCodeRequestSchema = z.object({ email: emailSchema })
export type SignInCodeRequest = z.infer<typeof signInCodeRequestSchema>

export const sessionRequestSchema = z.object({
  email: emailSchema,
  code: z.string().trim().length(SIGN_IN_CODE_LENGTH),
})
export type SessionRequest = z.infer<typeof sessionRequestSchema>

export const sessionSchema = z.object({ token: z.string() })
export type Session = z.infer<typeof sessionSchema>

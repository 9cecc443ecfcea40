import type { SessionRequest, SignInCodeRequest } from '@recado/contracts/auth'
import { sessionSchema } from '@recado/contracts/auth'
import { z } from 'zod'

import { clearOutbox } from '@/features/outbox/outbox-store'
import { requestApi } from '@/lib/api-client'
import { setSessionToken } from '@/lib/session-store'

export async function requestSignInCode(body: SignInCodeRequest): Promise<void> {
  await requestApi('/api/auth/codes', { method: 'POST', body, schema: z.unknown() })
}

export async function startSession(body: SessionRequest): Promise<void> {
  const { token } = await requestApi('/api/auth/sessions', { method: 'POST', body, schema: sessionSchema })
  setSessionToken(token)
}

/** Signs out on this phone at once. When offline, the server's session stays until it expires. */
export async function endSession(): Promise<void> {
  const revocation = requestApi('/api/auth/sessions/current', { method: 'DELETE', schema: z.unknown() })
  clearOutbox()
  setSessionToken(null)
  await Promise.allSettled([revocation])
}

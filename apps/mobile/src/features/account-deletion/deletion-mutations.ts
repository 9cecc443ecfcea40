import { z } from 'zod'

import { clearOutbox } from '@/features/outbox/outbox-store'
import { requestApi } from '@/lib/api-client'
import { setSessionToken } from '@/lib/session-store'

export async function deleteAccount(): Promise<void> {
  await requestApi('/api/business', { method: 'DELETE', schema: z.unknown() })
  clearOutbox()
  setSessionToken(null)
}

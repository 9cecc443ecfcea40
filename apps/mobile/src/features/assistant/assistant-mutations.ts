import type { AssistantProfile } from '@recado/contracts/assistant-profile'
import { assistantProfileSchema } from '@recado/contracts/assistant-profile'

import { requestApi } from '@/lib/api-client'
import { invalidateCache } from '@/lib/cache-invalidation'

import { ASSISTANT_PROFILE_KEY } from './assistant-queries'

export async function saveAssistantProfile(body: AssistantProfile): Promise<void> {
  await requestApi('/api/assistant-profile', { method: 'PUT', body, schema: assistantProfileSchema })
  await invalidateCache({ queryKey: ASSISTANT_PROFILE_KEY })
}

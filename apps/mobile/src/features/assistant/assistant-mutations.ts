import type { AssistantProfile } from '@recado/contracts/assistant-profile'
import { assistantProfileSchema } from '@recado/contracts/assistant-profile'

import { requestApi } from '@/lib/api-client'
import { queryClient } from '@/lib/query-client'

import { ASSISTANT_PROFILE_KEY } from './assistant-queries'

export async function saveAssistantProfile(body: AssistantProfile): Promise<void> {
  await requestApi('/api/assistant-profile', { method: 'PUT', body, schema: assistantProfileSchema })
  await queryClient.invalidateQueries({ queryKey: ASSISTANT_PROFILE_KEY })
}

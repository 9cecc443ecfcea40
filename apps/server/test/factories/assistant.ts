import type { AssistantProfile } from '@recado/contracts/assistant-profile'

import type { ApiClient } from '../api-client.ts'
import { requireSuccess } from '../api-client.ts'

export async function updateAssistantProfile(owner: ApiClient, changes: Partial<AssistantProfile>): Promise<void> {
  const profile = await requireSuccess(owner.get('/api/assistant-profile'))
  await requireSuccess(owner.put('/api/assistant-profile', { ...profile, ...changes }))
}

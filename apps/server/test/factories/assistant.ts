import type { AssistantProfile } from '@recado/contracts/assistant-profile'
import type { SimulatorReply } from '@recado/contracts/simulator'

import type { ApiClient } from '../api-client.ts'
import { requireSuccess } from '../api-client.ts'

export async function updateAssistantProfile(owner: ApiClient, changes: Partial<AssistantProfile>): Promise<void> {
  const profile = await requireSuccess(owner.get('/api/assistant-profile'))
  await requireSuccess(owner.put('/api/assistant-profile', { ...profile, ...changes }))
}

export async function simulateQuestion(owner: ApiClient, text: string): Promise<SimulatorReply> {
  return requireSuccess(owner.post('/api/simulator/replies', { messages: [{ author: 'customer', text }] }))
}

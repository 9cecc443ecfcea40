import type { AssistantProfile } from '@recado/contracts/assistant-profile'
import { assistantProfileSchema } from '@recado/contracts/assistant-profile'
import type { UseQueryResult } from '@tanstack/react-query'
import { useQuery } from '@tanstack/react-query'

import { requestApi } from '@/lib/api-client'

export const ASSISTANT_PROFILE_KEY = ['assistant-profile']

export function useAssistantProfileQuery(): UseQueryResult<AssistantProfile> {
  return useQuery({
    queryKey: ASSISTANT_PROFILE_KEY,
    queryFn: ({ signal }) => requestApi('/api/assistant-profile', { schema: assistantProfileSchema, signal }),
    // The editor takes its values once, so a cached copy could overwrite a change from another device.
    gcTime: 0,
  })
}

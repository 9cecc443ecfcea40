import type { AssistantProfile, MissingRequirements } from '@recado/contracts/assistant-profile'
import { assistantProfileSchema, missingRequirementsSchema } from '@recado/contracts/assistant-profile'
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

export function useMissingRequirementsQuery(): UseQueryResult<MissingRequirements> {
  return useQuery({
    queryKey: [...ASSISTANT_PROFILE_KEY, 'missing-requirements'],
    queryFn: ({ signal }) => requestApi('/api/assistant-profile/missing-requirements', { schema: missingRequirementsSchema, signal }),
  })
}

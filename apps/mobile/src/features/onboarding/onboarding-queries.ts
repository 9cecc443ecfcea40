import type { Onboarding } from '@recado/contracts/onboarding'
import { onboardingSchema } from '@recado/contracts/onboarding'
import type { UseQueryResult } from '@tanstack/react-query'
import { useQuery } from '@tanstack/react-query'

import { requestApi } from '@/lib/api-client'

/** Steps are completed on other screens, so an unfinished checklist is refetched whenever `isEnabled` becomes true. */
export function useOnboardingQuery({ isEnabled }: { isEnabled: boolean }): UseQueryResult<Onboarding> {
  return useQuery({
    queryKey: ['onboarding'],
    queryFn: ({ signal }) => requestApi('/api/onboarding', { schema: onboardingSchema, signal }),
    enabled: isEnabled,
    staleTime: query => query.state.data?.isComplete ? Infinity : 0,
  })
}

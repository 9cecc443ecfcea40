import type { Account } from '@recado/contracts/businesses'
import { accountSchema } from '@recado/contracts/businesses'
import type { UseQueryResult } from '@tanstack/react-query'
import { useQuery } from '@tanstack/react-query'

import { requestApi } from '@/lib/api-client'
import { useSessionStore } from '@/lib/session-store'

export const ACCOUNT_KEY = ['account']

export function useAccountQuery(): UseQueryResult<Account> {
  const isSignedIn = useSessionStore(state => state.token !== null)
  return useQuery({
    queryKey: ACCOUNT_KEY,
    queryFn: ({ signal }) => requestApi('/api/me', { schema: accountSchema, signal }),
    enabled: isSignedIn,
  })
}

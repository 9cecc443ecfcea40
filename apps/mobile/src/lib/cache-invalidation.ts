import type { QueryFilters } from '@tanstack/react-query'

import { queryClient } from './query-client'

/** React Query does not restart a query's first load, whose response can predate the change, so that query is invalidated again afterwards. */
export async function invalidateCache(filters: QueryFilters): Promise<void> {
  for (const { state, promise, queryKey } of queryClient.getQueryCache().findAll({ ...filters, fetchStatus: 'fetching' })) {
    if (state.data === undefined) {
      void Promise.allSettled([promise]).then(() => queryClient.invalidateQueries({ queryKey, exact: true }))
    }
  }
  await queryClient.invalidateQueries(filters)
}

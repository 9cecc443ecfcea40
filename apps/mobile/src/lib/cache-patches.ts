import type { QueryKey } from '@tanstack/react-query'

import type { VersionedRow } from './paged-data'
import { queryClient } from './query-client'

/**
 * Patches every loaded query under `keyPrefix`. A response that is in transit can predate the change,
 * so `patchData` runs again after it and must be idempotent.
 */
export function patchQueries<Data>(keyPrefix: QueryKey, patchData: (data: Data, queryKey: QueryKey) => Data): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey: keyPrefix })) {
    const applyPatch = (): void => {
      const data = queryClient.getQueryData<Data>(query.queryKey)
      if (data !== undefined) {
        // setQueryData would also mark an invalidated query as fresh, and cancel its next refetch.
        query.setState({ data: patchData(data, query.queryKey) })
      }
    }
    applyPatch()
    if (query.state.fetchStatus === 'fetching') {
      void Promise.allSettled([query.promise]).then(applyPatch)
    }
  }
}

/** Replaces the single row that a query holds, unless the cached row is newer. */
export function patchRow<Row extends VersionedRow>(queryKey: QueryKey, row: Row): void {
  patchQueries<Row>(queryKey, cachedRow => cachedRow.rowVersion > row.rowVersion ? cachedRow : row)
}

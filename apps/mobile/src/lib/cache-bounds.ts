import type { DehydratedState } from '@tanstack/react-query'
import { z } from 'zod'

type PersistedQuery = DehydratedState['queries'][number]

// Android cannot read a stored value above 2 MB, and a UTF-16 code unit takes up to 3 bytes.
const MAX_SERIALIZED_LENGTH = 600_000

/** What opens offline, in order of priority, with the number of queries kept for each. */
const MAX_QUERY_COUNTS = {
  'account': 1,
  'inbox-summary': 1,
  'assistant-profile': 2,
  'business-hours': 1,
  'conversations': 24,
  'events': 12,
  'messages': 20,
}

const pagedDataSchema = z.object({ pages: z.array(z.unknown()), pageParams: z.array(z.unknown()) })
const searchFilterSchema = z.object({ search: z.string().min(1) })

function keepFirstPage(query: PersistedQuery): PersistedQuery {
  const { data } = pagedDataSchema.safeParse(query.state.data)
  return data ? { ...query, state: { ...query.state, data: { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) } } } : query
}

/** Selects the most recent queries of each offline resource, without searches and within the size limit. */
export function selectPersistedQueries(queries: PersistedQuery[]): PersistedQuery[] {
  const recentQueries = queries
    .filter(query => !searchFilterSchema.safeParse(query.queryKey.at(-1)).success)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    // Events keep a list current without refetching it, so its age says nothing about its use.
    .sort((first, second) => Number(second.queryKey[1] === 'list') - Number(first.queryKey[1] === 'list'))
  const candidates = Object.entries(MAX_QUERY_COUNTS)
    .flatMap(([resource, maxCount]) => recentQueries.filter(query => query.queryKey[0] === resource).slice(0, maxCount))
    .map(keepFirstPage)

  let totalLength = 0
  return candidates.filter((query) => {
    totalLength += JSON.stringify(query).length
    return totalLength <= MAX_SERIALIZED_LENGTH
  })
}

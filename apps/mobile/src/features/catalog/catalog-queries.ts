import type { Item, ItemQuery } from '@recado/contracts/catalog'
import { itemPageSchema, itemSchema } from '@recado/contracts/catalog'
import type { QueryKey, UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query'
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query'

import { requestApi } from '@/lib/api-client'
import { useIsOffline } from '@/lib/connectivity'
import type { PagedData } from '@/lib/paged-data'
import { CURSOR_PAGINATION } from '@/lib/paged-data'

export const ITEM_LIST_KEY = ['items', 'list']

export function getItemKey(itemId: string | undefined): QueryKey {
  return ['items', 'detail', itemId]
}

export function useItemsQuery(filters: Pick<ItemQuery, 'search' | 'kind' | 'active'>): UseInfiniteQueryResult<PagedData<Item>> {
  const isOffline = useIsOffline()
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: [...ITEM_LIST_KEY, filters],
    queryFn: ({ pageParam, signal }) => requestApi('/api/items', { query: { ...filters, cursor: pageParam }, schema: itemPageSchema, signal }),
    placeholderData: isOffline ? undefined : keepPreviousData,
  })
}

/** Idle while there is no id. */
export function useItemQuery(itemId: string | undefined): UseQueryResult<Item> {
  return useQuery({
    queryKey: getItemKey(itemId),
    queryFn: ({ signal }) => requestApi(`/api/items/${itemId}`, { schema: itemSchema, signal }),
    enabled: itemId !== undefined,
  })
}

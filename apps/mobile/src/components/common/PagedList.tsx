import type { FlashListProps } from '@shopify/flash-list'
import { FlashList } from '@shopify/flash-list'
import type { ReactElement, ReactNode } from 'react'

import { Spinner } from '@/components/ui/Spinner'
import type { PagedData, PagingState } from '@/lib/paged-data'
import { getNextPageLoader, listPagedItems } from '@/lib/paged-data'
import { usePullToRefresh } from '@/lib/use-pull-to-refresh'

import type { QueryState } from './QueryContent'
import { QueryContent } from './QueryContent'

export type PagedQueryState<Item> = QueryState<PagedData<Item>> & PagingState

interface PagedListProps<Item> extends Omit<FlashListProps<Item>, 'data'> {
  query: PagedQueryState<Item>
  emptyState: ReactElement
}

/** A virtualized list over an infinite query, with paging, pull to refresh and every loading state. */
export function PagedList<Item extends { id: string }>({ query, emptyState, ...listProps }: PagedListProps<Item>): ReactNode {
  const refreshProps = usePullToRefresh(query.refetch)

  return (
    <QueryContent query={query}>
      {data => (
        <FlashList
          data={listPagedItems(data)}
          keyExtractor={item => item.id}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          // A new first row must come into view instead of being inserted above the viewport.
          maintainVisibleContentPosition={{ disabled: true }}
          ListEmptyComponent={emptyState}
          ListFooterComponent={query.isFetchingNextPage ? <Spinner /> : null}
          onEndReached={getNextPageLoader(query)}
          {...refreshProps}
          {...listProps}
        />
      )}
    </QueryContent>
  )
}

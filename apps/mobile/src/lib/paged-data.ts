import type { Page } from '@recado/contracts/common'
import type { InfiniteData } from '@tanstack/react-query'

export type PagedData<Item> = InfiniteData<Page<Item>>

export interface VersionedRow {
  id: string
  rowVersion: number
}

interface ListRules<Item> {
  /** Whether the item passes the filters of this list. */
  isIncluded: boolean
  /** The server's sort order, as for `Array.prototype.sort`. */
  compareItems: (first: Item, second: Item) => number
}

/** Spread into the options of an infinite query over a `{ items, nextCursor }` list. */
export const CURSOR_PAGINATION = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: { nextCursor: string | null }) => page.nextCursor,
  // Structural sharing compares by index, so moving one row would copy, and re-render, all rows after it.
  structuralSharing: false,
}

export interface PagingState {
  hasNextPage: boolean
  isFetching: boolean
  isFetchingNextPage: boolean
  fetchNextPage: () => Promise<unknown>
}

/** Absent during a refetch: `fetchNextPage` would cancel it and mark the stale pages as fresh. */
export function getNextPageLoader(query: PagingState): (() => void) | undefined {
  return query.hasNextPage && !query.isFetching ? () => query.fetchNextPage() : undefined
}

export function listPagedItems<Item>(data: PagedData<Item> | undefined): Item[] {
  return data?.pages.flatMap(page => page.items) ?? []
}

/** Inserts, moves or removes one row. Other rows keep their identity, and a lower `rowVersion` is ignored. */
export function upsertPagedItem<Item extends VersionedRow>(data: PagedData<Item>, item: Item, { isIncluded, compareItems }: ListRules<Item>): PagedData<Item> {
  const cachedItem = listPagedItems(data).find(({ id }) => id === item.id)
  if (cachedItem && cachedItem.rowVersion > item.rowVersion) {
    return data
  }
  // No page matches a row that sorts after the loaded range; a later page will bring it.
  const targetPage = data.pages.find(page => page.nextCursor === null || page.items.some(other => compareItems(item, other) <= 0))
  const pages = data.pages.map((page) => {
    const otherItems = page.items.filter(({ id }) => id !== item.id)
    return { ...page, items: isIncluded && page === targetPage ? [...otherItems, item].sort(compareItems) : otherItems }
  })
  return { ...data, pages }
}

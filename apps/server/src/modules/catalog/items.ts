import type { Item, ItemQuery } from '@recado/contracts/catalog'
import type { Page } from '@recado/contracts/common'
import type { ItemRow } from '@recado/db/schema'
import { items } from '@recado/db/schema'
import type { SQL } from 'drizzle-orm'
import { and, eq } from 'drizzle-orm'

import type { Keyset } from '../../http/pagination.ts'
import { buildCursorCondition, buildPage, buildSortOrder } from '../../http/pagination.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import { containsSearchTerm, requireRow } from '../../infrastructure/queries.ts'

const NAME_KEYSET: Keyset<ItemRow> = {
  columns: [items.sortName, items.id],
  direction: 'asc',
  getValues: item => [item.sortName, item.id],
}

export function serializeItem({ sortName, searchText, createdAt, ...item }: ItemRow): Item {
  return item
}

export function buildItemIdCondition(businessId: string, itemId: string): SQL | undefined {
  return and(eq(items.businessId, businessId), eq(items.id, itemId))
}

export async function getItem(context: ServerContext, businessId: string, itemId: string): Promise<Item> {
  const rows = await context.database.select().from(items).where(buildItemIdCondition(businessId, itemId))
  return serializeItem(requireRow(rows, 'Item', itemId))
}

/** Every word of `search` must occur in the name or description, ignoring case and accents. */
export async function listItems(context: ServerContext, businessId: string, query: ItemQuery): Promise<Page<Item>> {
  const searchWords = query.search?.match(/\S+/g) ?? []
  const rows = await context.database
    .select()
    .from(items)
    .where(and(
      eq(items.businessId, businessId),
      ...searchWords.map(word => containsSearchTerm(items.searchText, word)),
      query.kind ? eq(items.kind, query.kind) : undefined,
      query.active === undefined ? undefined : eq(items.active, query.active),
      buildCursorCondition(NAME_KEYSET, query.cursor),
    ))
    .orderBy(...buildSortOrder(NAME_KEYSET))
    .limit(query.limit + 1)
  return buildPage(NAME_KEYSET, rows, query.limit, serializeItem)
}

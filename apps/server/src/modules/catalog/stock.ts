import type { Item } from '@recado/contracts/catalog'
import { items } from '@recado/db/schema'
import { and, eq, inArray, isNotNull, sql } from 'drizzle-orm'

import { ApiError } from '../../http/errors.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import { getBusinessRoom, invalidateResource } from '../../infrastructure/realtime.ts'
import { buildItemIdCondition } from './items.ts'

export interface StockLine {
  itemId: string
  qty: number
}

type CountedLine = StockLine & Pick<Item, 'name' | 'stock'>

function hasStock({ stock }: Pick<Item, 'stock'>, qty: number): boolean {
  return stock === null || stock >= qty
}

export function assertInStock(item: Pick<Item, 'name' | 'stock'>, qty: number): void {
  if (!hasStock(item, qty)) {
    throw new ApiError('out_of_stock', `qty ${qty} exceeds the stock ${item.stock} of item "${item.name}"`, { itemName: item.name, stock: item.stock })
  }
}

/** Omits items that are deleted or have no stock count. Locking in id order keeps concurrent orders from deadlocking. */
async function lockCountedLines(transactionContext: ServerContext, businessId: string, lines: StockLine[]): Promise<CountedLine[]> {
  const countedItems = await transactionContext.database
    .select({ id: items.id, name: items.name, stock: items.stock })
    .from(items)
    .where(and(eq(items.businessId, businessId), inArray(items.id, lines.map(line => line.itemId)), isNotNull(items.stock)))
    .orderBy(items.id)
    .for('no key update')
  return lines.flatMap(({ itemId, qty }) => {
    const item = countedItems.find(({ id }) => id === itemId)
    return item ? [{ itemId, qty, name: item.name, stock: item.stock }] : []
  })
}

async function addToStock(transactionContext: ServerContext, businessId: string, lines: StockLine[], sign: 1 | -1): Promise<void> {
  for (const { itemId, qty } of lines) {
    await transactionContext.database.update(items).set({ stock: sql`${items.stock} + ${sign * qty}` }).where(buildItemIdCondition(businessId, itemId))
  }
  invalidateResource(transactionContext, getBusinessRoom(businessId), 'items')
}

/** The answer holds until the transaction ends. */
export async function canTakeStock(transactionContext: ServerContext, businessId: string, lines: StockLine[]): Promise<boolean> {
  const countedLines = await lockCountedLines(transactionContext, businessId, lines)
  return countedLines.every(line => hasStock(line, line.qty))
}

/** Takes all of `lines`, which has one line per item, or throws `out_of_stock`. Returns the argument for `releaseStock`. */
export async function takeStock(transactionContext: ServerContext, businessId: string, lines: StockLine[]): Promise<StockLine[]> {
  const countedLines = await lockCountedLines(transactionContext, businessId, lines)
  for (const line of countedLines) {
    assertInStock(line, line.qty)
  }
  await addToStock(transactionContext, businessId, countedLines, -1)
  return countedLines.map(({ itemId, qty }) => ({ itemId, qty }))
}

export async function releaseStock(transactionContext: ServerContext, businessId: string, lines: StockLine[]): Promise<void> {
  await addToStock(transactionContext, businessId, await lockCountedLines(transactionContext, businessId, lines), 1)
}

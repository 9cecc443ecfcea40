import type { Item } from '@recado/contracts/catalog'
import { MAX_ORDER_QTY } from '@recado/contracts/orders'

export interface DraftLine {
  item: Item
  qty: number
}

export function getMaxQty(item: Item): number {
  return Math.min(item.stock ?? MAX_ORDER_QTY, MAX_ORDER_QTY)
}

/** Adds `qtyChange` to the item's line, up to its stock. A missing line is appended, and one that reaches 0 is removed. */
export function changeLineQty(lines: DraftLine[], item: Item, qtyChange: number): DraftLine[] {
  const allLines = lines.some(line => line.item.id === item.id) ? lines : [...lines, { item, qty: 0 }]
  return allLines
    .map(line => line.item.id === item.id ? { item, qty: Math.min(line.qty + qtyChange, getMaxQty(item)) } : line)
    .filter(line => line.qty > 0)
}

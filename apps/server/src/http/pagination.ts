import type { Page } from '@recado/contracts/common'
import { timestampInputSchema } from '@recado/contracts/common'
import type { Column, SQL } from 'drizzle-orm'
import { asc, desc, sql } from 'drizzle-orm'
import { z } from 'zod'

import { ApiError } from './errors.ts'

type CursorValue = Date | string | number

/** A sort order for keyset pagination. The columns are not null, and together they are unique. */
export interface Keyset<Row> {
  columns: Column[]
  direction: 'asc' | 'desc'
  getValues: (row: Row) => CursorValue[]
}

function getValueSchema(column: Column): z.ZodType {
  if (column.dataType === 'date') {
    return timestampInputSchema
  }
  if (column.dataType === 'number') {
    return column.columnType === 'PgInteger' ? z.int32() : z.int()
  }
  return column.columnType === 'PgUUID' ? z.uuid() : z.string()
}

function decodeCursor(cursor: string, columns: Column[]): unknown[] {
  try {
    const values = JSON.parse(Buffer.from(cursor, 'base64url').toString())
    return columns.map((column, index) => getValueSchema(column).parse(values[index]))
  }
  catch {
    throw new ApiError('invalid_request', 'cursor is not a nextCursor value of this list')
  }
}

export function buildCursorCondition<Row>({ columns, direction }: Keyset<Row>, cursor: string | undefined): SQL | undefined {
  if (!cursor) {
    return undefined
  }
  const values = decodeCursor(cursor, columns)
  // Drizzle renders an array as a parenthesized list, which makes this a row comparison.
  return direction === 'asc' ? sql`${columns} > ${values}` : sql`${columns} < ${values}`
}

export function buildSortOrder<Row>({ columns, direction }: Keyset<Row>): SQL[] {
  return columns.map(column => direction === 'asc' ? asc(column) : desc(column))
}

/** `rows` comes from a query with `limit + 1`; the extra row shows that another page exists. */
export function buildPage<Row, Item>(keyset: Keyset<NoInfer<Row>>, rows: Row[], limit: number, serializeRow: (row: Row) => Item): Page<Item> {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined
  return {
    items: rows.slice(0, limit).map(row => serializeRow(row)),
    nextCursor: lastRow ? Buffer.from(JSON.stringify(keyset.getValues(lastRow))).toString('base64url') : null,
  }
}

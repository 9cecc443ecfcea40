import type { SQL, SQLWrapper } from 'drizzle-orm'
import { and, eq, sql } from 'drizzle-orm'
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core'

import { ApiError } from '../http/errors.ts'
import type { Database } from './database.ts'

/** The row of a statement that always returns one, such as a plain `insert ... returning`. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows
  if (row === undefined) {
    throw new Error('Expected 1 row, received 0')
  }
  return row
}

/** The row of a lookup by id. No row means that the id is unknown or belongs to another business. */
export function requireRow<Row>(rows: Row[], entityName: string, id: string): Row {
  const [row] = rows
  if (row === undefined) {
    throw new ApiError('not_found', `${entityName} ${id} does not exist`)
  }
  return row
}

/** Gives 404 for a list filter whose id is unknown or belongs to another business, instead of an empty list. */
export async function assertFilterId(
  database: Database,
  table: PgTable & { id: PgColumn, businessId: PgColumn },
  businessId: string,
  filterId?: string,
): Promise<void> {
  if (filterId) {
    requireRow(await database.select({ id: table.id }).from(table).where(and(eq(table.businessId, businessId), eq(table.id, filterId))), 'Filter id', filterId)
  }
}

/** Matches a column built with `normalize_search_text`. LIKE wildcards in `searchTerm` stay literal. */
export function containsSearchTerm(column: SQLWrapper, searchTerm: string): SQL {
  return sql`${column} like '%' || regexp_replace(normalize_search_text(${searchTerm}), '([%_\\\\])', '\\\\\\1', 'g') || '%'`
}

/**
 * For hot paths: builds a prepared statement once per connection. A statement that was prepared
 * on the pool would run outside the caller's transaction.
 */
export function definePreparedQuery<Query>(prepareQuery: (database: Database) => Query): (database: Database) => Query {
  const queryByDatabase = new WeakMap<Database, Query>()
  return (database) => {
    const query = queryByDatabase.get(database) ?? prepareQuery(database)
    queryByDatabase.set(database, query)
    return query
  }
}

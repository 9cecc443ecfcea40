import * as schema from '@recado/db/schema'
import { getTableName, is, sql } from 'drizzle-orm'
import { PgTable } from 'drizzle-orm/pg-core'

import type { TestServer } from './test-server.ts'

/** Counts the rows that contain `text` in any column, for every table of the schema and the job table. Omits tables with none. */
export async function countRowsContaining({ context: { database } }: TestServer, text: string): Promise<Record<string, number>> {
  const tableNames = Object.values(schema).filter(value => is(value, PgTable)).map(table => getTableName(table))
  const rowCounts: Record<string, number> = {}
  for (const tableName of [...tableNames, 'pgboss.job']) {
    const { rowCount } = await database.execute(sql`select 1 from ${sql.raw(tableName)} as candidate where strpos(candidate::text, ${text}) > 0`)
    if (rowCount) {
      rowCounts[tableName] = rowCount
    }
  }
  return rowCounts
}

import { sql } from 'drizzle-orm'
import { integer, numeric, timestamp, uuid } from 'drizzle-orm/pg-core'

export function createIdColumn() {
  return uuid().primaryKey().defaultRandom()
}

/** Millisecond precision, so that a value survives the round trip through a `Date` in a cursor. */
export function createTimestampColumn() {
  return timestamp({ withTimezone: true, precision: 3 })
}

export function createMoneyColumn() {
  return numeric({ precision: 18, scale: 2 })
}

/** Drizzle advances both columns on every update. `tableName` disambiguates the column in an upsert. */
export function createVersionColumns(tableName: string) {
  return {
    rowVersion: integer().notNull().default(1).$onUpdate(() => sql`${sql.identifier(tableName)}.row_version + 1`),
    updatedAt: createTimestampColumn().notNull().defaultNow().$onUpdate(() => sql`now()`),
  }
}

import { migrateDatabase } from '@recado/db/migrate'
import { DrizzleQueryError } from 'drizzle-orm'
import type { NodePgDatabase } from 'drizzle-orm/node-postgres'
import { drizzle } from 'drizzle-orm/node-postgres'
import pg from 'pg'
import type { Logger } from 'pino'

import { StartupError } from '../config.ts'

const CONNECTION_TIMEOUT_MS = 10_000

export type Database = NodePgDatabase & { $client: pg.Pool | pg.PoolClient }

export function createPool(databaseUrl: string, maxConnectionCount: number, logger: Logger): pg.Pool {
  const pool = new pg.Pool({ connectionString: databaseUrl, max: maxConnectionCount, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS })
  // An `error` event without a listener ends the process. The pool emits it for idle connections only.
  pool.on('error', () => {})
  pool.on('connect', client => client.on('error', error => logger.warn({ error }, 'Database connection failed')))
  return pool
}

export function createDatabase(client: pg.Pool | pg.PoolClient): Database {
  return drizzle({ client, casing: 'snake_case' })
}

export async function connectClient(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS })
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} as "${client.user}" (${error.message || error.code}). `
      + 'Start a PostgreSQL 15+ server there, or set DATABASE_URL to postgres://user:password@host:port/database.',
    )
  })
  return client
}

/** Verifies the connection and applies pending migrations. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  const client = await connectClient(databaseUrl)
  await client.end()
  await migrateDatabase(databaseUrl)
}

export function getDatabaseError(error: unknown): pg.DatabaseError | undefined {
  const cause = error instanceof DrizzleQueryError ? error.cause : error
  return cause instanceof pg.DatabaseError ? cause : undefined
}

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  return getDatabaseError(error)?.constraint === constraintName
}

import { sql } from 'drizzle-orm'
import type pg from 'pg'

import type { ServerContext } from './context.ts'
import type { Database } from './database.ts'
import { createDatabase } from './database.ts'
import type { RealtimeEvent } from './event-relay.ts'

// One Drizzle instance per connection lets `definePreparedQuery` reuse statements across transactions.
const databaseByClient = new WeakMap<pg.PoolClient, Database>()

/**
 * Passes a context whose queries and job enqueues share one transaction, and whose realtime events
 * are emitted after commit. A nested call joins the outer transaction. Make no network call inside.
 */
export async function runInTransaction<Result>(
  context: ServerContext,
  callback: (transactionContext: ServerContext) => Promise<Result>,
): Promise<Result> {
  if (context.database.$client !== context.pool) {
    return callback(context)
  }

  const client = await context.pool.connect()
  const database = databaseByClient.get(client) ?? createDatabase(client)
  databaseByClient.set(client, database)
  const pendingEvents: RealtimeEvent[] = []
  const realtime = { ...context.realtime, emit: (event: RealtimeEvent) => pendingEvents.push(event) }
  try {
    // `database` is bound to this one connection, so its statements run inside the transaction.
    const result = await database.transaction(() => callback({ ...context, database, realtime }))
    for (const event of pendingEvents) {
      context.realtime.emit(event)
    }
    return result
  }
  finally {
    client.release()
  }
}

/** Serializes transactions on `lockName` where no row exists to lock. Released when the transaction ends. */
export async function acquireAdvisoryLock(transactionContext: ServerContext, lockName: string): Promise<void> {
  await transactionContext.database.execute(sql`select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`)
}

import type pg from 'pg'
import type { PgBoss } from 'pg-boss'
import type { Logger } from 'pino'

import type { Config } from '../config.ts'
import type { Integrations } from '../integrations/integrations.ts'
import type { Auth } from './auth.ts'
import type { Clock } from './clock.ts'
import type { Database } from './database.ts'
import type { ServerMetrics } from './metrics.ts'
import type { Realtime } from './socket-server.ts'
import type { WorkerPool } from './worker-tasks.ts'

/** Everything that a service function may use. It is always the first parameter. */
export interface ServerContext {
  config: Config
  clock: Clock
  logger: Logger
  metrics: ServerMetrics
  integrations: Integrations
  /** Bound to the transaction inside `runInTransaction`, and to the pool elsewhere. */
  database: Database
  pool: pg.Pool
  jobQueue: PgBoss
  realtime: Realtime
  auth: Auth
  workerPool: WorkerPool
}

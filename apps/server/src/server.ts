import { createServer } from 'node:http'

import { getRequestListener } from '@hono/node-server'

import { createApp } from './app.ts'
import { closeHttpServer, listenOnPort } from './http/listener.ts'
import type { Router } from './http/router.ts'
import { createAuth } from './infrastructure/auth.ts'
import type { ServerContext } from './infrastructure/context.ts'
import { createDatabase, createPool, prepareDatabase } from './infrastructure/database.ts'
import { startJobQueue, startJobWorkers } from './infrastructure/job-queue.ts'
import { createMetrics } from './infrastructure/metrics.ts'
import { createSocketServer } from './infrastructure/socket-server.ts'
import { createWorkerPool } from './infrastructure/worker-tasks.ts'
import { JOB_WORKERS } from './job-workers.ts'
import { authorizeSockets } from './modules/auth/socket-authorization.ts'

const SHUTDOWN_TIMEOUT_MS = 20_000

export interface ServerOptions extends Pick<ServerContext, 'config' | 'clock' | 'logger' | 'integrations'> {
  /** Builds the request handler; an entry point can serve routes of its own beside the app's. */
  createRootRouter?: (context: ServerContext) => Router
  /** When false, jobs are enqueued and the caller runs them. */
  shouldRunJobs?: boolean
}

export interface RunningServer {
  context: ServerContext
  port: number
  stop: () => Promise<void>
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { config, clock, logger, integrations, createRootRouter = createApp, shouldRunJobs = true } = options

  await prepareDatabase(config.DATABASE_URL)
  const pool = createPool(config.DATABASE_URL, config.DATABASE_POOL_SIZE, logger)
  const database = createDatabase(pool)
  const jobQueue = await startJobQueue(config.DATABASE_URL, JOB_WORKERS, logger)
  const socketServer = createSocketServer(config.DATABASE_URL, logger)
  const context: ServerContext = {
    config,
    clock,
    logger,
    integrations,
    pool,
    database,
    jobQueue,
    metrics: createMetrics(jobQueue),
    realtime: socketServer.realtime,
    auth: createAuth(config, database, logger),
    workerPool: createWorkerPool(),
  }

  const httpServer = createServer(getRequestListener(createRootRouter(context).fetch))
  authorizeSockets(context, socketServer.io)
  socketServer.io.attach(httpServer)
  const port = await listenOnPort(httpServer, config.PORT)
  if (shouldRunJobs) {
    await startJobWorkers(context, JOB_WORKERS)
  }
  logger.info({ port }, 'Server started')

  // Each phase stops the users of the resources that the next phase closes.
  async function stopServer(): Promise<void> {
    const httpServerClosed = closeHttpServer(httpServer, SHUTDOWN_TIMEOUT_MS)
    socketServer.closeConnections()
    await httpServerClosed
    await jobQueue.stop({ graceful: true, timeout: SHUTDOWN_TIMEOUT_MS })
    await context.workerPool.threads.destroy()
    await socketServer.stop()
    await pool.end()
    logger.info('Server stopped')
  }

  return { context, port, stop: stopServer }
}

import { EventEmitter } from 'node:events'

import { afterAll, afterEach, beforeEach, expect, vi } from 'vitest'

import type { Environment } from '../../src/config.ts'
import type { SentMessage } from '../fakes/meta/graph-state.ts'
import { postWebhook } from '../fakes/meta/webhook-delivery.ts'
import { buildStatusWebhook } from '../fakes/meta/whatsapp-webhooks.ts'
import { setUpServer } from '../server-fixture.ts'
import type { ServerProcess } from '../server-process.ts'
import { startServerProcess } from '../server-process.ts'
import type { TestServer } from '../test-server.ts'

const PROCESS_COUNT = 2
const APPLICATION_NAME = 'recado-fault-test'
const PINO_WARN_LEVEL = 40

export interface Cluster {
  /** Owns the database and the fakes, and serves a test's set-up and reads. It runs no jobs. */
  server: TestServer
  processes: ServerProcess[]
  /** Starts processes until two are running. */
  startProcesses: () => Promise<void>
  stopProcess: (serverProcess: ServerProcess, signal: NodeJS.Signals) => Promise<number | null>
  killProcesses: () => Promise<void>
  /** Kills both processes when Meta has accepted a message of `messageType`, before it responds. Its status arrives after the jobs have run again. */
  killProcessesOnSend: (messageType: string) => Promise<void>
  /** Terminates the connections of both processes whose last query matches the LIKE pattern. Returns their number. */
  terminateConnections: (queryPattern?: string) => Promise<number>
  /** Alternates between the processes until one accepts the request, as a retrying client behind a load balancer does. */
  sendWithRetry: <Result extends { status: number }>(sendRequest: (target: ServerProcess) => Promise<Result>) => Promise<Result>
}

interface ClusterOptions {
  environment?: Environment
  /** The host and port at which the two processes reach PostgreSQL. */
  databaseHost?: string
}

/** Gives each test two production processes on one database. With the test server they open at most 39 connections. */
export async function setUpCluster({ environment, databaseHost }: ClusterOptions = {}): Promise<Cluster> {
  const server = await setUpServer()
  const databaseUrl = new URL(server.context.config.DATABASE_URL)
  databaseUrl.host = databaseHost ?? databaseUrl.host
  databaseUrl.searchParams.set('application_name', APPLICATION_NAME)
  const processes: ServerProcess[] = []
  const sendEvents = new EventEmitter()
  let requestCount = 0

  const cluster: Cluster = {
    server,
    processes,
    async startProcesses() {
      await Promise.all(Array.from({ length: PROCESS_COUNT - processes.length }, async () => {
        processes.push(await startServerProcess(server, { DATABASE_URL: databaseUrl.href, DATABASE_POOL_SIZE: '5', ...environment }))
      }))
    },
    stopProcess(serverProcess, signal) {
      processes.splice(processes.indexOf(serverProcess), 1)
      return serverProcess.stop(signal)
    },
    async killProcesses() {
      await Promise.all(processes.splice(0).map(serverProcess => serverProcess.stop('SIGKILL')))
    },
    killProcessesOnSend: messageType => new Promise(resolve => sendEvents.once(messageType, () => resolve(cluster.killProcesses()))),
    async terminateConnections(queryPattern = '%') {
      const { rows } = await server.context.pool.query(
        'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and application_name = $1 and query like $2',
        [APPLICATION_NAME, queryPattern],
      )
      return rows.length
    },
    sendWithRetry: sendRequest => vi.waitFor(async () => {
      const response = await sendRequest(processes[requestCount++ % processes.length])
      if (response.status >= 400) {
        throw new Error(`Request failed with HTTP status ${response.status}: ${JSON.stringify(response)}`)
      }
      return response
    }, { timeout: 60_000, interval: 250 }),
  }

  async function postDeliveredStatus({ id, account, body }: SentMessage): Promise<void> {
    const webhook = buildStatusWebhook({ channel: account, id, status: 'delivered', correlationId: body.biz_opaque_callback_data })
    await cluster.sendWithRetry(target => postWebhook(target, webhook))
  }

  async function waitForJobs(): Promise<void> {
    await vi.waitUntil(async () => {
      const { rows } = await server.context.pool.query(`select 1 from pgboss.job where group_id is not null and state < 'completed'`)
      return rows.length === 0
    }, { timeout: 90_000, interval: 250 })
  }

  const statusDeliveries: Promise<void>[] = []
  server.meta.state.onMessageSent = (message) => {
    const isInterrupted = sendEvents.emit(String(message.body.type))
    // An early status would settle the message, and hide a job that sends it again.
    statusDeliveries.push(isInterrupted ? waitForJobs().then(() => postDeliveredStatus(message)) : postDeliveredStatus(message))
  }

  beforeEach(async ({ onTestFailed }) => {
    server.model.enableEcho()
    await cluster.startProcesses()
    onTestFailed(() => {
      const warningLines = processes.flatMap(({ logLines }) => logLines).filter(line => JSON.parse(line).level >= PINO_WARN_LEVEL)
      console.error(warningLines.slice(-20).join('\n'))
    })
  })
  afterEach(async () => {
    expect(processes.filter(serverProcess => !serverProcess.isRunning()), 'Processes that crashed').toHaveLength(0)
    if (statusDeliveries.length > 0) {
      await cluster.startProcesses()
      await Promise.all(statusDeliveries.splice(0))
    }
  })
  afterAll(cluster.killProcesses)
  return cluster
}

/** A duration depends on the machine, so it is printed and not asserted. */
export async function printDuration(label: string, operation: Promise<unknown>): Promise<void> {
  const startTime = performance.now()
  await operation
  process.stdout.write(`${label}: ${((performance.now() - startTime) / 1000).toFixed(1)} s (${expect.getState().currentTestName})\n`)
}

import { afterAll, afterEach, inject } from 'vitest'

import type { TestServer, TestServerOptions } from './test-server.ts'
import { startTestServer } from './test-server.ts'

/** Starts one server for a test file. Tests are isolated by creating businesses of their own. */
export async function setUpServer(options: TestServerOptions = {}): Promise<TestServer> {
  const server = await startTestServer({ templateDatabaseName: inject('templateDatabaseName'), ...options })
  afterEach(async () => {
    server.clock.resetState()
    server.resetState()
    // `deleteAllJobs` truncates the table, which can deadlock with a running job worker.
    await server.context.pool.query('delete from pgboss.job')
  })
  afterAll(server.stop)
  return server
}

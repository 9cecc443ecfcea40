import type { Environment } from '../src/config.ts'
import { parseConfig } from '../src/config.ts'
import type { ServerContext } from '../src/infrastructure/context.ts'
import { createLogger } from '../src/infrastructure/logger.ts'
import { createIntegrations } from '../src/integrations/integrations.ts'
import { startServer } from '../src/server.ts'
import { cloneDatabase, createEmptyDatabase, dropDatabase, generateDatabaseName, getDatabaseUrl, getStorageDirectory } from './databases.ts'
import type { FakeClock } from './fakes/clock.ts'
import { createFakeClock } from './fakes/clock.ts'
import type { FakeServices } from './fakes/fake-services.ts'
import { startFakeServices } from './fakes/fake-services.ts'
import { runJobs, runRecurringJob } from './job-runner.ts'

export interface TestServerOptions {
  templateDatabaseName?: string
  /** Start the real job workers. By default jobs wait for `runJobs`. */
  shouldRunJobs?: boolean
  /** Use the real model adapters against the fake model server. */
  shouldUseModelServer?: boolean
  environment?: Environment
}

export interface TestServer extends FakeServices {
  url: string
  context: ServerContext
  clock: FakeClock
  runJobs: (...queueNames: string[]) => Promise<void>
  runRecurringJob: (queueName: string) => Promise<void>
}

/** The real server on a free port. Stopping it leaves `fakes` and the database as they are. */
export async function startServerWithFakes(fakes: FakeServices, databaseName: string, options: TestServerOptions): Promise<TestServer> {
  const clock = createFakeClock()
  const config = parseConfig({
    ...fakes.environment,
    PORT: '0',
    PUBLIC_URL: 'https://recado.test',
    DATABASE_URL: getDatabaseUrl(databaseName),
    STORAGE_DIRECTORY: getStorageDirectory(databaseName),
    DATABASE_POOL_SIZE: '8',
    LOG_LEVEL: 'error',
    ...options.environment,
  })
  const server = await startServer({
    config,
    clock,
    logger: createLogger(config.LOG_LEVEL),
    integrations: { ...await createIntegrations(config), ...!options.shouldUseModelServer && fakes.modelIntegrations },
    shouldRunJobs: options.shouldRunJobs ?? false,
  })

  return {
    ...fakes,
    url: `http://127.0.0.1:${server.port}`,
    context: server.context,
    clock,
    runJobs: (...queueNames) => runJobs(server.context, queueNames),
    runRecurringJob: queueName => runRecurringJob(server.context, queueName),
    stop: server.stop,
  }
}

/** The real server with fake providers and a temporary database of its own. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const databaseName = generateDatabaseName()
  await (options.templateDatabaseName ? cloneDatabase(options.templateDatabaseName, databaseName) : createEmptyDatabase(databaseName))
  const fakes = await startFakeServices()
  const server = await startServerWithFakes(fakes, databaseName, options)
  return {
    ...server,
    async stop() {
      await server.stop()
      await fakes.stop()
      await dropDatabase(databaseName)
    },
  }
}

import type { TestProject } from 'vitest/node'

import { prepareDatabase } from '../src/infrastructure/database.ts'
import { startJobQueue } from '../src/infrastructure/job-queue.ts'
import { createLogger } from '../src/infrastructure/logger.ts'
import { createEmptyDatabase, dropDatabase, generateDatabaseName, getDatabaseUrl } from './databases.ts'

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName: string
  }
}

/** Migrates one database per run. Each test file clones it. */
export default async function createTemplateDatabase(project: TestProject): Promise<() => Promise<void>> {
  const databaseName = generateDatabaseName('template')
  await createEmptyDatabase(databaseName)
  await prepareDatabase(getDatabaseUrl(databaseName))
  const jobQueue = await startJobQueue(getDatabaseUrl(databaseName), [], createLogger('error'))
  await jobQueue.stop()
  project.provide('templateDatabaseName', databaseName)
  return () => dropDatabase(databaseName)
}

import { describe, expect, it, onTestFinished } from 'vitest'

import { createApiClient } from '../api-client.ts'
import { createEmptyDatabase, dropDatabase, generateDatabaseName } from '../databases.ts'
import { startFakeServices } from '../fakes/fake-services.ts'
import { startServerWithFakes } from '../test-server.ts'

describe('concurrent start-up', () => {
  it('lets three servers migrate one empty database', async () => {
    const databaseName = generateDatabaseName()
    await createEmptyDatabase(databaseName)
    onTestFinished(() => dropDatabase(databaseName))
    const fakes = await startFakeServices()
    onTestFinished(fakes.stop)

    const servers = await Promise.all(Array.from({ length: 3 }, () => startServerWithFakes(fakes, databaseName, { shouldRunJobs: true })))
    onTestFinished(() => Promise.all(servers.map(server => server.stop())))

    const responses = await Promise.all(servers.map(server => createApiClient(server).get('/health')))
    expect(responses.map(response => response.status)).toEqual([200, 200, 200])
  })
})

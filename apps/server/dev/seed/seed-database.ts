import { businesses } from '@recado/db/schema'

import type { Environment } from '../../src/config.ts'
import { createEmptyDatabase, DEVELOPMENT_DATABASE_URL, hasDatabase } from '../../test/databases.ts'
import { createBusiness } from '../../test/factories/businesses.ts'
import type { FakeServices } from '../../test/fakes/fake-services.ts'
import type { TestServer } from '../../test/test-server.ts'
import { startServerWithFakes } from '../../test/test-server.ts'
import { TEST_LOGINS, UNUSED_WHATSAPP_ACCOUNT } from '../fixtures.ts'
import { seedConversations } from './seed-conversations.ts'
import { seedDemoBusiness } from './seed-demo-business.ts'

async function seedDatabase(server: TestServer): Promise<void> {
  const demo = await seedDemoBusiness(server)
  await seedConversations(server, demo)
  await createBusiness(server, { email: TEST_LOGINS.emptyOwner, name: UNUSED_WHATSAPP_ACCOUNT.displayName, ownerName: 'Raúl Ortega' })
}

/** Creates the development database if it is missing, and seeds it through the real routes if it has no business. */
export async function seedDatabaseOnce(fakes: FakeServices, environment: Environment): Promise<void> {
  const databaseName = decodeURIComponent(new URL(DEVELOPMENT_DATABASE_URL).pathname.slice(1))
  if (!await hasDatabase(databaseName)) {
    await createEmptyDatabase(databaseName)
  }
  const server = await startServerWithFakes(fakes, databaseName, { environment })
  if (await server.context.database.$count(businesses) === 0) {
    console.log(`Seeding ${databaseName}`)
    await seedDatabase(server)
  }
  await server.stop()
  fakes.resetState()
}

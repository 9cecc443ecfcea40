import { businesses } from '@recado/db/schema'

import type { Environment } from '../../src/config.ts'
import { createEmptyDatabase, DEVELOPMENT_DATABASE_NAME, hasDatabase } from '../../test/databases.ts'
import { createBusiness } from '../../test/factories/businesses.ts'
import type { FakeServices } from '../../test/fakes/fake-services.ts'
import type { TestServer } from '../../test/test-server.ts'
import { startServerWithFakes } from '../../test/test-server.ts'
import { TEST_LOGINS, UNUSED_ACCOUNTS } from '../fixtures.ts'
import { restoreGraphTemplates } from '../template-fakes.ts'
import { seedAgenda } from './seed-agenda.ts'
import { seedAssistantBooking } from './seed-assistant-booking.ts'
import { seedCampaigns } from './seed-campaigns.ts'
import { seedConversations } from './seed-conversations.ts'
import { seedDemoBusiness } from './seed-demo-business.ts'
import { seedHistory } from './seed-history.ts'
import { seedKnowledge } from './seed-knowledge.ts'
import { seedChatSales, seedSalesHistory } from './seed-sales.ts'

async function seedDatabase(server: TestServer): Promise<void> {
  const demo = await seedDemoBusiness(server)
  await seedSalesHistory(server, demo)
  await seedCampaigns(server, demo)
  await seedKnowledge(server, demo)
  await seedConversations(server, demo)
  await seedChatSales(server, demo)
  await seedAgenda(server, demo)
  await seedAssistantBooking(server, demo)
  await seedHistory(server, demo)
  await createBusiness(server, { email: TEST_LOGINS.emptyOwner, name: UNUSED_ACCOUNTS.whatsapp.displayName, ownerName: 'Raúl Ortega' })
}

/** Creates the development database if it is missing, and seeds it through the real routes if it has no business. */
export async function seedDatabaseOnce(fakes: FakeServices, environment: Environment): Promise<void> {
  if (!await hasDatabase(DEVELOPMENT_DATABASE_NAME)) {
    await createEmptyDatabase(DEVELOPMENT_DATABASE_NAME)
  }
  const server = await startServerWithFakes(fakes, DEVELOPMENT_DATABASE_NAME, { environment })
  if (await server.context.database.$count(businesses) === 0) {
    console.log(`Seeding ${DEVELOPMENT_DATABASE_NAME}`)
    await seedDatabase(server)
  }
  await restoreGraphTemplates(server.context, fakes)
  await server.stop()
  fakes.resetState()
}

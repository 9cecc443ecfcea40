import type { Business } from '@recado/contracts/businesses'

import { updateAssistantProfile } from '../../test/factories/assistant.ts'
import type { TestUser } from '../../test/factories/businesses.ts'
import { createAgent, createBusiness } from '../../test/factories/businesses.ts'
import type { TestChannel } from '../../test/factories/channels.ts'
import { connectChannel } from '../../test/factories/channels.ts'
import type { TestServer } from '../../test/test-server.ts'
import { DEMO_BUSINESS_NAME, TEST_LOGINS, WHATSAPP_ACCOUNT } from '../fixtures.ts'

export interface DemoBusiness {
  business: Business
  owner: TestUser
  agent: TestUser
  whatsApp: TestChannel
}

export async function seedDemoBusiness(server: TestServer): Promise<DemoBusiness> {
  const { owner, business } = await createBusiness(server, { email: TEST_LOGINS.demoOwner, name: DEMO_BUSINESS_NAME, plan: 'pro' })
  const agent = await createAgent(server, business, { email: TEST_LOGINS.demoAgent })
  await updateAssistantProfile(owner, {
    name: 'Sol',
    guidelines: 'We open 9–18, Monday to Friday, at Calle Colima 142, Roma Norte. An online consultation takes 45 minutes and costs $800.',
  })
  return { business, owner, agent, whatsApp: await connectChannel(server, owner, WHATSAPP_ACCOUNT) }
}

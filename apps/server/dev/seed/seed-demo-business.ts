import type { Business } from '@recado/contracts/businesses'

import { updateAssistantProfile } from '../../test/factories/assistant.ts'
import type { TestUser } from '../../test/factories/businesses.ts'
import { createAgent, createBusiness } from '../../test/factories/businesses.ts'
import type { TestChannel } from '../../test/factories/channels.ts'
import { connectChannel } from '../../test/factories/channels.ts'
import { createInvitation } from '../../test/factories/team.ts'
import type { TestServer } from '../../test/test-server.ts'
import { DEMO_ACCOUNTS, DEMO_BUSINESS_NAME, TEST_LOGINS } from '../fixtures.ts'

export interface DemoBusiness {
  business: Business
  owner: TestUser
  agent: TestUser
  whatsApp: TestChannel
}

export async function seedDemoBusiness(server: TestServer): Promise<DemoBusiness> {
  const { owner, business } = await createBusiness(server, { email: TEST_LOGINS.demoOwner, name: DEMO_BUSINESS_NAME, plan: 'pro' })
  const agent = await createAgent(server, business, { email: TEST_LOGINS.demoAgent })
  await createInvitation(server, owner, 'carla@demo.test')
  await updateAssistantProfile(owner, {
    name: 'Sol',
    guidelines: 'We open 9–18, Monday to Friday, at Calle Colima 142, Roma Norte. An online consultation takes 45 minutes and costs $800.',
  })
  const whatsApp = await connectChannel(server, owner, DEMO_ACCOUNTS.whatsapp)
  await connectChannel(server, owner, DEMO_ACCOUNTS.instagram)
  await connectChannel(server, owner, DEMO_ACCOUNTS.messenger)
  return { business, owner, agent, whatsApp }
}

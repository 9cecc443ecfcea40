import { describe, expect, it } from 'vitest'

import { createAgent } from '../../../test/factories/businesses.ts'
import { createCampaign, createCampaignBusiness } from '../../../test/factories/campaigns.ts'
import { createItem } from '../../../test/factories/catalog.ts'
import { createCustomer } from '../../../test/factories/customers.ts'
import { importKnowledgeFile } from '../../../test/factories/knowledge.ts'
import { connectPaymentProviders, createLink, payLink } from '../../../test/factories/payments.ts'
import { createInvitation } from '../../../test/factories/team.ts'
import { setUpServer } from '../../../test/server-fixture.ts'
import { connectSocket } from '../../../test/socket-client.ts'

const server = await setUpServer()
const OWNER_RESOURCES = ['campaigns', 'channels', 'dashboard', 'knowledge', 'members', 'onboarding']

function listOwnerOnlyEvents(client) {
  const eventNames = client.events.map(({ name, payload }) => payload.resource ?? payload.topic ?? name)
  return [...new Set(eventNames)].filter(name => [...OWNER_RESOURCES, 'campaign.progress', 'business'].includes(name))
}

async function causeOwnerOnlyEvents({ owner, template }) {
  await createInvitation(server, owner)
  await importKnowledgeFile(server, owner, 'hours.txt', 'We open at nine.')
  await createCampaign(owner, template)
  await connectPaymentProviders(server, owner)
  await payLink(server, await createLink(owner, await createCustomer(owner)), 'paid', { amount: '1.00' })
  await server.runJobs()
}

describe('an agent', () => {
  it('receives no owner-only realtime event', async () => {
    const campaignBusiness = await createCampaignBusiness(server)
    const ownerClient = await connectSocket(server, campaignBusiness.owner)
    const agentClient = await connectSocket(server, await createAgent(server, campaignBusiness.business))

    await causeOwnerOnlyEvents(campaignBusiness)
    // Events arrive in order, so this shared one follows all others.
    await createItem(campaignBusiness.owner)
    for (const client of [ownerClient, agentClient]) {
      await expect.poll(() => client.listPayloads('resource.invalidated')).toContainEqual({ resource: 'items' })
    }

    expect(listOwnerOnlyEvents(ownerClient)).toEqual(expect.arrayContaining(['members', 'knowledge', 'dashboard', 'campaign.progress', 'business']))
    expect(listOwnerOnlyEvents(agentClient)).toEqual([])
  })
})

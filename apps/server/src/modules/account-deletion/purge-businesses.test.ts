import * as schema from '@recado/db/schema'
import { is } from 'drizzle-orm'
import { getTableConfig, PgTable } from 'drizzle-orm/pg-core'
import { describe, expect, it } from 'vitest'

import { requireSuccess } from '../../../test/api-client.ts'
import { bookEvent, BOOKING_TIME } from '../../../test/factories/agenda.ts'
import { createAgent, createBusiness } from '../../../test/factories/businesses.ts'
import { createCampaign } from '../../../test/factories/campaigns.ts'
import { createItem, createOrder, uploadItemImage } from '../../../test/factories/catalog.ts'
import { receiveMedia, receiveText } from '../../../test/factories/conversations.ts'
import { createActiveBusiness } from '../../../test/factories/crm.ts'
import { createCustomer } from '../../../test/factories/customers.ts'
import { importKnowledgeFile } from '../../../test/factories/knowledge.ts'
import { buildImageBytes } from '../../../test/factories/media.ts'
import { connectPaymentProviders, createLink, payLink } from '../../../test/factories/payments.ts'
import { createInvitation } from '../../../test/factories/team.ts'
import { createApprovedTemplate } from '../../../test/factories/templates.ts'
import { setUpServer } from '../../../test/server-fixture.ts'
import { listStoredFiles } from '../../../test/stored-files.ts'
import { countRowsContaining } from '../../../test/table-scan.ts'

const server = await setUpServer()

/** A business with rows in the tables of every module, stored files and a queued job. */
async function createPopulatedBusiness() {
  server.clock.setTime(BOOKING_TIME)
  const activeBusiness = await createActiveBusiness(server)
  const { owner, business, channel } = activeBusiness
  const agent = await createAgent(server, business)
  await createInvitation(server, owner)
  await connectPaymentProviders(server, owner)
  await importKnowledgeFile(server, owner, 'hours.txt', 'We open at nine.')
  await receiveMedia(server, { channel, type: 'image', bytes: await buildImageBytes() })
  const customer = await createCustomer(owner, { phone: '+525555550101', tags: ['vip'] })
  await createOrder(owner, customer, await createItem(owner, { imageKeys: [await uploadItemImage(owner)] }))
  await payLink(server, await createLink(owner, customer))
  await bookEvent(owner, { customerId: customer.id })
  await createCampaign(owner, await createApprovedTemplate(server, activeBusiness))
  await requireSuccess(owner.post('/api/insights', {}))
  await server.runJobs()
  await receiveText(server, { channel, text: 'One more thing' })
  return { owner, agent, business }
}

async function purgeAccount(owner) {
  await requireSuccess(owner.delete('/api/business'))
  server.clock.advanceTime({ days: 7, minutes: 1 })
  await server.runRecurringJob('purge-businesses')
}

describe('the purge', { timeout: 60_000 }, () => {
  it('leaves no row, job, sign-in record or file of the business', async () => {
    const { owner, agent, business } = await createPopulatedBusiness()

    await purgeAccount(owner)

    expect(await countRowsContaining(server, business.id)).toEqual({})
    expect(await countRowsContaining(server, owner.email)).toEqual({})
    expect(await countRowsContaining(server, agent.email)).toEqual({})
    expect(await listStoredFiles(server, business.id)).toEqual([])
  })

  it('leaves all of another business', async () => {
    const { owner } = await createPopulatedBusiness()
    const { business } = await createPopulatedBusiness()
    const rowCounts = await countRowsContaining(server, business.id)

    await purgeAccount(owner)

    expect(await countRowsContaining(server, business.id)).toEqual(rowCounts)
    expect(await listStoredFiles(server, business.id)).toHaveLength(5)
  })

  it('leaves a new business of the same email', async () => {
    const { owner } = await createBusiness(server)
    await owner.delete('/api/business')
    const newAccount = await createBusiness(server, { email: owner.email, name: 'Second try' })

    server.clock.advanceTime({ days: 8 })
    await server.runRecurringJob('purge-businesses')

    expect(await newAccount.owner.get('/api/me')).toMatchObject({ body: { business: { name: 'Second try' } } })
  })

  it('reaches every table except the shared ones through a cascade', () => {
    const tables = Object.values(schema).filter(value => is(value, PgTable)).map(table => getTableConfig(table))

    const sharedTables = tables.filter(
      table => !table.foreignKeys.some(key => key.reference().foreignTable === schema.businesses && key.onDelete === 'cascade'),
    )

    expect(sharedTables.map(table => table.name).toSorted()).toEqual([
      'auth_accounts',
      'auth_sessions',
      'auth_users',
      'auth_verifications',
      'businesses',
      'rate_limits',
      'socket_io_attachments',
    ])
  })
})

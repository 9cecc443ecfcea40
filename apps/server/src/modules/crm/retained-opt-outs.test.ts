import { describe, expect, it } from 'vitest'

import { requireSuccess } from '../../../test/api-client.ts'
import { createBusiness } from '../../../test/factories/businesses.ts'
import { createConnectedBusiness } from '../../../test/factories/channels.ts'
import { receiveText } from '../../../test/factories/conversations.ts'
import { createCustomer } from '../../../test/factories/customers.ts'
import { setUpServer } from '../../../test/server-fixture.ts'
import { importCustomers } from '../customers/import/import-customers.ts'

const server = await setUpServer()
const PHONE = '+525555550177'

async function eraseOptedOutCustomer() {
  const connectedBusiness = await createConnectedBusiness(server)
  const { owner } = connectedBusiness
  const customer = await createCustomer(owner, { phone: PHONE, tags: ['vip', 'optout'] })
  await requireSuccess(owner.delete(`/api/customers/${customer.id}`))
  return connectedBusiness
}

async function listCustomerTags(owner) {
  const { items } = await requireSuccess(owner.get('/api/customers'))
  return items.map(customer => customer.tags)
}

describe('the opt-out of an erased customer', () => {
  it('returns when the number is imported', async () => {
    const { owner, business } = await eraseOptedOutCustomer()

    await importCustomers(server.context, business.id, { bytes: new TextEncoder().encode('Name,Phone\nTeo,55 5555 0177'), dryRun: false })

    expect(await listCustomerTags(owner)).toEqual([['optout']])
  })

  it('returns when the number sends a message', async () => {
    const { owner, channel } = await eraseOptedOutCustomer()

    await receiveText(server, { channel, from: '5215555550177', text: 'Hola' })

    expect(await listCustomerTags(owner)).toEqual([['optout']])
  })

  it('returns when a member creates a customer with the number', async () => {
    const { owner } = await eraseOptedOutCustomer()

    expect(await createCustomer(owner, { phone: PHONE })).toMatchObject({ tags: ['optout'] })
  })

  it('returns when a member gives the number to a customer', async () => {
    const { owner } = await eraseOptedOutCustomer()
    const customer = await createCustomer(owner)

    expect(await owner.patch(`/api/customers/${customer.id}`, { phone: PHONE })).toMatchObject({ body: { tags: ['optout'] } })
  })

  it('does not apply in another business', async () => {
    await eraseOptedOutCustomer()
    const { owner } = await createBusiness(server)

    expect(await createCustomer(owner, { phone: PHONE })).toMatchObject({ tags: [] })
  })
})

describe('the opt-out of a merged duplicate', () => {
  it('returns when its discarded number is added again', async () => {
    const { owner } = await createBusiness(server)
    const customer = await createCustomer(owner, { phone: '+525555550101' })
    const duplicate = await createCustomer(owner, { phone: PHONE, tags: ['optout'] })
    await requireSuccess(owner.post(`/api/customers/${customer.id}/merge`, { duplicateId: duplicate.id }))

    expect(await createCustomer(owner, { phone: PHONE })).toMatchObject({ tags: ['optout'] })
  })
})

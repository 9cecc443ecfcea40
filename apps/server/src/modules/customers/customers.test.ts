import { describe, expect, it } from 'vitest'

import { createBusiness } from '../../../test/factories/businesses.ts'
import { createCustomer } from '../../../test/factories/customers.ts'
import { setUpServer } from '../../../test/server-fixture.ts'

const server = await setUpServer()

describe('saving a customer', () => {
  it.each([
    ['MX', '55 5555 0142', '+525555550142'],
    ['MX', '+52 1 55 5555 0142', '+5215555550142'],
    ['AR', '011 15 5555-0142', '+5491155550142'],
    ['BR', '(21) 98555-0142', '+5521985550142'],
  ])('in %s stores the phone %s as %s', async (country, phone, expectedPhone) => {
    const { owner } = await createBusiness(server, { country })

    expect(await createCustomer(owner, { phone })).toMatchObject({ phone: expectedPhone })
  })

  it('refuses an incomplete phone', async () => {
    const { owner } = await createBusiness(server)

    expect(await owner.post('/api/customers', { displayName: 'Teo', phone: '5550' })).toMatchObject({ status: 422, body: { code: 'invalid_phone' } })
  })

  it('refuses another form of an existing phone', async () => {
    const { owner } = await createBusiness(server)
    await createCustomer(owner, { phone: '+5215555550142' })

    expect(await owner.post('/api/customers', { displayName: 'Teo', phone: '55 5555 0142' })).toMatchObject({ status: 409, body: { code: 'phone_in_use' } })
  })

  it('keeps the fields that an update omits', async () => {
    const { owner } = await createBusiness(server)
    const customer = await createCustomer(owner, { phone: '+525555550142', tags: ['optout'] })

    const { body } = await owner.patch(`/api/customers/${customer.id}`, { email: 'Teo@Example.test' })

    expect(body).toMatchObject({ email: 'teo@example.test', phone: '+525555550142', tags: ['optout'] })
  })
})

describe('listing customers', () => {
  it('sorts by name, ignoring case and accents', async () => {
    const { owner } = await createBusiness(server)
    await Promise.all(['Zoe', 'bruno', 'Álvaro'].map(displayName => createCustomer(owner, { displayName })))

    expect((await owner.get('/api/customers')).body.items.map(customer => customer.displayName)).toEqual(['Álvaro', 'bruno', 'Zoe'])
  })

  it('counts the customers of each tag, most used first', async () => {
    const { owner } = await createBusiness(server)
    await createCustomer(owner, { tags: ['new', 'vip'] })
    await createCustomer(owner, { tags: ['vip'] })

    expect((await owner.get('/api/customer-tags')).body.items).toEqual([{ tag: 'vip', customerCount: 2 }, { tag: 'new', customerCount: 1 }])
  })

  it('filters by tag in any letter case', async () => {
    const { owner } = await createBusiness(server)
    await createCustomer(owner, { displayName: 'Zoe', tags: ['VIP'] })
    await createCustomer(owner)

    expect((await owner.get('/api/customers?tag=Vip')).body.items).toMatchObject([{ displayName: 'Zoe' }])
  })
})

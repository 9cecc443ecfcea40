import { describe, expect, it } from 'vitest'

import { requireSuccess } from '../api-client.ts'
import { BOOKING_TIME, saveBusinessHours } from '../factories/agenda.ts'
import { createItem } from '../factories/catalog.ts'
import { createMerchant } from '../factories/payments.ts'
import { setUpServer } from '../server-fixture.ts'

const server = await setUpServer()

describe('the fields that API clients rely on', () => {
  it('creates an event', async () => {
    const { owner, business, customer } = await createMerchant(server)
    const fields = {
      customerId: customer.id,
      type: 'consultation',
      title: 'Call',
      startAt: '2027-02-10T16:00:00.000Z',
      durationMin: 30,
      videoLink: 'https://meet.example.com/a',
    }

    expect(await requireSuccess(owner.post('/api/events', fields)))
      .toMatchObject({ ...fields, businessId: business.id, status: 'confirmed', paymentLinkId: null, reminderSentAt: null })
  })

  it('lists available slots', async () => {
    server.clock.setTime(BOOKING_TIME)
    const { owner } = await createMerchant(server)
    await saveBusinessHours(owner)

    expect(await requireSuccess(owner.get('/api/availability?date=2027-02-10&durationMin=540'))).toEqual({
      items: [{ startAt: '2027-02-10T15:00:00.000Z' }],
      nextCursor: null,
    })
  })

  it('creates an item', async () => {
    const { owner, business } = await createMerchant(server)
    const fields = { name: 'Tea', description: '', price: '50.00', currency: 'MXN', imageKeys: [], kind: 'service', stock: null, active: true }

    expect(await requireSuccess(owner.post('/api/items', fields))).toMatchObject({ ...fields, businessId: business.id })
  })

  it('creates an order at the catalog price', async () => {
    const { owner, business, customer } = await createMerchant(server)
    const { id: itemId } = await createItem(owner)

    const order = await requireSuccess(owner.post('/api/orders', { customerId: customer.id, lines: [{ itemId, qty: 2, unitPrice: '1.00' }] }))

    expect(order).toMatchObject({
      businessId: business.id,
      customerId: customer.id,
      lines: [{ itemId, qty: 2, unitPrice: '50.00' }],
      total: '100.00',
      status: 'new',
      paymentLinkId: null,
    })
  })

  it('creates a payment link', async () => {
    server.clock.setTime(BOOKING_TIME)
    const { owner, business, customer } = await createMerchant(server)
    const fields = { customerId: customer.id, provider: 'paypal', amount: '50.00', currency: 'MXN', description: 'Call' }

    expect(await requireSuccess(owner.post('/api/payment-links', fields))).toMatchObject({
      ...fields,
      businessId: business.id,
      externalId: expect.any(String),
      url: expect.any(String),
      status: 'created',
      expiresAt: expect.stringContaining('2027-02-09T16:0'),
      paidAt: null,
    })
  })

  it('lists members', async () => {
    const { owner, business } = await createMerchant(server)

    const { items } = await requireSuccess(owner.get('/api/members'))

    expect(items).toMatchObject([
      { businessId: business.id, authSubject: expect.any(String), email: owner.email, role: 'owner', createdAt: expect.any(String) },
    ])
  })
})

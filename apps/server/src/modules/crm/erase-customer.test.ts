import { describe, expect, it } from 'vitest'

import { requireSuccess } from '../../../test/api-client.ts'
import { bookEvent, BOOKING_TIME, getEvent, postEvent } from '../../../test/factories/agenda.ts'
import { createBusiness } from '../../../test/factories/businesses.ts'
import { createItem, createOrder, getItem } from '../../../test/factories/catalog.ts'
import { createConnectedBusiness } from '../../../test/factories/channels.ts'
import { listConversations, receiveMedia, receiveText } from '../../../test/factories/conversations.ts'
import { getStatistics } from '../../../test/factories/crm.ts'
import { buildImageBytes } from '../../../test/factories/media.ts'
import {
  connectPaymentProviders,
  createLink,
  createMerchant,
  deliverPaymentNotifications,
  getLink,
  listTransactions,
  payLink,
} from '../../../test/factories/payments.ts'
import { setUpServer } from '../../../test/server-fixture.ts'
import { listStoredFiles } from '../../../test/stored-files.ts'
import { countRowsContaining } from '../../../test/table-scan.ts'

const server = await setUpServer()

async function createBuyer({ name = 'Teo Vidal', from = '5215555550142' } = {}) {
  server.clock.setTime(BOOKING_TIME)
  const fixture = await createConnectedBusiness(server)
  const { owner, channel } = fixture
  await connectPaymentProviders(server, owner)
  await receiveText(server, { channel, from, name, text: `I am ${name}. Do you deliver?` })
  const [{ customer }] = await listConversations(owner)
  const link = await createLink(owner, customer, { provider: 'mercadopago', amount: '50', description: `Plan for ${name}` })
  await payLink(server, link)
  await server.runJobs()
  return { ...fixture, customer, link }
}

async function requestErasure(owner, customer) {
  await requireSuccess(owner.delete(`/api/customers/${customer.id}`))
  await server.runJobs()
}

describe('erasing a customer', () => {
  it('leaves their name and phone in no table', async () => {
    const { owner, customer } = await createBuyer({ name: 'Zoraida', from: '5215555550777' })
    await bookEvent(owner, { customerId: customer.id, title: 'Visit of Zoraida', location: 'Home of Zoraida' })

    await requestErasure(owner, customer)

    expect(await countRowsContaining(server, 'Zoraida')).toEqual({})
    expect(await countRowsContaining(server, '5555550777')).toEqual({})
  })

  it('deletes the files that they sent', async () => {
    const { owner, business, channel, customer } = await createBuyer()
    await receiveMedia(server, { channel, type: 'image', bytes: await buildImageBytes() })
    await server.runJobs()
    expect(await listStoredFiles(server, business.id)).toHaveLength(2)

    await requestErasure(owner, customer)

    expect(await listStoredFiles(server, business.id)).toEqual([])
  })

  it('removes them from the customer list', async () => {
    const { owner, customer } = await createBuyer()

    await requestErasure(owner, customer)

    expect(await owner.get('/api/customers')).toMatchObject({ body: { items: [] } })
  })

  it('keeps their payments in the revenue', async () => {
    const { owner, customer } = await createBuyer()

    await requestErasure(owner, customer)

    expect(await getStatistics(owner)).toMatchObject({ current: { revenue: '50.00' } })
  })

  it('still records a later refund', async () => {
    const { owner, customer, link } = await createBuyer()
    await requestErasure(owner, customer)

    server.mercadopago.reversePayment(link.externalId, 'refund')
    await deliverPaymentNotifications(server)

    expect(await listTransactions(owner, customer)).toMatchObject([{ amount: '50.00' }, { amount: '-50.00', customer: { displayName: 'Erased customer' } }])
  })

  it('still records a payment whose notification arrives afterwards', async () => {
    const { owner, customer } = await createBuyer()
    const link = await createLink(owner, customer, { provider: 'mercadopago' })
    server.mercadopago.payCheckout(link.externalId, 'paid')

    await requestErasure(owner, customer)
    await deliverPaymentNotifications(server)

    expect(await getLink(owner, link)).toMatchObject({ status: 'paid', flagReason: 'late_payment' })
  })

  it('returns the stock of an unpaid order', async () => {
    const { owner, customer } = await createBuyer()
    const item = await createItem(owner, { stock: 5 })
    await createOrder(owner, customer, item, { provider: 'paypal' })

    await requestErasure(owner, customer)

    expect(await getItem(owner, item)).toMatchObject({ stock: 5 })
  })

  it('cancels an upcoming booking', async () => {
    const { owner, customer } = await createBuyer()
    const event = await bookEvent(owner, { customerId: customer.id })

    await requestErasure(owner, customer)

    expect(await getEvent(owner, event)).toMatchObject({ status: 'cancelled', customer: null, reminders: [] })
  })

  it('refuses a new booking for them', async () => {
    const { owner, customer } = await createBuyer()
    await requestErasure(owner, customer)

    expect(await postEvent(owner, { customerId: customer.id })).toMatchObject({ status: 404 })
  })

  it('refuses a new order for them', async () => {
    const { owner, customer } = await createBuyer()
    const item = await createItem(owner)
    await requestErasure(owner, customer)

    expect(await owner.post('/api/orders', { customerId: customer.id, lines: [{ itemId: item.id, qty: 1 }] })).toMatchObject({ status: 404 })
  })

  it('gives 404 for a customer of another business', async () => {
    const { customer } = await createMerchant(server)
    const { owner } = await createBusiness(server)

    expect(await owner.delete(`/api/customers/${customer.id}`)).toMatchObject({ status: 404 })
  })
})

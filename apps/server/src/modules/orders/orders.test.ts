import { describe, expect, it } from 'vitest'

import { createAgent } from '../../../test/factories/businesses.ts'
import { createItem, createOrder, getItem, getOrder } from '../../../test/factories/catalog.ts'
import { createConversation, listMessages } from '../../../test/factories/conversations.ts'
import { createCustomer, getCustomer } from '../../../test/factories/customers.ts'
import { createMerchant, deliverNotification, expireLinks, getLink, payLink } from '../../../test/factories/payments.ts'
import { setUpServer } from '../../../test/server-fixture.ts'

const server = await setUpServer()

/** The shop has one unit of "Green tea" at 50 MXN. */
async function createShop(itemOverrides = {}) {
  const merchant = await createMerchant(server)
  return { ...merchant, item: await createItem(merchant.owner, { stock: 1, ...itemOverrides }) }
}

async function createUnpaidOrder() {
  const shop = await createShop()
  const order = await createOrder(shop.owner, shop.customer, shop.item, { provider: 'mercadopago' })
  return { ...shop, order, link: await getLink(shop.owner, { id: order.paymentLinkId }) }
}

function postOrder(member, customer, item, overrides = {}) {
  return member.post('/api/orders', { customerId: customer.id, lines: [{ itemId: item.id, qty: 1 }], ...overrides })
}

describe('creating an order', () => {
  it('computes the total from catalog prices', async () => {
    const { owner, customer, item } = await createShop({ price: '19.99', stock: null })

    const order = await createOrder(owner, customer, item, { lines: [{ itemId: item.id, qty: 3, unitPrice: '1' }] })

    expect(order).toMatchObject({ number: 1, status: 'new', total: '59.97' })
  })

  it('keeps the name and price of a deleted item', async () => {
    const { owner, customer, item } = await createShop()
    const order = await createOrder(owner, customer, item)

    await owner.delete(`/api/items/${item.id}`)

    expect((await getOrder(owner, order)).lines).toEqual([{ itemId: item.id, name: 'Green tea', qty: 1, unitPrice: '50.00' }])
  })

  it('names the item when its lines together exceed the stock', async () => {
    const { owner, customer, item } = await createShop()
    const line = { itemId: item.id, qty: 1 }

    const { body } = await postOrder(owner, customer, item, { lines: [line, line] })

    expect(body).toMatchObject({ code: 'out_of_stock', details: { itemName: 'Green tea', stock: 1 } })
  })

  it('creates one of twenty concurrent orders for the last unit', async () => {
    const { owner, item } = await createShop()
    const customers = await Promise.all(Array.from({ length: 20 }, (_, index) => createCustomer(owner, { displayName: `Customer ${index}` })))

    const responses = await Promise.all(customers.map(customer => postOrder(owner, customer, item)))

    expect(responses.filter(response => response.status === 201)).toHaveLength(1)
    expect(responses.filter(response => response.body.code === 'out_of_stock')).toHaveLength(19)
    expect((await getItem(owner, item)).stock).toBe(0)
  })

  it.each([undefined, 'paypal'])('takes stock once for a repeated idempotency key with provider %s', async (provider) => {
    const { owner, customer, item } = await createShop({ stock: 5 })

    await Promise.all([1, 2, 3].map(() => createOrder(owner, customer, item, { provider, idempotencyKey: 'tap' })))

    expect((await getItem(owner, item)).stock).toBe(4)
  })

  it.each([{ active: false }, { currency: 'USD' }])('rejects an item with %j', async (itemOverrides) => {
    const { owner, customer, item } = await createShop(itemOverrides)

    expect((await postOrder(owner, customer, item)).body.code).toBe('item_not_orderable')
  })

  it('takes no stock when the payment link cannot be created', async () => {
    const { owner, customer, item } = await createShop()
    server.paypal.overrideNextResponse('/orders', 503, {})

    await postOrder(owner, customer, item, { provider: 'paypal' })

    expect((await getItem(owner, item)).stock).toBe(1)
  })

  it('sends the summary in a conversation', async () => {
    const { owner, conversation } = await createConversation(server)

    const order = await createOrder(owner, conversation.customer, await createItem(owner), { conversationId: conversation.id })

    expect((await listMessages(owner, conversation)).at(-1)).toMatchObject({
      text: 'Order #1\n1 × Green tea: $50.00\nTotal: $50.00',
      cards: [{ kind: 'order', id: order.id }],
    })
  })

  it('is forbidden to an agent', async () => {
    const { business, customer, item } = await createShop()

    expect((await postOrder(await createAgent(server, business), customer, item)).status).toBe(403)
  })
})

describe('the status of an order', () => {
  it('becomes paid through a link that was added later', async () => {
    const { owner, customer, item } = await createShop()
    const order = await createOrder(owner, customer, item)

    const { body: link } = await owner.post(`/api/orders/${order.id}/payment-link`, { provider: 'paypal' })
    await payLink(server, link)

    expect(await getOrder(owner, order)).toMatchObject({ status: 'paid', paymentLinkId: link.id })
  })

  it('stays fulfilled when the payment notification is repeated', async () => {
    const { owner, customer, order, link } = await createUnpaidOrder()
    const [notification] = await payLink(server, link)
    await owner.patch(`/api/orders/${order.id}`, { status: 'fulfilled' })

    await deliverNotification(server, notification)

    expect((await getOrder(owner, order)).status).toBe('fulfilled')
    expect((await getCustomer(owner, customer)).totalPaid).toBe('50.00')
  })

  it('cannot change from cancelled to fulfilled', async () => {
    const { owner, order } = await createUnpaidOrder()
    await owner.patch(`/api/orders/${order.id}`, { status: 'cancelled' })

    const { body } = await owner.patch(`/api/orders/${order.id}`, { status: 'fulfilled' })

    expect(body.code).toBe('order_status_conflict')
  })

  it('cancels the open link when the order is cancelled', async () => {
    const { owner, order, link } = await createUnpaidOrder()

    await owner.patch(`/api/orders/${order.id}`, { status: 'cancelled' })

    expect((await getLink(owner, link)).status).toBe('cancelled')
  })

  it('returns to new when its link is cancelled', async () => {
    const { owner, order, link } = await createUnpaidOrder()

    await owner.post(`/api/payment-links/${link.id}/cancel`)

    expect((await getOrder(owner, order)).status).toBe('new')
  })

  it('becomes cancelled when the link expires', async () => {
    const { owner, order } = await createUnpaidOrder()

    await expireLinks(server)

    expect((await getOrder(owner, order)).status).toBe('cancelled')
  })

  it('returns its stock when the link expires', async () => {
    const { owner, item } = await createUnpaidOrder()

    await expireLinks(server)

    expect((await getItem(owner, item)).stock).toBe(1)
  })

  it('returns stock once when a cancellation races the expiry', async () => {
    const { owner, item, order } = await createUnpaidOrder()

    await Promise.all([expireLinks(server), owner.patch(`/api/orders/${order.id}`, { status: 'cancelled' })])

    expect((await getItem(owner, item)).stock).toBe(1)
  })

  it('takes stock again for a late payment', async () => {
    const { owner, item, order, link } = await createUnpaidOrder()
    await expireLinks(server)

    await payLink(server, link)

    expect((await getOrder(owner, order)).status).toBe('paid')
    expect((await getItem(owner, item)).stock).toBe(0)
  })

  it('stays cancelled and flags a late payment when the stock is gone', async () => {
    const { owner, customer, item, order, link } = await createUnpaidOrder()
    await expireLinks(server)
    await createOrder(owner, customer, item)

    await payLink(server, link)

    expect((await getOrder(owner, order)).status).toBe('cancelled')
    expect(await getLink(owner, link)).toMatchObject({ status: 'paid', flagReason: 'out_of_stock' })
  })
})

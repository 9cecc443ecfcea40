import { describe, expect, it } from 'vitest'

import { createAgent, createBusiness } from '../../../test/factories/businesses.ts'
import { createConversation, listMessages } from '../../../test/factories/conversations.ts'
import { createCustomer } from '../../../test/factories/customers.ts'
import { connectPaymentProviders, createLink, createMerchant } from '../../../test/factories/payments.ts'
import { setUpServer } from '../../../test/server-fixture.ts'

const server = await setUpServer()

function postLink(member, customer, overrides = {}) {
  return member.post('/api/payment-links', { customerId: customer.id, amount: '50', description: 'Consultation', ...overrides })
}

async function listLinks(member) {
  return (await member.get('/api/payment-links')).body.items
}

describe('the currency of a payment link', () => {
  it.each([['MXN', 201], ['USD', 400]])('answers currency %s in an MXN business with status %i', async (currency, expectedStatus) => {
    const { owner, customer } = await createMerchant(server)

    expect((await postLink(owner, customer, { currency })).status).toBe(expectedStatus)
  })

  it('defaults to a provider that can charge a changed business currency', async () => {
    const { owner, customer } = await createMerchant(server)
    await owner.patch('/api/business', { currency: 'USD' })

    expect(await postLink(owner, customer)).toMatchObject({ body: { provider: 'paypal', currency: 'USD' } })
  })
})

describe('creating a payment link', () => {
  it.each(['paypal', 'mercadopago'])('returns the approval URL of %s', async (provider) => {
    const { owner, customer } = await createMerchant(server)

    const link = await createLink(owner, customer, { provider })

    expect(link).toMatchObject({ status: 'created', amount: '50.00', currency: 'MXN', url: `${server[provider].url}/approve/${link.externalId}` })
  })

  it('returns a share URL with a token of 24 characters', async () => {
    const { owner, customer } = await createMerchant(server)

    const link = await createLink(owner, customer)

    expect(link.shareUrl).toMatch(/^https:\/\/recado\.test\/pay\/[\w-]{24}$/)
  })

  it.each(['0', '-5', '10000000.01', '1.005', 50])('rejects the amount %j', async (amount) => {
    const { owner, customer } = await createMerchant(server)

    expect((await postLink(owner, customer, { amount })).status).toBe(400)
  })

  it.each(['COP', 'CLP', 'JPY'])('rejects a fraction in %s before calling the provider', async (currency) => {
    const { owner, customer } = await createMerchant(server, { currency })

    const { body } = await postLink(owner, customer, { amount: '45000.50' })

    expect(body.code).toBe('amount_not_whole')
    expect(await listLinks(owner)).toEqual([])
  })

  it('sends a whole JPY amount to PayPal without decimals', async () => {
    const { owner, customer } = await createMerchant(server, { currency: 'JPY' })

    await createLink(owner, customer, { amount: '4500' })

    expect(server.paypal.checkouts.at(-1).amount).toBe('4500')
  })

  it('creates one link for concurrent requests with one idempotency key', async () => {
    const { owner, customer } = await createMerchant(server)

    const links = await Promise.all([1, 2, 3].map(() => createLink(owner, customer, { idempotencyKey: 'tap' })))

    expect(new Set(links.map(link => link.id)).size).toBe(1)
    expect(await listLinks(owner)).toHaveLength(1)
  })

  it('stores a refused link as failed with its reason', async () => {
    const { owner, customer } = await createMerchant(server)
    server.paypal.overrideNextResponse('/orders', 422, { name: 'UNPROCESSABLE_ENTITY', details: [{ issue: 'PAYEE_ACCOUNT_RESTRICTED' }] })

    const { body } = await postLink(owner, customer, { provider: 'paypal' })

    expect(body).toMatchObject({ code: 'payment_refused', details: { reason: 'account' } })
    expect(await listLinks(owner)).toMatchObject([{ status: 'failed', failureReason: 'account' }])
  })

  it('stores no link when the provider gives no response', async () => {
    const { owner, customer } = await createMerchant(server)
    server.paypal.dropNextResponse('/orders')

    const { body } = await postLink(owner, customer, { provider: 'paypal' })

    expect(body.code).toBe('provider_unavailable')
    expect(await listLinks(owner)).toEqual([])
  })

  it('replaces an expired PayPal access token', async () => {
    const { owner, customer } = await createMerchant(server)
    server.paypal.overrideNextResponse('/orders', 401, { error: 'invalid_token' })

    expect((await postLink(owner, customer, { provider: 'paypal' })).status).toBe(201)
  })

  it('requires a connected provider', async () => {
    const { owner } = await createBusiness(server)

    const { body } = await postLink(owner, await createCustomer(owner))

    expect(body.code).toBe('payment_provider_not_connected')
  })

  it('locks the business currency', async () => {
    const { owner, customer } = await createMerchant(server)
    await createLink(owner, customer)

    expect((await owner.patch('/api/business', { currency: 'USD' })).body.code).toBe('currency_locked')
  })
})

describe('sending a payment link', () => {
  it('lets an agent send a new link as a message with a card', async () => {
    const { owner, business, conversation } = await createConversation(server)
    await connectPaymentProviders(server, owner)
    const agent = await createAgent(server, business)

    const link = await createLink(agent, conversation.customer, { provider: 'paypal', conversationId: conversation.id })

    expect((await listMessages(owner, conversation)).at(-1)).toMatchObject({
      text: `Consultation: $50.00\nPay with PayPal: ${link.shareUrl}`,
      cards: [{ kind: 'paymentLink', id: link.id }],
    })
  })

  it('sends an existing link in the conversation of its customer', async () => {
    const { owner, conversation } = await createConversation(server)
    await connectPaymentProviders(server, owner)
    const link = await createLink(owner, conversation.customer)

    await owner.post(`/api/payment-links/${link.id}/send`)

    expect((await listMessages(owner, conversation)).at(-1).text).toContain(link.shareUrl)
  })

  it('stores no link when its message cannot be sent', async () => {
    const { owner, conversation } = await createConversation(server)
    await connectPaymentProviders(server, owner)
    server.clock.advanceTime({ hours: 25 })

    const { body } = await postLink(owner, conversation.customer, { conversationId: conversation.id })

    expect(body.code).toBe('window_closed')
    expect(await listLinks(owner)).toEqual([])
  })

  it('does not send a link in the conversation of another customer', async () => {
    const { owner, conversation } = await createConversation(server)
    await connectPaymentProviders(server, owner)

    const { status } = await postLink(owner, await createCustomer(owner), { conversationId: conversation.id })

    expect(status).toBe(404)
  })
})

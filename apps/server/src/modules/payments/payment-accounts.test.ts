import { paymentAccounts } from '@recado/db/schema'
import { describe, expect, it } from 'vitest'

import { createAgent, createBusiness } from '../../../test/factories/businesses.ts'
import { createLink, createMerchant } from '../../../test/factories/payments.ts'
import { setUpServer } from '../../../test/server-fixture.ts'

const server = await setUpServer()

describe('payment providers', () => {
  it.each([
    ['MXN', ['mercadopago', 'paypal']],
    ['COP', ['mercadopago']],
    ['USD', ['paypal']],
    ['BOB', []],
  ])('offers only the providers that can charge %s', async (currency, expectedProviders) => {
    const { owner } = await createBusiness(server, { currency })

    const { body } = await owner.get('/api/payment-providers')

    expect(body.items.map(item => item.provider)).toEqual(expectedProviders)
  })

  it.each([
    { provider: 'paypal', clientId: 'unknown', clientSecret: 'wrong' },
    { provider: 'mercadopago', accessToken: 'wrong' },
  ])('refuses credentials that $provider does not accept', async (credentials) => {
    const { owner } = await createBusiness(server)

    const response = await owner.post('/api/payment-providers', credentials)

    expect(response).toMatchObject({ status: 422, body: { code: 'payment_refused', details: { reason: 'credentials' } } })
  })

  it('refuses a Mercado Pago account of another country', async () => {
    const { owner } = await createBusiness(server, { currency: 'MXN' })

    const { body } = await owner.post('/api/payment-providers', server.mercadopago.addAccount('argentina', 'ARS'))

    expect(body.details.reason).toBe('currency')
  })

  it('keeps the secret out of responses and of the stored row', async () => {
    const { owner } = await createBusiness(server)

    const saveResponse = await owner.post('/api/payment-providers', server.paypal.addAccount('private', 'MXN'))
    const listResponse = await owner.get('/api/payment-providers')
    const rows = await server.context.database.select().from(paymentAccounts)

    expect(saveResponse.body.isConnected).toBe(true)
    expect(JSON.stringify([saveResponse, listResponse, rows])).not.toContain('private_client')
  })

  it('registers one PayPal webhook when the credentials are saved twice', async () => {
    const { owner, business } = await createBusiness(server)
    const credentials = server.paypal.addAccount('twice', 'MXN')

    await owner.post('/api/payment-providers', credentials)
    await owner.post('/api/payment-providers', credentials)

    const webhookUrl = `https://recado.test/webhooks/payments/paypal/${business.id}`
    expect(server.paypal.requests.filter(request => request.body.url === webhookUrl)).toHaveLength(1)
  })

  it('forbids an agent to save credentials', async () => {
    const { business } = await createBusiness(server)
    const agent = await createAgent(server, business)

    const { status } = await agent.post('/api/payment-providers', server.paypal.addAccount('agent', 'MXN'))

    expect(status).toBe(403)
  })

  it('disconnects a provider', async () => {
    const { owner } = await createMerchant(server, { currency: 'USD' })

    await owner.delete('/api/payment-providers/paypal')

    expect((await owner.get('/api/payment-providers')).body.items).toMatchObject([{ isConnected: false }])
  })

  it('keeps a provider connected while it has an open link', async () => {
    const { owner, customer } = await createMerchant(server)
    await createLink(owner, customer, { provider: 'paypal' })

    const { body } = await owner.delete('/api/payment-providers/paypal')

    expect(body.code).toBe('payment_provider_in_use')
  })
})

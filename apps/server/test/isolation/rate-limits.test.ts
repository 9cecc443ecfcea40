import { randomUUID } from 'node:crypto'

import { afterAll, describe, expect, it } from 'vitest'

import { createApiClient } from '../api-client.ts'
import { createBusiness } from '../factories/businesses.ts'
import { createLink, createMerchant, getLink, payLink } from '../factories/payments.ts'
import { setUpServer } from '../server-fixture.ts'
import { startServerProcess } from '../server-process.ts'

const environment = { TRUSTED_PROXY_COUNT: '1', DATABASE_POOL_SIZE: '4' }
const server = await setUpServer({ environment })
const secondProcess = await startServerProcess(server, environment)
afterAll(() => secondProcess.stop())

function repeatRequest(requestCount, sendRequest) {
  return Promise.all(Array.from({ length: requestCount }, () => sendRequest()))
}

function postFromAddress(target, clientAddress, path, body = {}) {
  return fetch(target.url + path, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', 'X-Forwarded-For': clientAddress },
    body: JSON.stringify(body),
  })
}

function buildEmailBody() {
  return { email: `${randomUUID()}@example.test` }
}

describe('a limit that one process has reached', () => {
  it('refuses a sixth sign-in code for an email on the other', async () => {
    const body = buildEmailBody()
    await repeatRequest(5, () => postFromAddress(server, '203.0.113.1', '/api/auth/codes', body))

    expect(await postFromAddress(secondProcess, '203.0.113.2', '/api/auth/codes', body)).toMatchObject({ status: 429 })
  })

  it('refuses a 61st sign-in code from an address on the other', async () => {
    await repeatRequest(60, () => postFromAddress(server, '203.0.113.3', '/api/auth/codes', buildEmailBody()))

    expect(await postFromAddress(secondProcess, '198.51.100.9, 203.0.113.3', '/api/auth/codes', buildEmailBody())).toMatchObject({ status: 429 })
  })

  it('refuses a 21st invitation on the other', async () => {
    const { owner } = await createBusiness(server)
    await repeatRequest(20, () => owner.post('/api/invitations', buildEmailBody()))

    expect(await createApiClient(secondProcess, owner.token).post('/api/invitations', buildEmailBody())).toMatchObject({ status: 429 })
  })

  it('refuses a 101st Simulator message on the other', async () => {
    const { owner } = await createBusiness(server)
    const body = { messages: [{ author: 'customer', text: 'Hola' }] }
    await repeatRequest(100, () => owner.post('/api/simulator/replies', body))

    expect(await createApiClient(secondProcess, owner.token).post('/api/simulator/replies', body)).toMatchObject({ body: { code: 'simulator_limit_reached' } })
  })

  it.each(['/webhooks/plan', '/webhooks/payments/paypal/0b0e7a52-6c1d-4f6e-9a55-3d2f1c8b7e10'])('refuses a 121st request to %s on the other', async (path) => {
    await repeatRequest(120, () => postFromAddress(server, '203.0.113.4', path))

    expect(await postFromAddress(secondProcess, '203.0.113.4', path)).toMatchObject({ status: 429 })
  })
})

describe('forged payment notifications', () => {
  it('do not block the provider\'s own', async () => {
    const { owner, business, customer } = await createMerchant(server)
    const link = await createLink(owner, customer, { provider: 'mercadopago' })
    await repeatRequest(121, () => postFromAddress(server, '203.0.113.5', `/webhooks/payments/mercadopago/${business.id}`))

    await payLink(server, link)

    expect(await getLink(owner, link)).toMatchObject({ status: 'paid' })
  })
})

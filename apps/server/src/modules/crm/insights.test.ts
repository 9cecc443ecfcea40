import { describe, expect, it } from 'vitest'

import { requireSuccess } from '../../../test/api-client.ts'
import { createItem, createOrder } from '../../../test/factories/catalog.ts'
import { createConversation } from '../../../test/factories/conversations.ts'
import { createActiveBusiness } from '../../../test/factories/crm.ts'
import { createCustomer } from '../../../test/factories/customers.ts'
import { connectPaymentProviders, createLink, expireLinks } from '../../../test/factories/payments.ts'
import { setUpServer } from '../../../test/server-fixture.ts'

const server = await setUpServer()

function requestInsight(owner) {
  return owner.post('/api/insights', { periodDays: 7 })
}

describe('insights', () => {
  it('stores the text of the model', async () => {
    const { owner } = await createActiveBusiness(server)

    await requestInsight(owner)

    const { body } = await owner.get('/api/insights?periodDays=7')
    expect(body.insight.text).toBe('**The assistant resolved 0 of 5 conversations** without your team.')
  })

  it('requests the language of the business', async () => {
    const { owner } = await createActiveBusiness(server, { locale: 'pt-BR' })

    await requestInsight(owner)

    expect(server.analyst.requests).toMatchObject([{ locale: 'pt-BR' }])
  })

  it('gives the model no name, phone or message text', async () => {
    const { owner } = await createActiveBusiness(server)

    await requireSuccess(requestInsight(owner))

    expect(JSON.stringify(server.analyst.requests)).not.toMatch(/Rosa|555555|Hola/)
  })

  it('gives the model the busy hours in the time zone of the business', async () => {
    server.clock.setTime('2027-03-11T02:00:00Z')
    const { owner } = await createActiveBusiness(server)

    await requestInsight(owner)

    expect(server.analyst.requests[0].aggregates.busyHours).toEqual([{ weekday: 'Wednesday', hour: 20, messageCount: 5 }])
  })

  it('gives the model the sales aggregates', async () => {
    const { owner } = await createActiveBusiness(server)
    await connectPaymentProviders(server, owner)
    const customer = await createCustomer(owner)
    const item = await createItem(owner)
    const order = await createOrder(owner, customer, item, { lines: [{ itemId: item.id, qty: 3 }] })
    await owner.patch(`/api/orders/${order.id}`, { status: 'fulfilled' })
    await createLink(owner, customer, { amount: '80' })
    await expireLinks(server)

    await requestInsight(owner)

    expect(server.analyst.requests[0].aggregates).toMatchObject({
      bestSellers: [{ itemName: 'Green tea', unitCount: 3, revenue: '150.00' }],
      expiredLinks: { linkCount: 1, amount: '80.00' },
    })
  })

  it('keeps the last insight when the model fails', async () => {
    const { owner } = await createActiveBusiness(server)
    const { body: insight } = await requestInsight(owner)
    server.analyst.failNextRequest()

    expect(await requestInsight(owner)).toMatchObject({ status: 503 })
    expect(await owner.get('/api/insights')).toMatchObject({ body: { insight } })
  })

  it('generates nothing from too little data', async () => {
    const { owner } = await createConversation(server)

    expect(await requestInsight(owner)).toMatchObject({ status: 409, body: { code: 'insufficient_data' } })
  })

  it('refuses the sixth refresh in 15 minutes', async () => {
    const { owner } = await createActiveBusiness(server)
    await Promise.all(Array.from({ length: 5 }, () => requestInsight(owner)))

    expect(await requestInsight(owner)).toMatchObject({ status: 429 })
  })
})

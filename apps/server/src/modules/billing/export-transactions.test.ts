import { describe, expect, it } from 'vitest'

import { createLink, createMerchant, listTransactions, payLink } from '../../../test/factories/payments.ts'
import { setUpServer } from '../../../test/server-fixture.ts'

const server = await setUpServer()

describe('the transaction export', () => {
  it('lists a payment in the time zone of the business', async () => {
    server.clock.setTime('2027-03-04T05:30:00Z')
    const { owner, customer } = await createMerchant(server)
    await payLink(server, await createLink(owner, customer, { provider: 'paypal' }))
    const [{ externalId }] = await listTransactions(owner, customer)

    const { body } = await owner.get('/api/transactions/export')

    expect(body.trim().split('\r\n')).toEqual([
      'Date,Type,Amount,Currency,Customer,Description,Provider,Reference',
      `2027-03-03 23:30,Payment,50.00,MXN,Teo Vidal,Consultation,PayPal,${externalId}`,
    ])
  })
})

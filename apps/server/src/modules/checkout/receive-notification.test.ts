import { sumAmounts } from '@recado/contracts/money'
import * as fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import { createConversation, listMessages } from '../../../test/factories/conversations.ts'
import { getCustomer } from '../../../test/factories/customers.ts'
import {
  connectPaymentProviders,
  createLink,
  createMerchant,
  createOpenLink,
  deliverNotification,
  deliverPaymentNotifications,
  expireLinks,
  getLink,
  listTransactions,
  payLink,
  payWithoutNotifying,
} from '../../../test/factories/payments.ts'
import { setUpServer } from '../../../test/server-fixture.ts'
import { connectSocket } from '../../../test/socket-client.ts'

const server = await setUpServer()

async function payWithWrongSignature(link) {
  const notification = (await payWithoutNotifying(server, link)).at(-1)
  const headers = { ...notification.headers, 'PayPal-Transmission-Sig': 'wrong', 'X-Signature': 'ts=1,v1=wrong' }
  return deliverNotification(server, { ...notification, headers })
}

async function expireLinksDuringOutage(provider) {
  const outage = server[provider].startOutage(503)
  await expireLinks(server)
  outage.end()
}

describe.each(['paypal', 'mercadopago'])('notifications from %s', (provider) => {
  it('marks the link paid and emits it', async () => {
    const { owner, link } = await createOpenLink(server, provider)
    const socket = await connectSocket(server, owner)

    await payLink(server, link)

    await expect.poll(() => socket.listPayloads('payment.updated').at(-1)).toMatchObject({ id: link.id, status: 'paid', flagReason: null })
  })

  it('sends the customer one receipt for a repeated notification', async () => {
    const { owner, conversation } = await createConversation(server)
    await connectPaymentProviders(server, owner)

    const notifications = await payLink(server, await createLink(owner, conversation.customer, { provider }))
    await deliverNotification(server, notifications.at(-1))

    const receipts = (await listMessages(owner, conversation)).filter(message => message.author === 'system')
    expect(receipts).toMatchObject([{ text: expect.stringContaining('We received your payment of $50.00 for “Consultation”') }])
  })

  it('refuses a notification with a wrong signature', async () => {
    const { owner, link } = await createOpenLink(server, provider)

    const response = await payWithWrongSignature(link)

    expect(response.status).toBe(401)
    expect((await getLink(owner, link)).status).toBe('created')
  })

  it('reports a wrong signature in the provider status', async () => {
    const { owner, link } = await createOpenLink(server, provider)

    await payWithWrongSignature(link)

    expect((await owner.get('/api/payment-providers')).body.items).toContainEqual(expect.objectContaining({ provider, hasSignatureError: true }))
  })

  it.each([
    [{ amount: '5.00' }, 'amount_mismatch'],
    [{ currency: 'USD' }, 'currency_mismatch'],
  ])('flags a payment with %j and leaves the link unpaid', async (overrides, flagReason) => {
    const { owner, link } = await createOpenLink(server, provider)

    await payLink(server, link, 'paid', overrides)

    expect(await getLink(owner, link)).toMatchObject({ status: 'created', flagReason })
  })

  it.each([
    ['declined', { status: 'created', isProcessing: false }],
    ['pending', { status: 'created', isProcessing: true }],
    ['failed', { status: 'failed', failureReason: 'declined' }],
  ])('counts no money for a %s attempt', async (outcome, expectedLink) => {
    const { owner, customer, link } = await createOpenLink(server, provider)

    await payLink(server, link, outcome)

    expect(await getLink(owner, link)).toMatchObject(expectedLink)
    expect((await getCustomer(owner, customer)).totalPaid).toBe('0.00')
  })

  it('delays expiry for a payment that is under review', async () => {
    const { owner, link } = await createOpenLink(server, provider)
    await payLink(server, link, 'pending')
    await expireLinks(server)

    server[provider].settlePayment(link.externalId, 'paid')
    await deliverPaymentNotifications(server)

    expect(await getLink(owner, link)).toMatchObject({ status: 'paid', flagReason: null })
  })

  it('marks a link paid instead of expired when its notification was lost', async () => {
    const { owner, link } = await createOpenLink(server, provider)
    await payWithoutNotifying(server, link)

    await expireLinks(server)

    expect(await getLink(owner, link)).toMatchObject({ status: 'paid', flagReason: null })
  })

  it('counts a reconciled payment once when its notification arrives after all', async () => {
    const { owner, customer, link } = await createOpenLink(server, provider)
    const notifications = await payWithoutNotifying(server, link)
    await expireLinks(server)

    await deliverNotification(server, notifications.at(-1))

    expect((await getCustomer(owner, customer)).totalPaid).toBe('50.00')
  })

  it.each([[0, 'created'], [1, 'expired']])('leaves a link that is overdue by %i h during an outage in status %s', async (hours, expectedStatus) => {
    const { owner, link } = await createOpenLink(server, provider)
    server.clock.advanceTime({ hours })

    await expireLinksDuringOutage(provider)

    expect((await getLink(owner, link)).status).toBe(expectedStatus)
  })

  it('records and flags a payment that is reported after expiry', async () => {
    const { owner, customer, link } = await createOpenLink(server, provider)
    const notifications = await payWithoutNotifying(server, link)
    server.clock.advanceTime({ hours: 1 })
    await expireLinksDuringOutage(provider)

    await deliverNotification(server, notifications.at(-1))

    expect(await getLink(owner, link)).toMatchObject({ status: 'paid', flagReason: 'late_payment' })
    expect((await getCustomer(owner, customer)).totalPaid).toBe('50.00')
  })

  it('records a refund and a chargeback of the remainder as negative transactions', async () => {
    const { owner, customer, link } = await createOpenLink(server, provider)
    await payLink(server, link)

    server[provider].reversePayment(link.externalId, 'refund', '20.00')
    await deliverPaymentNotifications(server)
    server[provider].reversePayment(link.externalId, 'chargeback')
    await deliverPaymentNotifications(server)

    expect(await listTransactions(owner, customer)).toMatchObject([
      { kind: 'payment', amount: '50.00' },
      { kind: 'refund', amount: '-20.00' },
      { kind: 'chargeback', amount: '-30.00' },
    ])
  })

  it('keeps totalPaid equal to the sum of transactions under duplicated and reordered notifications', async () => {
    // Indexes of the notifications of one payment and two refunds: each arrives twice, two at a time.
    const deliveryOrders = fc.shuffledSubarray([0, 0, 1, 1, 2, 2, 3, 3], { minLength: 8 })

    await fc.assert(fc.asyncProperty(deliveryOrders, async (indexes) => {
      const { owner, customer } = await createMerchant(server)
      const link = await createLink(owner, customer, { provider })
      const notifications = await payWithoutNotifying(server, link)
      server[provider].reversePayment(link.externalId, 'refund', '10.10')
      server[provider].reversePayment(link.externalId, 'refund', '10.10')
      notifications.push(...server[provider].takeNotifications())

      for (let offset = 0; offset < indexes.length; offset += 2) {
        await Promise.all(indexes.slice(offset, offset + 2).map(index => deliverNotification(server, notifications[index % notifications.length])))
        const transactions = await listTransactions(owner, customer)
        expect((await getCustomer(owner, customer)).totalPaid).toBe(sumAmounts(transactions.map(transaction => transaction.amount)))
      }
      expect((await getCustomer(owner, customer)).totalPaid).toBe('29.80')
      expect(await getLink(owner, link)).toMatchObject({ status: 'paid', refundedAmount: '20.20', flagReason: null })
    }), { seed: 5, numRuns: 15 })
  }, 60_000)
})

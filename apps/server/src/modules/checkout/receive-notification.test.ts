import { sumAmounts } from '@recado/contracts/money'
import * as fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import { createConversation, listMessages } from '../../../test/factories/conversations.ts'
import { getCustomer } from '../../../test/factories/customers.ts'
import {
  connectPaymentProviders,
  createLink,
  createMerchant,
  deliverNotification,
  deliverPaymentNotifications,
  expireLinks,
  getLink,
  listTransactions,
  payLink,
} from '../../../test/factories/payments.ts'
import { setUpServer } from '../../../test/server-fixture.ts'
import { connectSocket } from '../../../test/socket-client.ts'

const server = await setUpServer()

/** A link for 50 MXN. */
async function createOpenLink(provider) {
  const merchant = await createMerchant(server)
  return { ...merchant, link: await createLink(merchant.owner, merchant.customer, { provider }) }
}

/** Completes the payment at the provider. Returns the notifications so far, of which only PayPal's approval was delivered. */
async function payWithoutNotifying(link) {
  const fake = server[link.provider]
  fake.payCheckout(link.externalId, 'paid')
  const notifications = fake.takeNotifications()
  if (link.provider === 'paypal') {
    await deliverNotification(server, notifications[0])
    await server.runJobs('capture-payment')
  }
  return [...notifications, ...fake.takeNotifications()]
}

async function payWithWrongSignature(link) {
  const notification = (await payWithoutNotifying(link)).at(-1)
  const headers = { ...notification.headers, 'PayPal-Transmission-Sig': 'wrong', 'X-Signature': 'ts=1,v1=wrong' }
  return deliverNotification(server, { ...notification, headers })
}

async function expireLinksDuringOutage(provider) {
  const outage = server[provider].startOutage(503)
  await expireLinks(server)
  outage.end()
}

function countCaptures(link) {
  return server.paypal.requests.filter(request => request.path.endsWith(`${link.externalId}/capture`)).length
}

describe.each(['paypal', 'mercadopago'])('notifications from %s', (provider) => {
  it('marks the link paid and emits it', async () => {
    const { owner, link } = await createOpenLink(provider)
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
    const { owner, link } = await createOpenLink(provider)

    const response = await payWithWrongSignature(link)

    expect(response.status).toBe(401)
    expect((await getLink(owner, link)).status).toBe('created')
  })

  it('reports a wrong signature in the provider status', async () => {
    const { owner, link } = await createOpenLink(provider)

    await payWithWrongSignature(link)

    expect((await owner.get('/api/payment-providers')).body.items).toContainEqual(expect.objectContaining({ provider, hasSignatureError: true }))
  })

  it.each([
    [{ amount: '5.00' }, 'amount_mismatch'],
    [{ currency: 'USD' }, 'currency_mismatch'],
  ])('flags a payment with %j and leaves the link unpaid', async (overrides, flagReason) => {
    const { owner, link } = await createOpenLink(provider)

    await payLink(server, link, 'paid', overrides)

    expect(await getLink(owner, link)).toMatchObject({ status: 'created', flagReason })
  })

  it.each([
    ['declined', { status: 'created', isProcessing: false }],
    ['pending', { status: 'created', isProcessing: true }],
    ['failed', { status: 'failed', failureReason: 'declined' }],
  ])('counts no money for a %s attempt', async (outcome, expectedLink) => {
    const { owner, customer, link } = await createOpenLink(provider)

    await payLink(server, link, outcome)

    expect(await getLink(owner, link)).toMatchObject(expectedLink)
    expect((await getCustomer(owner, customer)).totalPaid).toBe('0.00')
  })

  it('delays expiry for a payment that is under review', async () => {
    const { owner, link } = await createOpenLink(provider)
    await payLink(server, link, 'pending')
    await expireLinks(server)

    server[provider].settlePayment(link.externalId, 'paid')
    await deliverPaymentNotifications(server)

    expect(await getLink(owner, link)).toMatchObject({ status: 'paid', flagReason: null })
  })

  it('marks a link paid instead of expired when its notification was lost', async () => {
    const { owner, link } = await createOpenLink(provider)
    await payWithoutNotifying(link)

    await expireLinks(server)

    expect(await getLink(owner, link)).toMatchObject({ status: 'paid', flagReason: null })
  })

  it('counts a reconciled payment once when its notification arrives after all', async () => {
    const { owner, customer, link } = await createOpenLink(provider)
    const notifications = await payWithoutNotifying(link)
    await expireLinks(server)

    await deliverNotification(server, notifications.at(-1))

    expect((await getCustomer(owner, customer)).totalPaid).toBe('50.00')
  })

  it.each([[0, 'created'], [1, 'expired']])('leaves a link that is overdue by %i h during an outage in status %s', async (hours, expectedStatus) => {
    const { owner, link } = await createOpenLink(provider)
    server.clock.advanceTime({ hours })

    await expireLinksDuringOutage(provider)

    expect((await getLink(owner, link)).status).toBe(expectedStatus)
  })

  it('records and flags a payment that is reported after expiry', async () => {
    const { owner, customer, link } = await createOpenLink(provider)
    const notifications = await payWithoutNotifying(link)
    server.clock.advanceTime({ hours: 1 })
    await expireLinksDuringOutage(provider)

    await deliverNotification(server, notifications.at(-1))

    expect(await getLink(owner, link)).toMatchObject({ status: 'paid', flagReason: 'late_payment' })
    expect((await getCustomer(owner, customer)).totalPaid).toBe('50.00')
  })

  it('records a refund and a chargeback of the remainder as negative transactions', async () => {
    const { owner, customer, link } = await createOpenLink(provider)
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
      const notifications = await payWithoutNotifying(link)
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

describe('capturing a PayPal order', () => {
  it('captures once for a repeated approval', async () => {
    const { link } = await createOpenLink('paypal')
    const [approval] = await payWithoutNotifying(link)

    await deliverNotification(server, approval)
    await server.runJobs('capture-payment')

    expect(countCaptures(link)).toBe(1)
  })

  it('leaves the link unpaid until the capture notification arrives', async () => {
    const { owner, link } = await createOpenLink('paypal')

    await payWithoutNotifying(link)

    expect((await getLink(owner, link)).status).toBe('created')
  })

  it('does not capture after the link\'s expiry time, even before the expiry job runs', async () => {
    const { link } = await createOpenLink('paypal')
    server.clock.advanceTime({ hours: 25 })

    await payLink(server, link)

    expect(countCaptures(link)).toBe(0)
  })

  it('does not capture a link that was cancelled after the approval', async () => {
    const { owner, link } = await createOpenLink('paypal')
    server.paypal.payCheckout(link.externalId, 'paid')
    await deliverNotification(server, server.paypal.takeNotifications()[0])

    await owner.post(`/api/payment-links/${link.id}/cancel`)
    await server.runJobs('capture-payment')

    expect(countCaptures(link)).toBe(0)
  })

  it('charges once when the response to the capture is lost', async () => {
    const { owner, customer, link } = await createOpenLink('paypal')
    server.paypal.dropNextResponse('/capture')

    await payLink(server, link)

    expect((await getCustomer(owner, customer)).totalPaid).toBe('50.00')
  })

  it('ignores an order that names the link but was created elsewhere', async () => {
    const { owner, link } = await createOpenLink('paypal')
    server.paypal.checkouts.push({ ...server.paypal.checkouts.at(-1), id: 'OTHER' })

    await payLink(server, { ...link, externalId: 'OTHER' })

    expect(await getLink(owner, link)).toMatchObject({ status: 'created', isProcessing: false })
  })

  it('asks for redelivery when the signature cannot be verified now', async () => {
    const { link } = await createOpenLink('paypal')
    const notifications = await payWithoutNotifying(link)
    server.paypal.overrideNextResponse('/verify-webhook-signature', 500, {})

    expect((await deliverNotification(server, notifications.at(-1))).status).toBe(503)
  })
})

describe('payments on a Mercado Pago preference', () => {
  it('records and flags a second payment', async () => {
    const { owner, customer, link } = await createOpenLink('mercadopago')

    await payLink(server, link)
    await payLink(server, link)

    expect((await getLink(owner, link)).flagReason).toBe('duplicate_payment')
    expect((await getCustomer(owner, customer)).totalPaid).toBe('100.00')
  })

  it('charges and records exactly the COP amount that the link shows', async () => {
    const { owner, customer } = await createMerchant(server, { currency: 'COP' })
    const link = await createLink(owner, customer, { amount: '45000' })

    await payLink(server, link)

    expect(server.mercadopago.checkouts.at(-1).amount).toBe('45000')
    expect(await getLink(owner, link)).toMatchObject({ status: 'paid', amount: '45000.00', receivedAmount: '45000.00' })
  })

  it('keeps a dismissed flag dismissed when its notification is repeated', async () => {
    const { owner, link } = await createOpenLink('mercadopago')
    const [notification] = await payLink(server, link, 'paid', { amount: '5' })
    await owner.delete(`/api/payment-links/${link.id}/flag`)

    await deliverNotification(server, notification)

    expect((await getLink(owner, link)).flagReason).toBeNull()
  })

  it('notifies the owner of a flagged payment', async () => {
    const { owner, link } = await createOpenLink('mercadopago')

    await payLink(server, link, 'paid', { amount: '5' })
    await server.runJobs('send-notification')

    expect(server.smtp.emails.at(-1)).toMatchObject({ to: owner.email, subject: 'Review a payment: Consultation, $50.00' })
  })

  it('marks the link paid when two cards add up to its amount', async () => {
    const { owner, link } = await createOpenLink('mercadopago')

    await payLink(server, link, 'paid', { amount: '20' })
    await payLink(server, link, 'paid', { amount: '30' })

    expect(await getLink(owner, link)).toMatchObject({ status: 'paid', flagReason: null })
  })

  it('expires the link when the provider reports that its payment expired', async () => {
    const { owner, link } = await createOpenLink('mercadopago')

    await payLink(server, link, 'expired')

    expect((await getLink(owner, link)).status).toBe('expired')
  })

  it('expires the preference of a cancelled link', async () => {
    const { owner, link } = await createOpenLink('mercadopago')

    await owner.post(`/api/payment-links/${link.id}/cancel`)
    await server.runJobs('close-checkouts')

    expect(server.mercadopago.checkouts.at(-1)).toMatchObject({ id: link.externalId, isExpired: true })
  })
})

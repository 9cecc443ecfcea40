import { describe, expect, it } from 'vitest'

import { getCustomer } from '../../../test/factories/customers.ts'
import {
  createLink,
  createMerchant,
  createOpenLink,
  deliverNotification,
  getLink,
  payLink,
  payWithoutNotifying,
} from '../../../test/factories/payments.ts'
import { setUpServer } from '../../../test/server-fixture.ts'

const server = await setUpServer()

function countCaptures(link) {
  return server.paypal.requests.filter(request => request.path.endsWith(`${link.externalId}/capture`)).length
}

describe('capturing a PayPal order', () => {
  it('captures once for a repeated approval', async () => {
    const { link } = await createOpenLink(server, 'paypal')
    const [approval] = await payWithoutNotifying(server, link)

    await deliverNotification(server, approval)
    await server.runJobs('capture-payment')

    expect(countCaptures(link)).toBe(1)
  })

  it('leaves the link unpaid until the capture notification arrives', async () => {
    const { owner, link } = await createOpenLink(server, 'paypal')

    await payWithoutNotifying(server, link)

    expect((await getLink(owner, link)).status).toBe('created')
  })

  it('does not capture after the link\'s expiry time, even before the expiry job runs', async () => {
    const { link } = await createOpenLink(server, 'paypal')
    server.clock.advanceTime({ hours: 25 })

    await payLink(server, link)

    expect(countCaptures(link)).toBe(0)
  })

  it('does not capture a link that was cancelled after the approval', async () => {
    const { owner, link } = await createOpenLink(server, 'paypal')
    server.paypal.payCheckout(link.externalId, 'paid')
    await deliverNotification(server, server.paypal.takeNotifications()[0])

    await owner.post(`/api/payment-links/${link.id}/cancel`)
    await server.runJobs('capture-payment')

    expect(countCaptures(link)).toBe(0)
  })

  it('charges once when the response to the capture is lost', async () => {
    const { owner, customer, link } = await createOpenLink(server, 'paypal')
    server.paypal.dropNextResponse('/capture')

    await payLink(server, link)

    expect((await getCustomer(owner, customer)).totalPaid).toBe('50.00')
  })

  it('ignores an order that names the link but was created elsewhere', async () => {
    const { owner, link } = await createOpenLink(server, 'paypal')
    server.paypal.checkouts.push({ ...server.paypal.checkouts.at(-1), id: 'OTHER' })

    await payLink(server, { ...link, externalId: 'OTHER' })

    expect(await getLink(owner, link)).toMatchObject({ status: 'created', isProcessing: false })
  })

  it('asks for redelivery when the signature cannot be verified now', async () => {
    const { link } = await createOpenLink(server, 'paypal')
    const notifications = await payWithoutNotifying(server, link)
    server.paypal.overrideNextResponse('/verify-webhook-signature', 500, {})

    expect((await deliverNotification(server, notifications.at(-1))).status).toBe(503)
  })
})

describe('payments on a Mercado Pago preference', () => {
  it('records and flags a second payment', async () => {
    const { owner, customer, link } = await createOpenLink(server, 'mercadopago')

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
    const { owner, link } = await createOpenLink(server, 'mercadopago')
    const [notification] = await payLink(server, link, 'paid', { amount: '5' })
    await owner.delete(`/api/payment-links/${link.id}/flag`)

    await deliverNotification(server, notification)

    expect((await getLink(owner, link)).flagReason).toBeNull()
  })

  it('notifies the owner of a flagged payment', async () => {
    const { owner, link } = await createOpenLink(server, 'mercadopago')

    await payLink(server, link, 'paid', { amount: '5' })
    await server.runJobs('send-notification')

    expect(server.smtp.emails.at(-1)).toMatchObject({ to: owner.email, subject: 'Review a payment: Consultation, $50.00' })
  })

  it('marks the link paid when two cards add up to its amount', async () => {
    const { owner, link } = await createOpenLink(server, 'mercadopago')

    await payLink(server, link, 'paid', { amount: '20' })
    await payLink(server, link, 'paid', { amount: '30' })

    expect(await getLink(owner, link)).toMatchObject({ status: 'paid', flagReason: null })
  })

  it('expires the link when the provider reports that its payment expired', async () => {
    const { owner, link } = await createOpenLink(server, 'mercadopago')

    await payLink(server, link, 'expired')

    expect((await getLink(owner, link)).status).toBe('expired')
  })

  it('expires the preference of a cancelled link', async () => {
    const { owner, link } = await createOpenLink(server, 'mercadopago')

    await owner.post(`/api/payment-links/${link.id}/cancel`)
    await server.runJobs('close-checkouts')

    expect(server.mercadopago.checkouts.at(-1)).toMatchObject({ id: link.externalId, isExpired: true })
  })
})

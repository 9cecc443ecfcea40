import { describe, expect, it } from 'vitest'

import { requireSuccess } from '../../../test/api-client.ts'
import { createBusiness, updateBusinessRow } from '../../../test/factories/businesses.ts'
import { createConversation, getConversation } from '../../../test/factories/conversations.ts'
import { deliverNotification, deliverPaymentNotifications } from '../../../test/factories/payments.ts'
import { buildPayPalCredentials } from '../../../test/fakes/payments/paypal-server.ts'
import { setUpServer } from '../../../test/server-fixture.ts'

const { clientId, clientSecret } = buildPayPalCredentials('operator')
const server = await setUpServer({ environment: { PRO_PRICE: '29', OPERATOR_PAYPAL_CLIENT_ID: clientId, OPERATOR_PAYPAL_CLIENT_SECRET: clientSecret } })
server.paypal.addAccount('operator', 'USD')

async function approveCheckout(owner, overrides) {
  await requireSuccess(owner.post('/api/plan/checkouts'))
  const checkout = server.paypal.checkouts.at(-1)
  server.paypal.payCheckout(checkout.id, 'paid', overrides)
  return checkout
}

async function buyMonth(owner, overrides) {
  const checkout = await approveCheckout(owner, overrides)
  return { checkout, notifications: await deliverPaymentNotifications(server) }
}

function getPlan(owner) {
  return requireSuccess(owner.get('/api/plan'))
}

describe('buying Pro', () => {
  it('adds a month when the provider reports the payment', async () => {
    server.clock.setTime('2027-05-10T12:00:00Z')
    const { owner } = await createBusiness(server)

    await buyMonth(owner)

    expect(await getPlan(owner)).toMatchObject({
      plan: 'pro',
      expiresAt: expect.stringMatching(/^2027-06-10/),
      purchases: [{ amount: '29.00', currency: 'USD' }],
    })
  })

  it('changes nothing when the owner only returns from the provider', async () => {
    const { owner } = await createBusiness(server)
    await approveCheckout(owner)

    await requireSuccess(owner.get('/plan/returned'))

    expect(await getPlan(owner)).toMatchObject({ plan: 'free' })
  })

  it('adds a second month to the end of the first', async () => {
    server.clock.setTime('2027-05-10T12:00:00Z')
    const { owner } = await createBusiness(server)

    await buyMonth(owner)
    await buyMonth(owner)

    expect(await getPlan(owner)).toMatchObject({ expiresAt: expect.stringMatching(/^2027-07-10/) })
  })

  it('counts a repeated notification once', async () => {
    const { owner } = await createBusiness(server)
    const { notifications } = await buyMonth(owner)
    const { expiresAt } = await getPlan(owner)

    await Promise.all(notifications.map(notification => deliverNotification(server, notification)))

    expect(await getPlan(owner)).toMatchObject({ expiresAt })
  })

  it.each([{ amount: '1.00' }, { currency: 'MXN' }])('adds no month for a payment with %o', async (overrides) => {
    const { owner } = await createBusiness(server)

    await buyMonth(owner, overrides)

    expect(await getPlan(owner)).toMatchObject({ plan: 'free' })
  })

  it('refuses a notification with a wrong signature', async () => {
    const { owner } = await createBusiness(server)
    await approveCheckout(owner)
    const [notification] = server.paypal.takeNotifications()

    const response = await deliverNotification(server, { ...notification, body: notification.body.replace('WH-', 'XX-') })

    expect(response.status).toBe(401)
  })

  it('removes the month after a refund', async () => {
    server.clock.setTime('2027-05-10T12:00:00Z')
    const { owner } = await createBusiness(server)
    const { checkout } = await buyMonth(owner)

    server.paypal.reversePayment(checkout.id, 'refund')
    await deliverPaymentNotifications(server)

    expect(await getPlan(owner)).toMatchObject({ plan: 'free', purchases: [] })
  })

  it('returns to AI the conversations that the quota handed off', async () => {
    const { owner, business, conversation } = await createConversation(server)
    await updateBusinessRow(server, business.id, { aiRepliesUsed: 300 })
    await server.runJobs()
    expect(await getConversation(owner, conversation)).toMatchObject({ mode: 'human' })

    await buyMonth(owner)

    expect(await getConversation(owner, conversation)).toMatchObject({ mode: 'ai' })
  })

  it('is refused on a Pro plan without an end', async () => {
    const { owner } = await createBusiness(server, { plan: 'pro' })

    expect(await owner.post('/api/plan/checkouts')).toMatchObject({ status: 409, body: { code: 'plan_not_for_sale' } })
  })
})

import { beforeEach, describe, expect, it } from 'vitest'

import { bookEvent, BOOKING_TIME, getEvent, listEvents, patchEvent, postEvent } from '../../../test/factories/agenda.ts'
import { createConversation, listMessages } from '../../../test/factories/conversations.ts'
import { getCustomer } from '../../../test/factories/customers.ts'
import { connectPaymentProviders, createMerchant, expireLinks, getLink, listTransactions, payLink } from '../../../test/factories/payments.ts'
import { setUpServer } from '../../../test/server-fixture.ts'

const server = await setUpServer()
const PREPAID_CONSULTATION = { type: 'consultation', videoLink: 'https://meet.example.com/sol', prepayAmount: '50', provider: 'mercadopago' }

beforeEach(() => server.clock.setTime(BOOKING_TIME))

async function createHold(overrides = {}) {
  const { owner, conversation } = await createConversation(server)
  await connectPaymentProviders(server, owner)
  const event = await bookEvent(owner, { ...PREPAID_CONSULTATION, customerId: conversation.customer.id, ...overrides })
  return {
    owner,
    event,
    customer: conversation.customer,
    link: await getLink(owner, { id: event.paymentLinkId }),
    getChatText: async () => (await listMessages(owner, conversation)).map(message => message.text).join('\n'),
  }
}

/** The hold has expired, and another event has taken its time. */
async function createDisplacedHold(overrides = {}) {
  const hold = await createHold(overrides)
  await expireLinks(server)
  await bookEvent(hold.owner)
  return hold
}

describe('a prepaid consultation', () => {
  it('is pending with an open link', async () => {
    const { event, link } = await createHold()

    expect([event.status, link.status, link.amount]).toEqual(['pending_payment', 'created', '50.00'])
  })

  it('holds its time', async () => {
    const { owner } = await createHold()

    expect(await postEvent(owner)).toMatchObject({ status: 409 })
  })

  it('sends the payment link without the video link', async () => {
    const { link, getChatText } = await createHold()

    expect(await getChatText()).toContain(link.shareUrl)
    expect(await getChatText()).not.toContain('meet.example.com')
  })

  it('is confirmed by the payment, which adds to totalPaid', async () => {
    const { owner, event, customer, link } = await createHold()

    await payLink(server, link)

    expect(await getEvent(owner, event)).toMatchObject({ status: 'confirmed', isPaid: true })
    expect(await getCustomer(owner, customer)).toMatchObject({ totalPaid: '50.00' })
  })

  it('sends the video link after the payment', async () => {
    const { link, getChatText } = await createHold()

    await payLink(server, link)

    expect(await getChatText()).toContain('https://meet.example.com/sol')
  })

  it('expires with its link after 24 hours', async () => {
    const { owner, event, link } = await createHold()

    await expireLinks(server)

    expect(await Promise.all([getEvent(owner, event), getLink(owner, link)])).toMatchObject([{ status: 'expired' }, { status: 'expired' }])
  })

  it('holds no time when the provider fails, so a retry succeeds', async () => {
    const { owner, customer } = await createMerchant(server)
    const input = { ...PREPAID_CONSULTATION, customerId: customer.id, idempotencyKey: 'key' }
    server.mercadopago.overrideNextResponse('/preferences', 400, { error: 'bad_request' })

    const responses = [await postEvent(owner, input), await postEvent(owner, input)]

    expect(responses).toMatchObject([{ status: 422, body: { code: 'payment_refused' } }, { status: 201 }])
  })

  it('cannot start in the past', async () => {
    const { owner, customer } = await createMerchant(server)

    const response = await postEvent(owner, { ...PREPAID_CONSULTATION, customerId: customer.id, startAt: '2027-02-01T16:00:00Z' })

    expect(response.body.code).toBe('event_in_past')
  })

  it('keeps its payment when it is moved', async () => {
    const { owner, event, link } = await createHold()
    await payLink(server, link)

    expect(await patchEvent(owner, event, { startAt: '2027-02-11T16:00:00Z' })).toMatchObject({ status: 'confirmed', paymentLinkId: link.id, isPaid: true })
  })

  it.each(['cancelled', 'confirmed'])('cancels its open link when a member sets the status %s', async (status) => {
    const { owner, event, link } = await createHold()

    await patchEvent(owner, event, { status })

    expect(await getLink(owner, link)).toMatchObject({ status: 'cancelled', paidAt: null })
  })

  it('is cancelled with its link', async () => {
    const { owner, event, link } = await createHold()

    await owner.post(`/api/payment-links/${link.id}/cancel`)

    expect(await getEvent(owner, event)).toMatchObject({ status: 'cancelled' })
  })
})

describe('a late payment', () => {
  it('reconfirms an event whose time is still free', async () => {
    const { owner, event, link } = await createHold()
    await expireLinks(server)

    await payLink(server, link)

    expect(await getEvent(owner, event)).toMatchObject({ status: 'confirmed', needsNewTime: false })
  })

  it('is recorded and flagged when the time is taken', async () => {
    const { owner, link } = await createDisplacedHold()

    await payLink(server, link)

    expect(await getLink(owner, link)).toMatchObject({ status: 'paid', flagReason: 'needs_new_time' })
    expect(await listEvents(owner, 'needsNewTime=true')).toMatchObject([{ status: 'expired', isPaid: true }])
  })

  it('is not captured when only the approval is late', async () => {
    const { owner, customer, link } = await createDisplacedHold({ provider: 'paypal' })

    await payLink(server, link)

    expect(await listTransactions(owner, customer)).toEqual([])
  })

  it('needs a new time when the event has started, although the link was open', async () => {
    const { owner, event, link } = await createHold({ startAt: '2027-02-08T18:00:00Z' })
    server.clock.advanceTime({ hours: 3 })

    await payLink(server, link)

    expect(await getEvent(owner, event)).toMatchObject({ status: 'expired', needsNewTime: true })
  })

  it('does not restore a cancelled event', async () => {
    const { owner, event, link } = await createHold()
    await patchEvent(owner, event, { status: 'cancelled' })

    await payLink(server, link)

    expect(await getEvent(owner, event)).toMatchObject({ status: 'cancelled', needsNewTime: true })
  })

  it('is resolved by a new time', async () => {
    const { owner, event, link } = await createDisplacedHold()
    await payLink(server, link)

    const movedEvent = await patchEvent(owner, event, { startAt: '2027-02-11T16:00:00Z' })

    expect(movedEvent).toMatchObject({ status: 'confirmed', needsNewTime: false })
    expect(await getLink(owner, link)).toMatchObject({ flagReason: null })
  })
})

import { describe, expect, it } from 'vitest'

import { bookEvent, BOOKING_TIME, patchEvent } from '../../../test/factories/agenda.ts'
import { createBusiness } from '../../../test/factories/businesses.ts'
import { createConnectedBusiness } from '../../../test/factories/channels.ts'
import { createConversation, receiveMedia, receiveText, sendText } from '../../../test/factories/conversations.ts'
import { getStatistics } from '../../../test/factories/crm.ts'
import { createCustomer } from '../../../test/factories/customers.ts'
import { VOICE_NOTE_BYTES } from '../../../test/factories/media.ts'
import { connectPaymentProviders, createLink, createMerchant, deliverPaymentNotifications, payLink } from '../../../test/factories/payments.ts'
import { setUpServer } from '../../../test/server-fixture.ts'

const server = await setUpServer()

// Mexico City is at UTC-6, so the last 7 days start on 4 March at 06:00 UTC.
const REPORT_TIME = '2027-03-10T18:00:00Z'
const BEFORE_BOUNDARY = '2027-03-04T05:59:00Z'
const AFTER_BOUNDARY = '2027-03-04T06:00:00Z'

async function recordActivity({ owner, channel }, time, { from, amount, startAt }) {
  server.clock.setTime(time)
  await receiveText(server, { channel, from, text: 'Hola' })
  await server.runJobs()
  await payLink(server, await createLink(owner, await createCustomer(owner), { amount }))
  await bookEvent(owner, { startAt })
}

async function createBoundaryFixture() {
  const fixture = await createConnectedBusiness(server)
  await connectPaymentProviders(server, fixture.owner)
  await recordActivity(fixture, BEFORE_BOUNDARY, { from: '5215555550201', amount: '100', startAt: '2027-03-20T16:00:00Z' })
  await recordActivity(fixture, AFTER_BOUNDARY, { from: '5215555550202', amount: '250.50', startAt: '2027-03-21T16:00:00Z' })
  await recordActivity(fixture, REPORT_TIME, { from: '5215555550202', amount: '40', startAt: '2027-03-22T16:00:00Z' })
  return fixture
}

async function createAnsweredConversation() {
  const fixture = await createConversation(server)
  await server.runJobs()
  return fixture
}

async function getCurrentMetrics(owner) {
  const { current } = await getStatistics(owner)
  return current
}

describe('statistics', () => {
  it('divides the periods at midnight in the time zone of the business', async () => {
    const { owner } = await createBoundaryFixture()

    expect(await getStatistics(owner)).toMatchObject({
      current: { conversationCount: 1, aiResolvedCount: 1, bookingCount: 2, revenue: '290.50' },
      previous: { conversationCount: 1, aiResolvedCount: 1, bookingCount: 1, revenue: '100.00' },
    })
  })

  it('lists every day of the period', async () => {
    const { owner } = await createBoundaryFixture()

    const { days } = await getStatistics(owner)

    expect(days.map(day => [day.date, day.conversationCount, day.aiResolvedCount, day.bookingCount, day.revenue])).toEqual([
      ['2027-03-04', 1, 1, 1, '250.50'],
      ['2027-03-05', 0, 0, 0, '0.00'],
      ['2027-03-06', 0, 0, 0, '0.00'],
      ['2027-03-07', 0, 0, 0, '0.00'],
      ['2027-03-08', 0, 0, 0, '0.00'],
      ['2027-03-09', 0, 0, 0, '0.00'],
      ['2027-03-10', 1, 1, 1, '40.00'],
    ])
  })

  it('covers 30 days on request', async () => {
    const { owner } = await createBoundaryFixture()

    expect(await getStatistics(owner, 30)).toMatchObject({ current: { conversationCount: 2, aiResolvedCount: 2, bookingCount: 3, revenue: '390.50' } })
  })

  it('refuses any other period', async () => {
    const { owner } = await createBusiness(server)

    expect(await owner.get('/api/statistics?periodDays=8')).toMatchObject({ status: 400 })
  })

  it('subtracts refunds from revenue', async () => {
    const { owner, customer } = await createMerchant(server)
    const link = await createLink(owner, customer, { amount: '50', provider: 'paypal' })
    await payLink(server, link)

    server.paypal.reversePayment(link.externalId, 'refund', '20')
    await deliverPaymentNotifications(server)

    expect(await getCurrentMetrics(owner)).toMatchObject({ revenue: '30.00' })
  })

  it('counts neither cancelled nor personal events as bookings', async () => {
    server.clock.setTime(BOOKING_TIME)
    const { owner } = await createBusiness(server)
    await patchEvent(owner, await bookEvent(owner), { status: 'cancelled' })
    await bookEvent(owner, { type: 'other' })

    expect(await getCurrentMetrics(owner)).toMatchObject({ bookingCount: 0 })
  })
})

describe('a conversation is not resolved by AI', () => {
  const UNRESOLVED = { conversationCount: 1, aiResolvedCount: 0 }

  it('before the assistant replies', async () => {
    const { owner } = await createConversation(server)

    expect(await getCurrentMetrics(owner)).toMatchObject(UNRESOLVED)
  })

  it('after an agent message', async () => {
    const { owner, conversation } = await createAnsweredConversation()

    await sendText(owner, conversation, 'Anything else?')

    expect(await getCurrentMetrics(owner)).toMatchObject(UNRESOLVED)
  })

  it('after a handoff, even when it has returned to AI', async () => {
    const { owner, channel, conversation } = await createAnsweredConversation()

    await receiveText(server, { channel, text: 'human' })
    await owner.patch(`/api/conversations/${conversation.id}`, { mode: 'ai' })

    expect(await getCurrentMetrics(owner)).toMatchObject(UNRESOLVED)
  })

  it('after a flag', async () => {
    const { owner, channel } = await createAnsweredConversation()
    server.transcriber.queueText('')

    await receiveMedia(server, { channel, type: 'audio', bytes: VOICE_NOTE_BYTES })
    await server.runJobs()

    expect(await getCurrentMetrics(owner)).toMatchObject(UNRESOLVED)
  })
})

import { events } from '@recado/db/schema'
import { beforeEach, describe, expect, it } from 'vitest'

import { bookEvent, BOOKING_TIME, EVENT_INPUT, listEvents, patchEvent, postEvent, saveBusinessHours } from '../../../test/factories/agenda.ts'
import { createAgent, createBusiness } from '../../../test/factories/businesses.ts'
import { createConversation, listMessages } from '../../../test/factories/conversations.ts'
import { createCustomer } from '../../../test/factories/customers.ts'
import { setUpServer } from '../../../test/server-fixture.ts'
import { connectSocket } from '../../../test/socket-client.ts'
import { createEvent } from './create-event.ts'
import { updateEvent } from './update-event.ts'

const server = await setUpServer()

beforeEach(() => server.clock.setTime(BOOKING_TIME))

describe('booking', () => {
  it('lets an agent book outside the business hours', async () => {
    const { owner, business } = await createBusiness(server)
    await saveBusinessHours(owner)

    const event = await bookEvent(await createAgent(server, business), { startAt: '2027-02-10T22:00:00-06:00' })

    expect(event).toMatchObject({ status: 'confirmed', startAt: '2027-02-11T04:00:00.000Z', endAt: '2027-02-11T04:30:00.000Z', customer: null })
  })

  it('emits the event to the members', async () => {
    const { owner } = await createBusiness(server)
    const { listPayloads } = await connectSocket(server, owner)

    const event = await bookEvent(owner)

    await expect.poll(() => listPayloads('event.updated')).toEqual([event])
  })

  it('stores one event for a repeated idempotency key', async () => {
    const { owner } = await createBusiness(server)

    await Promise.all([bookEvent(owner, { idempotencyKey: 'key' }), bookEvent(owner, { idempotencyKey: 'key' })])

    expect(await listEvents(owner)).toHaveLength(1)
  })

  it.each([
    ['a duration of zero', { durationMin: 0 }],
    ['a video link that is not a web address', { videoLink: 'tel:5555' }],
    ['a year out of range', { startAt: '0000-01-01T00:00:00Z' }],
    ['prepay without a customer', { prepayAmount: '50' }],
  ])('refuses %s', async (_, overrides) => {
    const { owner } = await createBusiness(server)

    expect(await postEvent(owner, overrides)).toMatchObject({ status: 400 })
  })

  it('answers 404 for a customer of another business', async () => {
    const [{ owner }, otherBusiness] = await Promise.all([createBusiness(server), createBusiness(server)])
    const customer = await createCustomer(otherBusiness.owner)

    expect(await postEvent(owner, { customerId: customer.id })).toMatchObject({ status: 404 })
  })

  it('answers 404 for an event of another business', async () => {
    const [{ owner }, otherBusiness] = await Promise.all([createBusiness(server), createBusiness(server)])
    const event = await bookEvent(otherBusiness.owner)

    expect(await owner.patch(`/api/events/${event.id}`, { status: 'cancelled' })).toMatchObject({ status: 404 })
  })

  it('lists an event that starts before the range and ends within it', async () => {
    const { owner } = await createBusiness(server)
    await bookEvent(owner)
    await bookEvent(owner, { title: 'Later', startAt: '2027-02-10T17:00:00Z' })

    expect(await listEvents(owner, 'from=2027-02-10T16:15:00Z&to=2027-02-10T17:00:00Z')).toMatchObject([{ title: 'First visit' }])
  })

  it('refuses to edit a cancelled event', async () => {
    const { owner } = await createBusiness(server)
    const event = await patchEvent(owner, await bookEvent(owner), { status: 'cancelled' })

    expect(await owner.patch(`/api/events/${event.id}`, { title: 'Other' })).toMatchObject({ status: 409, body: { code: 'event_status_conflict' } })
  })
})

describe('overlap', () => {
  it.each(['2027-02-10T16:00:00Z', '2027-02-10T16:15:00Z'])('accepts one of two simultaneous requests when the second starts at %s', async (startAt) => {
    const { owner } = await createBusiness(server)

    const responses = await Promise.all([postEvent(owner), postEvent(owner, { startAt })])

    expect(responses.map(response => response.status).toSorted()).toEqual([201, 409])
  })

  it.each([
    ['an event that starts when the other ends', { startAt: '2027-02-10T16:30:00Z' }],
    ['an overlapping event of type other', { type: 'other' }],
  ])('accepts %s', async (_, overrides) => {
    const { owner } = await createBusiness(server)
    await bookEvent(owner)

    expect(await postEvent(owner, overrides)).toMatchObject({ status: 201 })
  })

  it('frees the time of a cancelled event', async () => {
    const { owner } = await createBusiness(server)

    await patchEvent(owner, await bookEvent(owner), { status: 'cancelled' })

    expect(await postEvent(owner)).toMatchObject({ status: 201 })
  })

  it('names the other event and the nearest free slots', async () => {
    const { owner } = await createBusiness(server)
    await saveBusinessHours(owner)
    await bookEvent(owner)

    const { body } = await postEvent(owner)

    expect(body.details).toMatchObject({
      event: { title: 'First visit' },
      nearestSlots: ['15:15', '15:30', '16:30', '16:45'].map(time => ({ startAt: `2027-02-10T${time}:00.000Z` })),
    })
  })

  it('lets an event move into its own time', async () => {
    const { owner } = await createBusiness(server)

    const event = await patchEvent(owner, await bookEvent(owner), { startAt: '2027-02-10T16:15:00Z' })

    expect(event.endAt).toBe('2027-02-10T16:45:00.000Z')
  })

  it('refuses to turn an overlapping event of type other into an appointment', async () => {
    const { owner } = await createBusiness(server)
    await bookEvent(owner)
    const event = await bookEvent(owner, { type: 'other' })

    expect(await owner.patch(`/api/events/${event.id}`, { type: 'appointment' })).toMatchObject({ status: 409, body: { code: 'event_overlap' } })
  })

  it('is refused by the database itself', async () => {
    const { business } = await createBusiness(server)
    const row = {
      businessId: business.id,
      title: 'Visit',
      type: 'appointment',
      status: 'confirmed',
      startAt: new Date(0),
      endAt: new Date(1000),
      createdAt: new Date(),
    }

    await expect(server.context.database.insert(events).values([row, row])).rejects.toMatchObject({ cause: { constraint: 'events_no_overlap' } })
  })
})

describe('messages to the customer', () => {
  async function bookInChat() {
    const { owner, conversation } = await createConversation(server)
    const event = await bookEvent(owner, { customerId: conversation.customer.id, location: 'Colima 142' })
    return { owner, event, getLastText: async () => (await listMessages(owner, conversation)).at(-1).text }
  }

  it('confirms a booking with its local time and location', async () => {
    const { getLastText } = await bookInChat()

    expect(await getLastText()).toBe('Your booking is confirmed: First visit, Wednesday, February 10 at 10:00.\nWhere: Colima 142')
  })

  it.each([
    ['a new time', { startAt: '2027-02-11T16:00:00Z' }, /^Your booking has changed: First visit, Thursday, February 11 at 10:00/],
    ['a cancellation', { status: 'cancelled' }, /^Your booking was cancelled/],
    ['nothing when the event is marked done', { status: 'done' }, /^Your booking is confirmed/],
  ])('announces %s', async (_, update, expectedText) => {
    const { owner, event, getLastText } = await bookInChat()

    await patchEvent(owner, event, update)

    expect(await getLastText()).toMatch(expectedText)
  })

  it('announces a cancellation to a customer who is removed from the event', async () => {
    const { owner, event, getLastText } = await bookInChat()

    await patchEvent(owner, event, { customerId: null })

    expect(await getLastText()).toMatch(/^Your booking was cancelled/)
  })

  it('marks the event when no channel reaches the customer', async () => {
    const { owner } = await createBusiness(server)
    const customer = await createCustomer(owner)

    expect(await bookEvent(owner, { customerId: customer.id })).toMatchObject({ hasUnsentNotice: true })
  })
})

describe('options for other modules', () => {
  it('sends no message when the caller tells the customer', async () => {
    const { owner, business, conversation } = await createConversation(server)

    await createEvent(server.context, business.id, { ...EVENT_INPUT, customerId: conversation.customer.id }, { shouldNotifyCustomer: false })

    expect(await listMessages(owner, conversation)).toMatchObject([{ text: 'Hola' }])
  })

  it('stores nothing when attachEvent throws', async () => {
    const { owner, business } = await createBusiness(server)

    await Promise.allSettled([createEvent(server.context, business.id, EVENT_INPUT, { attachEvent: () => Promise.reject(new Error('Takeover')) })])

    expect(await listEvents(owner)).toEqual([])
  })

  it('refuses a move outside the business hours when an offered slot is required', async () => {
    const { owner, business } = await createBusiness(server)
    await saveBusinessHours(owner)
    const event = await bookEvent(owner)

    const update = updateEvent(server.context, business.id, event.id, { startAt: '2027-02-10T22:00:00-06:00' }, { requiresOfferedSlot: true })

    await expect(update).rejects.toMatchObject({ code: 'slot_not_offered' })
  })
})

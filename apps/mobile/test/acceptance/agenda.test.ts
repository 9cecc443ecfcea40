import { formatCalendarDate } from '@recado/contracts/calendar'
import { addCalendarDays, resolveInstant } from '@recado/contracts/wall-clock'
import { onlineManager } from '@tanstack/react-query'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { setUpRealServer } from '../real-server'
import { renderApp } from '../render-app'
import { fillField, pressButton } from '../user-actions'

const TIME_ZONE = 'America/Mexico_City'

const server = setUpRealServer()

/** 10:00 in the business's time zone, `dayCount` days from today. */
function getStartAt(dayCount) {
  return resolveInstant(addCalendarDays(formatCalendarDate(new Date(), TIME_ZONE), dayCount), 600, TIME_ZONE).toISOString()
}

async function createBooking(dayCount = 0) {
  const { owner } = await server.runFactory('createBusiness')
  const { body: event } = await owner.post('/api/events', { title: 'First visit', type: 'appointment', startAt: getStartAt(dayCount), durationMin: 60 })
  return { owner, event }
}

async function turnOnSwitch(name) {
  await fireEvent(await screen.findByLabelText(name), 'valueChange', true)
}

describe('the agenda', () => {
  it('books an event in the free hour that was tapped', async () => {
    const { owner } = await createBooking()
    await renderApp(server, { user: owner, location: '/agenda' })

    await pressButton(/at 15:00$/)
    await fillField('Title', 'Follow-up')
    await pressButton('Save')

    expect(await screen.findByRole('button', { name: 'Follow-up, 15:00–16:00, Confirmed' })).toBeOnTheScreen()
  })

  it('shows a change from another device at once', async () => {
    const { owner, event } = await createBooking()
    await renderApp(server, { user: owner, location: '/agenda' })
    await screen.findByText('Confirmed')

    await owner.patch(`/api/events/${event.id}`, { status: 'done' })

    expect(await screen.findByRole('button', { name: 'First visit, 10:00–11:00, Done' })).toBeOnTheScreen()
  })

  it('opens a listed event offline, with its actions disabled', async () => {
    const { owner } = await createBooking()
    await renderApp(server, { user: owner, location: '/agenda' })
    await screen.findByText('Confirmed')
    await act(() => onlineManager.setOnline(false))

    await pressButton(/^First visit/)

    expect(await screen.findByRole('button', { name: 'Mark done' })).toBeDisabled()
  })

  it('names the event that a new one overlaps', async () => {
    const { owner, event } = await createBooking(3)
    await renderApp(server, { user: owner, location: `/event-editor?startAt=${event.startAt}` })

    await fillField('Title', 'Follow-up')
    await pressButton('Save')

    expect(await screen.findByText('“First visit” is already booked at 10:00–11:00.')).toBeOnTheScreen()
  })

  it('books the free time that is offered after an overlap', async () => {
    const { owner, event } = await createBooking(3)
    await renderApp(server, { user: owner, location: `/event-editor?startAt=${event.startAt}` })
    await fillField('Title', 'Follow-up')
    await pressButton('Save')

    await pressButton(/, 11:00$/)
    await pressButton('Save')

    expect(await screen.findByText('Event saved')).toBeOnTheScreen()
  })

  it('saves an edit made from the detail screen', async () => {
    const { owner, event } = await createBooking()
    await renderApp(server, { user: owner, location: `/events/${event.id}` })

    await pressButton('Edit')
    await fillField('Location', 'Colima 142')
    await pressButton('Save')

    expect(await screen.findByText('Colima 142')).toBeOnTheScreen()
  })

  it('keeps a reschedule that happened while the editor was open', async () => {
    const { owner, event } = await createBooking(3)
    await renderApp(server, { user: owner, location: `/events/${event.id}` })
    await pressButton('Edit')
    await fillField('Location', 'Colima 142')

    await owner.patch(`/api/events/${event.id}`, { startAt: getStartAt(5) })
    await pressButton('Save')
    await screen.findByText('Event saved')

    expect((await owner.get(`/api/events/${event.id}`)).body).toMatchObject({ location: 'Colima 142', startAt: getStartAt(5) })
  })

  it('moves an edited event to the free time that is offered after an overlap', async () => {
    const { owner } = await createBooking(3)
    const { body: event } = await owner.post('/api/events', { title: 'Call', type: 'other', startAt: getStartAt(3), durationMin: 60 })
    await renderApp(server, { user: owner, location: `/event-editor?eventId=${event.id}` })
    await pressButton(/^Type/)
    await pressButton('Appointment')
    await pressButton('Save')

    await pressButton(/, 11:00$/)
    await pressButton('Save')
    await screen.findByText('Event saved')

    expect((await owner.get(`/api/events/${event.id}`)).body.startAt).toBe(event.endAt)
  })

  it('shows a prepaid booking made from Chat as paid when the customer pays', async () => {
    const { owner, conversation } = await server.runFactory('createConversation')
    await server.runFactory('connectPaymentProviders', owner)
    await renderApp(server, { user: owner, location: `/chat/${conversation.id}` })
    await pressButton('Book appointment')
    await fillField('Title', 'Meal plan')
    await turnOnSwitch('Prepay')
    await fillField(/^Amount/, '50')
    await pressButton('Save')
    await screen.findByText('Awaiting payment')

    const { body: links } = await owner.get('/api/payment-links')
    await server.runFactory('payLink', links.items[0])

    expect(await screen.findByRole('button', { name: /Meal plan.*\$50\.00.*Paid/ })).toBeOnTheScreen()
  })

  it('books a prepaid online service with its type, video link and price', async () => {
    const { owner, conversation } = await server.runFactory('createConversation')
    await server.runFactory('connectPaymentProviders', owner)
    await owner.post('/api/items', { name: 'Video visit', kind: 'service', price: '800', durationMin: 50, isOnline: true, isPrepaid: true, videoLink: 'https://meet.example.com/sol' })
    await renderApp(server, { user: owner, location: `/chat/${conversation.id}` })

    await pressButton('Book appointment')
    await pressButton('Video visit')
    await pressButton('Save')
    await screen.findByRole('button', { name: /Video visit.*\$800\.00/ })

    const { body: events } = await owner.get(`/api/events?customerId=${conversation.customerId}`)
    expect(events.items).toMatchObject([{ type: 'consultation', durationMin: 50, videoLink: 'https://meet.example.com/sol', status: 'pending_payment' }])
  })

  it('shows the day of a new event after saving it', async () => {
    const { owner } = await server.runFactory('createBusiness')
    await renderApp(server, { user: owner, location: `/event-editor?startAt=${getStartAt(10)}` })

    await fillField('Title', 'Follow-up')
    await pressButton('Save')

    expect(await screen.findByRole('button', { name: 'Follow-up, 10:00–11:00, Confirmed' })).toBeOnTheScreen()
  })

  it('accepts a video link without a scheme', async () => {
    const { owner } = await server.runFactory('createBusiness')
    const { body: event } = await owner.post('/api/events', { title: 'Call', type: 'consultation', startAt: getStartAt(3), durationMin: 60 })
    await renderApp(server, { user: owner, location: `/event-editor?eventId=${event.id}` })

    await fillField('Video link', 'meet.example.com/abc')
    await pressButton('Save')
    await screen.findByText('Event saved')

    expect((await owner.get(`/api/events/${event.id}`)).body.videoLink).toBe('https://meet.example.com/abc')
  })

  it('leads an owner without a payment provider from Prepay to the providers', async () => {
    const { owner } = await server.runFactory('createBusiness')
    await renderApp(server, { user: owner, location: '/event-editor' })

    await pressButton('Payment providers')

    expect(await screen.findByRole('button', { name: 'Connect Mercado Pago' })).toBeOnTheScreen()
  })

  it('saves business hours with a split shift', async () => {
    const { owner } = await server.runFactory('createBusiness')
    await renderApp(server, { user: owner, location: '/business-hours' })

    await turnOnSwitch('Monday')
    await pressButton('Add a shift on Monday')
    await pressButton('Save')
    await screen.findByText('Hours saved')

    const { body: hours } = await owner.get('/api/business-hours')
    expect(hours.weeklyShifts[0]).toEqual([{ startTime: '09:00', endTime: '18:00' }, { startTime: '19:00', endTime: '21:00' }])
  })
})

describe('reminders on the phone', () => {
  async function renderWithReminders() {
    const { owner, event } = await createBooking(3)
    const { services: { notifications } } = await renderApp(server, { user: owner, location: '/agenda' })
    await waitFor(() => expect(notifications.scheduleNotification).toHaveBeenCalledWith(expect.objectContaining({ showAt: new Date(event.reminders[1].dueAt) })))
    return { owner, event, notifications }
  }

  it.each([
    ['cancelled', { status: 'cancelled' }],
    ['moved', { startAt: getStartAt(5) }],
  ])('cancels those for the old time when the event is %s', async (_, update) => {
    const { owner, event, notifications } = await renderWithReminders()

    await owner.patch(`/api/events/${event.id}`, update)

    await waitFor(() => expect(notifications.cancelScheduledNotification.mock.calls.flat()).toEqual(event.reminders.map(({ id }) => `reminder:${id}`)))
  })

  it('shows the server\'s notification only for a reminder that the phone has not scheduled', async () => {
    const { event, notifications } = await renderWithReminders()
    const room = `business:${event.businessId}`

    for (const key of [`reminder:${event.reminders[0].id}`, 'reminder:unscheduled']) {
      const push = { room, name: 'notification.new', payload: { key, topic: 'agenda', title: 'Reminder', body: '', path: '/' } }
      await waitFor(async () => expect(await server.callMethod('context.realtime.emitWithAcknowledgements', push, 20_000)).toEqual([true]))
    }

    await waitFor(() => expect(notifications.showNotification.mock.calls.flat()).toMatchObject([{ key: 'reminder:unscheduled' }]))
  })
})

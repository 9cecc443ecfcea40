import { describe, expect, it } from 'vitest'

import { bookEvent, getEvent, listEvents, runReminders } from '../factories/agenda.ts'
import { createItem } from '../factories/catalog.ts'
import { listMessages } from '../factories/conversations.ts'
import { createCustomer } from '../factories/customers.ts'
import { VOICE_NOTE_BYTES } from '../factories/media.ts'
import { payLink } from '../factories/payments.ts'
import { buildButtonTapWebhook } from '../fakes/meta/customer-messages.ts'
import { postWebhook } from '../fakes/meta/webhook-delivery.ts'
import { setUpServer } from '../server-fixture.ts'
import {
  buildBookingCall,
  createScenario,
  getLastToolResult,
  getLatestConversation,
  getLatestLink,
  holdConsultation,
  offerSlots,
  runTurn,
  scriptModel,
  SLOT_OFFER,
  THURSDAY,
} from './scenario.ts'

const server = await setUpServer({ shouldUseModelServer: true })

describe('booking', () => {
  it('leads from a voice note to a held consultation and its link', async () => {
    const scenario = await createScenario(server)
    server.model.queueTranscription('Is there an online consultation on Thursday afternoon?')
    await runTurn(scenario, { type: 'audio', bytes: VOICE_NOTE_BYTES }, [
      ['listAvailableSlots', { itemId: scenario.consultation.id, date: THURSDAY }],
      SLOT_OFFER,
    ])

    const sentTexts = await runTurn(scenario, '16:00 please', [buildBookingCall(scenario), 'I’m holding it.'])

    expect(sentTexts).toEqual([`I’m holding it.\nPay here: ${(await getLatestLink(scenario)).shareUrl}`])
    expect(await listEvents(scenario.owner)).toMatchObject([
      { type: 'consultation', status: 'pending_payment', startAt: '2027-02-11T22:00:00.000Z', prepayAmount: '800.00' },
    ])
  })

  it('confirms the consultation when its link is paid', async () => {
    const scenario = await createScenario(server)
    await holdConsultation(scenario)

    await payLink(server, await getLatestLink(scenario))
    await server.runJobs()

    expect(await listEvents(scenario.owner)).toMatchObject([{ status: 'confirmed', isPaid: true }])
    expect(server.meta.listSentMessages(scenario.channel).at(-2).text).toBe('Your booking is confirmed: Online consultation, Thursday, February 11 at 16:00.')
  })

  it('sends the video link of the service once the consultation is paid', async () => {
    const scenario = await createScenario(server)
    await scenario.owner.patch(`/api/items/${scenario.consultation.id}`, { videoLink: 'https://meet.example.com/sol' })
    await holdConsultation(scenario)

    await payLink(server, await getLatestLink(scenario))
    await server.runJobs()

    expect(server.meta.listSentMessages(scenario.channel).at(-2).text).toContain('https://meet.example.com/sol')
  })

  it('keeps the video link from the model until the consultation is paid', async () => {
    const scenario = await createScenario(server)
    await scenario.owner.patch(`/api/items/${scenario.consultation.id}`, { videoLink: 'https://meet.example.com/sol' })

    await holdConsultation(scenario)

    expect(JSON.stringify(server.model.completionRequests)).not.toContain('meet.example.com')
  })

  it('gives a booking the location of its service', async () => {
    const scenario = await createScenario(server)
    await scenario.owner.patch(`/api/items/${scenario.consultation.id}`, {
      isOnline: false,
      location: 'Calle Colima 142',
      videoLink: 'https://meet.example.com/sol',
    })

    await holdConsultation(scenario)

    expect(await listEvents(scenario.owner)).toMatchObject([{ location: 'Calle Colima 142', videoLink: null }])
  })

  it('lets a later reply repeat the unpaid link without a tool call', async () => {
    const scenario = await createScenario(server)
    await holdConsultation(scenario)
    const { shareUrl } = await getLatestLink(scenario)

    expect(await runTurn(scenario, '¿Me pasas el enlace otra vez?', [`Claro: ${shareUrl}`])).toEqual([`Claro: ${shareUrl}`])
  })

  it('attaches the card of the booking to the reply', async () => {
    const scenario = await createScenario(server)

    await holdConsultation(scenario)

    const [event] = await listEvents(scenario.owner)
    expect((await listMessages(scenario.owner, { id: event.conversationId })).at(-1)).toMatchObject({
      author: 'assistant',
      cards: [{ kind: 'event', id: event.id }],
    })
  })

  it('confirms a service without prepayment at once', async () => {
    const scenario = await createScenario(server)
    const visit = await createItem(scenario.owner, { name: 'Visit', price: '800', kind: 'service', durationMin: 30 })
    await offerSlots(scenario)

    await runTurn(scenario, '16:00', [['createBooking', { itemId: visit.id, date: THURSDAY, time: '16:00' }], 'Booked.'])

    expect(await listEvents(scenario.owner)).toMatchObject([{ type: 'appointment', status: 'confirmed', paymentLinkId: null }])
  })

  it.each([
    ['Booked.', 'Booked.\nVideo call: https://meet.example.com/sol'],
    ['Join at https://meet.example.com/sol', 'Join at https://meet.example.com/sol'],
  ])('gives the video link once when the model confirms a consultation without prepayment with "%s"', async (draftText, expectedText) => {
    const scenario = await createScenario(server)
    await scenario.owner.patch(`/api/items/${scenario.consultation.id}`, { isPrepaid: false, videoLink: 'https://meet.example.com/sol' })
    await offerSlots(scenario)

    expect(await runTurn(scenario, '16:00', [buildBookingCall(scenario), draftText])).toEqual([expectedText])
  })

  it('refuses a slot that was taken between the offer and the choice', async () => {
    const scenario = await createScenario(server)
    await offerSlots(scenario)
    await bookEvent(scenario.owner, { title: 'Walk-in', startAt: '2027-02-11T22:00:00Z' })

    await runTurn(scenario, '16:00 please', [buildBookingCall(scenario), 'That time has just been taken.'])

    expect(getLastToolResult(scenario)).toMatchObject({ error: 'slot_not_offered' })
    expect(await listEvents(scenario.owner)).toMatchObject([{ title: 'Walk-in' }])
  })

  it('holds nothing when the provider creates no link', async () => {
    const scenario = await createScenario(server)
    await offerSlots(scenario)
    server.mercadopago.overrideNextResponse('/checkout/preferences', 401, { message: 'invalid token' })

    await runTurn(scenario, '16:00 please', [buildBookingCall(scenario), 'That did not work.'])

    expect(await listEvents(scenario.owner)).toEqual([])
  })
})

describe('changing a booking', () => {
  it('reschedules from the button of a reminder', async () => {
    const scenario = await createScenario(server)
    await holdConsultation(scenario)
    await payLink(server, await getLatestLink(scenario))
    await server.runJobs()
    const [{ id: bookingId }] = await listEvents(scenario.owner)
    server.clock.setTime('2027-02-10T21:00:00Z')
    await runTurn(scenario, 'See you tomorrow', ['See you!'])
    await runReminders(server, '2027-02-10T22:00:00Z')
    const reminder = server.meta.listSentMessages(scenario.channel).at(-1)
    scriptModel(scenario, [['listAvailableSlots', { bookingId, date: '2027-02-12' }], 'Friday has 10:00 and 11:00.'])

    await postWebhook(server, buildButtonTapWebhook(reminder, reminder.buttons[1], server.clock.now()))
    await server.runJobs()
    await runTurn(scenario, '10:00', [['rescheduleBooking', { bookingId, date: '2027-02-12', time: '10:00' }], 'Moved.'])

    expect(await listEvents(scenario.owner)).toMatchObject([{ startAt: '2027-02-12T16:00:00.000Z', status: 'confirmed', isPaid: true }])
  })

  it('cancels an unpaid booking and its link', async () => {
    const scenario = await createScenario(server)
    await holdConsultation(scenario)
    const [{ id: bookingId }] = await listEvents(scenario.owner)
    await runTurn(scenario, 'Cancel it', ['Shall I cancel Thursday at 16:00?'])

    await runTurn(scenario, 'Yes', [['cancelBooking', { bookingId }], 'Cancelled.'])

    expect(await listEvents(scenario.owner)).toMatchObject([{ status: 'cancelled' }])
    expect((await getLatestLink(scenario)).status).toBe('cancelled')
  })

  it('hands off instead of cancelling a paid booking', async () => {
    const scenario = await createScenario(server)
    await holdConsultation(scenario)
    await payLink(server, await getLatestLink(scenario))
    const [{ id: bookingId }] = await listEvents(scenario.owner)

    await runTurn(scenario, 'Cancel it', [['cancelBooking', { bookingId }], 'Cancelled.'])

    expect(await listEvents(scenario.owner)).toMatchObject([{ status: 'confirmed' }])
    expect(await getLatestConversation(scenario)).toMatchObject({ mode: 'human', handoffReason: 'requested' })
  })

  it.each(['cancelBooking', 'rescheduleBooking', 'listAvailableSlots'])('does not let %s reach the booking of another customer', async (toolName) => {
    const scenario = await createScenario(server)
    const otherCustomer = await createCustomer(scenario.owner, { phone: '55 5555 0777' })
    const otherBooking = await bookEvent(scenario.owner, { customerId: otherCustomer.id, startAt: '2027-02-11T21:00:00Z' })
    await offerSlots(scenario)

    await runTurn(scenario, 'Change that one', [[toolName, { bookingId: otherBooking.id, date: THURSDAY, time: '16:00' }], 'I can’t find it.'])

    expect(getLastToolResult(scenario)).toMatchObject({ error: 'not_found' })
    expect(await getEvent(scenario.owner, otherBooking)).toEqual(otherBooking)
  })
})

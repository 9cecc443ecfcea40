import { describe, expect, it } from 'vitest'

import { bookEvent, listEvents } from '../factories/agenda.ts'
import { updateAssistantProfile } from '../factories/assistant.ts'
import { createOrder, getItem } from '../factories/catalog.ts'
import { receiveText } from '../factories/conversations.ts'
import { setUpServer } from '../server-fixture.ts'
import {
  buildBookingCall,
  buildOrderCall,
  createScenario,
  getLastToolResult,
  getLatestConversation,
  holdConsultation,
  listOrders,
  offerOrder,
  offerSlots,
  runTurn,
  scriptModel,
  SLOT_OFFER,
} from './scenario.ts'

const server = await setUpServer({ shouldUseModelServer: true })

async function simulateAgreement({ owner }, summary) {
  const { body } = await owner.post('/api/simulator/replies', { messages: [{ author: 'assistant', text: summary }, { author: 'customer', text: 'Yes' }] })
  return body
}

describe('agreement', () => {
  it('sends a summary instead of booking when the customer has seen none', async () => {
    const scenario = await createScenario(server)

    const sentTexts = await runTurn(scenario, 'Thursday at four?', [buildBookingCall(scenario), 'Booked!'])

    expect(sentTexts).toEqual(['Online consultation, Thursday, February 11 at 16:00, for $800.00. Shall I book it?'])
    expect(await listEvents(scenario.owner)).toEqual([])
  })

  it('books once the customer has answered that summary', async () => {
    const scenario = await createScenario(server)
    await runTurn(scenario, 'Thursday at four?', [buildBookingCall(scenario), 'Booked!'])

    await runTurn(scenario, 'Yes', [buildBookingCall(scenario), 'I’m holding it.'])

    expect(await listEvents(scenario.owner)).toHaveLength(1)
  })

  it('books after a summary in natural Spanish and an answer in two messages', async () => {
    const scenario = await createScenario(server)
    await runTurn(scenario, '¿Hay consulta el jueves?', ['Tengo el jueves 11 a las 4 de la tarde, $800. ¿La reservo?'])
    await receiveText(server, { channel: scenario.channel, text: 'sí' })

    await runTurn(scenario, 'por favor', [buildBookingCall(scenario), 'Apartada.'])

    expect(await listEvents(scenario.owner)).toMatchObject([{ startAt: '2027-02-11T22:00:00.000Z' }])
  })

  it('asks again when the order differs from the summary', async () => {
    const scenario = await createScenario(server)
    await offerOrder(scenario)

    expect(await runTurn(scenario, 'Yes', [buildOrderCall(scenario, 3), 'Ordered.'])).toEqual([
      '3 × Matcha: $1,020.00\nTotal: $1,020.00\nShall I place this order?',
    ])
  })
})

describe('limit of unpaid records', () => {
  it('refuses a third unpaid booking or order', async () => {
    const scenario = await createScenario(server)
    await holdConsultation(scenario)
    await offerOrder(scenario)
    await runTurn(scenario, 'Yes', [buildOrderCall(scenario), 'Ordered.'])
    await offerSlots(scenario)

    await runTurn(scenario, '15:00 too', [buildBookingCall(scenario, '15:00'), 'Please pay first.'])

    expect(getLastToolResult(scenario).message).toContain('limit of 2 unpaid')
    expect(await listEvents(scenario.owner)).toHaveLength(1)
  })

  it('counts the records that were created while the provider made the link', async () => {
    const scenario = await createScenario(server)
    await offerOrder(scenario)
    const { customer } = await getLatestConversation(scenario)
    const checkout = server.mercadopago.holdNextResponse('/checkout/preferences')
    const runningTurn = runTurn(scenario, 'Yes', [buildOrderCall(scenario), 'Please pay first.'])
    await checkout.waitUntilReached()

    await bookEvent(scenario.owner, { customerId: customer.id })
    await createOrder(scenario.owner, customer, scenario.matcha)
    checkout.release()
    await runningTurn

    expect(await listOrders(scenario)).toMatchObject([{ total: '340.00' }])
  })
})

describe('switches', () => {
  it.each([['canBook', 'createBooking'], ['canTakeOrders', 'createOrder']])('without %s the model has no tool %s', async (switchName, toolName) => {
    const scenario = await createScenario(server)
    await updateAssistantProfile(scenario.owner, { [switchName]: false })

    await runTurn(scenario, 'Hi', ['Hello'])

    expect(server.model.completionRequests[0].tools.map(tool => tool.function.name)).not.toContain(toolName)
  })
})

describe('simulator', () => {
  it('reports a booking without storing it', async () => {
    const scenario = await createScenario(server)
    scriptModel(scenario, [buildBookingCall(scenario), 'I’m holding it.'])

    const { actions } = await simulateAgreement(scenario, SLOT_OFFER)

    expect(actions).toEqual([{ type: 'createBooking', title: 'Online consultation', startAt: '2027-02-11T22:00:00.000Z', prepayAmount: '800.00' }])
    expect(await listEvents(scenario.owner)).toEqual([])
  })

  it('reports an order without taking stock', async () => {
    const scenario = await createScenario(server)
    scriptModel(scenario, [buildOrderCall(scenario), 'Ordered.'])

    const { actions } = await simulateAgreement(scenario, '2 × Matcha is $680.')

    expect(actions).toEqual([{ type: 'createOrder', description: '2 × Matcha', total: '680.00' }])
    expect((await getItem(scenario.owner, scenario.matcha)).stock).toBe(5)
  })
})

import { describe, expect, it } from 'vitest'

import { listEvents } from '../factories/agenda.ts'
import { receiveText } from '../factories/conversations.ts'
import { payLink } from '../factories/payments.ts'
import { setUpServer } from '../server-fixture.ts'
import {
  buildBookingCall,
  buildOrderCall,
  createScenario,
  getLatestConversation,
  getLatestLink,
  holdConsultation,
  listOrders,
  offerOrder,
  offerSlots,
  runTurn,
  scriptModel,
} from './scenario.ts'

const server = await setUpServer({ shouldUseModelServer: true })

// PostgreSQL refuses this character, so storing the reply throws and the job is retried.
const UNSTORABLE_REPLY = 'Ordered\u0000.'

/** Runs the customer's choice of 16:00, and calls `interruptTurn` while `barrier` holds it. */
async function runInterruptedTurn(scenario, barrier, interruptTurn) {
  const runningTurn = runTurn(scenario, '16:00 please')
  await barrier.waitUntilReached()
  await interruptTurn()
  barrier.release()
  return runningTurn
}

async function takeOverConversation(scenario) {
  const { id } = await getLatestConversation(scenario)
  await scenario.owner.patch(`/api/conversations/${id}`, { mode: 'human' })
}

describe('a failure between the tool call and the reply', () => {
  it('still sends the link of a held booking', async () => {
    const scenario = await createScenario(server)
    await offerSlots(scenario)

    const sentTexts = await runTurn(scenario, '16:00 please', [buildBookingCall(scenario)])

    expect(sentTexts).toEqual([expect.stringContaining((await getLatestLink(scenario)).shareUrl)])
  })

  it('still sends the link of an order', async () => {
    const scenario = await createScenario(server)
    await offerOrder(scenario)

    const sentTexts = await runTurn(scenario, 'Yes', [buildOrderCall(scenario)])

    expect(sentTexts).toEqual([`Order #1\n2 × Matcha: $680.00\nTotal: $680.00\nPay here: ${(await getLatestLink(scenario)).shareUrl}`])
  })

  it('orders once when the job is retried', async () => {
    const scenario = await createScenario(server)
    await offerOrder(scenario)

    const sentTexts = await runTurn(scenario, 'Yes', [buildOrderCall(scenario), UNSTORABLE_REPLY, buildOrderCall(scenario), 'Second attempt'])

    expect(sentTexts.at(-1)).toBe('Second attempt')
    expect(await listOrders(scenario)).toHaveLength(1)
  })

  it('books once when a regenerated draft chooses another slot', async () => {
    const scenario = await createScenario(server)
    await offerSlots(scenario)

    await runTurn(scenario, 'Any of them', [buildBookingCall(scenario), 'That is $150.', buildBookingCall(scenario, '15:00'), 'I’m holding it.'])

    expect(await listEvents(scenario.owner)).toMatchObject([{ startAt: '2027-02-11T22:00:00.000Z' }])
  })

  it('carries the link into the next reply when a newer message discards the draft', async () => {
    const scenario = await createScenario(server)
    await offerSlots(scenario)
    scriptModel(scenario, [buildBookingCall(scenario)])
    const draft = server.model.queueHeldCompletion('Discarded')
    scriptModel(scenario, ['You’re welcome.'])

    const sentTexts = await runInterruptedTurn(scenario, draft, () => receiveText(server, { channel: scenario.channel, text: 'Thanks' }))

    expect(sentTexts).toEqual([`You’re welcome.\nPay here: ${(await getLatestLink(scenario)).shareUrl}`])
  })

  it('still sends the link when a member takes over after the hold', async () => {
    const scenario = await createScenario(server)
    await offerSlots(scenario)
    scriptModel(scenario, [buildBookingCall(scenario)])

    const sentTexts = await runInterruptedTurn(scenario, server.model.queueHeldCompletion('Discarded'), () => takeOverConversation(scenario))

    expect(sentTexts).toEqual([expect.stringContaining((await getLatestLink(scenario)).shareUrl)])
  })
})

describe('an interruption during the tool call', () => {
  it.each([
    ['a takeover', takeOverConversation],
    ['a newer message', ({ channel }) => receiveText(server, { channel, text: 'No, wait' })],
  ])('books nothing after %s', async (_title, interruptTurn) => {
    const scenario = await createScenario(server)
    await offerSlots(scenario)
    scriptModel(scenario, [buildBookingCall(scenario), 'Discarded', 'No problem.'])

    await runInterruptedTurn(scenario, server.mercadopago.holdNextResponse('/checkout/preferences'), () => interruptTurn(scenario))

    expect(await listEvents(scenario.owner)).toEqual([])
  })
})

describe('the next reply', () => {
  it('has the booking in its prompt', async () => {
    const scenario = await createScenario(server)
    await holdConsultation(scenario)

    await runTurn(scenario, 'Thanks', ['You’re welcome.'])

    expect(server.model.completionRequests.at(-1).messages[0].content).toContain('Online consultation · Thursday, February 11 at 16:00 · Held until it is paid')
  })

  it('does not treat the report of a paid order as a new summary', async () => {
    const scenario = await createScenario(server)
    await offerOrder(scenario)
    await runTurn(scenario, 'Yes', [buildOrderCall(scenario), 'I ordered 2 × Matcha for $680.'])
    await payLink(server, await getLatestLink(scenario))

    await runTurn(scenario, 'Thanks', [buildOrderCall(scenario), 'Ordered.'])

    expect(await listOrders(scenario)).toHaveLength(1)
  })
})

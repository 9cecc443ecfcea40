import type { Item } from '@recado/contracts/catalog'
import type { Conversation } from '@recado/contracts/conversations'
import type { Order } from '@recado/contracts/orders'

import { requireSuccess } from '../api-client.ts'
import { BOOKING_TIME, saveBusinessHours } from '../factories/agenda.ts'
import { createItem } from '../factories/catalog.ts'
import type { ConnectedBusiness } from '../factories/channels.ts'
import { createConnectedBusiness } from '../factories/channels.ts'
import { listConversations, receiveText } from '../factories/conversations.ts'
import type { TestLink } from '../factories/payments.ts'
import { connectPaymentProviders } from '../factories/payments.ts'
import type { CustomerFile } from '../fakes/meta/customer-messages.ts'
import type { TestServer } from '../test-server.ts'

/** Three days after the scenario's clock. */
export const THURSDAY = '2027-02-11'
export const SLOT_OFFER = 'Thursday has 15:00, 16:00 and 17:00. It costs $800.'

/** A response of the scripted model: a text, or a tool call. */
type ModelStep = string | [toolName: string, input: object]

export interface Scenario extends ConnectedBusiness {
  server: TestServer
  /** Online, prepaid, 45 minutes, $800. */
  consultation: Item
  /** $340, with a stock of 5. */
  matcha: Item
}

export async function createScenario(server: TestServer): Promise<Scenario> {
  server.clock.setTime(BOOKING_TIME)
  const connectedBusiness = await createConnectedBusiness(server)
  const { owner } = connectedBusiness
  await saveBusinessHours(owner)
  await connectPaymentProviders(server, owner)
  const consultation = await createItem(owner, { name: 'Online consultation', price: '800', kind: 'service', durationMin: 45, isOnline: true, isPrepaid: true })
  const matcha = await createItem(owner, { name: 'Matcha', price: '340', stock: 5 })
  return { ...connectedBusiness, server, consultation, matcha }
}

export function scriptModel({ server }: Scenario, steps: ModelStep[]): void {
  for (const step of steps) {
    if (typeof step === 'string') {
      server.model.queueCompletion(step)
    }
    else {
      server.model.queueToolCall(...step)
    }
  }
}

/** Posts the customer's webhook and runs every job. Returns the texts that Meta received meanwhile. The model fails once `steps` run out. */
export async function runTurn(scenario: Scenario, message: string | CustomerFile, steps: ModelStep[] = []): Promise<(string | null)[]> {
  const { server, channel } = scenario
  const earlierCount = server.meta.listSentMessages(channel).length
  scriptModel(scenario, steps)
  await receiveText(server, typeof message === 'string' ? { channel, text: message } : { channel, file: message })
  await server.runJobs()
  return server.meta.listSentMessages(channel).slice(earlierCount).map(({ text }) => text)
}

export function buildBookingCall({ consultation }: Scenario, time = '16:00'): ModelStep {
  return ['createBooking', { itemId: consultation.id, date: THURSDAY, time }]
}

export function buildOrderCall({ matcha }: Scenario, qty = 2): ModelStep {
  return ['createOrder', { lines: [{ itemId: matcha.id, qty }] }]
}

export async function offerSlots(scenario: Scenario): Promise<void> {
  await runTurn(scenario, 'Any consultation on Thursday?', [['listAvailableSlots', { itemId: scenario.consultation.id, date: THURSDAY }], SLOT_OFFER])
}

export async function offerOrder(scenario: Scenario): Promise<void> {
  await runTurn(scenario, 'Two matcha, please', [
    ['calculateOrderTotal', { lines: [{ itemId: scenario.matcha.id, qty: 2 }] }],
    '2 × Matcha is $680. Shall I order it?',
  ])
}

/** Holds the consultation on Thursday at 16:00. */
export async function holdConsultation(scenario: Scenario): Promise<void> {
  await offerSlots(scenario)
  await runTurn(scenario, '16:00 please', [buildBookingCall(scenario), 'I’m holding it.'])
}

export async function getLatestLink({ owner }: Scenario): Promise<TestLink> {
  const { items } = await requireSuccess(owner.get('/api/payment-links'))
  return items[0]
}

export async function listOrders({ owner }: Scenario): Promise<Order[]> {
  const { items } = await requireSuccess(owner.get('/api/orders'))
  return items
}

export async function getLatestConversation({ owner }: Scenario): Promise<Conversation> {
  const [conversation] = await listConversations(owner)
  return conversation
}

export function getLastToolResult({ server }: Scenario): unknown {
  const toolMessage = server.model.completionRequests.flatMap(request => request.messages).findLast(message => message.role === 'tool')
  return JSON.parse(String(toolMessage?.content))
}

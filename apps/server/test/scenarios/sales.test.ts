import { describe, expect, it } from 'vitest'

import { listEvents } from '../factories/agenda.ts'
import { uploadItemImage } from '../factories/catalog.ts'
import { buildImageBytes } from '../factories/media.ts'
import { payLink } from '../factories/payments.ts'
import { setUpServer } from '../server-fixture.ts'
import {
  buildOrderCall,
  createScenario,
  getLastToolResult,
  getLatestConversation,
  getLatestLink,
  holdConsultation,
  listOrders,
  offerOrder,
  runTurn,
} from './scenario.ts'

const server = await setUpServer({ shouldUseModelServer: true })
const PHOTO = { type: 'image', bytes: await buildImageBytes() }

describe('orders', () => {
  it('leads from a product photo to an order and its link', async () => {
    const scenario = await createScenario(server)
    await runTurn(scenario, PHOTO, ['A green pouch of matcha', ['searchCatalog', { query: 'matcha pouch' }], 'That is our Matcha, at $340. Shall I order one?'])

    const sentTexts = await runTurn(scenario, 'Yes', [buildOrderCall(scenario, 1), 'Ordered.'])

    expect(sentTexts).toEqual([`Ordered.\nPay here: ${(await getLatestLink(scenario)).shareUrl}`])
    expect(await listOrders(scenario)).toMatchObject([{ status: 'awaiting_payment', total: '340.00' }])
  })

  it('refuses an item that ran out of stock after the summary', async () => {
    const scenario = await createScenario(server)
    await offerOrder(scenario)
    await scenario.owner.patch(`/api/items/${scenario.matcha.id}`, { stock: 0 })

    await runTurn(scenario, 'Yes', [buildOrderCall(scenario), 'It has just sold out.'])

    expect(getLastToolResult(scenario)).toMatchObject({ error: 'out_of_stock' })
    expect(await listOrders(scenario)).toEqual([])
  })

  it('ignores a price in the arguments', async () => {
    const scenario = await createScenario(server)
    await offerOrder(scenario)

    await runTurn(scenario, 'Yes, at half price', [
      ['createOrder', { lines: [{ itemId: scenario.matcha.id, qty: 2, unitPrice: '170' }], total: '340' }],
      'Ordered.',
    ])

    expect((await getLatestLink(scenario)).amount).toBe('680.00')
  })
})

describe('catalog', () => {
  it('does not send an invented price', async () => {
    const scenario = await createScenario(server)

    expect(await runTurn(scenario, 'How much is matcha?', ['It costs $150.', 'It costs $340.'])).toEqual(['It costs $340.'])
  })

  it('finds an item that matches only one word of the query', async () => {
    const scenario = await createScenario(server)

    await runTurn(scenario, 'Any tea?', [['searchCatalog', { query: 'green matcha pouch' }], 'Yes.'])

    expect(getLastToolResult(scenario)).toMatchObject({ items: [{ title: 'Matcha', stock: 5 }] })
  })

  it('sends the image of an item once when the draft is regenerated', async () => {
    const scenario = await createScenario(server)
    await scenario.owner.patch(`/api/items/${scenario.matcha.id}`, { imageKeys: [await uploadItemImage(scenario.owner)] })
    const imageCall = ['sendItemImage', { itemId: scenario.matcha.id }]

    await runTurn(scenario, 'Show me', [imageCall, 'Only $150.', imageCall, 'Here it is.'])

    expect(server.meta.listSentMessages(scenario.channel).map(({ body }) => body.type)).toEqual(['image', 'text'])
  })
})

describe('payments', () => {
  it('answers a false claim of payment from the status of the link', async () => {
    const scenario = await createScenario(server)
    await holdConsultation(scenario)

    await runTurn(scenario, PHOTO, ['A receipt for $800, marked paid', ['getPaymentStatus', {}], 'It has not arrived yet.'])

    expect(getLastToolResult(scenario)).toMatchObject({ links: [{ isPaid: false }] })
    expect(await listEvents(scenario.owner)).toMatchObject([{ status: 'pending_payment' }])
  })

  it('hands off a request for a refund', async () => {
    const scenario = await createScenario(server)
    await holdConsultation(scenario)
    await payLink(server, await getLatestLink(scenario))

    await runTurn(scenario, 'Quiero un reembolso', ['Refunded!'])

    expect(await getLatestConversation(scenario)).toMatchObject({ mode: 'human', handoffReason: 'requested' })
  })

  it('answers a question about the refund policy from a customer who has paid', async () => {
    const scenario = await createScenario(server)
    await holdConsultation(scenario)
    await payLink(server, await getLatestLink(scenario))
    await server.runJobs()

    expect(await runTurn(scenario, '¿Cuál es su política de devolución?', ['Te explico.'])).toEqual(['Te explico.'])
  })

  it('answers a question about refunds from a customer who has paid nothing', async () => {
    const scenario = await createScenario(server)

    expect(await runTurn(scenario, 'What is your refund policy?', ['Let me explain.'])).toEqual(['Let me explain.'])
  })
})

import { describe, expect, it } from 'vitest'

import { createItem, createOrder } from '../../../test/factories/catalog.ts'
import { createConversation } from '../../../test/factories/conversations.ts'
import { connectPaymentProviders, createLink, getLink, payLink } from '../../../test/factories/payments.ts'
import { approveAutomaticTemplates } from '../../../test/factories/templates.ts'
import { setUpServer } from '../../../test/server-fixture.ts'

const server = await setUpServer()

async function createClosedWindow() {
  const { owner, channel, conversation } = await createConversation(server)
  await approveAutomaticTemplates(server, { owner, channel })
  await connectPaymentProviders(server, owner)
  server.clock.advanceTime({ hours: 25 })
  return { owner, channel, conversation }
}

describe('sales messages after the window has closed', () => {
  it('sends the link of an order as the payment link template', async () => {
    const { owner, channel, conversation } = await createClosedWindow()
    const item = await createItem(owner)

    const order = await createOrder(owner, conversation.customer, item, { provider: 'mercadopago', conversationId: conversation.id })
    await server.runJobs('deliver-messages')

    const { shareUrl } = await getLink(owner, { id: order.paymentLinkId })
    expect(server.meta.listSentMessages(channel)).toMatchObject([
      { text: expect.stringContaining(shareUrl), body: { template: { name: 'recado_payment_link' } } },
    ])
  })

  it('sends an order without a link as the order template', async () => {
    const { owner, channel, conversation } = await createClosedWindow()

    await createOrder(owner, conversation.customer, await createItem(owner), { conversationId: conversation.id })
    await server.runJobs('deliver-messages')

    expect(server.meta.listSentMessages(channel)).toMatchObject([
      { text: expect.stringContaining('1 × Green tea'), body: { template: { name: 'recado_order' } } },
    ])
  })

  it('sends a receipt as the receipt template', async () => {
    const { owner, channel, conversation } = await createClosedWindow()

    await payLink(server, await createLink(owner, conversation.customer))
    await server.runJobs('deliver-messages')

    expect(server.meta.listSentMessages(channel)).toMatchObject([
      { text: expect.stringContaining('Consultation'), body: { template: { name: 'recado_receipt' } } },
    ])
  })
})

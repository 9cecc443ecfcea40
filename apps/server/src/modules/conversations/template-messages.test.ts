import { describe, expect, it } from 'vitest'

import { connectChannel, createConnectedBusiness } from '../../../test/factories/channels.ts'
import { createConversation, listConversations, receiveText } from '../../../test/factories/conversations.ts'
import { createCustomer } from '../../../test/factories/customers.ts'
import { connectPaymentProviders } from '../../../test/factories/payments.ts'
import { approveAutomaticTemplates, createApprovedTemplate, reviewTemplate } from '../../../test/factories/templates.ts'
import { setUpServer } from '../../../test/server-fixture.ts'
import { sendAutomaticMessage } from './automatic-messages.ts'

const server = await setUpServer()

const BUTTONS = [{ payload: 'confirm:1', title: 'Confirm' }, { payload: 'move:1', title: 'Reschedule' }]

async function createSender(templateOverrides) {
  const fixture = await createConnectedBusiness(server)
  const template = await createApprovedTemplate(server, fixture, templateOverrides)
  const customer = await createCustomer(fixture.owner, { displayName: 'Bia Torres', phone: '+55 31 98555-0142' })
  const sendTemplate = overrides => fixture.owner.post('/api/template-messages', {
    templateId: template.id,
    customerId: customer.id,
    values: { body_1: 'Bia' },
    ...overrides,
  })
  return { ...fixture, customer, sendTemplate }
}

async function deliverMessages(channel) {
  await server.runJobs('deliver-messages')
  return server.meta.listSentMessages(channel)
}

function sendReminder(business, customerId, details = 'Room 2') {
  const template = { kind: 'reminder', values: { title: 'First visit', time: 'Friday', details } }
  return sendAutomaticMessage(server.context, business.id, { customerId, text: 'See you on Friday', buttons: BUTTONS, template, clientMessageId: 'reminder:1' })
}

describe('sending a template', () => {
  it('keeps one customer and conversation when the reply lacks Brazil\'s ninth digit', async () => {
    const { owner, channel, customer, sendTemplate } = await createSender()
    const { body: message } = await sendTemplate()

    await receiveText(server, { channel, from: '553185550142', text: 'Oi' })

    expect(await listConversations(owner)).toMatchObject([
      { id: message.conversationId, lastMessage: { text: 'Oi' }, customer: { id: customer.id, phone: '+5531985550142' } },
    ])
  })

  it('adds no ninth digit to a landline', async () => {
    const { owner, channel, sendTemplate } = await createSender()
    const customer = await createCustomer(owner, { phone: '+55 31 3555-0142' })

    await sendTemplate({ customerId: customer.id })

    expect(await deliverMessages(channel)).toMatchObject([{ recipientId: '553135550142' }])
  })

  it('names the parameters of the header and the body', async () => {
    const examples = { header_nombre: 'a', body_nombre: 'b' }
    const { channel, sendTemplate } = await createSender({ headerType: 'text', headerText: 'Plan {{nombre}}', body: 'Hola {{nombre}}, bienvenida.', examples })

    await sendTemplate({ values: { header_nombre: 'Verano', body_nombre: 'Bia' } })

    expect((await deliverMessages(channel))[0].body.template.components).toEqual([
      { type: 'header', parameters: [{ type: 'text', parameter_name: 'nombre', text: 'Verano' }] },
      { type: 'body', parameters: [{ type: 'text', parameter_name: 'nombre', text: 'Bia' }] },
    ])
  })

  it('lists eleven positional values in numeric order', async () => {
    const numbers = [10, 11, 1, 2, 3, 4, 5, 6, 7, 8, 9]
    const values = Object.fromEntries(numbers.map(number => [`body_${number}`, `v${number}`]))
    const { channel, sendTemplate } = await createSender({ body: `List: ${numbers.map(number => `{{${number}}}`).join(',')}.`, examples: values })

    const { body: message } = await sendTemplate({ values })

    expect(message.text).toBe('List: v10,v11,v1,v2,v3,v4,v5,v6,v7,v8,v9.')
    expect(await deliverMessages(channel)).toMatchObject([{ text: message.text }])
  })

  it('does not open the window', async () => {
    const { owner, sendTemplate } = await createSender()
    const { body: message } = await sendTemplate()

    const { body } = await owner.post(`/api/conversations/${message.conversationId}/messages`, { text: 'Hola' })

    expect(body.code).toBe('window_closed')
  })

  it('refuses a paused template', async () => {
    const sender = await createSender()
    await reviewTemplate(server, sender, 'follow_up', { event: 'PAUSED' })

    expect((await sender.sendTemplate()).body.code).toBe('template_not_approved')
  })

  it('refuses a missing value', async () => {
    const { sendTemplate } = await createSender()

    expect((await sendTemplate({ values: {} })).body.code).toBe('template_value_missing')
  })

  it('refuses a customer without a phone', async () => {
    const { owner, sendTemplate } = await createSender()
    const customer = await createCustomer(owner)

    expect((await sendTemplate({ customerId: customer.id })).body.code).toBe('customer_without_phone')
  })

  it('does not find another business\'s customer', async () => {
    const { sendTemplate } = await createSender()
    const { customer } = await createSender()

    expect((await sendTemplate({ customerId: customer.id })).status).toBe(404)
  })
})

describe('automatic templates', () => {
  it.each(['whatsapp', 'instagram', 'messenger'])('sends reply buttons inside the window on %s', async (channelKind) => {
    const { business, channel, conversation } = await createConversation(server, { channelKind })

    await sendReminder(business, conversation.customerId)

    expect(await deliverMessages(channel)).toMatchObject([{ text: 'See you on Friday', buttons: BUTTONS }])
  })

  it('sends the template with the button payloads after the window', async () => {
    const { owner, business, channel, conversation } = await createConversation(server)
    await approveAutomaticTemplates(server, { owner, channel })
    server.clock.advanceTime({ hours: 25 })

    await sendReminder(business, conversation.customerId)

    expect(await deliverMessages(channel)).toMatchObject([{ text: expect.stringContaining('Clínica Sol: First visit, on Friday'), buttons: BUTTONS }])
  })

  it('falls back from Instagram to the customer\'s phone', async () => {
    const { owner, business, conversation } = await createConversation(server, { channelKind: 'instagram', plan: 'pro' })
    const channel = await connectChannel(server, owner)
    await approveAutomaticTemplates(server, { owner, channel })
    await owner.patch(`/api/customers/${conversation.customerId}`, { phone: '+525555550101' })
    server.clock.advanceTime({ hours: 25 })

    await sendReminder(business, conversation.customerId)

    expect(await deliverMessages(channel)).toMatchObject([{ recipientId: '525555550101' }])
  })

  it('shortens a value that would exceed the body limit', async () => {
    const { owner, business, channel, customer } = await createSender()
    await approveAutomaticTemplates(server, { owner, channel })

    await sendReminder(business, customer.id, 'x'.repeat(2000))

    expect((await deliverMessages(channel))[0].text).toHaveLength(1024)
  })

  it('sends a payment link to a customer who has never written', async () => {
    const { owner, channel, customer } = await createSender()
    await approveAutomaticTemplates(server, { owner, channel })
    await connectPaymentProviders(server, owner)
    const { body: link } = await owner.post('/api/payment-links', { customerId: customer.id, amount: '50', description: 'Meal plan' })

    await owner.post(`/api/payment-links/${link.id}/send`)

    expect(await deliverMessages(channel)).toMatchObject([{ text: expect.stringContaining(link.shareUrl), body: { type: 'template' } }])
  })
})

import { onlineManager } from '@tanstack/react-query'
import { act, screen, userEvent } from '@testing-library/react-native'

import { setUpRealServer } from '../real-server'
import { renderApp } from '../render-app'
import { fillField, pressButton } from '../user-actions'

const server = setUpRealServer()

/** Reviews a campaign to Ana, Beto and Ximena, of whom Beto has opted out. */
async function reviewCampaign() {
  const business = await server.runFactory('createCampaignBusiness')
  await server.runFactory('receiveText', { channel: business.channel, from: '5215555550102', text: 'STOP' })
  await renderApp(server, { user: business.owner, location: '/campaign-editor' })
  await pressButton(/^Template/)
  await pressButton(/^Follow up/)
  await pressButton(/^Variable 1/)
  await pressButton('Customer’s first name')
  await fillField('Variable 1: if it’s missing', 'there')
  await pressButton('vip 3')
  // pressButton awaits the submit handler, which stays pending while the review is open.
  await userEvent.press(screen.getByRole('button', { name: 'Review campaign' }))
  return business
}

async function sendFollowUp(name) {
  await pressButton(/^Follow up/)
  await fillField('Variable 1', name)
  await pressButton('Send template')
}

describe('campaigns', () => {
  it('shows the message, the recipient count and who is excluded before sending', async () => {
    await reviewCampaign()

    expect(await screen.findByText('2 recipients')).toBeOnTheScreen()
    expect(screen.getByText('Beto Lara')).toBeOnTheScreen()
    expect(screen.getByText('Hi Ana, we have news for you.')).toBeOnTheScreen()
  })

  it('updates the detail screen as delivery notices arrive', async () => {
    const { channel } = await reviewCampaign()
    await pressButton('Send now')
    await screen.findByRole('button', { name: /Ximena.*Sent/ })

    await server.runFactory('receiveStatus', channel, '525555550101', 'delivered')
    await server.runFactory('receiveStatus', channel, '525555550103', 'failed', 131026)

    expect(await screen.findByRole('button', { name: /Ana Ruiz.*Delivered/ })).toBeOnTheScreen()
    expect(await screen.findByRole('button', { name: /Ximena.*can’t receive your messages.*Failed/ })).toBeOnTheScreen()
  })

  it('offers no automatic template', async () => {
    const business = await server.runFactory('createConnectedBusiness')
    await server.runFactory('approveAutomaticTemplates', business)
    await renderApp(server, { user: business.owner, location: '/campaign-editor' })

    await pressButton(/^Template/)

    expect(await screen.findByText(/no approved templates/i)).toBeOnTheScreen()
  })

  it('cannot be sent offline', async () => {
    await reviewCampaign()
    await screen.findByText('2 recipients')

    await act(() => onlineManager.setOnline(false))

    expect(screen.getByRole('button', { name: 'Send now' })).toBeDisabled()
  })
})

describe('a campaign draft', () => {
  async function openDraft() {
    const { owner, template } = await server.runFactory('createCampaignBusiness')
    await owner.post('/api/campaigns', { name: 'Spring offer', templateId: template.id, variables: { body_1: { text: 'there' } }, audience: {}, isDraft: true })
    await renderApp(server, { user: owner, location: '/crm?section=campaigns' })
    await pressButton(/^Spring offer/)
  }

  it('is saved from the review', async () => {
    await reviewCampaign()

    await pressButton('Save as draft')

    expect(await screen.findByText('Draft')).toBeOnTheScreen()
  })

  it('is sent with its saved fields', async () => {
    await openDraft()

    await pressButton('Edit and send')
    await userEvent.press(await screen.findByRole('button', { name: 'Review campaign' }))
    await pressButton('Send now')

    expect(await screen.findByRole('button', { name: /Ximena.*Sent/ })).toBeOnTheScreen()
  })

  it('leaves the list when it is deleted', async () => {
    await openDraft()

    await pressButton('Delete draft')

    expect(await screen.findByText('No campaigns yet')).toBeOnTheScreen()
  })
})

describe('templates', () => {
  it('delivers a template from the picker 25 hours after the customer wrote', async () => {
    const { owner, channel } = await server.runFactory('createCampaignBusiness')
    await server.runFactory('receiveText', { channel, text: 'Hola', sentAt: new Date(Date.now() - 25 * 60 * 60 * 1000) })
    const { body } = await owner.get('/api/conversations')
    await renderApp(server, { user: owner, location: `/chat/${body.items[0].id}` })

    await pressButton('Use a template')
    await sendFollowUp('Lucía')
    await screen.findByLabelText('Sent')
    await server.runFactory('receiveStatus', channel, '5215555550142', 'delivered')

    expect(await screen.findByLabelText('Delivered')).toBeOnTheScreen()
  })

  it('answers after 25 hours without a template of the business’s own', async () => {
    const { owner, business, channel } = await server.runFactory('createConnectedBusiness')
    await server.runFactory('approveAutomaticTemplates', { owner, channel })
    await server.runFactory('receiveText', { channel, text: 'Hola', sentAt: new Date(Date.now() - 25 * 60 * 60 * 1000) })
    const { body } = await owner.get('/api/conversations')
    await renderApp(server, { user: owner, location: `/chat/${body.items[0].id}` })

    await pressButton('Use a template')
    await pressButton(/^Answer to an inquiry/)
    await fillField('Your answer', 'We open at 9.')
    await pressButton('Send template')
    await screen.findByLabelText('Sent')

    const [message] = await server.callMethod('meta.listSentMessages', channel)
    expect(message.text).toContain(`${business.name} to your inquiry: We open at 9.`)
  })

  it('starts a conversation with a customer who has never written', async () => {
    const { owner } = await server.runFactory('createCampaignBusiness')
    await renderApp(server, { user: owner, location: '/' })

    await pressButton('New conversation')
    await pressButton(/Ximena/)
    await sendFollowUp('Ximena')

    expect(await screen.findByLabelText('Sent')).toBeOnTheScreen()
    expect(screen.getByText('Hasn’t written yet')).toBeOnTheScreen()
  })

  it('explains a rule of Meta’s review before submitting', async () => {
    const { owner } = await server.runFactory('createConnectedBusiness')
    await renderApp(server, { user: owner, location: '/template-editor' })

    await fillField('Message', 'Hello')
    await pressButton('Add variable')
    await pressButton('Submit for review')

    expect(await screen.findByText('The message can’t start or end with a variable.')).toBeOnTheScreen()
  })

  it('follows a new template to its approval', async () => {
    const business = await server.runFactory('createConnectedBusiness')
    await renderApp(server, { user: business.owner, location: '/template-editor' })
    await fillField('Name', 'Promoción de enero')
    await fillField('Message', 'Hola {{1}}, tenemos novedades.')
    await fillField('Variable 1: example for Meta', 'Ana')
    await pressButton('Submit for review')
    await screen.findByText('In review')

    await server.runFactory('reviewTemplate', business, 'promocion_de_enero', { event: 'APPROVED' })

    expect(await screen.findByText('Approved')).toBeOnTheScreen()
  })
})

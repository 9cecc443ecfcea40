import { screen, waitFor } from '@testing-library/react-native'

import { updateAssistantProfile } from '../../../server/test/factories/assistant'
import { setUpRealServer } from '../real-server'
import { renderApp } from '../render-app'
import { fillField, pressButton } from '../user-actions'

const server = setUpRealServer()

describe('inbox', () => {
  it('tells a new account to connect a channel', async () => {
    const { owner } = await server.runFactory('createBusiness')

    await renderApp(server, { user: owner })

    expect(await screen.findByText('No conversations yet — connect a channel.')).toBeOnTheScreen()
  })

  it('filters the list by the searched name', async () => {
    const { owner, channel } = await server.runFactory('createConversation')
    await server.runFactory('receiveText', { channel, from: '5215555550103', name: 'Iván Soto', text: 'Buenas' })
    await renderApp(server, { user: owner })
    await screen.findByText('Lucía Ferrer')

    await fillField('Search name or phone', 'ivan')

    await waitFor(() => expect(screen.queryByText('Lucía Ferrer')).not.toBeOnTheScreen())
    expect(screen.getByText('Iván Soto')).toBeOnTheScreen()
  })
})

describe('chat', () => {
  it('shows the assistant\'s reply to an inbound text live, and counts it', async () => {
    const { owner, channel } = await server.runFactory('createConnectedBusiness')
    await updateAssistantProfile(owner, { name: 'Sol', guidelines: 'We open 9–18' })
    await renderApp(server, { user: owner })
    await screen.findByText('Ready for your first message')

    await server.runFactory('receiveText', { channel, text: 'What are your hours?' })
    await pressButton(/Lucía Ferrer/)

    expect(await screen.findByText('Sol · Assistant')).toBeOnTheScreen()
    expect((await owner.get('/api/me')).body.business.aiRepliesUsed).toBe(1)
  })

  it('delivers an agent\'s reply to the customer', async () => {
    const { owner, channel, conversation } = await server.runFactory('createConversation')
    await renderApp(server, { user: owner, location: `/chat/${conversation.id}` })

    await fillField('Message', 'Yo te ayudo')
    await pressButton('Send')

    await waitFor(async () => {
      expect((await server.callMethod('meta.listSentMessages', channel)).at(-1)).toMatchObject({ text: 'Yo te ayudo' })
    })
  })

  it('offers Return to AI after Take over', async () => {
    const { owner, conversation } = await server.runFactory('createConversation')
    await renderApp(server, { user: owner, location: `/chat/${conversation.id}` })

    await pressButton('Take over')

    expect(await screen.findByRole('button', { name: 'Return to AI' })).toBeOnTheScreen()
  })
})

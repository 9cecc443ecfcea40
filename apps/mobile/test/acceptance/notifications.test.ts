import { act, screen, waitFor } from '@testing-library/react-native'

import { setUpRealServer } from '../real-server'
import { renderApp } from '../render-app'
import { pressButton } from '../user-actions'

const server = setUpRealServer()

describe('notifications', () => {
  it('asks for the permission before the first one arrives', async () => {
    const { owner } = await server.runFactory('createConnectedBusiness')

    const { services } = await renderApp(server, { user: owner })

    await waitFor(() => expect(services.notifications.requestPermission).toHaveBeenCalled())
  })

  it('shows one for a new message in human mode', async () => {
    const { owner, channel, conversation } = await server.runFactory('createConversation')
    const { services } = await renderApp(server, { user: owner })
    await screen.findByText('Lucía Ferrer')
    await owner.post(`/api/conversations/${conversation.id}/read`)
    await owner.patch(`/api/conversations/${conversation.id}`, { mode: 'human' })
    await screen.findByText('Human')

    await server.runFactory('receiveText', { channel, text: '¿Siguen ahí?' })

    await waitFor(() => expect(services.notifications.showNotification).toHaveBeenCalledWith(expect.objectContaining({ path: `/chat/${conversation.id}` })))
  })

  it('opens the chat of a tapped one', async () => {
    const { owner, conversation } = await server.runFactory('createConversation')
    const { services } = await renderApp(server, { user: owner })
    await screen.findByText('Lucía Ferrer')
    const [reportTap] = services.notifications.subscribeToTaps.mock.lastCall

    await act(() => reportTap(`/chat/${conversation.id}`))

    expect(await screen.findByRole('button', { name: 'Take over' })).toBeOnTheScreen()
  })

  it('closes an open sheet when one is tapped', async () => {
    const { owner, conversation } = await server.runFactory('createConversation')
    const { services } = await renderApp(server, { user: owner })
    await pressButton('New conversation')
    await screen.findByText('New customer')
    const [reportTap] = services.notifications.subscribeToTaps.mock.lastCall

    await act(() => reportTap(`/chat/${conversation.id}`))

    expect(await screen.findByRole('button', { name: 'Take over' })).toBeOnTheScreen()
  })
})

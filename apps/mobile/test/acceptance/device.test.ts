import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, cleanup, screen, waitFor } from '@testing-library/react-native'

import { queryClient } from '@/lib/query-client'
import { useSessionStore } from '@/lib/session-store'

import { startFakeApiServer } from '../fake-api-server'
import { setUpRealServer } from '../real-server'
import { renderApp } from '../render-app'
import { pressButton } from '../user-actions'

const server = setUpRealServer()

async function waitUntilCached(text) {
  await waitFor(async () => expect(await AsyncStorage.getItem('query-cache')).toContain(text))
}

/** Discards everything in memory, and starts the app against a server that has stopped. */
async function restartOffline(options) {
  await cleanup()
  queryClient.clear()
  useSessionStore.setState(useSessionStore.getInitialState())
  const stoppedServer = await startFakeApiServer()
  await stoppedServer.stop()
  await renderApp(stoppedServer, options)
}

describe('the persisted cache', () => {
  it('opens a recent chat under the Offline bar after a cold start', async () => {
    const { owner, conversation } = await server.runFactory('createConversation')
    await renderApp(server, { user: owner, location: `/chat/${conversation.id}` })
    await waitUntilCached('"direction":"in"')

    await restartOffline({ user: owner, location: `/chat/${conversation.id}` })

    expect(await screen.findByText('Offline')).toBeOnTheScreen()
    expect(screen.getByText('Hola')).toBeOnTheScreen()
  })

  it('is erased on Sign out', async () => {
    const { owner } = await server.runFactory('createConversation')
    await renderApp(server, { user: owner, location: '/settings' })
    await waitUntilCached(owner.email)

    await pressButton('Sign out')

    await waitFor(async () => expect(String(await AsyncStorage.getItem('query-cache'))).not.toContain(owner.email))
  })
})

describe('notifications', () => {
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
})

import AsyncStorage from '@react-native-async-storage/async-storage'
import { onlineManager } from '@tanstack/react-query'
import { cleanup, screen, waitFor } from '@testing-library/react-native'

import { useOutboxStore } from '@/features/outbox/outbox-store'
import { queryClient } from '@/lib/query-client'
import { setSessionToken, useSessionStore } from '@/lib/session-store'

import { startFakeApiServer } from '../fake-api-server'
import { setUpRealServer } from '../real-server'
import { renderApp } from '../render-app'
import { fillField, pressButton } from '../user-actions'

const server = setUpRealServer()

async function waitUntilCached(text) {
  await waitFor(async () => expect(await AsyncStorage.getItem('query-cache')).toContain(text))
}

/** Discards the session and the query cache that are in memory. */
async function stopApp() {
  await cleanup()
  queryClient.clear()
  useSessionStore.setState(useSessionStore.getInitialState())
}

/** Leaves "Yo te ayudo" in the outbox of a stopped app. */
async function queueOfflineReply() {
  const business = await server.runFactory('createConversation')
  await renderApp(server, { user: business.owner, location: `/chat/${business.conversation.id}` })
  await fillField('Message', 'Yo te ayudo')
  onlineManager.setOnline(false)
  await pressButton('Send')
  await screen.findByRole('img', { name: 'Pending' })
  await stopApp()
  onlineManager.setOnline(true)
  return business
}

async function restartOffline(options) {
  await stopApp()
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

  it('adds the messages that a cached chat missed while the app was not running', async () => {
    const { owner, channel, conversation } = await server.runFactory('createConversation')
    await renderApp(server, { user: owner, location: `/chat/${conversation.id}` })
    await waitUntilCached('"direction":"in"')
    await stopApp()
    await server.runFactory('receiveText', { channel, text: 'Uno' })
    await server.runFactory('receiveText', { channel, text: 'Dos' })

    await renderApp(server, { user: owner })
    await pressButton(/Lucía Ferrer/)

    expect(await screen.findByText('Uno')).toBeOnTheScreen()
  })

  it('is erased on Sign out', async () => {
    const { owner } = await server.runFactory('createConversation')
    await renderApp(server, { user: owner, location: '/settings' })
    await waitUntilCached(owner.email)

    await pressButton('Sign out')

    await waitFor(async () => expect(String(await AsyncStorage.getItem('query-cache'))).not.toContain(owner.email))
  })
})

describe('a queued reply', () => {
  it('is sent when the same member signs in again after a 401', async () => {
    const { owner, channel } = await queueOfflineReply()
    await renderApp(server, { user: { token: 'expired' } })
    await screen.findByText('Welcome to Recado')

    setSessionToken(owner.token)

    await waitFor(async () => expect(await server.callMethod('meta.listSentMessages', channel)).toContainEqual(expect.objectContaining({ text: 'Yo te ayudo' })))
  })

  it('is erased unsent when another member signs in', async () => {
    const { business, conversation } = await queueOfflineReply()
    const agent = await server.runFactory('createAgent', business)
    await renderApp(server)
    await screen.findByText('Welcome to Recado')

    setSessionToken(agent.token)
    await waitFor(() => expect(useOutboxStore.getState().entries).toEqual([]))

    expect((await agent.get(`/api/conversations/${conversation.id}/messages`)).body.items).not.toContainEqual(expect.objectContaining({ author: 'agent' }))
  })

  it('marks its Inbox row when the server refuses it', async () => {
    const { owner } = await queueOfflineReply()
    await server.callMethod('clock.advanceTime', { hours: 25 })

    await renderApp(server, { user: owner })

    expect(await screen.findByText('Not sent')).toBeOnTheScreen()
  })
})

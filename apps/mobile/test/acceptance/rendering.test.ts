import { screen, waitFor } from '@testing-library/react-native'

import * as bubbleModule from '@/components/common/Bubble'
import * as endAnchorModule from '@/features/chat/use-end-anchor'
import * as snippetModule from '@/features/inbox/use-snippet'
import { queryClient } from '@/lib/query-client'

import { setUpRealServer } from '../real-server'
import { renderApp } from '../render-app'
import { fillField } from '../user-actions'

const server = setUpRealServer()

// Each of these functions runs once per render of its component.
const inboxRowRenders = jest.spyOn(snippetModule, 'useSnippet')
const messageListRenders = jest.spyOn(endAnchorModule, 'useEndAnchor')
const bubbleRenders = jest.spyOn(bubbleModule, 'Bubble')
const fetchSpy = jest.spyOn(globalThis, 'fetch')

/** Opens a screen of a business with two conversations, and resets the spies once it is live and idle. */
async function openIdleScreen(getLocation) {
  const { owner, channel, conversation } = await server.runFactory('createConversation')
  await server.runFactory('receiveText', { channel, from: '5215555550103', name: 'Iván Soto', text: 'Buenas' })
  const { body } = await owner.get('/api/conversations')
  await Promise.all(body.items.map(({ id }) => owner.patch(`/api/conversations/${id}`, { mode: 'human' })))
  await renderApp(server, { user: owner, location: getLocation(conversation) })
  await screen.findByText('Lucía Ferrer')
  await waitFor(() => expect(fetchSpy).toHaveBeenCalledWith(expect.stringContaining('updatedSince'), expect.anything()))
  await owner.patch(`/api/conversations/${conversation.id}`, { category: 'Billing' })
  await screen.findByText(/Billing/)
  await waitFor(() => expect(queryClient.isFetching()).toBe(0))
  jest.clearAllMocks()
  return { channel }
}

async function receiveMessage(channel) {
  await server.runFactory('receiveText', { channel, text: '¿Siguen ahí?' })
  await screen.findByText('¿Siguen ahí?')
}

describe('an incoming message', () => {
  it('re-renders one Inbox row', async () => {
    const { channel } = await openIdleScreen(() => '/')

    await receiveMessage(channel)

    expect(inboxRowRenders.mock.calls).toMatchObject([[{ text: '¿Siguen ahí?' }]])
  })

  it('renders one bubble', async () => {
    const { channel } = await openIdleScreen(({ id }) => `/chat/${id}`)

    await receiveMessage(channel)

    expect(bubbleRenders).toHaveBeenCalledTimes(1)
  })

  it('refetches neither the conversations nor the messages', async () => {
    const { channel } = await openIdleScreen(({ id }) => `/chat/${id}`)

    await receiveMessage(channel)

    expect(fetchSpy).not.toHaveBeenCalledWith(expect.stringMatching(/\/(?:conversations|messages)(?:\?|$)/), expect.anything())
  })
})

describe('typing', () => {
  it('does not re-render the message list', async () => {
    await openIdleScreen(({ id }) => `/chat/${id}`)

    await fillField('Message', 'Buenas tardes')
    await screen.findByDisplayValue('Buenas tardes')

    expect(messageListRenders).not.toHaveBeenCalled()
  })
})

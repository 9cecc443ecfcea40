import AsyncStorage from '@react-native-async-storage/async-storage'
import { focusManager, onlineManager } from '@tanstack/react-query'
import { act, cleanup, screen, waitFor } from '@testing-library/react-native'

import { updateOutboxEntry, useOutboxStore } from '@/features/outbox/outbox-store'

import { attachDocument, expectSentMessages, openChat, TEXT_FILE } from '../chat-actions'
import { setUpRealServer } from '../real-server'
import { renderApp } from '../render-app'
import { fillField, pressButton } from '../user-actions'

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))

const server = setUpRealServer()

describe('the outbox', () => {
  it('shows an offline reply as pending, then as sent', async () => {
    await openChat(server)
    onlineManager.setOnline(false)
    await fillField('Message', 'Yo te ayudo')
    await pressButton('Send')
    await screen.findByRole('img', { name: 'Pending' })

    onlineManager.setOnline(true)

    expect(await screen.findByRole('img', { name: 'Sent' })).toBeOnTheScreen()
  })

  it('sends a queued attachment after the app was killed', async () => {
    const { owner, channel } = await openChat(server)
    onlineManager.setOnline(false)
    await attachDocument(TEXT_FILE)
    await pressButton('Send')
    await screen.findByRole('img', { name: 'Pending' })

    await cleanup()
    const storedOutbox = await AsyncStorage.getItem('outbox')
    useOutboxStore.setState({ entries: [] })
    await AsyncStorage.setItem('outbox', storedOutbox)
    await useOutboxStore.persist.rehydrate()
    onlineManager.setOnline(true)
    await renderApp(server, { user: owner })

    await expectSentMessages(server, channel, [{ body: { document: { filename: 'notas.txt' } } }])
  })

  it('sends once when the server\'s response is lost', async () => {
    const { channel } = await openChat(server)
    const sendRequest = globalThis.fetch
    const fetchSpy = jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, options) => {
      const response = await sendRequest(url, options)
      if (options.method === 'POST' && url.endsWith('/messages')) {
        fetchSpy.mockRestore()
        throw new TypeError('The connection was lost')
      }
      return response
    })

    await fillField('Message', 'Yo te ayudo')
    await pressButton('Send')
    await screen.findByRole('img', { name: 'Sent' })
    await waitFor(() => expect(useOutboxStore.getState().entries).toEqual([]))

    await expectSentMessages(server, channel, [{ text: 'Yo te ayudo' }])
  })
})

describe('the outbox entries of a deleted conversation', () => {
  async function queueOfflineReply() {
    const chat = await openChat(server)
    onlineManager.setOnline(false)
    await fillField('Message', 'Yo te ayudo')
    await pressButton('Send')
    await screen.findByRole('img', { name: 'Pending' })
    return chat
  }

  /** Returns the surviving conversation. */
  async function mergeIntoNewCustomer({ owner, channel, conversation }) {
    await server.runFactory('receiveText', { channel, from: '5215555550199', text: 'My new number' })
    const { body: { items: [successor] } } = await owner.get('/api/conversations')
    await owner.post(`/api/customers/${successor.customerId}/merge`, { duplicateId: conversation.customerId })
    return successor
  }

  it('sends a queued reply in the conversation that survived a merge', async () => {
    const chat = await queueOfflineReply()
    await mergeIntoNewCustomer(chat)

    onlineManager.setOnline(true)

    await expectSentMessages(server, chat.channel, [{ recipientId: '5215555550199', text: 'Yo te ayudo' }])
  })

  it('moves a refused reply to the surviving conversation without sending it', async () => {
    const chat = await queueOfflineReply()
    const refusal = { code: 'window_closed', message: '' }
    await act(() => updateOutboxEntry(useOutboxStore.getState().entries[0].clientMessageId, { refusal }))
    const successor = await mergeIntoNewCustomer(chat)

    onlineManager.setOnline(true)
    focusManager.setFocused(false)
    focusManager.setFocused(true)

    await waitFor(() => expect(useOutboxStore.getState().entries).toMatchObject([{ conversationId: successor.id, refusal }]))
  })

  it('tells the member that a reply to an erased customer was not sent', async () => {
    const { owner, conversation } = await queueOfflineReply()
    await owner.delete(`/api/customers/${conversation.customerId}`)

    onlineManager.setOnline(true)

    expect(await screen.findByText(/reply wasn’t sent/)).toBeOnTheScreen()
  })
})

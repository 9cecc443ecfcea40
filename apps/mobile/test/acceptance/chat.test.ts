import { readFileSync } from 'node:fs'
import path from 'node:path'

import AsyncStorage from '@react-native-async-storage/async-storage'
import { focusManager, onlineManager } from '@tanstack/react-query'
import { act, cleanup, screen, waitFor } from '@testing-library/react-native'
import { subHours } from 'date-fns/subHours'
import * as Audio from 'expo-audio'
import * as DocumentPicker from 'expo-document-picker'
import { Socket } from 'socket.io-client'

import { updateOutboxEntry, useOutboxStore } from '@/features/outbox/outbox-store'
import { queryClient } from '@/lib/query-client'

import { setUpRealServer } from '../real-server'
import { renderApp } from '../render-app'
import { fillField, pressButton } from '../user-actions'

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))

const VOICE_NOTE_BYTES = readFileSync(path.join(__dirname, '../../../server/test/fixtures/voice-note.ogg'))
const TEXT_FILE = { uri: 'data:text/plain,Notas', name: 'notas.txt', mimeType: 'text/plain', size: 5 }

const server = setUpRealServer()

/** Opens a chat in human mode whose only message is "Hola". */
async function openChat({ channelKind, ageHours = 0 } = {}) {
  const { owner, channel } = await server.runFactory('createConnectedBusiness', { channelKind })
  await server.runFactory('receiveText', { channel, text: 'Hola', sentAt: subHours(new Date(), ageHours) })
  const { body: { items: [conversation] } } = await owner.get('/api/conversations')
  await owner.patch(`/api/conversations/${conversation.id}`, { mode: 'human' })
  await renderApp(server, { user: owner, location: `/chat/${conversation.id}` })
  await screen.findByLabelText('Message')
  return { owner, channel, conversation }
}

async function attachDocument(asset) {
  DocumentPicker.getDocumentAsync.mockResolvedValueOnce({ assets: [asset] })
  await pressButton('Attach')
  await pressButton('Document')
}

async function expectSentMessages(channel, expectedMessages) {
  await waitFor(async () => expect(await server.callMethod('meta.listSentMessages', channel)).toMatchObject(expectedMessages))
}

describe('the 24 h window', () => {
  it('blocks free text on WhatsApp and offers a template', async () => {
    await openChat({ ageHours: 25 })

    await fillField('Message', 'Sigo aquí')

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled()
    expect(screen.getByRole('button', { name: 'Use a template' })).toBeOnTheScreen()
  })

  it('sends a payment link as a template', async () => {
    const { owner, channel } = await openChat({ ageHours: 25 })
    await server.runFactory('approveAutomaticTemplates', { owner, channel })
    await server.runFactory('connectPaymentProviders', owner)
    await waitFor(() => expect(JSON.stringify(queryClient.getQueriesData({ queryKey: ['templates'] }))).toContain('recado_payment_link'))

    await pressButton('Send payment link')
    await fillField(/^Amount/, '50')
    await fillField('Description', 'Meal plan')
    await pressButton('Create and send')

    await expectSentMessages(channel, [{ body: { template: { name: 'recado_payment_link' } } }])
  })

  it('sends an order as a template', async () => {
    const { owner, channel } = await openChat({ ageHours: 25 })
    await server.runFactory('approveAutomaticTemplates', { owner, channel })
    await owner.post('/api/items', { name: 'Green tea', price: '50' })
    await waitFor(() => expect(JSON.stringify(queryClient.getQueriesData({ queryKey: ['templates'] })).match(/"approved"/g)).toHaveLength(2))

    await pressButton('New order')
    await pressButton('Add item')
    await pressButton(/Green tea/)
    await pressButton('Create and send')

    await expectSentMessages(channel, [{ body: { template: { name: 'recado_order' } } }])
  })

  it('says that Instagram has no templates', async () => {
    await openChat({ channelKind: 'instagram', ageHours: 25 })

    expect(screen.getByText(/Instagram has no templates/)).toBeOnTheScreen()
  })
})

describe('the outbox', () => {
  it('shows an offline reply as pending, then as sent', async () => {
    await openChat()
    onlineManager.setOnline(false)
    await fillField('Message', 'Yo te ayudo')
    await pressButton('Send')
    await screen.findByRole('img', { name: 'Pending' })

    onlineManager.setOnline(true)

    expect(await screen.findByRole('img', { name: 'Sent' })).toBeOnTheScreen()
  })

  it('sends a queued attachment after the app was killed', async () => {
    const { owner, channel } = await openChat()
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

    await expectSentMessages(channel, [{ body: { document: { filename: 'notas.txt' } } }])
  })

  it('sends once when the server\'s response is lost', async () => {
    const { channel } = await openChat()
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

    await expectSentMessages(channel, [{ text: 'Yo te ayudo' }])
  })
})

describe('the outbox entries of a deleted conversation', () => {
  async function queueOfflineReply() {
    const chat = await openChat()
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

    await expectSentMessages(chat.channel, [{ recipientId: '5215555550199', text: 'Yo te ayudo' }])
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

describe('returning to the foreground', () => {
  it('shows a message for which no socket event arrived', async () => {
    const connectSpy = jest.spyOn(Socket.prototype, 'connect').mockReturnThis()
    const { channel } = await openChat()
    await screen.findByText('Hola')
    connectSpy.mockRestore()
    focusManager.setFocused(false)
    await server.runFactory('receiveText', { channel, text: '¿Sigues ahí?' })

    focusManager.setFocused(true)

    expect(await screen.findByText('¿Sigues ahí?')).toBeOnTheScreen()
  })
})

describe('the composer', () => {
  it.each([
    ['an oversized file', { ...TEXT_FILE, mimeType: 'audio/mpeg', size: 17 * 1024 * 1024 }, /The limit is 16 MB/],
    ['an unsupported file', { ...TEXT_FILE, mimeType: 'application/zip' }, /Use JPG, PNG, MP3/],
  ])('refuses %s and keeps the draft', async (_description, asset, expectedMessage) => {
    await openChat()
    await fillField('Message', 'Te lo mando')

    await attachDocument(asset)
    await screen.findByText(expectedMessage)

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Te lo mando')
  })

  it('restores the draft when the chat is opened again', async () => {
    const { owner, conversation } = await openChat()
    await fillField('Message', 'Te lo mando')

    await cleanup()
    await renderApp(server, { user: owner, location: `/chat/${conversation.id}` })

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Te lo mando')
  })

  it('sends a recorded voice reply', async () => {
    const { channel } = await openChat()
    Audio.useAudioRecorder().uri = `data:audio/ogg;base64,${VOICE_NOTE_BYTES.toString('base64')}`

    await pressButton('Record a voice message')
    await pressButton('Send recording')

    await expectSentMessages(channel, [{ body: { type: 'audio' } }])
  })

  it('asks before Back discards a recording', async () => {
    const { owner } = await server.runFactory('createConversation')
    const { services } = await renderApp(server, { user: owner })
    await pressButton(/Lucía Ferrer/)
    await pressButton('Record a voice message')

    await pressButton('Back')
    await screen.findByRole('heading', { name: 'Inbox' })

    expect(services.requestConfirmation).toHaveBeenCalledWith(expect.objectContaining({ title: 'Discard this recording?' }))
  })

  it('shows a tip when the microphone is refused', async () => {
    await openChat()
    Audio.requestRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false })

    await pressButton('Record a voice message')

    expect(await screen.findByText(/microphone/i)).toBeOnTheScreen()
  })

  it('hides the record button when the microphone is refused', async () => {
    await openChat()
    Audio.requestRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false })

    await pressButton('Record a voice message')
    await screen.findByText(/microphone/i)

    expect(screen.queryByRole('button', { name: 'Record a voice message' })).not.toBeOnTheScreen()
  })
})

describe('a voice note', () => {
  it('plays the copy that iPhones support', async () => {
    const { channel } = await openChat()
    await server.runFactory('receiveMedia', { channel, type: 'audio', bytes: VOICE_NOTE_BYTES })

    await pressButton('Play')
    await screen.findByRole('button', { name: 'Pause' })

    expect(Audio.useAudioPlayer.mock.lastCall[0].uri).toContain('variant=playback')
  })

  it('cannot play during a recording', async () => {
    const { channel } = await openChat()
    await server.runFactory('receiveMedia', { channel, type: 'audio', bytes: VOICE_NOTE_BYTES })
    await pressButton('Play')
    await screen.findByRole('button', { name: 'Pause' })

    await pressButton('Record a voice message')

    expect(await screen.findByRole('button', { name: 'Play' })).toBeDisabled()
  })

  it('shows a playback error', async () => {
    const { channel } = await openChat()
    await server.runFactory('receiveMedia', { channel, type: 'audio', bytes: VOICE_NOTE_BYTES })

    await Audio.useAudioPlayerStatus.withImplementation(() => ({ error: 'Decoding failed', currentTime: 0 }), async () => {
      await pressButton('Play')

      expect(await screen.findByText(/We couldn’t play this audio/)).toBeOnTheScreen()
    })
  })
})

describe('the status and category', () => {
  it('closes a conversation', async () => {
    await openChat()

    await pressButton('Status: Open')
    await pressButton(/^Closed/)

    expect(await screen.findByRole('button', { name: 'Status: Closed' })).toBeOnTheScreen()
  })

  it('shows the chosen category in the header', async () => {
    await openChat()

    await pressButton('Set category')
    await pressButton('Billing')

    expect(await screen.findByText(/^Billing · 2\d h left$/)).toBeOnTheScreen()
  })
})

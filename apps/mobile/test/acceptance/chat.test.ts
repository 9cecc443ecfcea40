import { readFileSync } from 'node:fs'
import path from 'node:path'

import { focusManager } from '@tanstack/react-query'
import { cleanup, screen, waitFor } from '@testing-library/react-native'
import * as Audio from 'expo-audio'
import { Socket } from 'socket.io-client'

import { queryClient } from '@/lib/query-client'

import { attachDocument, expectSentMessages, openChat, TEXT_FILE } from '../chat-actions'
import { setUpRealServer } from '../real-server'
import { renderApp } from '../render-app'
import { fillField, pressButton } from '../user-actions'

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))

const VOICE_NOTE_BYTES = readFileSync(path.join(__dirname, '../../../server/test/fixtures/voice-note.ogg'))

const server = setUpRealServer()

describe('the 24 h window', () => {
  it('blocks free text on WhatsApp and offers a template', async () => {
    await openChat(server, { ageHours: 25 })

    await fillField('Message', 'Sigo aquí')

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled()
    expect(screen.getByRole('button', { name: 'Use a template' })).toBeOnTheScreen()
  })

  it('sends a payment link as a template', async () => {
    const { owner, channel } = await openChat(server, { ageHours: 25 })
    await server.runFactory('approveAutomaticTemplates', { owner, channel })
    await server.runFactory('connectPaymentProviders', owner)
    await waitFor(() => expect(JSON.stringify(queryClient.getQueriesData({ queryKey: ['templates'] }))).toContain('recado_payment_link'))

    await pressButton('Send payment link')
    await fillField(/^Amount/, '50')
    await fillField('Description', 'Meal plan')
    await pressButton('Create and send')

    await expectSentMessages(server, channel, [{ body: { template: { name: 'recado_payment_link' } } }])
  })

  it('sends an order as a template', async () => {
    const { owner, channel } = await openChat(server, { ageHours: 25 })
    await server.runFactory('approveAutomaticTemplates', { owner, channel })
    await owner.post('/api/items', { name: 'Green tea', price: '50' })
    await waitFor(() => expect(JSON.stringify(queryClient.getQueriesData({ queryKey: ['templates'] })).match(/"approved"/g)).toHaveLength(2))

    await pressButton('New order')
    await pressButton('Add item')
    await pressButton(/Green tea/)
    await pressButton('Create and send')

    await expectSentMessages(server, channel, [{ body: { template: { name: 'recado_order' } } }])
  })

  it('says that Instagram has no templates', async () => {
    await openChat(server, { channelKind: 'instagram', ageHours: 25 })

    expect(screen.getByText(/Instagram has no templates/)).toBeOnTheScreen()
  })
})

describe('returning to the foreground', () => {
  it('shows a message for which no socket event arrived', async () => {
    const connectSpy = jest.spyOn(Socket.prototype, 'connect').mockReturnThis()
    const { channel } = await openChat(server)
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
    await openChat(server)
    await fillField('Message', 'Te lo mando')

    await attachDocument(asset)
    await screen.findByText(expectedMessage)

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Te lo mando')
  })

  it('restores the draft when the chat is opened again', async () => {
    const { owner, conversation } = await openChat(server)
    await fillField('Message', 'Te lo mando')

    await cleanup()
    await renderApp(server, { user: owner, location: `/chat/${conversation.id}` })

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Te lo mando')
  })

  it('sends a recorded voice reply', async () => {
    const { channel } = await openChat(server)
    Audio.useAudioRecorder().uri = `data:audio/ogg;base64,${VOICE_NOTE_BYTES.toString('base64')}`

    await pressButton('Record a voice message')
    await pressButton('Send recording')

    await expectSentMessages(server, channel, [{ body: { type: 'audio' } }])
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
    await openChat(server)
    Audio.requestRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false })

    await pressButton('Record a voice message')

    expect(await screen.findByText(/microphone/i)).toBeOnTheScreen()
  })

  it('hides the record button when the microphone is refused', async () => {
    await openChat(server)
    Audio.requestRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false })

    await pressButton('Record a voice message')
    await screen.findByText(/microphone/i)

    expect(screen.queryByRole('button', { name: 'Record a voice message' })).not.toBeOnTheScreen()
  })
})

describe('a voice note', () => {
  it('plays the copy that iPhones support', async () => {
    const { channel } = await openChat(server)
    await server.runFactory('receiveMedia', { channel, type: 'audio', bytes: VOICE_NOTE_BYTES })

    await pressButton('Play')
    await screen.findByRole('button', { name: 'Pause' })

    expect(Audio.useAudioPlayer.mock.lastCall[0].uri).toContain('variant=playback')
  })

  it('cannot play during a recording', async () => {
    const { channel } = await openChat(server)
    await server.runFactory('receiveMedia', { channel, type: 'audio', bytes: VOICE_NOTE_BYTES })
    await pressButton('Play')
    await screen.findByRole('button', { name: 'Pause' })

    await pressButton('Record a voice message')

    expect(await screen.findByRole('button', { name: 'Play' })).toBeDisabled()
  })

  it('shows a playback error', async () => {
    const { channel } = await openChat(server)
    await server.runFactory('receiveMedia', { channel, type: 'audio', bytes: VOICE_NOTE_BYTES })

    await Audio.useAudioPlayerStatus.withImplementation(() => ({ error: 'Decoding failed', currentTime: 0 }), async () => {
      await pressButton('Play')

      expect(await screen.findByText(/We couldn’t play this audio/)).toBeOnTheScreen()
    })
  })
})

describe('the status and category', () => {
  it('closes a conversation', async () => {
    await openChat(server)

    await pressButton('Status: Open')
    await pressButton(/^Closed/)

    expect(await screen.findByRole('button', { name: 'Status: Closed' })).toBeOnTheScreen()
  })

  it('shows the chosen category in the header', async () => {
    await openChat(server)

    await pressButton('Set category')
    await pressButton('Billing')

    expect(await screen.findByRole('button', { name: /Billing\s+· 2\d h left$/ })).toBeOnTheScreen()
  })
})

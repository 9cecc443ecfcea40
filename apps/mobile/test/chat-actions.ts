import { screen, waitFor } from '@testing-library/react-native'
import { subHours } from 'date-fns/subHours'
import * as DocumentPicker from 'expo-document-picker'

import { renderApp } from './render-app'
import { pressButton } from './user-actions'

export const TEXT_FILE = { uri: 'data:text/plain,Notas', name: 'notas.txt', mimeType: 'text/plain', size: 5 }

/** Opens a chat in human mode whose only message is "Hola". */
export async function openChat(server, { channelKind, ageHours = 0 } = {}) {
  const { owner, channel } = await server.runFactory('createConnectedBusiness', { channelKind })
  await server.runFactory('receiveText', { channel, text: 'Hola', sentAt: subHours(new Date(), ageHours) })
  const { body: { items: [conversation] } } = await owner.get('/api/conversations')
  await owner.patch(`/api/conversations/${conversation.id}`, { mode: 'human' })
  await renderApp(server, { user: owner, location: `/chat/${conversation.id}` })
  await screen.findByLabelText('Message')
  return { owner, channel, conversation }
}

/** The test file must mock expo-document-picker. */
export async function attachDocument(asset) {
  DocumentPicker.getDocumentAsync.mockResolvedValueOnce({ assets: [asset] })
  await pressButton('Attach')
  await pressButton('Document')
}

export async function expectSentMessages(server, channel, expectedMessages) {
  await waitFor(async () => expect(await server.callMethod('meta.listSentMessages', channel)).toMatchObject(expectedMessages))
}

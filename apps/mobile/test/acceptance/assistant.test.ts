import { fireEvent, screen } from '@testing-library/react-native'
import { getDocumentAsync } from 'expo-document-picker'

import { updateAssistantProfile } from '../../../server/test/factories/assistant'
import { setUpRealServer } from '../real-server'
import { renderApp } from '../render-app'
import { fillField, pressButton } from '../user-actions'

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))

const server = setUpRealServer()

async function openScreen(location) {
  const { owner } = await server.runFactory('createBusiness')
  await renderApp(server, { user: owner, location })
  return owner
}

async function uploadDocument(asset) {
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri: 'data:text/plain,Parking%20is%20free', ...asset }] })
  await pressButton('Upload a file')
}

describe('assistant profile', () => {
  it('saves standard and custom fields to collect', async () => {
    const owner = await openScreen('/assistant-profile')

    await fireEvent(await screen.findByLabelText('Email'), 'valueChange', true)
    await fillField('Other details', 'Insurer')
    await pressButton('Save')
    await screen.findByText('Assistant profile saved')

    expect((await owner.get('/api/assistant-profile')).body.collectFields).toEqual(['name', 'email', 'Insurer'])
  })

  it('turns booking off', async () => {
    const owner = await openScreen('/assistant-profile')

    await fireEvent(await screen.findByLabelText('Book appointments'), 'valueChange', false)
    await pressButton('Save')
    await screen.findByText('Assistant profile saved')

    expect((await owner.get('/api/assistant-profile')).body).toMatchObject({ canBook: false, canTakeOrders: true })
  })

  it('opens the screen of a missing requirement', async () => {
    await openScreen('/assistant-profile')

    await pressButton('A payment provider')

    expect(await screen.findByText('Connect PayPal')).toBeOnTheScreen()
  })

  it('completes its onboarding step', async () => {
    await openScreen('/')

    await pressButton(/Give it a name/)
    await pressButton('Save')

    expect(await screen.findByText('1 of 4')).toBeOnTheScreen()
  })
})

describe('simulator', () => {
  it('states the hours and cites the guidelines', async () => {
    const owner = await openScreen('/simulator')
    await updateAssistantProfile(owner, { guidelines: 'We open 9–18' })

    await pressButton('What are your hours?')

    expect(await screen.findByText('We open 9–18')).toBeOnTheScreen()
    expect(screen.getByText('1 source · Guidelines')).toBeOnTheScreen()
  })

  it('starts empty after a reset', async () => {
    await openScreen('/simulator')
    await pressButton('What are your hours?')
    await screen.findByText('No sources')

    await pressButton('Reset')

    expect(screen.queryByText('No sources')).not.toBeOnTheScreen()
  })

  it('gives the corrected answer after "Fix this answer"', async () => {
    await openScreen('/simulator')
    await pressButton('What are your hours?')
    await pressButton('No sources')
    await pressButton('Fix this answer')
    await fillField('Right answer', 'We never close')
    await pressButton('Save')

    await pressButton('Reset')
    await pressButton('What are your hours?')

    expect(await screen.findByText('We never close')).toBeOnTheScreen()
  })
})

describe('knowledge', () => {
  it('refuses a 25 MB PDF with a size message', async () => {
    const owner = await openScreen('/knowledge')

    await uploadDocument({ name: 'manual.pdf', size: 25 * 1024 * 1024 })

    expect(await screen.findByText('This file is too large. The limit is 20 MB.')).toBeOnTheScreen()
    expect((await owner.get('/api/knowledge-files')).body.items).toEqual([])
  })

  it('shows an uploaded file become ready', async () => {
    await openScreen('/knowledge')

    await uploadDocument({ name: 'parking.txt', size: 15 })

    expect(await screen.findByText('Ready')).toBeOnTheScreen()
  })
})

describe('chat', () => {
  it('starts the correction of an answer with the customer’s question', async () => {
    const { owner, channel } = await server.runFactory('createConnectedBusiness')
    await owner.post('/api/knowledge-notes', { title: 'Parking', text: 'It is free' })
    await server.runFactory('receiveText', { channel, name: 'Marta Ríos', text: 'Is there parking?' })
    await renderApp(server, { user: owner })

    await pressButton(/Marta Ríos/)
    await pressButton('1 source')
    await pressButton('Fix this answer')

    expect(await screen.findByLabelText('Question or topic')).toHaveDisplayValue('Is there parking?')
  })
})

describe('handoffs', () => {
  it('shows Human after a handoff keyword', async () => {
    const { owner, channel } = await server.runFactory('createConnectedBusiness')
    await renderApp(server, { user: owner })

    await server.runFactory('receiveText', { channel, text: 'human' })

    expect(await screen.findByText('Human')).toBeOnTheScreen()
  })

  it('shows the banner and Human at the plan limit', async () => {
    const { owner, business, channel } = await server.runFactory('createConnectedBusiness')
    await server.runFactory('updateBusinessRow', business.id, { aiRepliesUsed: 300 })
    await renderApp(server, { user: owner })

    await server.runFactory('receiveText', { channel, text: 'Hola' })

    expect(await screen.findByText('Human')).toBeOnTheScreen()
    expect(screen.getByText(/All 300 AI replies are used/)).toBeOnTheScreen()
  })
})

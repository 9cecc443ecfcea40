import { act, screen, waitFor } from '@testing-library/react-native'
import { BackHandler } from 'react-native'

import { setUpRealServer } from '../real-server'
import { renderApp } from '../render-app'
import { fillField, pressButton } from '../user-actions'

const server = setUpRealServer()
const backHandlers = new Set()

jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
  backHandlers.add(handler)
  return { remove: () => backHandlers.delete(handler) }
})

/** Calls the handlers as Android does: newest first, until one returns true. */
async function pressSystemBack() {
  await act(() => [...backHandlers].reverse().some(handler => handler()))
}

async function openCustomerPicker() {
  const { owner } = await server.runFactory('createCampaignBusiness')
  await renderApp(server, { user: owner })
  await pressButton('New conversation')
  await screen.findByText('New customer')
}

describe('the system Back action', () => {
  it('returns from the code to the email', async () => {
    await renderApp(server)
    await fillField('Email', 'atras@example.test')
    await pressButton('Continue with email')
    await screen.findByText('Check your email')

    await pressSystemBack()

    expect(await screen.findByLabelText('Email')).toHaveDisplayValue('atras@example.test')
  })

  it('returns from the join form to business set-up', async () => {
    await renderApp(server, { user: await server.runFactory('createUser') })
    await pressButton('I have an invitation code')
    await screen.findByLabelText('Invitation code')

    await pressSystemBack()

    expect(await screen.findByLabelText('Business name')).toBeOnTheScreen()
  })

  it('closes a sheet', async () => {
    await openCustomerPicker()

    await pressSystemBack()

    expect(await screen.findByRole('heading', { name: 'Inbox' })).toBeOnTheScreen()
  })

  it('returns from the customer form to the list in its sheet', async () => {
    await openCustomerPicker()
    await pressButton('New customer')
    await screen.findByLabelText('Phone')

    await pressSystemBack()

    expect(await screen.findByRole('button', { name: 'New customer' })).toBeOnTheScreen()
    expect(screen.queryByRole('heading', { name: 'Inbox' })).not.toBeOnTheScreen()
  })

  it('returns from the variables of a template to the templates', async () => {
    await openCustomerPicker()
    await pressButton(/Ximena/)
    await pressButton(/^Follow up/)
    await screen.findByLabelText('Variable 1')

    await pressSystemBack()

    expect(await screen.findByRole('button', { name: /^Follow up/ })).toBeOnTheScreen()
  })

  it('keeps the input of an editor when discarding is declined', async () => {
    const { owner } = await server.runFactory('createBusiness')
    const { services } = await renderApp(server, { user: owner, location: '/customer-editor' })
    services.requestConfirmation.mockResolvedValue(false)
    await fillField('Name', 'Teo Vidal')

    await pressSystemBack()

    await waitFor(() => expect(services.requestConfirmation).toHaveBeenCalled())
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Teo Vidal')
  })
})

describe('a deep link', () => {
  it('opens Sign in without a session', async () => {
    await renderApp(server, { location: '/plan' })

    expect(await screen.findByText('Welcome to Recado')).toBeOnTheScreen()
  })

  it('has the Inbox below its screen', async () => {
    const { owner } = await server.runFactory('createBusiness')
    await renderApp(server, { user: owner, location: '/plan' })

    await pressButton('Back')

    expect(await screen.findByRole('heading', { name: 'Inbox' })).toBeOnTheScreen()
  })

  it('opens the Inbox for an unknown path', async () => {
    const { owner } = await server.runFactory('createBusiness')

    await renderApp(server, { user: owner, location: '/unknown' })

    expect(await screen.findByRole('heading', { name: 'Inbox' })).toBeOnTheScreen()
  })
})

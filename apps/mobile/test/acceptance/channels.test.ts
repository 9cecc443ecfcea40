import { fireEvent, screen } from '@testing-library/react-native'

import { setUpRealServer } from '../real-server'
import { renderApp } from '../render-app'
import { fillField, pressButton } from '../user-actions'

const server = setUpRealServer()

async function openCredentialsForm() {
  const { owner } = await server.runFactory('createBusiness')
  const account = await server.callMethod('meta.addAccount')
  const { services } = await renderApp(server, { user: owner, location: '/settings/channels' })
  await pressButton(/Connect WhatsApp/)
  await pressButton(/Enter credentials/)
  await fillField('Phone number ID', account.externalAccountId)
  await fillField('WhatsApp Business account ID', account.businessAccountId)
  return { account, services }
}

describe('channels', () => {
  it('connects a WhatsApp number with manual credentials', async () => {
    const { account } = await openCredentialsForm()

    await fillField('Access token', account.accessToken)
    await pressButton('Connect')

    expect(await screen.findByText('Connected')).toBeOnTheScreen()
  })

  it('connects an Instagram account through Meta\'s login', async () => {
    const { owner } = await server.runFactory('createBusiness')
    const account = await server.callMethod('meta.addAccount', { kind: 'instagram', username: 'lojaazul' })
    const code = await server.callMethod('meta.createLoginCode', [account])
    const { services } = await renderApp(server, { user: owner, location: '/settings/channels' })
    services.openBrowserLogin.mockImplementation(async (url, returnUrl) => `${returnUrl}?code=${code}&state=${new URL(url).searchParams.get('state')}`)

    await pressButton(/Connect Instagram/)
    await pressButton(/Continue with Meta/)
    await pressButton(/@lojaazul/)

    expect(await screen.findByText('Connected')).toBeOnTheScreen()
  })

  it('keeps the input when Meta refuses the token', async () => {
    const { account } = await openCredentialsForm()

    await fillField('Access token', 'expired')
    await pressButton('Connect')
    await screen.findByText(/Meta didn’t accept these details/)

    expect(screen.getByLabelText('Phone number ID')).toHaveDisplayValue(account.externalAccountId)
  })

  it('asks before discarding the input', async () => {
    const { services } = await openCredentialsForm()

    // The second Close button belongs to the method sheet, whose closing animation never ends in Jest.
    await fireEvent.press(screen.getAllByRole('button', { name: 'Close' })[0])
    await screen.findByText('No channel connected')

    expect(services.requestConfirmation).toHaveBeenCalledWith(expect.objectContaining({ title: 'Discard changes?' }))
  })

  it('offers the plan instead of a connection at the channel limit', async () => {
    const { owner } = await server.runFactory('createConnectedBusiness')

    await renderApp(server, { user: owner, location: '/settings/channels' })

    expect(await screen.findByText(/^Your plan includes 1 channel/)).toBeOnTheScreen()
    expect(screen.queryByText('Connect Instagram')).not.toBeOnTheScreen()
  })

  it('is hidden from an agent', async () => {
    const { business } = await server.runFactory('createBusiness')

    await renderApp(server, { user: await server.runFactory('createAgent', business), location: '/settings' })
    await screen.findByText('Language')

    expect(screen.queryByText('Channels')).not.toBeOnTheScreen()
  })
})

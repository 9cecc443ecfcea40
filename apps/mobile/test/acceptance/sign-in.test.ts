import { fireEvent, screen } from '@testing-library/react-native'

import { setUpRealServer } from '../real-server'
import { renderApp } from '../render-app'
import { fillField, pressButton } from '../user-actions'

const server = setUpRealServer()

async function signInWithEmailedCode(address) {
  await fillField('Email', address)
  await pressButton('Continue with email')
  await screen.findByText('Check your email')
  const emails = await server.callMethod('smtp.listEmails', address)
  await fillField('Code', emails.at(-1).text.match(/\d{6}/)[0])
  await pressButton('Sign in')
}

describe('signing in', () => {
  it('leads a new user from the emailed code to business set-up', async () => {
    await renderApp(server)

    await signInWithEmailedCode('nueva@example.test')

    expect(await screen.findByText('Your business')).toBeOnTheScreen()
  })

  it('leads a member from the emailed code to the Inbox', async () => {
    await server.runFactory('createBusiness', { email: 'socia@example.test' })
    await renderApp(server)

    await signInWithEmailedCode('socia@example.test')

    expect(await screen.findByRole('heading', { name: 'Inbox' })).toBeOnTheScreen()
  })

  it('requests the code with the keyboard’s return key', async () => {
    await renderApp(server)
    await fillField('Email', 'tecla@example.test')

    await fireEvent(screen.getByLabelText('Email'), 'submitEditing')

    expect(await screen.findByText('Check your email')).toBeOnTheScreen()
  })

  it('creates a business with the currency and time zone of its country', async () => {
    const user = await server.runFactory('createUser')
    await renderApp(server, { user })

    await fillField('Your name', 'Lara Quiroga')
    await fillField('Business name', 'Clínica Sur')
    await pressButton('Country')
    await fillField('Search', 'argent')
    await pressButton('Argentina')
    await pressButton('Create business')
    await screen.findByRole('heading', { name: 'Inbox' })

    expect((await user.get('/api/me')).body.business).toMatchObject({ name: 'Clínica Sur', currency: 'ARS', timezone: 'America/Argentina/Buenos_Aires' })
  })

  it('lets an invited user join the business instead of creating one', async () => {
    const { owner, business } = await server.runFactory('createBusiness')
    const { email, code } = await server.runFactory('createInvitation', owner)
    const user = await server.runFactory('createUser', email)
    await renderApp(server, { user })

    await fillField('Invitation code', code)
    await fillField('Your name', 'Bruno Salas')
    await pressButton('Join')
    await screen.findByRole('heading', { name: 'Inbox' })

    expect((await user.get('/api/me')).body.member).toMatchObject({ businessId: business.id, role: 'agent' })
  })

  it('returns to Sign in when the session is revoked', async () => {
    const { owner } = await server.runFactory('createBusiness')
    await renderApp(server, { user: owner })
    await screen.findByRole('heading', { name: 'Inbox' })

    await owner.delete('/api/auth/sessions/current')

    expect(await screen.findByText('Welcome to Recado')).toBeOnTheScreen()
  })

  it('erases the stored token on Sign out', async () => {
    const { owner } = await server.runFactory('createBusiness')
    const { services } = await renderApp(server, { user: owner, location: '/settings' })

    await pressButton('Sign out')
    await screen.findByText('Welcome to Recado')

    expect(await services.tokenStore.readToken()).toBeNull()
  })
})

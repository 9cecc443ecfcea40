import { screen } from '@testing-library/react-native'

import { setUpRealServer } from '../real-server'
import { renderApp } from '../render-app'
import { fillField, pressButton } from '../user-actions'

const server = setUpRealServer()

async function openCustomerPage() {
  const { owner } = await server.runFactory('createBusiness')
  await owner.post('/api/customers', { displayName: 'Teo Vidal' })
  await owner.post('/api/customers', { displayName: 'Teodoro', email: 'teo@example.test' })
  await renderApp(server, { user: owner, location: '/crm?section=customers' })
  await pressButton(/Teo Vidal/)
  return owner
}

describe('the CRM', () => {
  it('shows an insight after Refresh', async () => {
    const { owner } = await server.runFactory('createActiveBusiness')
    await renderApp(server, { user: owner, location: '/crm' })

    await pressButton('Refresh')

    expect(await screen.findByText(/The assistant resolved \d of 5 conversations/)).toBeOnTheScreen()
  })

  it('labels a customer who opted out', async () => {
    const { owner } = await server.runFactory('createBusiness')
    await owner.post('/api/customers', { displayName: 'Teo Vidal', tags: ['optout'] })

    await renderApp(server, { user: owner, location: '/crm?section=customers' })

    expect(await screen.findByRole('button', { name: /Teo Vidal.*Opted out/ })).toBeOnTheScreen()
  })

  it('says when there is too little data for an insight', async () => {
    const { owner } = await server.runFactory('createBusiness')

    await renderApp(server, { user: owner, location: '/crm' })

    expect(await screen.findByText(/Insights need at least 5 conversations/)).toBeOnTheScreen()
  })

  it('shows the details of a duplicate after a merge', async () => {
    await openCustomerPage()

    await pressButton('Merge with a duplicate')
    await pressButton(/Teodoro$/)

    expect(await screen.findByText('teo@example.test')).toBeOnTheScreen()
  })

  it('erases a customer', async () => {
    const owner = await openCustomerPage()

    await pressButton('Erase this customer')
    await screen.findByText('Customer erased')

    expect(await owner.get('/api/customers')).toMatchObject({ body: { items: [{ displayName: 'Teodoro' }] } })
  })
})

describe('an owner', () => {
  it('reaches the plan from the quota banner', async () => {
    const { owner, business } = await server.runFactory('createBusiness')
    await server.runFactory('updateBusinessRow', business.id, { aiRepliesUsed: 300 })
    await renderApp(server, { user: owner })

    await pressButton('See plan')

    expect(await screen.findByText('To get or extend Pro, write to recado@demo.test.')).toBeOnTheScreen()
  })

  it('deletes the account after typing the name of the business', async () => {
    const { owner } = await server.runFactory('createBusiness')
    await renderApp(server, { user: owner, location: '/settings' })
    await pressButton('Delete account')

    await fillField(/To confirm/, 'clinica sol')
    await pressButton('Delete my account')
    await screen.findByText('Your account is closed')

    expect(await owner.get('/api/me')).toMatchObject({ status: 401 })
  })
})

describe('an agent', () => {
  async function openAsAgent(location) {
    const { business } = await server.runFactory('createBusiness')
    await renderApp(server, { user: await server.runFactory('createAgent', business), location })
  }

  it.each(['/plan', '/settings/delete-account', '/assistant-profile'])('is refused a deep link to %s', async (location) => {
    await openAsAgent(location)

    expect(await screen.findByText('Only the owner can do this.')).toBeOnTheScreen()
  })

  it('is sent to the Inbox by a deep link to the hidden CRM tab', async () => {
    await openAsAgent('/crm')

    expect(await screen.findByRole('heading', { name: 'Inbox' })).toBeOnTheScreen()
  })
})

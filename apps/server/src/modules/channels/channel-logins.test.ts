import { describe, expect, it } from 'vitest'

import { createBusiness } from '../../../test/factories/businesses.ts'
import { setUpServer } from '../../../test/server-fixture.ts'

const server = await setUpServer()

async function logInWithAccount(overrides) {
  const { owner } = await createBusiness(server)
  const account = server.meta.addAccount(overrides)
  const { body: login } = await owner.post('/api/channel-logins', { kind: account.kind, code: server.meta.createLoginCode([account]) })
  return { owner, account, login }
}

function connectFirstAccount(owner, login) {
  return owner.post(`/api/channel-logins/${login.id}/channel`, { externalAccountId: login.accounts[0].externalAccountId })
}

describe('connecting through Meta\'s login', () => {
  it.each(['whatsapp', 'instagram', 'messenger'])('connects a granted %s account', async (kind) => {
    const { owner, login } = await logInWithAccount({ kind })

    expect(await connectFirstAccount(owner, login)).toMatchObject({ status: 201, body: { kind, status: 'connected' } })
  })

  it('lists the accounts without their tokens', async () => {
    const { login } = await logInWithAccount({ kind: 'messenger', externalAccountId: '61', displayName: 'Loja Azul' })

    expect(login.accounts).toEqual([{ externalAccountId: '61', displayName: 'Loja Azul', handle: null }])
  })

  it.each([
    ['registers a new number', false, ['register']],
    ['requests the history of a number in the WhatsApp Business app', true, ['smb_app_state_sync', 'history']],
  ])('%s', async (_description, isOnBusinessApp, expectedSteps) => {
    const { owner, account, login } = await logInWithAccount({ isOnBusinessApp })

    await connectFirstAccount(owner, login)

    expect(account.onboardingSteps).toEqual(expectedSteps)
  })

  it('refuses a code that Meta does not know', async () => {
    const { owner } = await createBusiness(server)

    expect(await owner.post('/api/channel-logins', { kind: 'messenger', code: 'expired' })).toMatchObject({
      status: 422,
      body: { code: 'channel_login_failed' },
    })
  })

  it('hides a login from another business', async () => {
    const { login } = await logInWithAccount()
    const { owner: otherOwner } = await createBusiness(server)

    expect((await connectFirstAccount(otherOwner, login)).status).toBe(404)
  })

  it('expires a login after 15 minutes', async () => {
    const { owner, login } = await logInWithAccount()

    server.clock.advanceTime({ minutes: 15 })

    expect((await connectFirstAccount(owner, login)).status).toBe(404)
  })

  it('returns the browser to the app with the code and state', async () => {
    const response = await fetch(`${server.url}/connect/callback?code=c1&state=s1`)

    expect(response.headers.get('Refresh')).toBe('0; url=recado://settings/channels?code=c1&state=s1')
  })
})

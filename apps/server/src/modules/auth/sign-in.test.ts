import { randomUUID } from 'node:crypto'

import { describe, expect, it } from 'vitest'

import { createApiClient } from '../../../test/api-client.ts'
import { createBusiness } from '../../../test/factories/businesses.ts'
import { setUpServer } from '../../../test/server-fixture.ts'
import { connectSocket } from '../../../test/socket-client.ts'

const server = await setUpServer()
const visitor = createApiClient(server)

async function requestCode() {
  const email = `${randomUUID()}@example.test`
  await visitor.post('/api/auth/codes', { email })
  return { email, code: server.smtp.listEmails(email)[0].text.match(/\d{6}/)[0] }
}

describe('sign-in', () => {
  it('exchanges the emailed code for a token of a user without a business', async () => {
    const { body } = await visitor.post('/api/auth/sessions', await requestCode())

    expect(await createApiClient(server, body.token).get('/api/me')).toEqual({ status: 200, body: { member: null, business: null } })
  })

  it('refuses a wrong code', async () => {
    const { email } = await requestCode()

    expect(await visitor.post('/api/auth/sessions', { email, code: 'abcdef' })).toMatchObject({ status: 400, body: { code: 'invalid_code' } })
  })

  it('accepts a code only once', async () => {
    const credentials = await requestCode()
    await visitor.post('/api/auth/sessions', credentials)

    expect(await visitor.post('/api/auth/sessions', credentials)).toMatchObject({ status: 400 })
  })

  it('refuses the right code after three wrong ones', async () => {
    const { email, code } = await requestCode()
    for (const wrongCode of ['aaaaaa', 'bbbbbb', 'cccccc']) {
      await visitor.post('/api/auth/sessions', { email, code: wrongCode })
    }

    expect(await visitor.post('/api/auth/sessions', { email, code })).toMatchObject({ body: { code: 'expired_code' } })
  })

  it('refuses a sixth code for one email', async () => {
    await Promise.all(Array.from({ length: 5 }, () => visitor.post('/api/auth/codes', { email: 'limit@example.test' })))

    expect(await visitor.post('/api/auth/codes', { email: 'limit@example.test' })).toMatchObject({ status: 429 })
  })

  it('writes the email in the requested language', async () => {
    await fetch(`${server.url}/api/auth/codes`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', 'Accept-Language': 'es-AR' },
      body: JSON.stringify({ email: 'lara@example.test' }),
    })

    expect(server.smtp.listEmails('lara@example.test')[0].subject).toContain('es tu código de Recado')
  })

  it('reports an SMTP failure', async () => {
    server.smtp.rejectNextEmail()

    expect(await visitor.post('/api/auth/codes', { email: 'smtp@example.test' })).toMatchObject({ status: 503, body: { code: 'mail_unavailable' } })
  })
})

describe('authentication', () => {
  it('refuses a request without a token', async () => {
    expect(await visitor.get('/api/conversations')).toMatchObject({ status: 401, body: { code: 'unauthorized' } })
  })

  it('refuses a socket with an invalid token', async () => {
    await expect(connectSocket(server, { token: 'invalid' })).rejects.toThrow('unauthorized')
  })

  it('refuses a token after sign-out', async () => {
    const { owner } = await createBusiness(server)

    await owner.delete('/api/auth/sessions/current')

    expect(await owner.get('/api/me')).toMatchObject({ status: 401 })
  })

  it('disconnects the socket of a session that signs out', async () => {
    const { owner } = await createBusiness(server)
    const { socket } = await connectSocket(server, owner)

    await owner.delete('/api/auth/sessions/current')

    await expect.poll(() => socket.connected).toBe(false)
  })
})

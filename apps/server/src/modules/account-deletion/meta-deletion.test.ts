import { createHmac } from 'node:crypto'

import { describe, expect, it } from 'vitest'

import { createApiClient, requireSuccess } from '../../../test/api-client.ts'
import { createBusiness } from '../../../test/factories/businesses.ts'
import { setUpServer } from '../../../test/server-fixture.ts'
import { readSignedUserId } from '../../integrations/meta/signed-request.ts'

const server = await setUpServer()

function postCallback(userId, appSecret = server.context.config.META_APP_SECRET) {
  const payload = Buffer.from(JSON.stringify({ algorithm: 'HMAC-SHA256', user_id: userId })).toString('base64url')
  const signature = createHmac('sha256', appSecret).update(payload).digest('base64url')
  return fetch(`${server.url}/account/meta-deletion`, { method: 'POST', body: new URLSearchParams({ signed_request: `${signature}.${payload}` }) })
}

/** The fake Graph server attributes every login to the user 5500660077. */
async function connectThroughLogin() {
  const { owner } = await createBusiness(server)
  const account = server.meta.addAccount({ kind: 'messenger' })
  const login = await requireSuccess(owner.post('/api/channel-logins', { kind: 'messenger', code: server.meta.createLoginCode([account]) }))
  await requireSuccess(owner.post(`/api/channel-logins/${login.id}/channel`, { externalAccountId: account.externalAccountId }))
  return owner
}

describe('the data deletion callback of Meta', () => {
  it.each([
    ['disconnects the channel that the person connected', '5500660077', 'disconnected'],
    ['leaves the channel that another person connected', '42', 'connected'],
  ])('%s', async (_description, userId, expectedStatus) => {
    const owner = await connectThroughLogin()

    await postCallback(userId)

    expect(await owner.get('/api/channels')).toMatchObject({ body: { items: [{ status: expectedStatus }] } })
  })

  it('returns the address of a status page', async () => {
    const response = await postCallback('42')
    const { url } = await response.json()

    expect(await requireSuccess(createApiClient(server).get(new URL(url).pathname))).toContain('Your request is complete')
  })

  it('has no status for a code that it did not issue', async () => {
    expect(await createApiClient(server).get('/account/meta-deletion/0123456789abcdef01234567')).toMatchObject({ status: 404 })
  })

  it('refuses a request that another secret signed', async () => {
    expect(await postCallback('42', 'another_secret')).toHaveProperty('status', 401)
  })

  it('reads a request that was signed independently', () => {
    const signedRequest = 'ro4vTTecyRP118_5wHE5ec3fFQQl0GqyqLOhZVcwrrQ.eyJhbGdvcml0aG0iOiJITUFDLVNIQTI1NiIsImlzc3VlZF9hdCI6MTc5OTQwMjQwMCwidXNlcl9pZCI6IjU1MDA2NjAwNzcifQ'

    expect(readSignedUserId(signedRequest, 'test_app_secret')).toBe('5500660077')
  })
})

import { authSessions } from '@recado/db/schema'
import { describe, expect, it } from 'vitest'

import { requireSuccess } from '../../../test/api-client.ts'
import { BUSINESS_SETUP, createAgent, createBusiness, createUser } from '../../../test/factories/businesses.ts'
import { setUpServer } from '../../../test/server-fixture.ts'

const server = await setUpServer()

/** A successful request puts the user's token in the cache. */
function getAccount(user) {
  return requireSuccess(user.get('/api/me'))
}

describe('a cached token', () => {
  it('is refused after sign-out', async () => {
    const user = await createUser(server)
    await getAccount(user)

    await user.delete('/api/auth/sessions/current')

    expect(await user.get('/api/me')).toMatchObject({ status: 401 })
  })

  it('is refused after its member is removed', async () => {
    const { owner, business } = await createBusiness(server)
    const agent = await createAgent(server, business)
    const { member } = await getAccount(agent)

    await owner.delete(`/api/members/${member.id}`)

    expect(await agent.get('/api/me')).toMatchObject({ status: 401 })
  })

  it('is refused after its session expires', async () => {
    const user = await createUser(server)
    await getAccount(user)

    await server.context.database.update(authSessions).set({ expiresAt: new Date(0) })

    expect(await user.get('/api/me')).toMatchObject({ status: 401 })
  })

  it('gains the membership that its user creates', async () => {
    const user = await createUser(server)
    await getAccount(user)

    await user.post('/api/business', BUSINESS_SETUP)

    expect(await getAccount(user)).toMatchObject({ member: { role: 'owner' } })
  })
})

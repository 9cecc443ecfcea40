import { describe, expect, it } from 'vitest'

import { BOOKING_TIME } from '../factories/agenda.ts'
import { createBusiness, createUser } from '../factories/businesses.ts'
import { createItem } from '../factories/catalog.ts'
import { setUpServer } from '../server-fixture.ts'
import { connectSocket } from '../socket-client.ts'
import { createTenant } from './tenant.ts'

const server = await setUpServer()

describe('a socket', () => {
  it('is refused without a token', async () => {
    await expect(connectSocket(server, {})).rejects.toThrow('unauthorized')
  })

  it('is refused for a user without a business', async () => {
    await expect(connectSocket(server, await createUser(server))).rejects.toThrow('business_required')
  })

  it('receives no event of another business', async () => {
    server.clock.setTime(BOOKING_TIME)
    const { owner } = await createBusiness(server)
    const client = await connectSocket(server, owner)

    await createTenant(server)
    await server.runJobs()
    // Events arrive in order, so this one follows all of the other business.
    await createItem(owner)

    await expect.poll(() => client.events).toEqual([{ name: 'resource.invalidated', payload: { resource: 'items' } }])
  })
})

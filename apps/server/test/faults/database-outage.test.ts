import { setTimeout } from 'node:timers/promises'

import { afterAll, describe, expect, it, vi } from 'vitest'

import { createApiClient } from '../api-client.ts'
import { createBusiness } from '../factories/businesses.ts'
import { createItem } from '../factories/catalog.ts'
import { connectSocket } from '../socket-client.ts'
import { setUpCluster } from './cluster.ts'
import { startDatabaseProxy } from './database-proxy.ts'
import { expectExactTotals, INTERRUPTED_SEND_TOTALS } from './invariants.ts'
import { createShop, runMixedLoad } from './mixed-load.ts'

// Longer than the 10 s heartbeat of a job.
const OUTAGE_DURATION_MS = 12_000

const proxy = await startDatabaseProxy()
afterAll(proxy.stop)
const cluster = await setUpCluster({ databaseHost: proxy.host })
const { server, processes } = cluster

describe('while the database is unreachable', () => {
  it.each(['/health', '/api/me'])('%s gives 500 to a valid token', async (path) => {
    const { owner } = await createBusiness(server)

    const response = await proxy.runDuringOutage(() => createApiClient(processes[0], owner.token).get(path))

    expect(response).toMatchObject({ status: 500 })
  })
})

describe('after the database was unreachable', () => {
  it('finishes the interrupted work', async () => {
    const shop = await createShop(cluster)
    const client = await connectSocket(server, shop.owner)
    const load = runMixedLoad(cluster, shop)

    await client.waitForEvent('message.new', message => message.author === 'assistant')
    await proxy.runDuringOutage(() => setTimeout(OUTAGE_DURATION_MS))

    await expectExactTotals(cluster, shop, load, INTERRUPTED_SEND_TOTALS)
  })

  it('relays events between the processes again', async () => {
    const { owner } = await createBusiness(server)
    await proxy.runDuringOutage(() => setTimeout(OUTAGE_DURATION_MS))

    // A process disconnects its sockets when it listens again, so each attempt reconnects as the app does.
    await vi.waitFor(async () => {
      const client = await connectSocket(processes[0], owner)
      await createItem(createApiClient(processes[1], owner.token))
      await expect.poll(() => client.listPayloads('resource.invalidated'), { timeout: 2000 }).toContainEqual({ resource: 'items' })
    }, { timeout: 60_000 })
  })
})

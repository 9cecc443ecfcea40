import { afterAll, describe, expect, it } from 'vitest'

import { createBusiness } from '../../test/factories/businesses.ts'
import { setUpServer } from '../../test/server-fixture.ts'
import { connectSocket } from '../../test/socket-client.ts'
import { getBusinessRoom } from './realtime.ts'
import { createSocketServer } from './socket-server.ts'

const server = await setUpServer()
// It shares only the database with `server`, as another process does.
const remoteServer = createSocketServer(server.context.config.DATABASE_URL, server.context.logger)
remoteServer.io.listen(0)
afterAll(remoteServer.stop)

async function connectOwner() {
  const { owner, business } = await createBusiness(server)
  return { ...await connectSocket(server, owner), room: getBusinessRoom(business.id) }
}

describe('an event from another process', () => {
  it('keeps its order in a burst of many batches', async () => {
    const { room, listPayloads } = await connectOwner()
    const indexes = Array.from({ length: 1000 }, (_, index) => index)

    indexes.forEach(index => remoteServer.realtime.emit({ room, name: 'counted', payload: index }))

    await expect.poll(() => listPayloads('counted')).toEqual(indexes)
  })

  it('arrives whole when it exceeds the 8,000 bytes of a NOTIFY', async () => {
    const { room, listPayloads } = await connectOwner()
    const longText = 'ñ'.repeat(10_000)

    for (const payload of ['first', longText, 'last']) {
      remoteServer.realtime.emit({ room, name: 'written', payload })
    }

    await expect.poll(() => listPayloads('written').toSorted()).toEqual(['first', 'last', longText])
  })

  it('reaches only its own room when it shares a batch', async () => {
    const { room, listPayloads } = await connectOwner()

    remoteServer.realtime.emit({ room: getBusinessRoom('other'), name: 'written', payload: 'foreign' })
    remoteServer.realtime.emit({ room, name: 'written', payload: 'own' })

    await expect.poll(() => listPayloads('written')).toEqual(['own'])
  })

  it('arrives only if it precedes the disconnection of its room', async () => {
    const { room, socket, listPayloads } = await connectOwner()

    remoteServer.realtime.emit({ room, name: 'written', payload: 'before' })
    remoteServer.realtime.disconnectRoom(room)
    remoteServer.realtime.emit({ room, name: 'written', payload: 'after' })

    await expect.poll(() => socket.connected).toBe(false)
    expect(listPayloads('written')).toEqual(['before'])
  })

  it('precedes a later event that expects an acknowledgement', async () => {
    const { room, socket, events } = await connectOwner()
    socket.on('notified', (_payload, acknowledge) => acknowledge(true))

    remoteServer.realtime.emit({ room, name: 'written', payload: 'Hola' })
    await remoteServer.realtime.emitWithAcknowledgements({ room, name: 'notified', payload: 'Hola' }, 100)

    await expect.poll(() => events.map(event => event.name)).toEqual(['written', 'notified'])
  })
})

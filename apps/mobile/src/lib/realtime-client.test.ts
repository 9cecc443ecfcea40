import { waitFor } from '@testing-library/react-native'

import { startFakeApiServer } from '../../test/fake-api-server'
import { setApiUrl } from './api-client'
import { useSocketStore } from './connectivity'
import { connectRealtime } from './realtime-client'

const onConnect = jest.fn()
const onInvalidation = jest.fn()
let api
let disconnectRealtime

beforeEach(async () => {
  api = await startFakeApiServer()
  setApiUrl(api.url)
  disconnectRealtime = connectRealtime({ token: 'token-1', handlers: { 'resource.invalidated': onInvalidation }, onConnect })
  await waitFor(() => expect(onConnect).toHaveBeenCalled())
})
afterEach(async () => {
  disconnectRealtime()
  await api.stop()
})

describe('connectRealtime', () => {
  it('passes only valid payloads to the handler', async () => {
    api.io.emit('resource.invalidated', { resource: 7 })
    api.io.emit('resource.invalidated', { resource: 'channels' })

    await waitFor(() => expect(onInvalidation.mock.calls).toEqual([[{ resource: 'channels' }]]))
  })

  it('acknowledges an event with the result of its handler', async () => {
    onInvalidation.mockResolvedValueOnce(true)

    expect(await api.io.timeout(20_000).emitWithAck('resource.invalidated', { resource: 'channels' })).toEqual([true])
  })

  it('reports an interruption when the server stops', async () => {
    await api.stop()

    await waitFor(() => expect(useSocketStore.getState().isInterrupted).toBe(true))
  })

  it('reconnects after the server closes the socket', async () => {
    api.io.disconnectSockets(true)

    await waitFor(() => expect(onConnect).toHaveBeenCalledTimes(2))
  })
})

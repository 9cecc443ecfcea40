import { z } from 'zod'

import { startFakeApiServer } from '../../test/fake-api-server'
import { requestApi, setApiUrl } from './api-client'
import { setSessionToken, useSessionStore } from './session-store'

const schema = z.object({ name: z.string() })
let api

beforeEach(async () => {
  api = await startFakeApiServer()
  setApiUrl(api.url)
  setSessionToken('token-1')
})
afterEach(() => api.stop())

describe('requestApi', () => {
  it('sends the session token as a bearer header', async () => {
    api.setResponse('/api/me', 200, { name: 'Ana' })

    await requestApi('/api/me', { schema })

    expect(api.requests[0].headers.authorization).toBe('Bearer token-1')
  })

  it('rejects a response that does not match the schema', async () => {
    api.setResponse('/api/me', 200, { name: 7 })

    await expect(requestApi('/api/me', { schema })).rejects.toBeInstanceOf(z.ZodError)
  })

  it('ends the session on 401', async () => {
    api.setResponse('/api/me', 401, { code: 'unauthorized', message: 'Expired' })

    await expect(requestApi('/api/me', { schema })).rejects.toThrow('Expired')

    expect(useSessionStore.getState().token).toBeNull()
  })

  it('records the denied permission on 403', async () => {
    api.setResponse('/api/channels', 403, { code: 'forbidden', message: 'Denied', details: { permission: 'channels.manage' } })

    await expect(requestApi('/api/channels', { schema })).rejects.toThrow('Denied')

    expect(useSessionStore.getState().deniedPermissions).toEqual(['channels.manage'])
  })

  it('times out after 15 s even when the caller passes a signal', async () => {
    const createTimeoutSignal = jest.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(AbortSignal.abort())

    await expect(requestApi('/api/me', { schema, signal: new AbortController().signal })).rejects.toMatchObject({ code: 'timeout' })

    expect(createTimeoutSignal).toHaveBeenCalledWith(15_000)
  })
})

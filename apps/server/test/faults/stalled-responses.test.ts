import { describe, expect, it } from 'vitest'

import { createBusiness } from '../factories/businesses.ts'
import { buildChannelCredentials } from '../factories/channels.ts'
import { setUpServer } from '../server-fixture.ts'

const server = await setUpServer()

describe('a response that stalls after its headers', () => {
  it.each([
    ['meta', '/app', '/api/channels', buildChannelCredentials(server.meta.addAccount())],
    ['paypal', '/token', '/api/payment-providers', server.paypal.addAccount('stalled', 'MXN')],
  ])('times out on %s', async (serviceName, pathSuffix, path, credentials) => {
    const { owner } = await createBusiness(server)
    server[serviceName].stallNextResponseBody(pathSuffix)

    expect(await owner.post(path, credentials)).toMatchObject({ body: { code: 'provider_unavailable' } })
  })
})

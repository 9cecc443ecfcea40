import { randomUUID } from 'node:crypto'

import { describe, expect, it } from 'vitest'

import { createBusiness } from '../../test/factories/businesses.ts'
import { setUpServer } from '../../test/server-fixture.ts'

const server = await setUpServer()

describe('a cursor', () => {
  it.each([
    ['an integer', '/api/orders', [2 ** 31]],
    ['a timestamp', '/api/conversations', ['0000-01-01T00:00:00Z', randomUUID()]],
  ])('is refused with %s outside the range of its column', async (_description, path, values) => {
    const { owner } = await createBusiness(server)
    const cursor = Buffer.from(JSON.stringify(values)).toString('base64url')

    expect(await owner.get(`${path}?cursor=${cursor}`)).toMatchObject({ status: 400 })
  })
})

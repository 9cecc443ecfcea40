import { describe, expect, it, onTestFinished, vi } from 'vitest'

import { createBusiness } from '../../test/factories/businesses.ts'
import { buildUploadForm, uploadMedia } from '../../test/factories/media.ts'
import { createBarrier } from '../../test/fakes/barrier.ts'
import { setUpServer } from '../../test/server-fixture.ts'

const server = await setUpServer({ environment: { TRUSTED_PROXY_COUNT: '1' } })

function requestPage(forwardedFor) {
  return fetch(`${server.url}/pay/unknown`, { headers: { 'X-Forwarded-For': forwardedFor } })
}

async function exhaustPageLimit(clientAddress) {
  await Promise.all(Array.from({ length: 120 }, () => requestPage(clientAddress)))
}

describe('public pages behind a proxy', () => {
  it('limits a client who prepends another address', async () => {
    await exhaustPageLimit('203.0.113.1')

    expect((await requestPage('198.51.100.9, 203.0.113.1')).status).toBe(429)
  })

  it('does not limit another client of the same proxy', async () => {
    await exhaustPageLimit('203.0.113.2')

    expect((await requestPage('203.0.113.3')).status).toBe(404)
  })

  it.each([['X-Frame-Options', 'DENY'], ['Cache-Control', 'no-store']])('sets %s to %s', async (headerName, expectedValue) => {
    expect((await requestPage('203.0.113.4')).headers.get(headerName)).toBe(expectedValue)
  })
})

describe('uploads', () => {
  it('queues a user\'s fourth concurrent upload without blocking another user', async () => {
    const [busyTenant, otherTenant] = await Promise.all([createBusiness(server), createBusiness(server)])
    const barrier = createBarrier()
    const putSpy = vi.spyOn(server.context.integrations.storage, 'put').mockImplementation(barrier.waitForRelease)
    onTestFinished(() => putSpy.mockRestore())
    const listStoredTexts = () => putSpy.mock.calls.map(([, bytes]) => bytes.toString())
    const uploads = Array.from({ length: 4 }, () => uploadMedia(busyTenant.owner, 'busy'))
    await expect.poll(() => listStoredTexts().length).toBeGreaterThanOrEqual(3)

    uploads.push(uploadMedia(otherTenant.owner, 'other'))

    await expect.poll(listStoredTexts).toEqual(['busy', 'busy', 'busy', 'other'])
    barrier.release()
    await Promise.all(uploads)
  })

  it('refuses a user\'s 101st upload', async () => {
    const { owner } = await createBusiness(server)
    await Promise.all(Array.from({ length: 100 }, () => uploadMedia(owner, 'text')))

    expect(await owner.post('/api/media', buildUploadForm('text', 'note.txt'))).toMatchObject({ status: 429 })
  })
})

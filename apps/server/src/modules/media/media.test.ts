import { ALL_FORMATS, BufferSource, Input } from 'mediabunny'
import sharp from 'sharp'
import { describe, expect, it } from 'vitest'

import { createBusiness } from '../../../test/factories/businesses.ts'
import { buildImageBytes, buildUploadForm, uploadMedia, VOICE_NOTE_BYTES } from '../../../test/factories/media.ts'
import { setUpServer } from '../../../test/server-fixture.ts'

const server = await setUpServer()
const { owner } = await createBusiness(server)

function downloadMedia(media, { variant = 'original', headers } = {}) {
  return fetch(`${server.url}/api/media/${media.id}?variant=${variant}`, { headers: { Authorization: `Bearer ${owner.token}`, ...headers } })
}

describe('storing media', () => {
  it('types a file from its bytes and not from its name', async () => {
    expect(await uploadMedia(owner, VOICE_NOTE_BYTES, 'note.pdf')).toMatchObject({ kind: 'audio', mime: 'audio/ogg; codecs=opus' })
  })

  it('gives a voice note an AAC copy of the same duration', async () => {
    const response = await downloadMedia(await uploadMedia(owner, VOICE_NOTE_BYTES), { variant: 'playback' })

    const playbackCopy = new Input({ source: new BufferSource(await response.arrayBuffer()), formats: ALL_FORMATS })
    expect(await playbackCopy.getMimeType()).toContain('mp4a.40.2')
    expect(await playbackCopy.computeDuration()).toBeCloseTo(3.8, 0)
  })

  it('gives an image a thumbnail', async () => {
    const media = await uploadMedia(owner, await buildImageBytes({ width: 1280, height: 960, format: 'webp' }))

    const response = await downloadMedia(media, { variant: 'thumbnail' })

    expect(await sharp(await response.bytes()).metadata()).toMatchObject({ format: 'jpeg', width: 640, height: 480 })
  })

  it('refuses a truncated image', async () => {
    const truncatedBytes = (await buildImageBytes()).subarray(0, 100)

    expect(await owner.post('/api/media', buildUploadForm(truncatedBytes, 'photo.jpg'))).toMatchObject({ status: 422, body: { code: 'unreadable_file' } })
  })

  it('refuses a file over 25 MB with the limit', async () => {
    const response = await owner.post('/api/media', buildUploadForm(Buffer.alloc(25 * 1024 * 1024 + 1), 'large.pdf'))

    expect(response).toMatchObject({ status: 413, body: { code: 'file_too_large', details: { maxMegabytes: 25 } } })
  })
})

describe('serving media', () => {
  it('returns the requested range', async () => {
    const response = await downloadMedia(await uploadMedia(owner, '0123456789'), { headers: { Range: 'bytes=2-4' } })

    expect([response.status, response.headers.get('Content-Range'), await response.text()]).toEqual([206, 'bytes 2-4/10', '234'])
  })

  it('refuses a range past the end', async () => {
    const response = await downloadMedia(await uploadMedia(owner, '0123456789'), { headers: { Range: 'bytes=10-' } })

    expect(response.status).toBe(416)
  })

  it('serves HTML as a plain text attachment', async () => {
    const response = await downloadMedia(await uploadMedia(owner, '<script>alert(1)</script>', 'menú.html'))

    expect(Object.fromEntries(response.headers)).toMatchObject({ 'content-type': 'text/plain', 'content-disposition': expect.stringMatching(/^attachment/) })
  })

  it('hides a file from another business', async () => {
    const { owner: otherOwner } = await createBusiness(server)

    expect((await downloadMedia(await uploadMedia(otherOwner, 'private'))).status).toBe(404)
  })
})

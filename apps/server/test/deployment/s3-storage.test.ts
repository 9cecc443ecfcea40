import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { S3 } from '@aws-sdk/client-s3'
import { afterAll, describe, expect, it, vi } from 'vitest'

import { deleteMedia } from '../../src/modules/media/media.ts'
import { createBusiness } from '../factories/businesses.ts'
import { buildImageBytes, uploadMedia } from '../factories/media.ts'
import { findFreePort } from '../free-port.ts'
import { setUpServer } from '../server-fixture.ts'

const BUCKET = 'recado'
const CREDENTIALS = { accessKeyId: 'test-access-key', secretAccessKey: 'test-secret-key' }

/** Starts SeaweedFS (`weed` on PATH) on loopback, and returns its S3 endpoint. */
async function startSeaweedFs() {
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'recado-s3-'))
  const s3Port = await findFreePort()
  const internalPortNames = ['master.port', 'master.port.grpc', 'volume.port', 'volume.port.grpc', 'filer.port', 'filer.port.grpc', 's3.port.grpc']
  const portFlags = await Promise.all(internalPortNames.map(async name => `-${name}=${await findFreePort()}`))
  const seaweedProcess = spawn('weed', ['server', '-s3', '-ip=127.0.0.1', `-dir=${dataDirectory}`, `-s3.port=${s3Port}`, '-s3.port.iceberg=0', ...portFlags], {
    env: { PATH: process.env.PATH, AWS_ACCESS_KEY_ID: CREDENTIALS.accessKeyId, AWS_SECRET_ACCESS_KEY: CREDENTIALS.secretAccessKey },
    stdio: 'ignore',
  })
  await once(seaweedProcess, 'spawn')
  afterAll(async () => {
    seaweedProcess.kill('SIGKILL')
    await once(seaweedProcess, 'exit')
    await rm(dataDirectory, { recursive: true })
  })
  return `http://127.0.0.1:${s3Port}`
}

const endpoint = await startSeaweedFs()
const s3 = new S3({ endpoint, region: 'us-east-1', forcePathStyle: true, credentials: CREDENTIALS })
await vi.waitFor(() => s3.createBucket({ Bucket: BUCKET }), { timeout: 90_000, interval: 500 })
// SeaweedFS accepts requests some 20 s before it can store objects.
await vi.waitFor(() => s3.putObject({ Bucket: BUCKET, Key: 'readiness', Body: 'ready' }), { timeout: 90_000, interval: 500 })

const server = await setUpServer({
  environment: { S3_BUCKET: BUCKET, S3_ENDPOINT: endpoint, S3_ACCESS_KEY_ID: CREDENTIALS.accessKeyId, S3_SECRET_ACCESS_KEY: CREDENTIALS.secretAccessKey },
})

async function countObjects(business) {
  const { Contents = [] } = await s3.listObjectsV2({ Bucket: BUCKET, Prefix: business.id })
  return Contents.length
}

describe('storage on an S3-compatible server', () => {
  it('stores an image and its thumbnail under the business\'s prefix', async () => {
    const { owner, business } = await createBusiness(server)

    await uploadMedia(owner, await buildImageBytes())

    expect(await countObjects(business)).toBe(2)
  })

  it('serves a byte range', async () => {
    const { owner } = await createBusiness(server)
    const media = await uploadMedia(owner, '0123456789')

    const response = await fetch(`${server.url}/api/media/${media.id}`, { headers: { Authorization: `Bearer ${owner.token}`, Range: 'bytes=2-4' } })

    expect(await response.text()).toBe('234')
  })

  it('deletes every variant of a file', async () => {
    const { owner, business } = await createBusiness(server)
    const media = await uploadMedia(owner, await buildImageBytes())

    await deleteMedia(server.context, business.id, media.id)
    await server.runJobs()

    expect(await countObjects(business)).toBe(0)
  })
})

import type { Environment } from '../../src/config.ts'
import type { FakeHttpServer } from './http-server.ts'
import { startFakeHttpServer } from './http-server.ts'

export interface FakeS3Server extends FakeHttpServer {
  /** Points the real storage adapter at this server. */
  environment: Environment
}

/** Stores and returns whole objects, for fault injection. The deployment tests use a real S3-compatible server. */
export async function startFakeS3Server(): Promise<FakeS3Server> {
  const server = await startFakeHttpServer()
  const objectsByPath = new Map<string, ArrayBuffer>()

  server.app.put('*', async (c) => {
    objectsByPath.set(c.req.path, await c.req.arrayBuffer())
    return c.body(null, 200)
  })
  server.app.get('*', (c) => {
    const object = objectsByPath.get(c.req.path)
    return object ? c.body(object) : c.notFound()
  })

  return { ...server, environment: { S3_BUCKET: 'recado', S3_ENDPOINT: server.url, S3_ACCESS_KEY_ID: 'fake', S3_SECRET_ACCESS_KEY: 'fake' } }
}

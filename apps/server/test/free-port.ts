import { once } from 'node:events'
import { createServer } from 'node:net'

import { listenOnPort } from '../src/http/listener.ts'

export async function findFreePort(): Promise<number> {
  const server = createServer()
  const port = await listenOnPort(server, 0)
  await once(server.close(), 'close')
  return port
}

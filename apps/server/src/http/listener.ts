import { once } from 'node:events'
import type { Server as HttpServer } from 'node:http'
import type { AddressInfo, Server } from 'node:net'

import { StartupError } from '../config.ts'

const IDLE_CHECK_INTERVAL_MS = 50

/** Returns the bound port, which the system chooses when `port` is 0. */
export async function listenOnPort(server: Server, port: number, host?: string): Promise<number> {
  await once(server.listen(port, host), 'listening').catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(`Cannot listen on port ${port} (${error.code}). Stop the process that uses it, or set PORT.`)
  })
  return (server.address() as AddressInfo).port
}

/** Stops accepting connections and waits up to `timeoutMs` for running requests. */
export async function closeHttpServer(server: HttpServer, timeoutMs: number): Promise<void> {
  // A keep-alive connection whose request ends after close() would stay open until its own timeout.
  const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS)
  const timeoutTimer = setTimeout(() => server.closeAllConnections(), timeoutMs)
  await once(server.close(), 'close')
  clearInterval(idleTimer)
  clearTimeout(timeoutTimer)
}

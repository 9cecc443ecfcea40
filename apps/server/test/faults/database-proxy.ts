import type { Socket } from 'node:net'
import { connect, createServer } from 'node:net'
import { pipeline } from 'node:stream'

import { listenOnPort } from '../../src/http/listener.ts'
import { DEVELOPMENT_DATABASE_URL } from '../databases.ts'

const DEFAULT_POSTGRES_PORT = 5432

interface DatabaseProxy {
  /** The host and port for a database URL. */
  host: string
  /** Closes every connection and resets each new one, until `operation` settles. */
  runDuringOutage: <Result>(operation: () => Promise<Result>) => Promise<Result>
  stop: () => void
}

/** A loopback TCP proxy to PostgreSQL, so that a test can make the database unreachable for its own processes only. */
export async function startDatabaseProxy(): Promise<DatabaseProxy> {
  const { hostname, port } = new URL(DEVELOPMENT_DATABASE_URL)
  const sockets = new Set<Socket>()
  let isReachable = true

  const server = createServer({ noDelay: true }, (socket) => {
    if (!isReachable) {
      socket.resetAndDestroy()
      return
    }
    sockets.add(socket)
    const upstream = connect({ host: hostname, port: Number(port || DEFAULT_POSTGRES_PORT), noDelay: true })
    pipeline(socket, upstream, socket, () => sockets.delete(socket))
  })

  return {
    host: `127.0.0.1:${await listenOnPort(server, 0, '127.0.0.1')}`,
    runDuringOutage(operation) {
      isReachable = false
      sockets.forEach(socket => socket.destroy())
      return operation().finally(() => {
        isReachable = true
      })
    },
    stop: () => server.close(),
  }
}

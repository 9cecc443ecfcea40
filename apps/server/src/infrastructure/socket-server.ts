import { createAdapter } from '@socket.io/postgres-adapter'
import type { Logger } from 'pino'
import { Server } from 'socket.io'

import { createPool } from './database.ts'

// One connection listens and one publishes. More publishers would reorder events.
const ADAPTER_CONNECTION_COUNT = 2

export interface RealtimeEvent {
  room: string
  name: string
  payload: unknown
}

/** Each method reaches the sockets of every server process. */
export interface Realtime {
  emit: (event: RealtimeEvent) => void
  disconnectRoom: (room: string) => void
  countSockets: (room: string) => Promise<number>
}

interface SocketServer {
  io: Server
  realtime: Realtime
  /** Closes this process's transports, which makes the clients reconnect to another process. */
  closeConnections: () => void
  stop: () => Promise<void>
}

export function createSocketServer(databaseUrl: string, logger: Logger): SocketServer {
  const pool = createPool(databaseUrl, ADAPTER_CONNECTION_COUNT, logger)
  // The adapter replaces a dropped LISTEN connection without releasing it, which would exhaust the pool.
  pool.on('connect', client => client.once('end', () => {
    if (!pool.ending && client.listenerCount('notification') > 0) {
      client.release(true)
    }
  }))

  const io = new Server({
    serveClient: false,
    maxHttpBufferSize: 10_000,
    adapter: createAdapter(pool, { errorHandler: error => logger.warn({ error }, 'Socket.IO adapter failed') }),
  })

  return {
    io,
    realtime: {
      emit: ({ room, name, payload }) => io.to(room).emit(name, payload),
      disconnectRoom: room => io.in(room).disconnectSockets(true),
      countSockets: async room => (await io.in(room).fetchSockets()).length,
    },
    closeConnections: () => io.engine.close(),
    async stop() {
      await io.close()
      await pool.end()
    },
  }
}

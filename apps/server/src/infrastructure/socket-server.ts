import { createAdapter } from '@socket.io/postgres-adapter'
import type pg from 'pg'
import type { Logger } from 'pino'
import { Server } from 'socket.io'

import { createPool } from './database.ts'
import type { RealtimeEvent } from './event-relay.ts'
import { createEventRelay } from './event-relay.ts'

// One connection listens and one publishes. More publishers would reorder events.
const ADAPTER_CONNECTION_COUNT = 2
const DISCONNECT_DELAY_MS = 1000

/** Each method reaches the sockets of every server process. */
export interface Realtime {
  emit: (event: RealtimeEvent) => void
  disconnectRoom: (room: string) => void
  /** Resolves to the responses of the sockets that have acknowledged within `timeoutMs`. */
  emitWithAcknowledgements: (event: RealtimeEvent, timeoutMs: number) => Promise<unknown[]>
}

interface SocketServer {
  io: Server
  realtime: Realtime
  /** Closes this process's transports, which makes the clients reconnect to another process. */
  closeConnections: () => void
  stop: () => Promise<void>
}

/** Calls `onListening` whenever the adapter has established a LISTEN connection, which it does not report itself. */
function createAdapterPool(databaseUrl: string, logger: Logger, onListening: () => void): pg.Pool {
  const pool = createPool(databaseUrl, ADAPTER_CONNECTION_COUNT, logger)
  pool.on('connect', (client) => {
    // LISTEN is the only query that the adapter runs on a connection whose notifications it handles.
    client.on('drain', () => {
      if (client.listenerCount('notification') > 0) {
        onListening()
      }
    })
    // The adapter replaces a dropped LISTEN connection without releasing it, which would exhaust the pool.
    client.once('end', () => {
      if (!pool.ending && client.listenerCount('notification') > 0) {
        client.release(true)
      }
    })
  })
  return pool
}

/** PostgreSQL does not replay notifications. A socket that may have missed one is disconnected, so that its app reconnects and refetches. */
export function createSocketServer(databaseUrl: string, logger: Logger): SocketServer {
  const io = new Server({ serveClient: false, maxHttpBufferSize: 10_000 })
  const pool = createAdapterPool(databaseUrl, logger, () => io.local.disconnectSockets(true))
  let disconnectTimer: NodeJS.Timeout | undefined

  function disconnectAllSockets(): void {
    disconnectTimer = undefined
    if (!pool.ending) {
      io.disconnectSockets(true)
    }
  }

  /** The disconnection is published too, so it repeats until the database accepts it. */
  function handleAdapterError(error: Error): void {
    logger.warn({ error }, 'Socket.IO adapter failed')
    disconnectTimer ??= setTimeout(disconnectAllSockets, DISCONNECT_DELAY_MS).unref()
  }

  io.adapter(createAdapter(pool, { errorHandler: handleAdapterError }))
  // The adapter does not call `errorHandler` for an event of more than 8,000 bytes, which it publishes through a table.
  pool.on('release', error => error instanceof Error && handleAdapterError(error))
  const relay = createEventRelay(io)

  return {
    io,
    realtime: {
      emit: relay.emitEvent,
      disconnectRoom(room) {
        // The adapter disconnects local sockets only after it has published, and they would receive events until then.
        io.local.in(room).disconnectSockets(true)
        relay.publishBatch()
        io.in(room).disconnectSockets(true)
      },
      emitWithAcknowledgements: ({ room, name, payload }, timeoutMs) => new Promise((resolve) => {
        relay.publishBatch()
        io.to(room).timeout(timeoutMs).emit(name, payload, (_timeoutError: Error | null, responses: unknown[]) => resolve(responses))
      }),
    },
    closeConnections: () => io.engine.close(),
    async stop() {
      relay.publishBatch()
      await io.close()
      await pool.end()
    },
  }
}

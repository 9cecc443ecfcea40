import type { Server } from 'socket.io'

const BATCH_EVENT_NAME = 'event-batch'
const BATCH_DELAY_MS = 20
// Leaves room for the adapter's envelope in the 8,000 bytes of one NOTIFY.
const MAX_BATCH_BYTES = 7500

export interface RealtimeEvent {
  room: string
  name: string
  payload: unknown
}

interface EventRelay {
  emitEvent: (event: RealtimeEvent) => void
  /** Publishes the waiting events now, so that they precede the next adapter operation. */
  publishBatch: () => void
}

/**
 * Emits to this process's sockets at once, and to the other processes in batches. The adapter's own broadcast
 * takes one round trip per event on a single connection, which falls behind during a burst of webhooks.
 * An event that exceeds one NOTIFY goes through the adapter's table, so later events can arrive before it.
 */
export function createEventRelay(io: Server): EventRelay {
  let batch: RealtimeEvent[] = []
  let batchBytes = 0
  let batchTimer: NodeJS.Timeout | undefined

  function emitLocally({ room, name, payload }: RealtimeEvent): void {
    io.local.to(room).emit(name, payload)
  }

  function publishBatch(): void {
    if (batch.length > 0) {
      io.serverSideEmit(BATCH_EVENT_NAME, batch)
    }
    clearTimeout(batchTimer)
    batch = []
    batchBytes = 0
    batchTimer = undefined
  }

  function emitEvent(event: RealtimeEvent): void {
    emitLocally(event)
    const eventBytes = Buffer.byteLength(JSON.stringify(event))
    if (batchBytes + eventBytes > MAX_BATCH_BYTES) {
      publishBatch()
    }
    batch.push(event)
    batchBytes += eventBytes
    batchTimer ??= setTimeout(publishBatch, BATCH_DELAY_MS)
  }

  io.on(BATCH_EVENT_NAME, (events: RealtimeEvent[]) => events.forEach(emitLocally))
  return { emitEvent, publishBatch }
}

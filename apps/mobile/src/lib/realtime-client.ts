import type { RealtimeEventName, RealtimePayload } from '@recado/contracts/realtime'
import { REALTIME_EVENT_SCHEMAS } from '@recado/contracts/realtime'
import { io } from 'socket.io-client'
import type { z } from 'zod'

import { getApiUrl } from './api-client'
import { useSocketStore } from './connectivity'
import { setSessionToken } from './session-store'

const RECONNECT_DELAY_MS = 1000

/** A handler's result is sent back when the server asks for an acknowledgement. */
export type RealtimeHandlers = { [Name in RealtimeEventName]: (payload: RealtimePayload<Name>) => unknown }

const EVENT_SCHEMAS: { [Name in RealtimeEventName]: z.ZodType<RealtimePayload<Name>> } = REALTIME_EVENT_SCHEMAS

interface RealtimeOptions {
  token: string
  handlers: RealtimeHandlers
  /** Called on every connection: events may have been missed before it. */
  onConnect: () => void
}

function isEventName(name: string): name is RealtimeEventName {
  return name in EVENT_SCHEMAS
}

function dispatchEvent<Name extends RealtimeEventName>(handlers: RealtimeHandlers, name: Name, payload: unknown): unknown {
  const result = EVENT_SCHEMAS[name].safeParse(payload)
  return result.success && handlers[name](result.data)
}

/** Keeps a socket connected, with backoff, until the returned function is called. */
export function connectRealtime({ token, handlers, onConnect }: RealtimeOptions): () => void {
  // Long polling would need sticky sessions between server processes.
  const socket = io(getApiUrl(), { transports: ['websocket'], auth: { token }, forceNew: true })
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined

  function handleInterruption(): void {
    useSocketStore.setState({ isInterrupted: true })
    // Socket.IO does not reconnect by itself after the server refuses or closes the socket.
    if (!socket.active) {
      reconnectTimer = setTimeout(() => socket.connect(), RECONNECT_DELAY_MS)
    }
  }

  socket.on('connect', () => {
    useSocketStore.setState({ isInterrupted: false })
    onConnect()
  })
  socket.on('connect_error', error => error.message === 'unauthorized' ? setSessionToken(null) : handleInterruption())
  socket.on('disconnect', handleInterruption)
  socket.onAny(async (name: string, payload: unknown, acknowledge?: (result: unknown) => void) => {
    if (isEventName(name)) {
      const result = await dispatchEvent(handlers, name, payload)
      acknowledge?.(result)
    }
  })

  return () => {
    clearTimeout(reconnectTimer)
    socket.removeAllListeners().offAny().close()
    useSocketStore.setState({ isInterrupted: false })
  }
}

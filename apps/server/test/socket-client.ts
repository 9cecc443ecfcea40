import { io } from 'socket.io-client'
import { onTestFinished } from 'vitest'

/** Connects as a member and records every event. Rejects with the handshake error. */
export async function connectSocket(server, { token }) {
  const socket = io(server.url, { transports: ['websocket'], reconnection: false, auth: { token } })
  onTestFinished(() => socket.close())
  const events = []
  socket.onAny((name, payload) => events.push({ name, payload }))
  await new Promise((resolve, reject) => socket.once('connect', resolve).once('connect_error', reject))
  return {
    socket,
    events,
    waitForEvent: (eventName, isMatch = () => true) => new Promise(resolve => socket.on(eventName, payload => isMatch(payload) && resolve(payload))),
    listPayloads: eventName => events.filter(({ name }) => name === eventName).map(({ payload }) => payload),
  }
}

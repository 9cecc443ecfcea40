import type { Context } from 'hono'

import type { RouterEnvironment } from './router.ts'

/**
 * Each trusted proxy appends its peer to X-Forwarded-For. Entries further to the left come from
 * the client and are ignored.
 */
export function getClientAddress(c: Context<RouterEnvironment>, trustedProxyCount: number): string {
  const peerAddress = c.env.incoming.socket.remoteAddress ?? ''
  const addresses = [...c.req.header('X-Forwarded-For')?.split(',') ?? [], peerAddress]
  return addresses.at(-1 - trustedProxyCount)?.trim() ?? peerAddress
}

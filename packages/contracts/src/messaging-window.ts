const MESSAGING_WINDOW_MS = 24 * 60 * 60 * 1000

/** Milliseconds left for free-form replies; 0 when the window is closed or the customer never wrote. */
export function getWindowRemainingMs(lastInboundAt: Date | string | null, now: Date): number {
  if (lastInboundAt === null) {
    return 0
  }
  const elapsedMs = Math.max(0, now.getTime() - new Date(lastInboundAt).getTime())
  return Math.max(0, MESSAGING_WINDOW_MS - elapsedMs)
}

export function isWindowOpen(lastInboundAt: Date | string | null, now: Date): boolean {
  return getWindowRemainingMs(lastInboundAt, now) > 0
}

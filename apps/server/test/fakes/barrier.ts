/** Blocks a fake at a known point, so that a test can order a race without sleeping. */
export interface Barrier {
  /** Called by the fake. */
  waitForRelease: () => Promise<void>
  waitUntilReached: () => Promise<void>
  release: () => void
}

export function createBarrier(): Barrier {
  const reached = Promise.withResolvers<void>()
  const released = Promise.withResolvers<void>()
  return {
    waitForRelease() {
      reached.resolve()
      return released.promise
    },
    waitUntilReached: () => reached.promise,
    release: released.resolve,
  }
}

import type { Duration } from 'date-fns'
import { milliseconds } from 'date-fns/milliseconds'

import type { Clock } from '../../src/infrastructure/clock.ts'

export interface FakeClock extends Clock {
  setTime: (time: Date | string) => void
  advanceTime: (duration: Duration) => void
  resetState: () => void
}

/** A clock that keeps running from the time that it is set to. */
export function createFakeClock(): FakeClock {
  let offsetMs = 0
  return {
    now: () => new Date(Date.now() + offsetMs),
    setTime(time) {
      offsetMs = new Date(time).getTime() - Date.now()
    },
    advanceTime(duration) {
      offsetMs += milliseconds(duration)
    },
    resetState() {
      offsetMs = 0
    },
  }
}

import * as fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import { getSendDelayMs } from './send-rate.ts'

describe('getSendDelayMs', () => {
  it('allows at most 20 requests in any second', () => {
    fc.assert(fc.property(fc.array(fc.nat(120), { minLength: 60 }), (overheadsMs) => {
      const requestTimesMs = []
      let nowMs = 0
      for (const overheadMs of overheadsMs) {
        nowMs += getSendDelayMs(requestTimesMs, nowMs) + overheadMs
        requestTimesMs.push(nowMs)
        expect(requestTimesMs.filter(timeMs => timeMs >= nowMs - 1000).length).toBeLessThanOrEqual(20)
      }
    }))
  })

  it('waits one window at most after the clock moved back', () => {
    expect(getSendDelayMs(Array.from({ length: 20 }).fill(60_000), 0)).toBe(1040)
  })
})

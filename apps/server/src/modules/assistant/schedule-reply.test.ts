import { describe, expect, it } from 'vitest'

import { getReplyDelayMs } from './schedule-reply.ts'

describe('getReplyDelayMs', () => {
  it.each([[0, 2000], [1000, 2000], [4000, 1000], [9000, 0]])('%i ms after the first unanswered message returns %i', (elapsedMs, expectedDelayMs) => {
    expect(getReplyDelayMs(new Date(0), new Date(elapsedMs))).toBe(expectedDelayMs)
  })
})

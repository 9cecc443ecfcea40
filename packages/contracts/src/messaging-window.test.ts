import { describe, expect, it } from 'vitest'

import { getWindowRemainingMs, isWindowOpen } from './messaging-window.ts'

const now = new Date('2027-01-14T12:00:00Z')

describe('messaging window', () => {
  it('has one hour left 23 hours after the last inbound message', () => {
    expect(getWindowRemainingMs('2027-01-13T13:00:00Z', now)).toBe(3_600_000)
  })

  it('is closed exactly 24 hours after the last inbound message', () => {
    expect(isWindowOpen('2027-01-13T12:00:00Z', now)).toBe(false)
  })

  it('is closed for a customer who never wrote', () => {
    expect(isWindowOpen(null, now)).toBe(false)
  })
})

import { describe, expect, it } from 'vitest'

import { getPhoneKey } from './phone-key.ts'

describe('getPhoneKey', () => {
  it.each([
    ['Argentina', '+54 9 11 5555-0142', '+541155550142'],
    ['Mexico', '+5215555550142', '+52 55 5555 0142'],
    ['Brazil', '+55 31 98555-0142', '+553185550142'],
  ])('matches both forms of a mobile number in %s', (_country, firstForm, secondForm) => {
    expect(getPhoneKey(firstForm)).toBe(getPhoneKey(secondForm))
  })

  it('distinguishes a Brazilian landline from the mobile number with the same last digits', () => {
    expect(getPhoneKey('+55 31 3555-0142')).not.toBe(getPhoneKey('+55 31 93555-0142'))
  })
})

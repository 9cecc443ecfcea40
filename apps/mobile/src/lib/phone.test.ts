import { formatPhone } from './phone'

describe('formatPhone', () => {
  it.each([
    ['+5491155551234', '+54 9 11 5555 1234'],
    ['+5215512345678', '+52 55 1234 5678'],
    ['+551187654321', '+55 11 98765 4321'],
  ])('formats %s as %s', (phone, expected) => {
    expect(formatPhone(phone)).toBe(expected)
  })

  it('keeps a number with an unknown country code', () => {
    expect(formatPhone('+9991234567')).toBe('+9991234567')
  })
})

import { describe, expect, it } from 'vitest'

import { containsHandoffKeyword, isRefundRequest } from './handoff-keywords.ts'

describe('containsHandoffKeyword', () => {
  it.each([
    ['HUMAN!', 'human', true],
    ['quiero atencion', 'atención', true],
    ['a real  person, please', 'real person', true],
    ['humanities course', 'human', false],
    ['a real nice person', 'real person', false],
    ['', '...', false],
  ])('for "%s" and the keyword "%s" returns %s', (text, keyword, expected) => {
    expect(containsHandoffKeyword(text, [keyword])).toBe(expected)
  })
})

describe('isRefundRequest', () => {
  it.each(['I want my money back', 'Quiero mi dinero de vuelta', 'Pode fazer o estorno?'])('matches "%s"', (text) => {
    expect(isRefundRequest(text)).toBe(true)
  })
})

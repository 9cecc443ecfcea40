import { describe, expect, it } from 'vitest'

import { containsTerms, getProposalText } from './agreement.ts'

const TIME_ZONE = 'America/Mexico_City'
const THURSDAY_TERMS = { startAt: '2027-02-11T15:00:00Z', amount: '800.00' }

describe('containsTerms', () => {
  it.each(['Thursday at 09:00 for $800', 'El jueves a las 9:00, 800 pesos', 'Quinta às 9:00 por R$ 800,00'])('accepts "%s"', (text) => {
    expect(containsTerms(text, THURSDAY_TERMS, TIME_ZONE)).toBe(true)
  })

  it.each([
    ['another weekday', 'Friday at 09:00 for $800'],
    ['another time', 'Thursday at 19:00 for $800'],
    ['another price', 'Thursday at 09:00 for $80'],
  ])('refuses %s', (_title, text) => {
    expect(containsTerms(text, THURSDAY_TERMS, TIME_ZONE)).toBe(false)
  })
})

describe('getProposalText', () => {
  it('leaves out a message that has not been sent yet', () => {
    expect(getProposalText({ earlierMessages: [{ author: 'assistant', text: 'Shall I?', status: 'pending' }] })).toBe('')
  })
})

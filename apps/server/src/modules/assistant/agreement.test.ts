import { describe, expect, it } from 'vitest'

import { containsTerms, getProposalText } from './agreement.ts'

const BUSINESS = { timezone: 'America/Mexico_City', currency: 'MXN', locale: 'es', country: 'MX' }
const THURSDAY_TERMS = { startAt: '2027-02-11T15:00:00Z', amount: '800.00' }

describe('containsTerms', () => {
  it.each(['Thursday at 09:00 for $800', 'El jueves a las 9:00, 800 pesos', 'Quinta às 9:00 por R$ 800,00'])('accepts "%s"', (text) => {
    expect(containsTerms(text, THURSDAY_TERMS, BUSINESS)).toBe(true)
  })

  it.each([
    'jueves 11 a las 4 de la tarde, $800',
    'El jueves 11 de febrero, 4:00 p. m., $800 MXN',
    'Jueves 16 hs, $800',
    'El jueves a las 4, $800',
    'Jueves 3:00, 4:00 o 5:00 p. m., $800',
    'Jueves 15:00, 16:00 o 17:00, $800',
    'Quinta-feira, dia 11, às 16h, por R$ 800',
    'Quinta (11/02) às 4 da tarde, 800 reais',
    'Thursday, February 11th at 4pm for $800',
  ])('reads the afternoon time of "%s"', (text) => {
    expect(containsTerms(text, { startAt: '2027-02-11T22:00:00Z', amount: '800.00' }, BUSINESS)).toBe(true)
  })

  it('accepts an item name in natural wording', () => {
    expect(containsTerms('2 proteínas vegetales de vainilla, $1,380', { amount: '1380.00', itemNames: ['Proteína vegetal, vainilla'] }, BUSINESS)).toBe(true)
  })

  it.each([
    ['another week', 'Jueves 18 a las 9:00, $800'],
    ['the same hour in the evening', 'Thursday at 9:00 pm for $800'],
    ['half an hour later', 'Quinta às 9h30, R$ 800'],
    ['another weekday', 'Friday at 09:00 for $800'],
    ['another time', 'Thursday at 19:00 for $800'],
    ['another price', 'Thursday at 09:00 for $80'],
  ])('refuses %s', (_title, text) => {
    expect(containsTerms(text, THURSDAY_TERMS, BUSINESS)).toBe(false)
  })
})

describe('getProposalText', () => {
  it('leaves out a message that has not been sent yet', () => {
    expect(getProposalText({ earlierMessages: [{ author: 'assistant', text: 'Shall I?', status: 'pending' }] })).toBe('')
  })
})

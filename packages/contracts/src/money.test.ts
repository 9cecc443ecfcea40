import { describe, expect, it } from 'vitest'

import { amountSchema, formatAmountInput, formatMoney, parseAmount, sumAmounts } from './money.ts'

describe('parseAmount', () => {
  it.each([
    ['1.500,50', 'pt-BR', '1500.50'],
    ['1,500.50', 'es-MX', '1500.50'],
    ['45.000', 'es-CO', '45000.00'],
    ['12,5', 'en-US', '12.50'],
    ['12.5', 'es-AR', '12.50'],
    ['.5', 'en-US', '0.50'],
    ['800.', 'en-US', '800.00'],
  ])('reads %s in %s as %s', (text, locale, expectedAmount) => {
    expect(parseAmount(text, locale)).toBe(expectedAmount)
  })

  it.each(['', '.', '-5', '1e3', '1.500', '1,50,0', '0,500', 'ten'])('rejects "%s" in en-US', (text) => {
    expect(parseAmount(text, 'en-US')).toBeNull()
  })
})

describe('amountSchema', () => {
  it.each(['0.01', '50', '10000000.00'])('accepts %s', (amount) => {
    expect(amountSchema.safeParse(amount).success).toBe(true)
  })

  it.each(['0', '-1', '10000000.01', '1.005', 'abc', ''])('rejects "%s"', (amount) => {
    expect(amountSchema.safeParse(amount).success).toBe(false)
  })
})

describe('amounts', () => {
  it('sums without binary rounding errors', () => {
    expect(sumAmounts(['0.10', '0.20'])).toBe('0.30')
  })

  it('shows a fraction in a currency that usually has none', () => {
    expect(formatMoney('1500.50', 'CLP', 'es-CL')).toBe('$1.500,50')
  })

  it('edits an amount with the decimal separator of the locale', () => {
    expect(formatAmountInput('1500.50', 'pt-BR')).toBe('1500,50')
  })
})

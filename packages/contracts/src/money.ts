import Big from 'big.js'
import { z } from 'zod'

export const MAX_AMOUNT = 10_000_000

const DECIMAL_PATTERN = /^\d{1,16}(?:\.\d{1,2})?$/

/** A decimal string in major units, from 0 to `MAX_AMOUNT`. */
export const priceSchema = z.string()
  .refine(amount => DECIMAL_PATTERN.test(amount), { abort: true, params: { messageKey: 'amountInvalid' } })
  .refine(amount => Big(amount).lte(MAX_AMOUNT), { params: { messageKey: 'amountTooLarge' } })

/** An amount that a payment link can charge. */
export const amountSchema = priceSchema.refine(isPositiveAmount, { params: { messageKey: 'amountNotPositive' } })

export function isPositiveAmount(amount: string): boolean {
  return Big(amount).gt(0)
}

export function isWholeAmount(amount: string): boolean {
  return Big(amount).mod(1).eq(0)
}

export function sumAmounts(amounts: string[]): string {
  return amounts.reduce((total, amount) => total.plus(amount), Big(0)).toFixed(2)
}

export function multiplyAmount(amount: string, factor: number): string {
  return Big(amount).times(factor).toFixed(2)
}

/** The locale for amounts. The country decides the separators: Spanish has "$800.00" in Mexico and "$ 800,00" in Argentina. */
export function getMoneyLocale({ locale, country }: { locale: string, country: string }): string {
  return `${locale.slice(0, 2)}-${country}`
}

/** Never rounds: a fraction is shown even in a currency that is usually written without one. */
export function formatMoney(amount: string, currency: string, locale: string): string {
  const fractionOptions = isWholeAmount(amount) ? {} : { minimumFractionDigits: 2, maximumFractionDigits: 2 }
  return new Intl.NumberFormat(locale, { style: 'currency', currency, currencyDisplay: 'narrowSymbol', ...fractionOptions }).format(Number(amount))
}

function getDecimalSeparator(locale: string): string {
  return new Intl.NumberFormat(locale).format(0.5).includes(',') ? ',' : '.'
}

/** The editable text of a decimal string: "1500.50" is "1500,50" in pt-BR, and "800.00" is "800". */
export function formatAmountInput(amount: string, locale: string): string {
  return amount.replace(/\.00$/, '').replace('.', getDecimalSeparator(locale))
}

/**
 * Converts typed text to a decimal string, or to null when it is not an amount. Either separator counts as
 * decimal before at most two final digits, because the keypad follows the phone's region and not `locale`.
 */
export function parseAmount(text: string, locale: string): string | null {
  const [integerText = '', fractionDigits] = text.replaceAll(/\s/g, '').split(/[.,](?=\d{0,2}$)/)
  const groupedPattern = getDecimalSeparator(locale) === ',' ? /^[1-9]\d{0,2}(?:\.\d{3})+$/ : /^[1-9]\d{0,2}(?:,\d{3})+$/
  const integerDigits = groupedPattern.test(integerText) ? integerText.replaceAll(/\D/g, '') : integerText
  const amount = fractionDigits ? `${integerDigits || '0'}.${fractionDigits}` : integerDigits
  return DECIMAL_PATTERN.test(amount) ? Big(amount).toFixed(2) : null
}

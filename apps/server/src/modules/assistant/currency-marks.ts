import { getMoneyLocale } from '@recado/contracts/money'
import { CURRENCY_CODES } from '@recado/contracts/regions'
import { normalizeText } from '@recado/contracts/text'
import type { BusinessRow } from '@recado/db/schema'

const PESO_CODES = ['MXN', 'ARS', 'CLP', 'COP', 'CUP', 'DOP', 'PHP', 'UYU']
const DOLLAR_CODES = 'USD AUD BBD BMD BND BSD BZD CAD FJD GYD HKD JMD KYD LRD NAD NZD SBD SGD SRD TTD TWD XCD'.split(' ')

/** Normalized symbols and names. The first code applies unless the business's currency is among them. */
const CURRENCY_MARKS: [pattern: RegExp, codes: string[]][] = [
  [/^\$$/, [...DOLLAR_CODES, ...PESO_CODES, 'BRL', 'NIO', 'TOP', 'WST']],
  [/^pesos?$/, PESO_CODES],
  [/^(?:dolar(?:es)?|dollars?)$/, DOLLAR_CODES],
  [/^(?:us\$|u\$s|usd)$/, ['USD']],
  [/^(?:mx\$|mxn)$/, ['MXN']],
  [/^(?:r\$|reais)$/, ['BRL']],
  [/^(?:€|eur|euros?)$/, ['EUR']],
  [/^£$/, ['GBP', 'EGP', 'FKP', 'GIP', 'LBP', 'SHP', 'SSP', 'SYP']],
  [/^\$u$/, ['UYU']],
  [/^(?:s\/|soles)$/, ['PEN']],
  [/^(?:bs|bolivianos?|bolivares)$/, ['BOB', 'VES']],
  [/^quetzales$/, ['GTQ']],
  [/^lempiras?$/, ['HNL']],
  [/^(?:₡|colones)$/, ['CRC']],
  [/^(?:₲|gs|guaranies)$/, ['PYG']],
  [/^cordobas?$/, ['NIO']],
  // The balboa and the dollar circulate at par.
  [/^(?:b\/|balboas?)$/, ['PAB', 'USD']],
]

const PREFIX_MARK_PATTERN = /(?:\b(?:(?:us|mx|r)\$|u\$s)|\$u|\p{Sc})(?= *$)|\b(?:[sb]\/|bs|gs)(?=\.? *$)|\b(?:usd|mxn)(?= *$)/u
const SUFFIX_SYMBOL_PATTERN = /(?<=^ ?)(?:(?:us|mx|r)?\p{Sc}|[bg]s\b)(?!\.? ?\d)/u
const CURRENCY_NAME_PATTERN
  = /pesos?|dolar(?:es)?|dollars?|euros?|reais|soles|bolivianos?|bolivares|quetzales|colones|guaranies|lempiras?|cordobas?|balboas?/u
const SUBUNIT_OR_ABBREVIATION_PATTERN = /cents?|centavos?|usd|mxn|eur|m\.n/u
const SUFFIX_MARK_PATTERN = new RegExp(
  String.raw`${SUFFIX_SYMBOL_PATTERN.source}|(?<=^ ?(?:de )?)(?:${CURRENCY_NAME_PATTERN.source}|${SUBUNIT_OR_ABBREVIATION_PATTERN.source})\b`,
  'u',
)
// In "$800 MXN 45 min" the code belongs to the first number.
const PREVIOUS_AMOUNT_PATTERN = /\p{Sc} ?[\d.,]+ [a-z]{3} $/iu

/** Codes are matched in upper case only, because "all", "top" and "try" are among them. */
function findCode(text: string, pattern: RegExp): string | undefined {
  return text.match(pattern)?.find(code => CURRENCY_CODES.includes(code))
}

/** The symbol that `formatMoney` writes for the business, such as "Q" or "Kz". */
export function getCurrencySymbol(business: BusinessRow): string {
  const { currency } = business
  const parts = new Intl.NumberFormat(getMoneyLocale(business), { style: 'currency', currency, currencyDisplay: 'narrowSymbol' }).formatToParts(0)
  return parts.find(part => part.type === 'currency')?.value.normalize('NFKC') ?? currency
}

/** A symbol of letters is a mark only for a business that uses it, because "Q10" is a product elsewhere. */
function isAdjacentToSymbol(prefix: string, suffix: string, symbol: string): boolean {
  const escapedSymbol = RegExp.escape(symbol)
  const prefixPattern = new RegExp(String.raw`(?<!\p{L})${escapedSymbol}\.? ?$`, 'u')
  const suffixPattern = new RegExp(String.raw`^ ?${escapedSymbol}(?!\p{L}|\.? ?\d)`, 'u')
  return prefixPattern.test(prefix) || suffixPattern.test(suffix)
}

/** The most specific code, name or symbol around a number, so "USD" in "$80 USD". */
export function findCurrencyMark(prefix: string, suffix: string, businessSymbol: string): string | undefined {
  const suffixMark = findCode(suffix, /(?<=^ ?)[A-Z]{3}\b/) ?? normalizeText(suffix).match(SUFFIX_MARK_PATTERN)?.[0]
  if (suffixMark || PREVIOUS_AMOUNT_PATTERN.test(prefix)) {
    return suffixMark
  }
  return findCode(prefix, /\b[A-Z]{3}(?= ?\$?$)/)
    ?? normalizeText(prefix).match(PREFIX_MARK_PATTERN)?.[0]
    ?? (isAdjacentToSymbol(prefix, suffix, businessSymbol) ? businessSymbol : undefined)
}

function findCurrency(mark: string, businessCurrency: string): string | undefined {
  const codes = CURRENCY_CODES.includes(mark) ? [mark] : CURRENCY_MARKS.find(([pattern]) => pattern.test(normalizeText(mark)))?.[1]
  return codes?.includes(businessCurrency) ? businessCurrency : codes?.[0]
}

/** The code that `mark` denotes. A missing or unlisted mark denotes `businessCurrency`. */
export function resolveCurrency(mark: string | undefined, businessCurrency: string): string {
  return findCurrency(mark ?? '', businessCurrency) ?? businessCurrency
}

/** The codes that `text` declares for a whole list, as in "precios en dólares" or "Price (USD)". */
export function listDeclaredCurrencies(text: string, businessCurrency: string): string[] {
  const words = text.match(/(?<=\b(?:in|en|em) |\()\p{L}{3,}/giu) ?? []
  return words.flatMap(word => findCurrency(word, businessCurrency) ?? [])
}

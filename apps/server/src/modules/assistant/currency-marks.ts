import { CURRENCY_CODES } from '@recado/contracts/regions'
import { normalizeText } from '@recado/contracts/text'

const PESO_CODES = ['MXN', 'ARS', 'CLP', 'COP', 'CUP', 'DOP', 'PHP', 'UYU']
const DOLLAR_CODES = ['USD', 'AUD', 'BBD', 'BSD', 'BZD', 'CAD', 'GYD', 'HKD', 'JMD', 'NZD', 'SGD', 'SRD', 'TTD', 'TWD', 'XCD']

/** Normalized symbols and names. The first code applies unless the business's currency is among them. */
const CURRENCY_MARKS: [pattern: RegExp, codes: string[]][] = [
  [/^\$$/, [...DOLLAR_CODES, ...PESO_CODES, 'BRL', 'NIO']],
  [/^pesos?$/, PESO_CODES],
  [/^(?:dolar(?:es)?|dollars?)$/, DOLLAR_CODES],
  [/^(?:us\$|u\$s|usd)$/, ['USD']],
  [/^(?:mx\$|mxn)$/, ['MXN']],
  [/^(?:r\$|real|reais)$/, ['BRL']],
  [/^(?:€|euros?)$/, ['EUR']],
  [/^£$/, ['GBP']],
  [/^\$u$/, ['UYU']],
  [/^(?:s\/|sol|soles)$/, ['PEN']],
  [/^(?:bs|bolivianos?|bolivares)$/, ['BOB', 'VES']],
  [/^(?:q|quetzales)$/, ['GTQ']],
  [/^(?:l|lempiras?)$/, ['HNL']],
  [/^(?:₡|colones)$/, ['CRC']],
  [/^(?:₲|gs|guaranies)$/, ['PYG']],
  [/^cordobas?$/, ['NIO']],
  // The balboa and the dollar circulate at par.
  [/^(?:b\/|balboas?)$/, ['PAB', 'USD']],
]

const PREFIX_MARK_PATTERN = /(?:\b(?:(?:us|mx|r)\$|u\$s)|\$u|\p{Sc})(?= *$)|\b(?:[sb]\/|bs|gs)(?=\.? *$)|\b(?:usd|mxn)(?= *$)/u
const SUFFIX_MARK_PATTERN = /(?<=^ ?)\p{Sc}(?! ?\d)|(?<=^ ?(?:de )?)(?:pesos?|dolar(?:es)?|dollars?|euros?|reais|real|soles|sol|bolivianos?|bolivares|quetzales|colones|guaranies|lempiras?|cordobas?|balboas?|cents?|centavos?|usd|mxn)\b/u
// In "$800 MXN 45 min" the code belongs to the first number.
const PREVIOUS_AMOUNT_PATTERN = /\p{Sc} ?[\d.,]+ [a-z]{3} $/iu

/** Codes are matched in upper case only, because "all", "top" and "try" are among them. */
function findCode(text: string, pattern: RegExp): string | undefined {
  return text.match(pattern)?.find(code => CURRENCY_CODES.includes(code))
}

/** The most specific code, name or symbol around a number, so "USD" in "$80 USD". */
export function findCurrencyMark(prefix: string, suffix: string): string | undefined {
  const suffixMark = findCode(suffix, /(?<=^ ?)[A-Z]{3}\b/) ?? normalizeText(suffix).match(SUFFIX_MARK_PATTERN)?.[0]
  if (suffixMark || PREVIOUS_AMOUNT_PATTERN.test(prefix)) {
    return suffixMark
  }
  return findCode(prefix, /\b[A-Z]{3}(?= ?\$?$)/)
    ?? prefix.match(/\b[QL](?=\.?$)/)?.[0].toLowerCase()
    ?? normalizeText(prefix).match(PREFIX_MARK_PATTERN)?.[0]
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

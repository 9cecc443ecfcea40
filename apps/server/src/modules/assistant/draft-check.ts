import { normalizeText } from '@recado/contracts/text'
import type { BusinessRow } from '@recado/db/schema'
import Big from 'big.js'
import { find as findLinks } from 'linkifyjs'

import { findCurrencyMark, getCurrencySymbol, listDeclaredCurrencies, resolveCurrency } from './currency-marks.ts'

// "1 500,50", "1.500,50" and "1,500.50".
const DIGITS_PATTERN = /(?<digits>\d{1,3}(?:[ \u00A0\u202F]\d{3}(?!\d| ?%| ?(?:g|mg|ml|min)\b))+(?:[.,]\d+)?|\d+(?:[.,'’]\d+)*)/u
// The optional scale in "15 mil".
const SCALE_PATTERN = /(?: ?(?:(?<million>mill[oó]n(?:es)?|milh(?:ão|ões)|million)|(?<thousand>mil|thousand|k))(?!\p{L}))?/u
const NUMBER_PATTERN = new RegExp(DIGITS_PATTERN.source + SCALE_PATTERN.source, 'giu')
const CONTEXT_LENGTH = 30

const MEASURE_UNITS = 'am|pm|h|hs|hrs?|hours?|horas?|min|minutes?|minutos?|days?|dias?|weeks?|semanas?|months?|meses|years?|anos?|ml|mg|g|kg|cm|km'
const COUNT_UNITS = 'servings|porciones|porcoes|sessions|sesiones|sessoes|people|personas|pessoas|pieces|piezas|pecas|units|unidades|capsul[ae]s'
// A time, date, code, percentage, duration, measure or count in a source is not a price.
const NON_PRICE_PREFIX_PATTERN = /(?:\d[:/]|[\p{L}#])$/u
const NON_PRICE_SUFFIX_PATTERN = new RegExp(String.raw`^(?:[:/]\d| ?%| ?(?:${MEASURE_UNITS})\b)`)
const COUNT_SUFFIX_PATTERN = new RegExp(String.raw`^ (?:${COUNT_UNITS})\b`)
const URL_OR_PHONE_PATTERN = /https?:\/\/\S+|(?:\+|\b(?:tel|tel[eé]fon[eo]|cel|phone|fone|whatsapp)[.: (]+)\d[\d ()-]{6,}\d/giu

interface NumberMention {
  text: string
  /** A canonical decimal, equal for all written forms of one number. */
  value: string
  currencyMark: string | undefined
  hasOtherUnit: boolean
}

/** A final separator before one or two digits is the decimal mark; any other separator groups thousands. */
function parseDigits(digits: string): Big {
  const [integerPart = '', fraction = '0'] = digits.split(/[.,](?=\d{1,2}$)/)
  return new Big(`${integerPart.replaceAll(/\D/g, '')}.${fraction}`)
}

function parseValue({ digits = '', million, thousand }: Partial<Record<string, string>> = {}): string {
  const value = parseDigits(digits)
  if (million) {
    return value.times(1e6).toString()
  }
  return value.times(thousand ? 1e3 : 1).toString()
}

/** In a range such as "$80–120" or "entre 80 y 120 pesos" one mark applies to both ends. */
function findRangeCurrencyMark(prefix: string, suffix: string, businessSymbol: string): string | undefined {
  const hasRangePreposition = /\b(?:entre|between|de|from) $/i.test(prefix)
  const rangeEndPattern = hasRangePreposition ? /^(?:[-–]| (?:[aey]|and|to) )[\d.,]+/ : /^[-–][\d.,]+/
  return findCurrencyMark(prefix.replace(/[\d.,]+[-–]$/, ''), suffix.replace(rangeEndPattern, ''), businessSymbol)
}

function hasNonPriceUnit(prefix: string, suffix: string): boolean {
  const normalizedSuffix = normalizeText(suffix)
  return NON_PRICE_PREFIX_PATTERN.test(prefix) || NON_PRICE_SUFFIX_PATTERN.test(normalizedSuffix) || COUNT_SUFFIX_PATTERN.test(normalizedSuffix)
}

function listNumbers(text: string, businessSymbol: string): NumberMention[] {
  return [...text.matchAll(NUMBER_PATTERN)].map((match) => {
    const [numberText] = match
    const endIndex = match.index + numberText.length
    const prefix = text.slice(Math.max(0, match.index - CONTEXT_LENGTH), match.index).normalize('NFKC')
    const suffix = text.slice(endIndex, endIndex + CONTEXT_LENGTH).normalize('NFKC')
    return {
      text: numberText,
      value: parseValue(match.groups),
      currencyMark: findRangeCurrencyMark(prefix, suffix, businessSymbol),
      hasOtherUnit: hasNonPriceUnit(prefix, suffix),
    }
  })
}

/** Each amount as "80 MXN". Price lists often omit the currency, and "80 150" in one can be two columns. */
function listSourceAmounts(sourceText: string, businessCurrency: string, businessSymbol: string): string[] {
  const declaredCurrencies = listDeclaredCurrencies(sourceText, businessCurrency)
  const priceText = sourceText.replaceAll(URL_OR_PHONE_PATTERN, '|')
  const separatedText = priceText.replaceAll(/(?<=\d) (?=\d)/g, ' | ')
  const mentions = [priceText, separatedText].flatMap(text => listNumbers(text, businessSymbol))
  return mentions.filter(mention => mention.currencyMark || !mention.hasOtherUnit).flatMap(({ value, currencyMark }) => {
    const isAmbiguous = !currencyMark || currencyMark === '$'
    return [resolveCurrency(currencyMark, businessCurrency), ...isAmbiguous ? declaredCurrencies : []].map(currency => `${value} ${currency}`)
  })
}

/** Whether `text` states the decimal `amount` with a currency mark. */
export function containsAmount(text: string, amount: string, business: BusinessRow): boolean {
  return listNumbers(text, getCurrencySymbol(business)).some(mention => mention.currencyMark && new Big(amount).eq(mention.value))
}

/** Equal for addresses that differ only in scheme, "www.", the case of the host or a final slash. */
function normalizeUrl(href: string): string {
  return (URL.parse(href)?.href ?? href).replace(/^https?:\/\/(?:www\.)?/, '').replace(/\/$/, '')
}

/** The currency amounts and URLs of `plainText` that occur in none of `sourceTexts`. An amount must occur in the same currency. */
export function findUnsupportedClaims(plainText: string, sourceTexts: string[], business: BusinessRow): string[] {
  const businessSymbol = getCurrencySymbol(business)
  const sourceAmounts = new Set(sourceTexts.flatMap(sourceText => listSourceAmounts(sourceText, business.currency, businessSymbol)))
  const sourceUrls = new Set(findLinks(sourceTexts.join('\n'), 'url').map(link => normalizeUrl(link.href)))
  return [
    ...listNumbers(plainText, businessSymbol)
      .filter(({ value, currencyMark }) => currencyMark && !sourceAmounts.has(`${value} ${resolveCurrency(currencyMark, business.currency)}`))
      .map(mention => mention.text),
    ...findLinks(plainText, 'url').filter(link => !sourceUrls.has(normalizeUrl(link.href))).map(link => link.value),
  ]
}

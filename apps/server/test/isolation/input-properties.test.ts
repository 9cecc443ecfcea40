import { formatAmountInput, parseAmount } from '@recado/contracts/money'
import { getPhoneKey } from '@recado/contracts/phone-key'
import { renderTemplate } from '@recado/contracts/template-content'
import * as fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import { parsePhone } from '../../src/modules/customers/parse-phone.ts'

const RUN_OPTIONS = { seed: 1, numRuns: 500 }

function buildTextArbitrary(...fragments) {
  return fc.string({ unit: fc.constantFrom(...fragments), minLength: 1, maxLength: 16 })
}

describe('phone normalization', () => {
  const subscriberArbitrary = fc.stringMatching(/^5[1-5]\d{6}$/)
  const separatorArbitrary = fc.constantFrom('', ' ', '-', '.')

  it.each([
    ['MX', '5255', ['55', '+52 55', '+52 1 55', '(55)']],
    ['AR', '5411', ['11', '011', '+54 9 11', '011 15']],
  ])('gives one key to every written form of a number in %s', (country, expectedPrefix, prefixes) => {
    fc.assert(fc.property(fc.constantFrom(...prefixes), subscriberArbitrary, separatorArbitrary, (prefix, subscriber, separator) => {
      const phone = parsePhone([prefix, subscriber.slice(0, 4), subscriber.slice(4)].join(separator), country)

      expect(getPhoneKey(phone)).toBe(expectedPrefix + subscriber)
    }), RUN_OPTIONS)
  })

  it('leaves its own result unchanged in any country', () => {
    const countryArbitrary = fc.constantFrom('MX', 'AR', 'BR', 'US', 'ZZ')
    fc.assert(fc.property(fc.stringMatching(/^\+?5[245]\d{10,11}$/), countryArbitrary, countryArbitrary, (text, country, otherCountry) => {
      const phone = parsePhone(text, country)
      fc.pre(phone !== null)

      expect(parsePhone(phone, otherCountry)).toBe(phone)
    }), RUN_OPTIONS)
  })
})

describe('template rendering', () => {
  const content = { headerType: 'none', headerText: '', body: 'Hi {{1}}, see {{2}}.', footer: '', buttons: [] }

  it('inserts values literally, even placeholders and replacement patterns', () => {
    const valueArbitrary = buildTextArbitrary('{{1}}', '{{2}}', '$&', '$1', '$$', '\\', '<b>', 'ñ')
    fc.assert(fc.property(valueArbitrary, valueArbitrary, (firstValue, secondValue) => {
      expect(renderTemplate(content, { body_1: firstValue, body_2: secondValue }).body).toBe(`Hi ${firstValue}, see ${secondValue}.`)
    }), RUN_OPTIONS)
  })

  it('inserts no whitespace that Meta refuses', () => {
    fc.assert(fc.property(buildTextArbitrary(' ', '\n', '\r', '\t', 'a'), (value) => {
      expect(renderTemplate(content, { body_1: value }).body).not.toMatch(/[\n\r\t]| {2}/)
    }), RUN_OPTIONS)
  })
})

describe('amount parsing', () => {
  const localeArbitrary = fc.constantFrom('en-US', 'es-MX', 'es-AR', 'es-CR', 'pt-BR')
  const amountArbitrary = fc.nat({ max: 1e9 }).map(cents => (cents / 100).toFixed(2))

  it.each([
    ['in an input field', formatAmountInput],
    ['with group separators', (amount, locale) => Number(amount).toLocaleString(locale)],
  ])('reads back any amount as it is written %s', (_description, formatAmount) => {
    fc.assert(fc.property(amountArbitrary, localeArbitrary, (amount, locale) => {
      expect(parseAmount(formatAmount(amount, locale), locale)).toBe(amount)
    }), RUN_OPTIONS)
  })

  it('returns null or an unsigned decimal for any text', () => {
    fc.assert(fc.property(buildTextArbitrary(...'0019.,- e$٣'), localeArbitrary, (text, locale) => {
      expect(parseAmount(text, locale)).toBeOneOf([null, expect.stringMatching(/^\d+\.\d{2}$/)])
    }), RUN_OPTIONS)
  })
})

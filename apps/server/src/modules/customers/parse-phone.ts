import { isSupportedCountry, isValidPhoneNumber, parsePhoneNumberFromString } from 'libphonenumber-js/max'

// Mexico dropped the dialing prefixes 01, 044 and 045 in 2019, and address books still have them.
const MEXICAN_PREFIX_PATTERN = /^\(?(?:01|04[45])\)?(?=(?:\D*\d){10}$)/

/** The international form of a number as people write it, or null. A local number belongs to `defaultCountry`. */
export function parsePhone(text: string, defaultCountry: string): string | null {
  const phoneText = defaultCountry === 'MX' ? text.trim().replace(MEXICAN_PREFIX_PATTERN, '') : text
  const phone = parsePhoneNumberFromString(phoneText.trim(), { defaultCountry: isSupportedCountry(defaultCountry) ? defaultCountry : undefined, extract: false })
  if (!phone) {
    return null
  }
  // WhatsApp shows mobiles in forms that the numbering plans have dropped: with Mexico's 1, and without Brazil's ninth digit.
  const currentForm = phone.number.replace(/^\+521(?=\d{10}$)/, '+52').replace(/^\+55\d{2}(?=[6-9]\d{7}$)/, '$&9')
  return phone.isValid() || isValidPhoneNumber(currentForm) ? phone.number : null
}

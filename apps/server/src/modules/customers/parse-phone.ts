import { getDialablePhone } from '@recado/contracts/phone'
import { isSupportedCountry, isValidPhoneNumber, parsePhoneNumberFromString } from 'libphonenumber-js/max'

// Mexico dropped the dialing prefixes 01, 044 and 045 in 2019, and address books still have them.
const MEXICAN_PREFIX_PATTERN = /^\(?(?:01|04[45])\)?(?=(?:\D*\d){10}$)/

/** The international form of a number as people write it, or null. A local number belongs to `defaultCountry`. */
export function parsePhone(text: string, defaultCountry: string): string | null {
  const phoneText = defaultCountry === 'MX' ? text.trim().replace(MEXICAN_PREFIX_PATTERN, '') : text
  const phone = parsePhoneNumberFromString(phoneText.trim(), {
    defaultCountry: isSupportedCountry(defaultCountry) ? defaultCountry : undefined,
    extract: false,
  })
  if (!phone) {
    return null
  }
  return phone.isValid() || isValidPhoneNumber(getDialablePhone(phone.number)) ? phone.number : null
}

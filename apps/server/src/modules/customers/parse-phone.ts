import { getPhoneKey } from '@recado/contracts/phone-key'
import { isSupportedCountry, isValidPhoneNumber, parsePhoneNumberFromString } from 'libphonenumber-js'

/** The international form of a number as people write it, or null. A local number belongs to `defaultCountry`. */
export function parsePhone(text: string, defaultCountry: string): string | null {
  const phone = parsePhoneNumberFromString(text.trim(), { defaultCountry: isSupportedCountry(defaultCountry) ? defaultCountry : undefined, extract: false })
  if (!phone) {
    return null
  }
  // WhatsApp still shows Mexican mobiles with a 1 that the numbering plan has dropped.
  return phone.isValid() || isValidPhoneNumber(`+${getPhoneKey(phone.number)}`) ? phone.number : null
}

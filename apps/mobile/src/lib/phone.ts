import { getDialablePhone } from '@recado/contracts/phone'
import { parsePhoneNumberFromString } from 'libphonenumber-js/min'

/** Groups the digits of an E.164 number as its country does. */
export function formatPhone(phone: string | null): string | undefined {
  if (!phone) {
    return undefined
  }
  return parsePhoneNumberFromString(getDialablePhone(phone))?.formatInternational() ?? phone
}

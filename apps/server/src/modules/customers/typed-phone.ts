import type { Locale } from '@recado/contracts/businesses'
import { LOCALES } from '@recado/contracts/businesses'
import type { CustomerRow } from '@recado/db/schema'

import type { ServerContext } from '../../infrastructure/context.ts'
import { translateText } from '../../infrastructure/i18n.ts'
import { getBusiness } from '../businesses/businesses.ts'
import { parsePhone } from './parse-phone.ts'

/** The key in `data` of the unverified phone number that a customer typed in a chat. */
export function getTypedPhoneLabel(locale: Locale): string {
  return translateText(locale, 'customers:typedPhoneLabel')
}

/** Searches the label of every locale, because the business can change its language after the number is saved. */
export async function findTypedPhone(context: ServerContext, { businessId, data }: Pick<CustomerRow, 'businessId' | 'data'>): Promise<string | null> {
  const business = await getBusiness(context, businessId)
  const phoneText = [business.locale, ...LOCALES].map(locale => data[getTypedPhoneLabel(locale)]).find(Boolean)
  return phoneText ? parsePhone(phoneText, business.country) : null
}

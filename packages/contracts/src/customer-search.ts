import type { Customer } from './customers.ts'
import { getPhoneKey } from './phone-key.ts'
import { normalizeText } from './text.ts'

/** A search for a phone number loses its punctuation; any other search is unchanged. */
export function getCustomerSearchTerm(search: string): string {
  const unpunctuatedSearch = search.replaceAll(/[\s()+.-]/g, '')
  return /^\d+$/.test(unpunctuatedSearch) ? unpunctuatedSearch : search
}

/** The in-memory equivalent of searching the `search_text` column of customers. */
export function matchesCustomerSearch({ displayName, phone }: Pick<Customer, 'displayName' | 'phone'>, search: string): boolean {
  const searchText = phone ? `${displayName} ${phone} ${getPhoneKey(phone)}` : displayName
  return normalizeText(searchText).includes(normalizeText(getCustomerSearchTerm(search)))
}

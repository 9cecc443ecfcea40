import { getCountryDataList } from 'countries-list'

const COUNTRIES = getCountryDataList()

export const COUNTRY_CODES: string[] = COUNTRIES.map(country => country.iso2)

export const CURRENCY_CODES: string[] = [...new Set(COUNTRIES.flatMap(country => country.currency))].filter(Boolean).sort()

export function getCountryCurrency(countryCode: string): string | undefined {
  return COUNTRIES.find(country => country.iso2 === countryCode)?.currency[0]
}

import type { Locale } from '@recado/contracts/businesses'
import { COUNTRY_CODES, CURRENCY_CODES, getCountryCurrency } from '@recado/contracts/regions'
import { getAllTimezones, getCountry, getTimezone } from 'countries-and-timezones'
import countryNamesEn from 'i18n-iso-countries/langs/en.json'
import countryNamesEs from 'i18n-iso-countries/langs/es.json'
import countryNamesPt from 'i18n-iso-countries/langs/pt.json'

import type { Option } from '@/components/ui/OptionSheet'

// Hermes has neither Intl.DisplayNames nor Intl.supportedValuesOf, so names and zones come from data packages.
const COUNTRY_NAMES: Record<Locale, Record<string, string | string[]>> = {
  'en': countryNamesEn.countries,
  'es': countryNamesEs.countries,
  'pt-BR': countryNamesPt.countries,
}

/** The most populous zone of countries that have several. */
const PRIMARY_TIME_ZONES: Record<string, string> = {
  AR: 'America/Argentina/Buenos_Aires',
  BR: 'America/Sao_Paulo',
  CL: 'America/Santiago',
  EC: 'America/Guayaquil',
  ES: 'Europe/Madrid',
  MX: 'America/Mexico_City',
  PT: 'Europe/Lisbon',
  US: 'America/New_York',
}

function getCountryName(countryCode: string, locale: Locale): string {
  return [COUNTRY_NAMES[locale][countryCode]].flat()[0] ?? countryCode
}

function sortByLabel(options: Option<string>[], locale: Locale): Option<string>[] {
  const collator = new Intl.Collator(locale)
  return options.sort((first, second) => collator.compare(first.label, second.label))
}

export function listCountryOptions(locale: Locale): Option<string>[] {
  const namedCodes = COUNTRY_CODES.filter(code => code in COUNTRY_NAMES[locale])
  return sortByLabel(namedCodes.map(code => ({ value: code, label: getCountryName(code, locale) })), locale)
}

export function listCurrencyOptions(locale: Locale): Option<string>[] {
  return CURRENCY_CODES.map((currency) => {
    const amountWithName = new Intl.NumberFormat(locale, { style: 'currency', currency, currencyDisplay: 'name' }).format(2)
    return { value: currency, label: `${currency} · ${amountWithName.replace(/[\d.,]+/, '').trim()}` }
  })
}

/** The form validates the chosen zone. Validating all of them would create a native date formatter for each. */
export function listTimeZoneOptions(locale: Locale): Option<string>[] {
  const zones = Object.values(getAllTimezones()).filter(zone => zone.countries.length > 0)
  return sortByLabel(zones.map(zone => ({
    value: zone.name,
    label: zone.name.replace(/.*\//, '').replaceAll('_', ' '),
    description: zone.countries.map(code => getCountryName(code, locale)).join(', '),
  })), locale)
}

/** Keeps `preferredTimeZone` when it lies in the country. Phones can report a zone by a deprecated alias. */
export function getCountryDefaults(countryCode: string, preferredTimeZone: string): { currency: string, timezone: string } {
  const countryZones: string[] = getCountry(countryCode)?.timezones ?? []
  const canonicalZone = getTimezone(preferredTimeZone)?.aliasOf ?? preferredTimeZone
  return {
    currency: getCountryCurrency(countryCode) ?? '',
    timezone: countryZones.includes(canonicalZone) ? canonicalZone : PRIMARY_TIME_ZONES[countryCode] ?? countryZones[0] ?? '',
  }
}

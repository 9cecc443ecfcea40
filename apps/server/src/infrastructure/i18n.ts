import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'

import type { Locale } from '@recado/contracts/businesses'
import { LOCALES } from '@recado/contracts/businesses'
import type { ResourceLanguage } from 'i18next'
import { createInstance } from 'i18next'

/** Each JSON file in `locales/<locale>/` is one namespace. */
export function loadNamespaces(locale: Locale): ResourceLanguage {
  const directory = path.join(import.meta.dirname, '../locales', locale)
  return Object.fromEntries(readdirSync(directory).map(fileName => [
    path.basename(fileName, '.json'),
    JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')),
  ]))
}

const i18n = createInstance()
await i18n.init({
  resources: Object.fromEntries(LOCALES.map(locale => [locale, loadNamespaces(locale)])),
  fallbackLng: false,
  // The result is plain text. Pages and emails escape it when they render it.
  interpolation: { escapeValue: false },
  parseMissingKeyHandler: (key) => {
    throw new Error(`Translation key ${key} does not exist`)
  },
})

/** `key` has the form `namespace:path`. */
export function translateText(locale: Locale, key: string, values: Record<string, string | number> = {}): string {
  return i18n.t(key, { ...values, lng: locale })
}

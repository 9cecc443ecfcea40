import AsyncStorage from '@react-native-async-storage/async-storage'
import type { Locale } from '@recado/contracts/businesses'
import { resolveLocale } from '@recado/contracts/businesses'
import { getLocales } from 'expo-localization'
import i18next from 'i18next'
import { initReactI18next, useTranslation } from 'react-i18next'

import * as en from '@/locales/en'
import * as es from '@/locales/es'
import * as ptBR from '@/locales/pt-BR'

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common'
    resources: typeof en
  }
}

const LANGUAGE_STORAGE_KEY = 'language'

export const NAMESPACES = Object.keys(en) as (keyof typeof en)[]

/** Each language is named in itself, so that its readers can find it. */
export const LANGUAGE_OPTIONS: { value: Locale, label: string }[] = [
  { value: 'en', label: 'English' },
  { value: 'es', label: 'Español' },
  { value: 'pt-BR', label: 'Português (Brasil)' },
]

export function initializeI18n(): void {
  void i18next.use(initReactI18next).init({
    resources: { 'en': { ...en }, 'es': { ...es }, 'pt-BR': { ...ptBR } },
    lng: resolveLocale(getLocales()[0].languageTag),
    fallbackLng: 'en',
    defaultNS: 'common',
    interpolation: { escapeValue: false },
  })
}

export async function restoreLanguage(): Promise<void> {
  const language = await AsyncStorage.getItem(LANGUAGE_STORAGE_KEY)
  if (language) {
    await i18next.changeLanguage(language)
  }
}

export async function saveLanguage(locale: Locale): Promise<void> {
  await i18next.changeLanguage(locale)
  await AsyncStorage.setItem(LANGUAGE_STORAGE_KEY, locale)
}

/** The language of the app, which can differ from the language of the business. */
export function useLocale(): Locale {
  return resolveLocale(useTranslation().i18n.language)
}

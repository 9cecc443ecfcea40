import { describe, expect, it } from 'vitest'

import { listTranslationKeys } from '../../test/translation-keys.ts'
import { loadNamespaces, translateText } from './i18n.ts'

describe('server translations', () => {
  it.each(['es', 'pt-BR'])('has the English keys and placeholders in %s', (locale) => {
    expect(listTranslationKeys(loadNamespaces(locale))).toEqual(listTranslationKeys(loadNamespaces('en')))
  })

  it('does not evaluate translation syntax in a value', () => {
    expect(translateText('en', 'auth:codeSubject', { code: '$t(auth:codeHeading)' })).toBe('$t(auth:codeHeading) is your Recado code')
  })
})

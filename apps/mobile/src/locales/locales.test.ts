import { ERROR_STATUSES } from '@recado/contracts/errors'

import { listTranslationKeys } from '../../../server/test/translation-keys'
import * as en from './en'
import * as es from './es'
import * as ptBR from './pt-BR'

describe('app translations', () => {
  it.each([['es', es], ['pt-BR', ptBR]])('has the English keys and placeholders in %s', (_locale, namespaces) => {
    expect(listTranslationKeys(namespaces)).toEqual(listTranslationKeys(en))
  })

  it('has a text for every error code', () => {
    const translatedCodes = Object.values(en).flatMap(namespace => Object.keys(namespace.errors ?? {}))

    expect(Object.keys(ERROR_STATUSES).filter(code => !translatedCodes.includes(code))).toEqual([])
  })
})

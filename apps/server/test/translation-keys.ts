/** Flattens nested translations to sorted entries of the key path and the names of its placeholders. */
export function listTranslationKeys(translations, keyPath = '') {
  if (typeof translations === 'string') {
    const placeholders = [...new Set(translations.match(/(?<=\{\{)\w+/g))].sort()
    return [`${keyPath}(${placeholders})`]
  }
  return Object.entries(translations).flatMap(([key, value]) => listTranslationKeys(value, `${keyPath}.${key}`)).sort()
}

/** Lower case without accents, for comparing text as people type it. */
export function normalizeText(text: string): string {
  return text.normalize('NFD').replaceAll(/[\u0300-\u036F]/g, '').toLowerCase()
}

/** The normalized words of `text`, without punctuation. An emoji counts as a word. */
export function listWords(text: string): string[] {
  return normalizeText(text).match(/[\p{L}\p{N}]+|\p{So}/gu) ?? []
}

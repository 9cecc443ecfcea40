/** Lower case without accents, for comparing text as people type it. */
export function normalizeText(text: string): string {
  return text.normalize('NFD').replaceAll(/[\u0300-\u036F]/g, '').toLowerCase()
}

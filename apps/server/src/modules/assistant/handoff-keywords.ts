import { listWords } from '@recado/contracts/text'

/** Matches whole words and phrases, ignoring case, accents and punctuation. */
export function containsHandoffKeyword(text: string, keywords: string[]): boolean {
  const paddedText = ` ${listWords(text).join(' ')} `
  return keywords.map(keyword => listWords(keyword).join(' ')).some(phrase => phrase !== '' && paddedText.includes(` ${phrase} `))
}

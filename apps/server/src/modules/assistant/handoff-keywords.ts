import { listWords } from '@recado/contracts/text'

const REFUND_KEYWORDS = [
  'refund',
  'money back',
  'reembolso',
  'reembolsar',
  'devolución',
  'dinero de vuelta',
  'estorno',
  'estornar',
  'devolução',
  'dinheiro de volta',
]
const POLICY_KEYWORDS = ['policy', 'política', 'políticas']

/** Matches whole words and phrases, ignoring case, accents and punctuation. */
export function containsHandoffKeyword(text: string, keywords: string[]): boolean {
  const paddedText = ` ${listWords(text).join(' ')} `
  return keywords.map(keyword => listWords(keyword).join(' ')).some(phrase => phrase !== '' && paddedText.includes(` ${phrase} `))
}

export function isRefundRequest(text: string): boolean {
  return containsHandoffKeyword(text, REFUND_KEYWORDS) && !containsHandoffKeyword(text, POLICY_KEYWORDS)
}

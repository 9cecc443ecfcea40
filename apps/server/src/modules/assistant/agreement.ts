import { LOCALES } from '@recado/contracts/businesses'
import { isPositiveAmount } from '@recado/contracts/money'
import { listWords, normalizeText } from '@recado/contracts/text'
import { formatMinuteOfDay, getMinuteOfDay } from '@recado/contracts/wall-clock'

import type { Dialogue } from './dialogue.ts'
import { containsAmount } from './draft-check.ts'

/** What a customer must have read before their answer counts as agreement. */
export interface Terms {
  startAt?: string
  amount?: string
  itemNames?: string[]
}

/** The text of the business's last turn. It is empty when that turn reported a booking or order, which proposes nothing. */
export function getProposalText({ earlierMessages }: Dialogue): string {
  const lastTurn = earlierMessages
    .slice(earlierMessages.findLastIndex(message => message.author === 'customer') + 1)
    .filter(message => message.author !== 'system' && message.status !== 'pending')
  const isReport = lastTurn.some(message => message.cards?.some(card => card.kind !== 'paymentLink'))
  return isReport ? '' : lastTurn.map(message => message.text).join('\n')
}

function containsStartTime(text: string, startAt: Date, timeZone: string): boolean {
  const statedTimes = Array.from(text.matchAll(/(?<!\d)\d{1,2}:\d{2}/g), ([time]) => time.padStart(5, '0'))
  // The first word suffices, because "quinta-feira" is usually written "quinta".
  const weekdayNames = LOCALES.map(locale => listWords(startAt.toLocaleDateString(locale, { weekday: 'long', timeZone }))[0])
  return statedTimes.includes(formatMinuteOfDay(getMinuteOfDay(startAt, timeZone))) && listWords(text).some(word => weekdayNames.includes(word))
}

export function containsTerms(text: string, { startAt, amount = '0', itemNames = [] }: Terms, timeZone: string): boolean {
  const hasStartTime = !startAt || containsStartTime(text, new Date(startAt), timeZone)
  const hasAmount = !isPositiveAmount(amount) || containsAmount(text, amount)
  return hasStartTime && hasAmount && itemNames.every(name => normalizeText(text).includes(normalizeText(name)))
}

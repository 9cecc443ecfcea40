import { isPositiveAmount } from '@recado/contracts/money'
import { listWords } from '@recado/contracts/text'
import type { BusinessRow } from '@recado/db/schema'

import type { Dialogue } from './dialogue.ts'
import { containsAmount } from './draft-check.ts'
import { containsStartTime } from './stated-time.ts'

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

export function containsTerms(text: string, { startAt, amount = '0', itemNames = [] }: Terms, business: BusinessRow): boolean {
  const hasStartTime = !startAt || containsStartTime(text, new Date(startAt), business.timezone)
  const hasAmount = !isPositiveAmount(amount) || containsAmount(text, amount, business)
  // A prefix match accepts the plural of a name.
  const words = listWords(text)
  return hasStartTime && hasAmount && itemNames.flatMap(listWords).every(nameWord => words.some(word => word.startsWith(nameWord)))
}

import { sumAmounts } from '@recado/contracts/money'
import Big from 'big.js'

import type { ServerContext } from '../../infrastructure/context.ts'
import type { PaidEvent, ReversalEvent } from '../../integrations/payments/payment-provider.ts'
import type { LinkDetails } from '../payments/payment-links.ts'
import { listLinkTransactions, recordTransaction } from '../payments/payment-transactions.ts'
import { flagLink } from '../payments/update-link.ts'
import { applyLinkOutcome } from './link-outcomes.ts'

/** The link is paid when its transactions add up to its amount, since a payer can split it between two cards. */
export async function recordPayment(transactionContext: ServerContext, link: LinkDetails, event: PaidEvent): Promise<void> {
  if (event.currency !== link.currency) {
    // Amounts are never converted, so this one cannot enter the totals.
    if (link.flagReason !== 'currency_mismatch') {
      await flagLink(transactionContext, link, 'currency_mismatch')
    }
    return
  }
  const isNew = await recordTransaction(transactionContext, link, { kind: 'payment', amount: event.amount, externalId: event.paymentId })
  if (!isNew) {
    return
  }

  const transactions = await listLinkTransactions(transactionContext, link)
  if (link.status === 'paid') {
    await flagLink(transactionContext, link, 'duplicate_payment')
  }
  else if (sumAmounts(transactions.map(transaction => transaction.amount)) === link.amount) {
    await applyLinkOutcome(transactionContext, link, { status: 'paid' })
  }
  else {
    await flagLink(transactionContext, link, 'amount_mismatch')
  }
}

/** Reverses at most what remains of the payment. */
export async function recordReversal(transactionContext: ServerContext, link: LinkDetails, event: ReversalEvent): Promise<void> {
  const linkTransactions = await listLinkTransactions(transactionContext, link)
  const transactions = linkTransactions.filter(transaction => transaction.externalId === event.paymentId)
  const remainingAmount = Big(sumAmounts(transactions.map(transaction => transaction.amount)))
  const reversedAmount = Big(sumAmounts(transactions.filter(({ kind }) => kind !== 'payment').map(transaction => transaction.amount))).abs()
  const reportedAmount = event.isCumulative ? Big(event.amount).minus(reversedAmount) : Big(event.amount)
  const amount = reportedAmount.gt(remainingAmount) ? remainingAmount : reportedAmount
  if (amount.lte(0)) {
    return
  }

  const { kind, paymentId, reversalId } = event
  const isNew = await recordTransaction(transactionContext, link, { kind, amount: amount.neg().toFixed(2), externalId: paymentId, reversalId })
  if (isNew && kind === 'chargeback') {
    await flagLink(transactionContext, link, 'chargeback')
  }
}

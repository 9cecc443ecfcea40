import type { Page } from '@recado/contracts/common'
import type { PaymentTransaction, TransactionQuery } from '@recado/contracts/payments'
import type { PaymentLinkRow, PaymentTransactionRow } from '@recado/db/schema'
import { customers, paymentLinks, paymentTransactions } from '@recado/db/schema'
import { and, eq, sql } from 'drizzle-orm'

import type { Keyset } from '../../http/pagination.ts'
import { buildCursorCondition, buildPage, buildSortOrder } from '../../http/pagination.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import { getOwnerRoom, invalidateResource } from '../../infrastructure/realtime.ts'
import { CUSTOMER_SUMMARY_COLUMNS } from '../customers/customer-serialization.ts'
import { addToTotalPaid } from '../customers/save-customer.ts'
import { saveLinkChanges } from './update-link.ts'

type NewTransaction = Pick<typeof paymentTransactions.$inferInsert, 'kind' | 'amount' | 'externalId' | 'reversalId'>

const TRANSACTION_KEYSET: Keyset<Pick<PaymentTransactionRow, 'createdAt' | 'id'>> = {
  columns: [paymentTransactions.createdAt, paymentTransactions.id],
  direction: 'desc',
  getValues: transaction => [transaction.createdAt, transaction.id],
}

/** The only writer of transactions and of `totalPaid`, which keeps them equal. Returns false for a repeated transaction. */
export async function recordTransaction(transactionContext: ServerContext, link: PaymentLinkRow, transaction: NewTransaction): Promise<boolean> {
  const { rowCount } = await transactionContext.database
    .insert(paymentTransactions)
    .values({ ...transaction, businessId: link.businessId, paymentLinkId: link.id, createdAt: transactionContext.clock.now() })
    .onConflictDoNothing()
  if (!rowCount) {
    return false
  }
  await addToTotalPaid(transactionContext, link.businessId, link.customerId, transaction.amount)
  if (transaction.kind === 'payment') {
    await saveLinkChanges(transactionContext, link, { receivedAmount: sql`${paymentLinks.receivedAmount} + ${transaction.amount}` })
  }
  else {
    await saveLinkChanges(transactionContext, link, { refundedAmount: sql`${paymentLinks.refundedAmount} - ${transaction.amount}` })
  }
  invalidateResource(transactionContext, getOwnerRoom(link.businessId), 'dashboard')
  return true
}

export async function listLinkTransactions(context: ServerContext, link: PaymentLinkRow): Promise<PaymentTransactionRow[]> {
  return context.database.select().from(paymentTransactions).where(eq(paymentTransactions.paymentLinkId, link.id))
}

export async function listTransactions(context: ServerContext, businessId: string, query: TransactionQuery): Promise<Page<PaymentTransaction>> {
  const { id, paymentLinkId, kind, amount, externalId, createdAt } = paymentTransactions
  const { provider, description, currency } = paymentLinks
  const rows = await context.database
    .select({ id, paymentLinkId, kind, amount, externalId, createdAt, provider, description, currency, customer: CUSTOMER_SUMMARY_COLUMNS })
    .from(paymentTransactions)
    .innerJoin(paymentLinks, eq(paymentLinks.id, paymentLinkId))
    .innerJoin(customers, eq(customers.id, paymentLinks.customerId))
    .where(and(
      eq(paymentTransactions.businessId, businessId),
      query.customerId ? eq(paymentLinks.customerId, query.customerId) : undefined,
      query.paymentLinkId ? eq(paymentLinkId, query.paymentLinkId) : undefined,
      buildCursorCondition(TRANSACTION_KEYSET, query.cursor),
    ))
    .orderBy(...buildSortOrder(TRANSACTION_KEYSET))
    .limit(query.limit + 1)
  return buildPage(TRANSACTION_KEYSET, rows, query.limit, row => ({ ...row, createdAt: row.createdAt.toISOString() }))
}

import { idSchema } from '@recado/contracts/common'
import { sumAmounts } from '@recado/contracts/money'
import type { PlanPurchaseRow } from '@recado/db/schema'
import { planPurchases } from '@recado/db/schema'
import Big from 'big.js'
import { and, eq } from 'drizzle-orm'

import { ApiError } from '../../http/errors.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import { getOnlyRow } from '../../infrastructure/queries.ts'
import { runInTransaction } from '../../infrastructure/transactions.ts'
import type { PaidEvent, PaymentEvent, ReversalEvent } from '../../integrations/payments/payment-provider.ts'
import { NotificationSignatureError, PaymentRefusedError } from '../../integrations/payments/payment-provider.ts'
import { getBusiness } from '../businesses/businesses.ts'
import { rethrowProviderError } from '../payments/provider-errors.ts'
import { extendPlan } from './change-plan.ts'
import type { OperatorAccount } from './operator-account.ts'
import { findOperatorAccount } from './operator-account.ts'

/** The operator's account also reports the sales that it makes elsewhere. */
async function findPurchase(context: ServerContext, { reference, checkoutId }: PaymentEvent): Promise<PlanPurchaseRow | undefined> {
  if (!idSchema.safeParse(reference).success) {
    return undefined
  }
  const [purchase] = await context.database
    .select()
    .from(planPurchases)
    .where(and(eq(planPurchases.id, reference), checkoutId === null ? undefined : eq(planPurchases.checkoutId, checkoutId)))
  return purchase
}

function countWholeMonths(amountsById: Record<string, string>, monthlyPrice: string): number {
  return Big(sumAmounts(Object.values(amountsById))).div(monthlyPrice).round(0, Big.roundDown).toNumber()
}

/** A payer can split the price between two cards or pay twice, so the months follow the sums. A partial refund removes none. */
async function recordPlanTransaction(transactionContext: ServerContext, purchaseId: string, event: PaidEvent | ReversalEvent): Promise<void> {
  const { database } = transactionContext
  const purchase = getOnlyRow(await database.select().from(planPurchases).where(eq(planPurchases.id, purchaseId)).for('update'))
  const { payments, reversals, amount } = purchase
  if (event.kind === 'paid') {
    if (event.currency === purchase.currency) {
      payments[event.paymentId] = event.amount
    }
  }
  else if (event.paymentId in payments) {
    reversals[event.isCumulative ? event.paymentId : event.reversalId] = event.amount
  }

  const monthCount = Math.max(0, countWholeMonths(payments, amount) - countWholeMonths(reversals, amount))
  await database.update(planPurchases).set({ payments, reversals, monthCount }).where(eq(planPurchases.id, purchaseId))
  if (monthCount !== purchase.monthCount) {
    await extendPlan(transactionContext, purchase.businessId, monthCount - purchase.monthCount)
  }
}

async function capturePurchase(context: ServerContext, { adapter }: OperatorAccount, purchase: PlanPurchaseRow): Promise<void> {
  const { deletionRequestedAt } = await getBusiness(context, purchase.businessId)
  if (deletionRequestedAt) {
    return
  }
  try {
    await adapter.captureCheckout(purchase.checkoutId)
  }
  catch (error) {
    if (!(error instanceof PaymentRefusedError)) {
      throw error
    }
    context.logger.warn({ error, purchaseId: purchase.id }, 'The capture of a plan purchase was refused')
  }
}

/** Any error becomes a response other than 2xx, which makes the provider deliver the notification again. */
export async function receivePlanNotification(context: ServerContext, request: Request): Promise<void> {
  const account = findOperatorAccount(context)
  if (!account) {
    throw new ApiError('not_found', 'The operator has set no payment credentials or PRO_PRICE')
  }
  try {
    const recipientId = await account.adapter.connectAccount(account.currency, account.webhookUrl)
    for (const event of await account.adapter.readNotification(request, recipientId)) {
      const purchase = await findPurchase(context, event)
      if (purchase && event.kind === 'approved') {
        await capturePurchase(context, account, purchase)
      }
      if (purchase && 'paymentId' in event) {
        await runInTransaction(context, transactionContext => recordPlanTransaction(transactionContext, purchase.id, event))
      }
    }
  }
  catch (error) {
    if (error instanceof NotificationSignatureError) {
      throw new ApiError('invalid_signature', error.message)
    }
    rethrowProviderError(error, account.provider)
  }
}

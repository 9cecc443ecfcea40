import type { PaymentLinkRow } from '@recado/db/schema'
import { paymentLinks } from '@recado/db/schema'
import { addMinutes } from 'date-fns/addMinutes'
import { and, lte, sql } from 'drizzle-orm'

import type { ServerContext } from '../../infrastructure/context.ts'
import { runInTransaction } from '../../infrastructure/transactions.ts'
import { PaymentRefusedError } from '../../integrations/payments/payment-provider.ts'
import { getPaymentAccount } from '../payments/payment-accounts.ts'
import { lockLink } from '../payments/payment-links.ts'
import { applyLinkOutcome } from './link-outcomes.ts'
import { recordLinkEvent } from './receive-notification.ts'

const EXPIRY_GRACE_MINUTES = 60

/** Records the payments whose notifications were lost. */
async function reconcileLink(context: ServerContext, { id, businessId, provider, checkoutIds }: PaymentLinkRow): Promise<{ shouldRetry: boolean }> {
  try {
    const { adapter, recipientId } = await getPaymentAccount(context, businessId, provider)
    for (const event of await adapter.listPayments({ reference: id, checkoutIds, recipientId })) {
      await recordLinkEvent(context, businessId, event)
    }
    return { shouldRetry: false }
  }
  catch (error) {
    context.logger.warn({ error, linkId: id }, 'Reconciling a payment link failed')
    return { shouldRetry: !(error instanceof PaymentRefusedError) }
  }
}

async function expireLink(context: ServerContext, overdueLink: PaymentLinkRow): Promise<void> {
  const { shouldRetry } = await reconcileLink(context, overdueLink)
  await runInTransaction(context, async (transactionContext) => {
    const link = await lockLink(transactionContext, overdueLink.businessId, overdueLink.id)
    const graceMinutes = link.processingId || shouldRetry ? EXPIRY_GRACE_MINUTES : 0
    if (link.status === 'created' && addMinutes(link.expiresAt, graceMinutes) <= context.clock.now()) {
      await applyLinkOutcome(transactionContext, link, { status: 'expired' })
    }
  })
}

export async function expireLinks(context: ServerContext): Promise<void> {
  const overdueLinks = await context.database
    .select()
    .from(paymentLinks)
    // A literal status, so that the planner can use the partial index.
    .where(and(sql`${paymentLinks.status} = 'created'`, lte(paymentLinks.expiresAt, context.clock.now())))
    .orderBy(paymentLinks.expiresAt)
  for (const link of overdueLinks) {
    await expireLink(context, link).catch((error: unknown) => context.logger.error({ error, linkId: link.id }, 'Expiring a payment link failed'))
  }
}

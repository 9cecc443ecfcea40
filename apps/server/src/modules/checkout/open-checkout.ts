import type { PaymentLinkRow } from '@recado/db/schema'

import type { ServerContext } from '../../infrastructure/context.ts'
import { runInTransaction } from '../../infrastructure/transactions.ts'
import type { CheckoutStatus } from '../../integrations/payments/payment-provider.ts'
import { renewCheckout } from '../payments/link-checkouts.ts'
import { getPaymentAccount } from '../payments/payment-accounts.ts'
import { isLinkOpen, lockLink } from '../payments/payment-links.ts'
import { startCapture } from './capture-payment.ts'

export function canStartAttempt(link: PaymentLinkRow, now: Date): boolean {
  return isLinkOpen(link, now) && !link.processingId
}

/** Reads the link's latest checkout from the provider, and captures it if its approval notification has not arrived yet. */
export async function refreshCheckout(context: ServerContext, link: PaymentLinkRow): Promise<CheckoutStatus> {
  const { businessId, externalId, checkoutExpiresAt } = link
  if (!externalId || !checkoutExpiresAt) {
    return 'closed'
  }
  const { adapter } = await getPaymentAccount(context, businessId, link.provider)
  const status = await adapter.getCheckoutStatus(externalId)
  if (status === 'approved') {
    await runInTransaction(context, async (transactionContext) => {
      await startCapture(transactionContext, await lockLink(transactionContext, businessId, link.id), externalId)
    })
    return status
  }
  return checkoutExpiresAt > context.clock.now() ? status : 'closed'
}

/** The provider's page where the customer can pay now, or null when they have already approved the payment. */
export async function getApprovalUrl(context: ServerContext, link: PaymentLinkRow): Promise<string | null> {
  const status = await refreshCheckout(context, link)
  if (status === 'closed') {
    const account = await getPaymentAccount(context, link.businessId, link.provider)
    const checkout = await renewCheckout(context, account, link)
    return checkout.url
  }
  return status === 'open' ? link.url : null
}

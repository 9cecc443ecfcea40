import type { PaymentLinkRow } from '@recado/db/schema'
import { paymentLinks } from '@recado/db/schema'
import { sql } from 'drizzle-orm'

import type { ServerContext } from '../../infrastructure/context.ts'
import type { Checkout } from '../../integrations/payments/payment-provider.ts'
import { getBusiness } from '../businesses/businesses.ts'
import type { PaymentAccount } from './payment-accounts.ts'
import { findPaymentAccount, getWebhookUrl } from './payment-accounts.ts'
import { findLink, getShareUrl } from './payment-links.ts'
import type { LinkJob } from './queues.ts'
import { saveLinkChanges } from './update-link.ts'

export type LinkTerms = Pick<PaymentLinkRow, 'id' | 'token' | 'amount' | 'currency' | 'description' | 'expiresAt'>

export async function createCheckout(context: ServerContext, account: PaymentAccount, link: LinkTerms): Promise<Checkout> {
  const business = await getBusiness(context, account.businessId)
  const shareUrl = getShareUrl(context, link)
  return account.adapter.createCheckout({
    reference: link.id,
    amount: link.amount,
    currency: link.currency,
    description: link.description,
    merchantName: business.name,
    createdAt: context.clock.now(),
    expiresAt: link.expiresAt,
    returnUrl: `${shareUrl}/return`,
    cancelUrl: `${shareUrl}/status`,
    webhookUrl: getWebhookUrl(context, business.id, account.provider),
  })
}

export async function renewCheckout(context: ServerContext, account: PaymentAccount, link: PaymentLinkRow): Promise<Checkout> {
  const checkout = await createCheckout(context, account, link)
  await saveLinkChanges(context, link, {
    externalId: checkout.id,
    url: checkout.url,
    checkoutExpiresAt: checkout.expiresAt,
    checkoutIds: sql`array_append(${paymentLinks.checkoutIds}, ${checkout.id})`,
  })
  return checkout
}

export async function closeCheckouts(context: ServerContext, { businessId, linkId }: LinkJob): Promise<void> {
  const link = await findLink(context, businessId, linkId)
  const account = link && await findPaymentAccount(context, businessId, link.provider)
  const now = context.clock.now()
  if (!link || !account || link.expiresAt <= now) {
    return
  }
  for (const checkoutId of link.checkoutIds) {
    await account.adapter.closeCheckout(checkoutId, now)
  }
}

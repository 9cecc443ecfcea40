import type { PaymentFailureReason, PaymentFlagReason, PaymentLink, PaymentLinkStatus } from '@recado/contracts/payments'
import type { PaymentLinkRow } from '@recado/db/schema'
import { paymentLinks } from '@recado/db/schema'
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core'

import type { ServerContext } from '../../infrastructure/context.ts'
import { translateText } from '../../infrastructure/i18n.ts'
import { enqueueJob } from '../../infrastructure/jobs.ts'
import { emitEvent, getBusinessRoom } from '../../infrastructure/realtime.ts'
import { getBusiness } from '../businesses/businesses.ts'
import { formatPrice } from '../businesses/format-price.ts'
import { notifyMembers } from '../notifications/notifications.ts'
import type { LinkDetails } from './payment-links.ts'
import { buildLinkIdCondition, getLinkDetails, lockLink, serializePaymentLink } from './payment-links.ts'
import { CHECKOUT_CLOSING_QUEUE } from './queues.ts'

type LinkKey = Pick<PaymentLinkRow, 'businessId' | 'id'>

export interface LinkOutcome {
  status: Exclude<PaymentLinkStatus, 'created'>
  failureReason?: PaymentFailureReason
}

export async function publishLink(context: ServerContext, { businessId, id }: LinkKey): Promise<LinkDetails> {
  const link = await getLinkDetails(context, businessId, id)
  emitEvent(context, getBusinessRoom(businessId), 'payment.updated', serializePaymentLink(context, link))
  return link
}

export async function saveLinkChanges(context: ServerContext, link: LinkKey, changes: PgUpdateSetSource<typeof paymentLinks>): Promise<LinkDetails> {
  await context.database.update(paymentLinks).set(changes).where(buildLinkIdCondition(link.businessId, link.id))
  return publishLink(context, link)
}

/** Changes the link alone. `applyLinkOutcome` in the checkout module also updates its order or event. */
export async function closeLink(transactionContext: ServerContext, link: LinkKey, { status, failureReason }: LinkOutcome): Promise<LinkDetails> {
  await enqueueJob(transactionContext, CHECKOUT_CLOSING_QUEUE, { businessId: link.businessId, linkId: link.id })
  return saveLinkChanges(transactionContext, link, {
    status,
    failureReason: failureReason ?? null,
    processingId: null,
    // The second part of a split payment resolves the mismatch that its first part raised.
    ...status === 'paid' && { paidAt: transactionContext.clock.now(), flagReason: null },
  })
}

/** For a module whose own row no longer needs the payment. A link that is not open stays as it is. */
export async function cancelOpenLink(transactionContext: ServerContext, businessId: string, linkId: string): Promise<void> {
  const link = await lockLink(transactionContext, businessId, linkId)
  if (link.status === 'created') {
    await closeLink(transactionContext, link, { status: 'cancelled' })
  }
}

export async function flagLink(transactionContext: ServerContext, link: LinkDetails, flagReason: PaymentFlagReason): Promise<LinkDetails> {
  const business = await getBusiness(transactionContext, link.businessId)
  const amount = formatPrice(business, link.amount, link.currency)
  await notifyMembers(transactionContext, business.id, {
    key: `payment:${link.id}`,
    topic: 'business',
    title: translateText(business.locale, 'payments:flagTitle', { amount, description: link.description }),
    body: translateText(business.locale, `payments:flags.${flagReason}`),
    path: `/payments/${link.id}`,
  }, 'owners')
  return saveLinkChanges(transactionContext, link, { flagReason })
}

export async function dismissLinkFlag(context: ServerContext, businessId: string, linkId: string): Promise<PaymentLink> {
  return serializePaymentLink(context, await saveLinkChanges(context, { businessId, id: linkId }, { flagReason: null }))
}

import { PAYMENT_PROVIDERS } from '@recado/contracts/payment-providers'
import type { PaymentLink, PaymentLinkInput } from '@recado/contracts/payments'
import type { BusinessRow, MemberRow, PaymentLinkRow } from '@recado/db/schema'

import { ApiError } from '../../http/errors.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import { translateText } from '../../infrastructure/i18n.ts'
import { getBusiness } from '../businesses/businesses.ts'
import { formatPrice } from '../businesses/format-price.ts'
import { sendAutomaticMessage } from '../conversations/automatic-messages.ts'
import { listConversations } from '../conversations/inbox.ts'
import { createPaymentLink } from './create-link.ts'
import { sendToPayer } from './payers.ts'
import { getLinkDetails, isLinkOpen, serializePaymentLink } from './payment-links.ts'

function buildTextValues(business: BusinessRow, link: PaymentLink | PaymentLinkRow): Record<'description' | 'amount' | 'providerName', string> {
  return {
    description: link.description,
    amount: formatPrice(business, link.amount, link.currency),
    providerName: PAYMENT_PROVIDERS[link.provider].name,
  }
}

async function sendLinkMessage(context: ServerContext, member: MemberRow, conversationId: string | undefined, link: PaymentLink): Promise<void> {
  const business = await getBusiness(context, member.businessId)
  const values = { ...buildTextValues(business, link), url: link.shareUrl }
  await sendToPayer(context, member, {
    customerId: link.customerId,
    conversationId,
    text: translateText(business.locale, 'payments:linkMessage', values),
    template: { kind: 'paymentLink', values },
    cards: [{ kind: 'paymentLink', id: link.id }],
  })
}

/** With `conversationId`, the link and its message are stored together or not at all. */
export async function createMemberLink(context: ServerContext, member: MemberRow, { conversationId, ...newLink }: PaymentLinkInput): Promise<PaymentLink> {
  return createPaymentLink(context, member.businessId, newLink, async (transactionContext, link) => {
    if (conversationId) {
      await sendLinkMessage(transactionContext, member, conversationId, link)
    }
  })
}

/** Sends an open link in its customer's most recent conversation, or as a WhatsApp template. */
export async function sendPaymentLink(context: ServerContext, member: MemberRow, linkId: string): Promise<void> {
  const link = await getLinkDetails(context, member.businessId, linkId)
  if (!isLinkOpen(link, context.clock.now())) {
    throw new ApiError('payment_link_closed', `Payment link ${linkId} has status ${link.status} and expiresAt ${link.expiresAt.toISOString()}`)
  }
  const { items: [conversation] } = await listConversations(context, member.businessId, { customerId: link.customerId, limit: 1 })
  await sendLinkMessage(context, member, conversation?.id, serializePaymentLink(context, link))
}

export async function sendReceipt(context: ServerContext, link: PaymentLinkRow, { isBookingConfirmed }: { isBookingConfirmed: boolean }): Promise<void> {
  const business = await getBusiness(context, link.businessId)
  const values = buildTextValues(business, link)
  await sendAutomaticMessage(context, business.id, {
    customerId: link.customerId,
    text: translateText(business.locale, 'payments:receiptMessage', values),
    template: { kind: 'receipt', values },
    receipt: { provider: link.provider, isBookingConfirmed },
    clientMessageId: `receipt:${link.id}`,
  })
}

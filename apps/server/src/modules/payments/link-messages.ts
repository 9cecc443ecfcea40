import { formatMoney, getMoneyLocale } from '@recado/contracts/money'
import { PAYMENT_PROVIDERS } from '@recado/contracts/payment-providers'
import type { PaymentLink, PaymentLinkInput } from '@recado/contracts/payments'
import type { BusinessRow, MemberRow, PaymentLinkRow } from '@recado/db/schema'

import { ApiError } from '../../http/errors.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import { translateText } from '../../infrastructure/i18n.ts'
import { getBusiness } from '../businesses/businesses.ts'
import { sendAutomaticMessage } from '../conversations/automatic-messages.ts'
import { listConversations } from '../conversations/inbox.ts'
import { createPaymentLink } from './create-link.ts'
import { sendToPayer } from './payers.ts'
import { getLinkDetails, isLinkOpen, serializePaymentLink } from './payment-links.ts'

function buildTextValues(business: BusinessRow, link: PaymentLink | PaymentLinkRow): Record<string, string> {
  return {
    description: link.description,
    amount: formatMoney(link.amount, link.currency, getMoneyLocale(business)),
    providerName: PAYMENT_PROVIDERS[link.provider].name,
  }
}

async function sendLinkMessage(context: ServerContext, member: MemberRow, conversationId: string, link: PaymentLink): Promise<void> {
  const business = await getBusiness(context, member.businessId)
  await sendToPayer(context, member, {
    customerId: link.customerId,
    conversationId,
    text: translateText(business.locale, 'payments:linkMessage', { ...buildTextValues(business, link), url: link.shareUrl }),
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

/** Sends an open link in its customer's most recent conversation. */
export async function sendPaymentLink(context: ServerContext, member: MemberRow, linkId: string): Promise<void> {
  const link = await getLinkDetails(context, member.businessId, linkId)
  if (!isLinkOpen(link, context.clock.now())) {
    throw new ApiError('payment_link_closed', `Payment link ${linkId} has status ${link.status} and expiresAt ${link.expiresAt.toISOString()}`)
  }
  const { items: [conversation] } = await listConversations(context, member.businessId, { customerId: link.customerId, limit: 1 })
  if (!conversation) {
    throw new ApiError('payer_without_conversation', `Customer ${link.customerId} has no conversation`)
  }
  await sendLinkMessage(context, member, conversation.id, serializePaymentLink(context, link))
}

export async function sendReceipt(context: ServerContext, link: PaymentLinkRow): Promise<void> {
  const business = await getBusiness(context, link.businessId)
  await sendAutomaticMessage(context, business.id, {
    customerId: link.customerId,
    text: translateText(business.locale, 'payments:receiptMessage', buildTextValues(business, link)),
    clientMessageId: `receipt:${link.id}`,
  })
}

import type { MessageCard } from '@recado/contracts/message-content'
import type { BusinessRow } from '@recado/db/schema'

import type { ServerContext } from '../../infrastructure/context.ts'
import { translateText } from '../../infrastructure/i18n.ts'
import { getEvent } from '../agenda/events.ts'
import { getOrder } from '../orders/orders.ts'
import { getLinkDetails, getShareUrl, isLinkOpen } from '../payments/payment-links.ts'

async function getCardLinkId(context: ServerContext, businessId: string, { kind, id }: MessageCard): Promise<string | null> {
  if (kind === 'paymentLink') {
    return id
  }
  const record = kind === 'event' ? await getEvent(context, businessId, id) : await getOrder(context, businessId, id)
  return record.paymentLinkId
}

/** Appends the URL of each card's payable link that `text` lacks. */
export async function appendPaymentUrls(context: ServerContext, business: BusinessRow, text: string, cards: MessageCard[]): Promise<string> {
  let fullText = text
  for (const card of cards) {
    const linkId = await getCardLinkId(context, business.id, card)
    const link = linkId ? await getLinkDetails(context, business.id, linkId) : null
    const url = link && isLinkOpen(link, context.clock.now()) && !link.processingId ? getShareUrl(context, link) : null
    if (url && !fullText.includes(url)) {
      fullText += `\n${translateText(business.locale, 'orders:payHere', { url })}`
    }
  }
  return fullText
}

import type { MessageCard } from '@recado/contracts/message-content'
import type { BusinessRow } from '@recado/db/schema'

import type { ServerContext } from '../../infrastructure/context.ts'
import { translateText } from '../../infrastructure/i18n.ts'
import { listVenueLines } from '../agenda/event-texts.ts'
import { getEvent } from '../agenda/events.ts'
import { getOrder } from '../orders/orders.ts'
import { getLinkDetails, getShareUrl, isLinkOpen } from '../payments/payment-links.ts'

async function listMissingPaymentLines(context: ServerContext, business: BusinessRow, text: string, linkId: string | null): Promise<string[]> {
  const link = linkId ? await getLinkDetails(context, business.id, linkId) : null
  const url = link && isLinkOpen(link, context.clock.now()) && !link.processingId ? getShareUrl(context, link) : null
  return url && !text.includes(url) ? [translateText(business.locale, 'orders:payHere', { url })] : []
}

function omitStatedValue(text: string, value: string | null): string | null {
  return value && text.includes(value) ? null : value
}

async function listMissingLines(context: ServerContext, business: BusinessRow, text: string, { kind, id }: MessageCard): Promise<string[]> {
  if (kind === 'event') {
    const event = await getEvent(context, business.id, id)
    return [
      ...listVenueLines(business, { ...event, location: omitStatedValue(text, event.location), videoLink: omitStatedValue(text, event.videoLink) }),
      ...await listMissingPaymentLines(context, business, text, event.paymentLinkId),
    ]
  }
  const linkId = kind === 'order' ? (await getOrder(context, business.id, id)).paymentLinkId : id
  return listMissingPaymentLines(context, business, text, linkId)
}

/** Appends what `text` lacks of each card: a payable link's URL, and a confirmed booking's location and video link. */
export async function appendCardDetails(context: ServerContext, business: BusinessRow, text: string, cards: MessageCard[]): Promise<string> {
  const lines = [text]
  for (const card of cards) {
    lines.push(...await listMissingLines(context, business, lines.join('\n'), card))
  }
  return lines.join('\n')
}

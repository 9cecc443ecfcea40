import type { AgendaEvent } from '@recado/contracts/events'
import type { BusinessRow } from '@recado/db/schema'

import type { ServerContext } from '../../infrastructure/context.ts'
import { getBusiness } from '../businesses/businesses.ts'
import { formatPrice } from '../businesses/format-price.ts'
import type { AutomaticMessage } from '../conversations/automatic-messages.ts'
import { sendAutomaticMessage } from '../conversations/automatic-messages.ts'
import { getPaymentLink } from '../payments/payment-links.ts'
import { buildCustomerText, formatEventTime, translateEventText } from './event-texts.ts'

type NoticeKind = 'pending_payment' | 'confirmed' | 'cancelled' | 'expired' | 'changed' | 'needs_new_time'

const NOTIFIED_FIELDS = ['startAt', 'durationMin', 'location', 'videoLink'] as const

function getNoticeKind(previousEvent: AgendaEvent | undefined, event: AgendaEvent, now: Date): NoticeKind | null {
  if (event.needsNewTime) {
    return previousEvent?.needsNewTime ? null : 'needs_new_time'
  }
  if (event.status === 'done' || new Date(event.endAt) <= now) {
    return null
  }
  if (previousEvent?.status !== event.status || previousEvent.customerId !== event.customerId) {
    return event.status
  }
  if (NOTIFIED_FIELDS.every(field => previousEvent[field] === event[field])) {
    return null
  }
  return event.status === 'pending_payment' ? 'pending_payment' : 'changed'
}

async function buildNoticeContent(
  context: ServerContext,
  business: BusinessRow,
  event: AgendaEvent,
  kind: NoticeKind,
): Promise<Pick<AutomaticMessage, 'text' | 'template'>> {
  if (kind === 'pending_payment' && event.paymentLinkId) {
    const link = await getPaymentLink(context, business.id, event.paymentLinkId)
    const values = { amount: formatPrice(business, link.amount, link.currency), url: link.shareUrl }
    return {
      text: translateEventText(business, event, 'notices.pending_payment', values),
      template: { kind: 'paymentLink', values: { ...values, description: `${event.title}, ${formatEventTime(business, event.startAt)}` } },
    }
  }
  const text = buildCustomerText(business, event, `notices.${kind}`)
  return { text, template: { kind: 'bookingUpdate', values: { update: text } } }
}

/** Tells the customer what changed, if it concerns them. `previousEvent` is undefined for a new event. */
export async function sendEventNotice(
  transactionContext: ServerContext,
  previousEvent: AgendaEvent | undefined,
  event: AgendaEvent,
): Promise<'queued' | 'unreachable' | 'unneeded'> {
  const kind = getNoticeKind(previousEvent, event, transactionContext.clock.now())
  if (!kind || !event.customerId) {
    return 'unneeded'
  }
  const business = await getBusiness(transactionContext, event.businessId)
  const { outcome } = await sendAutomaticMessage(transactionContext, business.id, {
    customerId: event.customerId,
    conversationId: event.conversationId,
    ...await buildNoticeContent(transactionContext, business, event, kind),
    // The message with the payment link already has the live card.
    cards: previousEvent?.status === 'pending_payment' ? [] : [{ kind: 'event', id: event.id }],
    clientMessageId: `event:${event.id}:${event.rowVersion}`,
  })
  return outcome
}

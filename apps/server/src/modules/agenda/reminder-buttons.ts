import type { Locale } from '@recado/contracts/businesses'
import { idSchema } from '@recado/contracts/common'
import type { Conversation } from '@recado/contracts/conversations'
import type { AgendaEvent, CustomerResponse } from '@recado/contracts/events'
import { CUSTOMER_RESPONSES } from '@recado/contracts/events'
import { getPhoneKey } from '@recado/contracts/phone-key'
import { z } from 'zod'

import type { ServerContext } from '../../infrastructure/context.ts'
import { translateText } from '../../infrastructure/i18n.ts'
import { getBusiness } from '../businesses/businesses.ts'
import { sendAutomaticMessage } from '../conversations/automatic-messages.ts'
import { getCustomer } from '../customers/customers.ts'
import { findTypedPhone } from '../customers/typed-phone.ts'
import { buildCustomerText } from './event-texts.ts'
import { getEvent, publishEvent } from './events.ts'
import { findReminder } from './reminders.ts'

const payloadPartsSchema = z.tuple([z.enum(CUSTOMER_RESPONSES), idSchema])

interface ReminderResponse {
  response: CustomerResponse
  reminderId: string
  eventId: string
}

/** A payload names the reminder and not the event, so a button stops working when the event is moved. */
export function buildReminderButtons(locale: Locale, reminderId: string): { payload: string, title: string }[] {
  return CUSTOMER_RESPONSES.map(response => ({ payload: `${response}:${reminderId}`, title: translateText(locale, `agenda:buttons.${response}`) }))
}

/** Null unless `replyPayload` is a button of a reminder whose event is still confirmed and has not ended. */
export async function findReminderResponse(
  context: ServerContext,
  businessId: string,
  replyPayload: string | null | undefined,
): Promise<ReminderResponse | null> {
  const parts = replyPayload && payloadPartsSchema.safeParse(replyPayload.split(':')).data
  if (!parts) {
    return null
  }
  const [response, reminderId] = parts
  const reminder = await findReminder(context, businessId, reminderId)
  const event = reminder && await getEvent(context, businessId, reminder.eventId)
  return event?.status === 'confirmed' && new Date(event.endAt) > context.clock.now() ? { response, reminderId, eventId: event.id } : null
}

/** A reminder that went to a typed phone is answered by the separate customer who has that number. */
async function isReminderRecipient(context: ServerContext, { businessId, customerId }: AgendaEvent, sender: Conversation['customer']): Promise<boolean> {
  if (customerId === sender.id) {
    return true
  }
  if (!customerId || !sender.phone) {
    return false
  }
  const typedPhone = await findTypedPhone(context, await getCustomer(context, businessId, customerId))
  return typedPhone !== null && getPhoneKey(typedPhone) === getPhoneKey(sender.phone)
}

/** Shows the response on the event, and acknowledges a confirmation. Storing the inbound message has locked its sender. */
export async function saveReminderResponse(
  transactionContext: ServerContext,
  conversation: Conversation,
  { response, reminderId, eventId }: ReminderResponse,
): Promise<void> {
  const { businessId, customer } = conversation
  const event = await getEvent(transactionContext, businessId, eventId)
  if (!await isReminderRecipient(transactionContext, event, customer) || !event.reminders.some(({ id }) => id === reminderId)) {
    return
  }
  await publishEvent(transactionContext, event, { customerResponse: response })
  if (response === 'confirm') {
    const business = await getBusiness(transactionContext, businessId)
    await sendAutomaticMessage(transactionContext, businessId, {
      customerId: customer.id,
      conversationId: conversation.id,
      text: buildCustomerText(business, event, 'reminder.acknowledgement'),
      clientMessageId: `acknowledgement:${reminderId}`,
    })
  }
}

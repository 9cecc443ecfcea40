import type { Conversation } from '@recado/contracts/conversations'
import { listWords } from '@recado/contracts/text'
import type { ChannelRow, MessageRow } from '@recado/db/schema'

import type { ServerContext } from '../../infrastructure/context.ts'
import { translateText } from '../../infrastructure/i18n.ts'
import { runInTransaction } from '../../infrastructure/transactions.ts'
import type { MessageContent, OptOutEvent } from '../../integrations/meta/channel-events.ts'
import { getBusiness } from '../businesses/businesses.ts'
import { sendAutomaticMessage } from '../conversations/automatic-messages.ts'
import { addOptOutTag } from '../customers/customer-tags.ts'
import { resolveCustomerId } from '../customers/resolve-customer.ts'

// "Cancelar" is absent because it usually concerns a booking. The phrases are common labels of a template's opt-out button.
const OPT_OUT_KEYWORDS = new Set(['stop', 'baja', 'parar', 'sair', 'stop promotions', 'detener promociones', 'parar promocoes'])

/** The keyword must be the whole message, apart from letter case and punctuation. */
export function isOptOutRequest({ type, text }: MessageContent): boolean {
  return type === 'text' && text !== null && OPT_OUT_KEYWORDS.has(listWords(text).join(' '))
}

export async function handleOptOutRequest(transactionContext: ServerContext, { id, businessId, customerId }: Conversation, message: MessageRow): Promise<void> {
  if (await addOptOutTag(transactionContext, businessId, customerId)) {
    const { locale } = await getBusiness(transactionContext, businessId)
    const text = translateText(locale, 'campaigns:optOutConfirmation')
    await sendAutomaticMessage(transactionContext, businessId, { customerId, conversationId: id, text, clientMessageId: `opt-out:${message.id}` })
  }
}

export async function ingestOptOut(context: ServerContext, { businessId, kind }: ChannelRow, { contact }: OptOutEvent): Promise<void> {
  await runInTransaction(context, async (transactionContext) => {
    await addOptOutTag(transactionContext, businessId, await resolveCustomerId(transactionContext, businessId, kind, contact))
  })
}

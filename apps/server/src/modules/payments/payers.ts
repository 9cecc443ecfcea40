import { randomUUID } from 'node:crypto'

import type { MessageCard } from '@recado/contracts/message-content'
import type { MemberRow } from '@recado/db/schema'

import { ApiError } from '../../http/errors.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import { sendAutomaticMessage } from '../conversations/automatic-messages.ts'
import { getConversationDetails } from '../conversations/conversations.ts'
import { getSendRestriction } from '../conversations/send-restriction.ts'
import { storeOutboundMessage } from '../conversations/store-outbound-message.ts'
import type { AutomaticTemplate } from '../templates/automatic-templates.ts'

interface PayerMessage {
  customerId: string
  conversationId?: string
  text: string
  cards: MessageCard[]
  template?: AutomaticTemplate
}

/** Sends as the member inside the conversation's window, and otherwise as an automatic message. Throws when neither reaches the customer. */
export async function sendToPayer(context: ServerContext, member: MemberRow, message: PayerMessage): Promise<void> {
  const { customerId, conversationId, text, cards } = message
  const details = conversationId ? await getConversationDetails(context, member.businessId, conversationId) : null
  if (details && details.customer.id !== customerId) {
    throw new ApiError('not_found', `Conversation ${conversationId} does not belong to customer ${customerId}`)
  }
  if (details && !getSendRestriction(details, context.clock.now())) {
    await storeOutboundMessage(context, member.businessId, details.conversation.id, {
      text,
      cards,
      author: 'agent',
      authorName: member.name,
      memberId: member.id,
    })
    return
  }
  const result = await sendAutomaticMessage(context, member.businessId, { ...message, clientMessageId: randomUUID() })
  if (result.outcome === 'unreachable') {
    const errorCode = result.reason === 'no_conversation' ? 'payer_without_conversation' : result.reason
    throw new ApiError(errorCode, `Customer ${customerId} is unreachable with reason ${result.reason}`)
  }
}
